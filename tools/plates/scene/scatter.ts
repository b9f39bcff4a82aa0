import { getDirection, type Vec3 } from './vector.ts';

/** The divergence of spiral phyllotaxis. */
export const GOLDEN_ANGLE_DEGREES = 180 * (3 - Math.sqrt(5));

/** `count` evenly spread unit vectors, spiralling from -y to +y. */
export function getSpherePoints(count: number): Vec3[] {
  return Array.from({ length: count }, (_, index) =>
    getDirection((Math.acos((2 * index + 1) / count - 1) * 180) / Math.PI, index * GOLDEN_ANGLE_DEGREES),
  );
}
