import type { BarkTraits } from '@leafmark/domain/traits';
import type { Rgb } from '../color.ts';
import { createNoise, type Noise } from '../noise.ts';
import type { Random } from '../random.ts';

/** Fraction of the stem's diameter that the plate shows. */
export const VISIBLE_FRACTION = 0.8;

/** Per-pixel buffers of one bark plate, which the layers modify in turn. */
export interface BarkSurface {
  traits: BarkTraits;
  random: Random;
  noise: Noise;
  sizePx: number;
  sizeMm: number;
  pxPerMm: number;
  /** Size of the finest texture. It follows the plate's scale so that every plate is equally sharp. */
  grainMm: number;
  /** Distances in mm round and along the stem, perturbed so that every edge is ragged. */
  u: Float32Array;
  v: Float32Array;
  heightMm: Float32Array;
  /** Three sRGB channels for each pixel. */
  albedo: Float32Array;
  gloss: Float32Array;
}

export function isRough(traits: BarkTraits): boolean {
  return Boolean(traits.ridges ?? traits.plates);
}

export function createSurface(traits: BarkTraits, random: Random, sizePx: number): BarkSurface {
  const noise = createNoise(random);
  const radiusMm = traits.stemDiameterMm / 2;
  const sizeMm = traits.stemDiameterMm * VISIBLE_FRACTION;
  const pxPerMm = sizePx / sizeMm;
  const grainMm = sizeMm / 300;
  const shear = Math.tan(((traits.ridges?.spiralDeg ?? random.sampleJitter(2)) * Math.PI) / 180);
  const raggednessMm = grainMm * (isRough(traits) && traits.pattern !== 'fibrous' ? 1.7 : 0.8);
  const pixelCount = sizePx * sizePx;
  const u = new Float32Array(pixelCount);
  const v = new Float32Array(pixelCount);
  const angles = Float32Array.from({ length: sizePx }, (_, x) =>
    Math.asin((x - sizePx / 2) / pxPerMm / radiusMm),
  );
  // The view is from slightly above, so rings round the stem sag in the middle.
  const sagsMm = angles.map((angle) => 0.16 * radiusMm * (1 - Math.cos(angle)));
  for (let y = 0, index = 0; y < sizePx; y++) {
    for (let x = 0; x < sizePx; x++, index++) {
      const along = y / pxPerMm + sagsMm[x]!;
      const sway = 3.2 * grainMm * noise.sample2D((3.5 * x) / sizePx + 90, (2.2 * y) / sizePx);
      const around = angles[x]! * radiusMm + sway + (along - sizeMm / 2) * shear;
      const noiseU = around / grainMm / 15;
      const noiseV = along / grainMm / 19;
      u[index] = around + raggednessMm * noise.sampleFractal2D(noiseU, noiseV, 4, 0.55);
      v[index] = along + raggednessMm * noise.sampleFractal2D(noiseU + 40, noiseV - 70, 4, 0.55);
    }
  }
  return {
    traits,
    random,
    noise,
    sizePx,
    sizeMm,
    pxPerMm,
    grainMm,
    u,
    v,
    heightMm: new Float32Array(pixelCount),
    albedo: new Float32Array(pixelCount * 3),
    gloss: new Float32Array(pixelCount).fill(traits.gloss ?? 0),
  };
}

export function blendAlbedo({ albedo }: BarkSurface, index: number, color: Rgb, opacity: number): void {
  const offset = index * 3;
  albedo[offset]! += (color[0] - albedo[offset]!) * opacity;
  albedo[offset + 1]! += (color[1] - albedo[offset + 1]!) * opacity;
  albedo[offset + 2]! += (color[2] - albedo[offset + 2]!) * opacity;
}

export function scaleAlbedo({ albedo }: BarkSurface, index: number, factor: number): void {
  albedo[index * 3]! *= factor;
  albedo[index * 3 + 1]! *= factor;
  albedo[index * 3 + 2]! *= factor;
}

export interface Region {
  /** The center, as fractions of the plate. */
  x: number;
  y: number;
  widthMm: number;
  lengthMm: number;
}

/** Returns a region at a random position, between half and one and a half times the given size. */
export function pickRegion({ random }: BarkSurface, widthMm: number, lengthMm: number): Region {
  const scale = random.sampleRange(0.6, 1.25);
  return {
    x: random.next(),
    y: random.next(),
    widthMm: widthMm * scale * random.sampleRange(0.8, 1.2),
    lengthMm: lengthMm * scale * random.sampleRange(0.8, 1.2),
  };
}

/** Calls `visit` for each pixel of the region, with `across` and `along` in [-1, 1]. */
export function visitRegion(
  { u, v, sizePx, pxPerMm, grainMm }: BarkSurface,
  region: Region,
  visitPixel: (index: number, across: number, along: number) => void,
): void {
  if (region.x < 0 || region.x >= 1 || region.y < 0 || region.y >= 1) return;
  const centerX = Math.floor(region.x * sizePx);
  const centerY = Math.floor(region.y * sizePx);
  const centerU = u[centerY * sizePx + centerX]!;
  const centerV = v[centerY * sizePx + centerX]!;
  // The margins allow for shear, sag and raggedness.
  const reachX = Math.ceil((region.widthMm / 2 + region.lengthMm * 0.08 + 2 * grainMm) * pxPerMm);
  const reachY = Math.ceil((region.lengthMm / 2 + region.widthMm * 0.08 + 2 * grainMm) * pxPerMm);
  for (let y = Math.max(0, centerY - reachY); y < Math.min(sizePx, centerY + reachY); y++) {
    for (let x = Math.max(0, centerX - reachX); x < Math.min(sizePx, centerX + reachX); x++) {
      const index = y * sizePx + x;
      const across = (2 * (u[index]! - centerU)) / region.widthMm;
      const along = (2 * (v[index]! - centerV)) / region.lengthMm;
      if (Math.abs(across) <= 1 && Math.abs(along) <= 1) visitPixel(index, across, along);
    }
  }
}
