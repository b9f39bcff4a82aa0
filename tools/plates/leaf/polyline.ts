import { evaluateBezier, clamp, lerp } from '../interpolation.ts';

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistance(start: Point, end: Point): number {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

/** Headings are radians from +y (towards the apex) to +x. */
export function getHeading(start: Point, end: Point): number {
  return Math.atan2(end.x - start.x, end.y - start.y);
}

export function movePoint(start: Point, heading: number, distance: number): Point {
  return { x: start.x + Math.sin(heading) * distance, y: start.y + Math.cos(heading) * distance };
}

export function mixPoints(start: Point, end: Point, fraction: number): Point {
  return { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) };
}

export function getHeadingAt(points: Point[], index: number, stencilRadius = 1): number {
  return getHeading(
    points[Math.max(0, index - stencilRadius)]!,
    points[Math.min(points.length - 1, index + stencilRadius)]!,
  );
}

/** Position and heading at `fraction` of an evenly sampled polyline. */
export function getPoseAt(points: Point[], fraction: number): { point: Point; heading: number } {
  const position = clamp(fraction, 0, 1) * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  const [start, end] = [points[index]!, points[index + 1]!];
  return { point: mixPoints(start, end, position - index), heading: getHeading(start, end) };
}

export function findNearestIndex(points: Point[], target: Point): number {
  let nearestIndex = 0;
  let nearestSquared = Infinity;
  for (let index = 0; index < points.length; index++) {
    const deltaX = points[index]!.x - target.x;
    const deltaY = points[index]!.y - target.y;
    const squared = deltaX * deltaX + deltaY * deltaY;
    if (squared < nearestSquared) {
      nearestSquared = squared;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

export function findNearestPoint(points: Point[], target: Point): Point {
  return points[findNearestIndex(points, target)]!;
}

export function resamplePolyline(points: Point[], spacing: number): Point[] {
  const samples = [points[0]!];
  let offset = spacing;
  for (let index = 1; index < points.length; index++) {
    const length = getDistance(points[index - 1]!, points[index]!);
    for (; offset < length; offset += spacing) {
      samples.push(mixPoints(points[index - 1]!, points[index]!, offset / length));
    }
    offset -= length;
  }
  return [...samples, points.at(-1)!];
}

export function sampleCurve(segmentCount: number, getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}

export function sampleBezier(...controlPoints: Point[]): Point[] {
  const coordinates = controlPoints.map(({ x, y }) => [x, y] as const);
  return sampleCurve(24, (fraction) => {
    const [x, y] = evaluateBezier(coordinates, fraction);
    return { x, y };
  });
}

/** A circular arc whose heading changes by `turn` radians in all. */
export function sampleArc(start: Point, heading: number, length: number, turn: number): Point[] {
  const segmentCount = 32;
  let point = start;
  return sampleCurve(segmentCount, (fraction) => {
    if (fraction > 0) point = movePoint(point, heading + turn * fraction, length / segmentCount);
    return point;
  });
}

export interface Bounds {
  minX: number;
  minY: number;
  width: number;
  height: number;
}

export function getBounds(points: Point[], padding = 0): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    minX = Math.min(minX, x - padding);
    minY = Math.min(minY, y - padding);
    maxX = Math.max(maxX, x + padding);
    maxY = Math.max(maxY, y + padding);
  }
  return { minX, minY, width: maxX - minX, height: maxY - minY };
}

/** A similarity transform: local +y is turned to `heading`, scaled, and moved to `origin`. */
export interface Placement {
  origin: Point;
  heading: number;
  scale: number;
}

export function transformPoints(points: Point[], { origin, heading, scale }: Placement): Point[] {
  const [sine, cosine] = [Math.sin(heading) * scale, Math.cos(heading) * scale];
  return points.map(({ x, y }) => ({
    x: origin.x + x * cosine + y * sine,
    y: origin.y - x * sine + y * cosine,
  }));
}
