import type { Rgb } from '../color.ts';

/** The point being painted. The renderer reuses this object, so callbacks must not retain it. */
export interface SurfacePoint {
  /** 0..1 across a blade (0.5 is the midrib) or around a lathe or tube (0.5 faces +z). */
  u: number;
  /** 0..1 from base to tip. */
  v: number;
  /** Position in mm in the shape's own coordinates. */
  x: number;
  y: number;
  z: number;
  /** True on a blade's underside or a lathe's inside. */
  isBack: boolean;
  /** Differs between meshes; add it to a noise coordinate so that copies of a shape are not identical. */
  noiseOffset: number;
}

/** Every strength is 0..1. */
export interface Material {
  color: Rgb | ((point: SurfacePoint) => Rgb);
  /** Relief height in mm, which perturbs the shading normal only. */
  getBump?: (point: SurfacePoint) => number;
  /** Returns false where the surface is cut away. Runs for every sample, so it must be cheap. */
  isCovered?: (u: number, v: number) => boolean;
  /** 0 matt, 0.3 satin, 0.6 waxy, 1 a cherry's window highlight. Default 0.1. */
  gloss?: number | ((point: SurfacePoint) => number);
  /** Patchy blue-grey wax, as on a sloe. */
  bloom?: number;
  /** Pale rim of a downy surface. */
  velvet?: number;
  /** Keeps the shaded side luminous: petals 0.6, leaves 0.3. */
  translucency?: number;
  /** Darker outline. Default 0.7. */
  contour?: number;
}
