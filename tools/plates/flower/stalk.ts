import type { CatkinTraits } from '@leafmark/domain/traits';
import {
  addScaled,
  createArc,
  createCurve,
  lerpVectors,
  normalize,
  type Attachment,
  type Curve,
  type Vec3,
} from '../scene/index.ts';

const PULLS: Record<Exclude<CatkinTraits['posture'], 'pendent'>, Vec3> = {
  erect: [0, 1.3, 0],
  spreading: [0, 0.1, 0],
  arching: [0, -1.5, 0],
};

const STEP_COUNT = 24;

/** The main axis of an inflorescence, bent by its posture. */
export function createRachis(
  { position, direction }: Attachment,
  lengthMm: number,
  posture: CatkinTraits['posture'],
): Curve {
  if (posture !== 'pendent') return createArc(position, direction, lengthMm, PULLS[posture]);
  // Hanging axes keep a trace of their first direction, so that those of one cluster fan apart.
  const hanging: Vec3 = [direction[0] * 0.13, -1, direction[2] * 0.1];
  const points = [position];
  for (let step = 0; step < STEP_COUNT; step++) {
    const heading = normalize(lerpVectors(hanging, direction, Math.exp(-step / 3.2)));
    points.push(addScaled(points[step]!, heading, lengthMm / STEP_COUNT));
  }
  return createCurve(points);
}
