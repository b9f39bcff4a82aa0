import { evaluateBezier } from '../interpolation.ts';
import { addScaled, normalize, subtract, type Vec3 } from './vector.ts';

/** Position for t in 0..1. */
export type Curve = (t: number) => Vec3;

/** Catmull-Rom interpolation of two or more evenly spaced `values` over t in 0..1. */
export function createSpline(values: readonly number[]): (t: number) => number {
  const spanCount = values.length - 1;
  return (t) => {
    const index = Math.max(0, Math.min(spanCount - 1, Math.floor(t * spanCount)));
    const s = t * spanCount - index;
    const b = values[index]!;
    const c = values[index + 1]!;
    const a = index > 0 ? values[index - 1]! : 2 * b - c;
    const d = index + 1 < spanCount ? values[index + 2]! : 2 * c - b;
    return b + 0.5 * s * (c - a + s * (2 * a - 5 * b + 4 * c - d + s * (3 * (b - c) + d - a)));
  };
}

/** A smooth curve through two or more roughly evenly spaced `points`. */
export function createCurve(points: readonly Vec3[]): Curve {
  const getX = createSpline(points.map((point) => point[0]));
  const getY = createSpline(points.map((point) => point[1]));
  const getZ = createSpline(points.map((point) => point[2]));
  return (t) => [getX(t), getY(t), getZ(t)];
}

export function createBezier(...controlPoints: Vec3[]): Curve {
  return (t) => evaluateBezier(controlPoints, t);
}

/** A stalk of `lengthMm` that leaves `start` along `direction` and turns toward `pull` (length 1 is moderate). */
export function createArc(start: Vec3, direction: Vec3, lengthMm: number, pull: Vec3): Curve {
  const stepCount = 10;
  const points = [start];
  let heading = normalize(direction);
  for (let step = 0; step < stepCount; step++) {
    heading = normalize(addScaled(heading, pull, 1 / stepCount));
    points.push(addScaled(points[step]!, heading, lengthMm / stepCount));
  }
  return createCurve(points);
}

export const getTangent = (getCurvePoint: Curve, t: number): Vec3 =>
  normalize(subtract(getCurvePoint(Math.min(1, t + 1e-3)), getCurvePoint(Math.max(0, t - 1e-3))));
