import { mixColors, scaleColor, type Rgb } from '../color.ts';
import { smoothstep } from '../interpolation.ts';
import type { Noise } from '../noise.ts';
import { applyDensity, type Material, type SurfacePoint } from '../scene/index.ts';

interface TissueOptions extends Omit<Material, 'color' | 'getBump'> {
  color: Rgb;
  /** Colour of irregular patches. Default: a darker `color`. */
  patchColor?: Rgb;
  /** Size of the patches; the grain is about a tenth of it. */
  patchMm: number;
  /** Stretch of the pattern along y: 1 is granular, 8 fibrous. */
  elongation?: number;
  /** Slope of the grain's relief. Default 0.06. */
  roughness?: number;
}

/** Plant tissue with uneven colour and a fine grain. */
export function createTissue(
  noise: Noise,
  options: TissueOptions,
): Material & { color: (point: SurfacePoint) => Rgb } {
  const {
    color,
    patchColor = deepenColor(color, 1.4),
    patchMm,
    elongation = 1,
    roughness = 0.06,
    ...finish
  } = options;
  const grainMm = patchMm / 11;
  const sampleNoise = ({ x, y, z, noiseOffset }: SurfacePoint, sizeMm: number) =>
    noise.sample3D(x / sizeMm + noiseOffset, y / sizeMm / elongation, z / sizeMm);
  return {
    ...finish,
    color: (point) => {
      const grain = sampleNoise(point, grainMm);
      const patch = smoothstep(-0.45, 1, sampleNoise(point, patchMm) + 0.2 * grain);
      return deepenColor(mixColors(color, patchColor, patch), 1 - grain * (0.07 + roughness * 1.2));
    },
    getBump: (point) => sampleNoise(point, grainMm) * grainMm * roughness,
  };
}

/** A colour that changes from base to tip, and slightly from one mesh to the next. */
export function createGradient(
  baseColor: Rgb,
  tipColor: Rgb,
  start = 0,
  end = 1,
): (point: SurfacePoint) => Rgb {
  return ({ v, noiseOffset }) =>
    scaleColor(
      mixColors(baseColor, tipColor, smoothstep(start, end, v)),
      1 + 0.08 * Math.sin(noiseOffset * 2.3),
    );
}

/** `color` as a thicker (`density` > 1) or thinner wash. Unlike scaling, this does not turn pale colours grey. */
export function deepenColor([red, green, blue]: Rgb, density: number): Rgb {
  return [applyDensity(red, density), applyDensity(green, density), applyDensity(blue, density)];
}
