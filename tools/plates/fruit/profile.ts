import { createOutline, TAU, type Material, type Scene, type Vec3 } from '../scene/index.ts';

/** The radius and height of a solid of revolution, from base (v = 0) to apex (v = 1). */
export type Profile = (v: number) => readonly [radiusMm: number, yMm: number];

/** Arguments of `createOutline`. */
export type OutlineShape = readonly [widestAt: number, baseExponent: number, tipExponent: number];

/** Fraction of the length at `v`. Rows crowd toward the poles, where the surface curves fastest. */
export const toAxialFraction = (v: number): number => (1 - Math.cos(v * Math.PI)) / 2;

export function createProfile(
  lengthMm: number,
  widthMm: number,
  shape: OutlineShape = [0.5, 0.5, 0.5],
): Profile {
  const getWidth = createOutline(...shape);
  return (v) => [(getWidth(toAxialFraction(v)) * widthMm) / 2, toAxialFraction(v) * lengthMm];
}

export function getProfilePoint(sampleProfile: Profile, u: number, v: number): Vec3 {
  const [radius, y] = sampleProfile(v);
  return [-radius * Math.sin(u * TAU), y, -radius * Math.cos(u * TAU)];
}

interface HalfOptions {
  /** The whole solid's surface, with u = 0.5 facing the viewer. */
  getPoint: (u: number, v: number) => Vec3;
  material: Material;
  /** On the cut face, v runs from `centerY` (0) to the skin (1). */
  faceMaterial: Material;
  centerY: number;
}

/** Adds the rear half of a solid that has been cut lengthways, and its cut face. */
export function addCutHalf(scene: Scene, { getPoint, material, faceMaterial, centerY }: HalfOptions): void {
  scene.addSurface({ getPoint: (u, v) => getPoint((0.75 + u / 2) % 1, v), segments: [40, 64], material });
  scene.addSurface({
    segments: [128, 12],
    isClosed: true,
    material: faceMaterial,
    getPoint: (u, v) => {
      const [x, y] = u < 0.5 ? getPoint(0.25, u * 2) : getPoint(0.75, 2 - u * 2);
      return [x * v, centerY + (y - centerY) * v, 0];
    },
  });
}
