import { getDirection, toRadians, type Vec3, GOLDEN_ANGLE_DEGREES } from '../scene/index.ts';

/** The `index`th of `count` directions spread evenly within `spreadDeg` of +y. */
export function getCapDirection(index: number, count: number, spreadDeg: number): Vec3 {
  const cosine = 1 - ((index + 0.5) / count) * (1 - Math.cos(toRadians(Math.min(180, spreadDeg))));
  return getDirection(Math.acos(cosine) / toRadians(1), index * GOLDEN_ANGLE_DEGREES);
}
