import type { BarkTraits } from '@leafmark/domain/traits';
import { parseHexColor } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import { blendAlbedo, isRough, scaleAlbedo, type BarkSurface } from './surface.ts';

function isRinged({ pattern }: BarkTraits): boolean {
  return pattern === 'banded' || pattern === 'papery';
}

/** Lays down the mottled ground color, the stem's swellings and the finest grain. */
export function addSkin(surface: BarkSurface): void {
  const { traits, noise, grainMm, heightMm } = surface;
  const color = parseHexColor(traits.color);
  const mottleColor = parseHexColor(traits.mottleColor);

  const [mottleWidth, mottleLength] = isRinged(traits) ? [260, 38] : isRough(traits) ? [70, 130] : [105, 90];
  const ringStrength = isRough(traits) ? 0 : isRinged(traits) ? 1 : 0.4;
  const fineNoiseStrength = traits.pattern === 'papery' ? 0.25 : isRinged(traits) || traits.patches ? 0.5 : 1;
  const swellingMm = traits.fluteDepthMm ?? 2.2 * grainMm;
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]! / grainMm;
    const v = surface.v[index]! / grainMm;
    const mottle = noise.sampleFractal2D(u / mottleWidth + 9, v / mottleLength, 6, 0.72);
    const fineNoise = noise.sampleFractal2D(u / 4.2, v / 3.8, 2, 0.9) * fineNoiseStrength;
    const rings = ringStrength && ringStrength * noise.sampleFractal2D(u / 42, v / 5, 3, 0.8);
    blendAlbedo(surface, index, color, 1);
    blendAlbedo(surface, index, mottleColor, smoothstep(-0.22, 0.32, mottle));
    const streakNoise = noise.sampleFractal2D(u / 34 - 12, v / 330, 2, 0.7);
    const swelling = noise.sample2D(u / 170 - 31, v / 800);
    const flecks =
      smoothstep(0.42, 0.62, fineNoise - 0.4 * mottle) - smoothstep(0.46, 0.66, 0.4 * mottle - fineNoise);
    scaleAlbedo(
      surface,
      index,
      1 + 0.07 * fineNoise + 0.06 * rings + 0.1 * fineNoiseStrength * streakNoise + 0.12 * flecks,
    );
    heightMm[index] =
      swellingMm * (traits.fluteDepthMm ? 2 * Math.sqrt(swelling * swelling + 0.03) : swelling) +
      grainMm * ((0.17 + 0.2 * mottle) * fineNoise + 0.2 * rings);
  }
}

/** Roughens smooth bark with small bumps, and with hairline cracks where the skin has stretched. */
export function addCrazing(surface: BarkSurface): void {
  const { traits, random, noise, grainMm, heightMm } = surface;
  const [cellWidth, cellLength] = isRinged(traits) ? [34, 4.5] : [4.5, 7.5];
  const strength = traits.pattern === 'papery' ? 0.45 : traits.patches ? 0.7 : 1;
  const cells = new CellPattern(random, cellWidth * grainMm, cellLength * grainMm);
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]! / grainMm;
    const v = surface.v[index]! / grainMm;
    const erosion = strength * smoothstep(-0.35, 0.55, noise.sampleFractal2D(u / 60 + 25, v / 75, 3, 0.7));
    const bumpNoise = strength * noise.sampleFractal2D(u / 26, v / 19 + 33, 3, 0.55);
    cells.locateCell(surface.u[index]!, surface.v[index]!);
    heightMm[index]! += grainMm * (0.75 * bumpNoise + 0.55 * erosion * cells.getFacetHeight());
    scaleAlbedo(surface, index, 1 + erosion * (0.08 * cells.tone - 0.03));
  }
}

export function addStreaks(surface: BarkSurface, streaks: NonNullable<BarkTraits['streaks']>): void {
  const { noise, heightMm, grainMm } = surface;
  const color = parseHexColor(streaks.color);
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]! / streaks.spacingMm;
    const v = surface.v[index]! / streaks.spacingMm;
    const contour = Math.abs(noise.sample2D(u * 0.6 + 0.07 * noise.sample2D(u, v * 0.5), v * 0.055 + 50));
    const width = 0.17 + 0.26 * noise.sampleFractal2D(u * 0.8 + 20, v * 0.2, 4, 0.7);
    const cork = noise.sample2D(surface.u[index]! / grainMm / 3, surface.v[index]! / grainMm / 2.6);
    const strength = clamp((width + 0.05 - contour + 0.08 * cork) * 6);
    blendAlbedo(surface, index, color, strength * (0.6 + 0.2 * cork));
    heightMm[index]! -= strength * grainMm * (0.6 + 0.2 * cork);
  }
}

export function addWrinkles(surface: BarkSurface, wrinkles: NonNullable<BarkTraits['wrinkles']>): void {
  const { noise, heightMm } = surface;
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]! / wrinkles.spacingMm;
    const v = surface.v[index]! / wrinkles.spacingMm;
    const strength = smoothstep(-0.7, 0.6, noise.sample2D(u * 0.02, v * 0.11 + 80));
    const crease = (1 - Math.abs(noise.sampleFractal2D(u * 0.06, v * 0.55, 2, 0.4))) ** 3 * strength;
    heightMm[index]! -= crease * wrinkles.depthMm;
    scaleAlbedo(surface, index, 1 - 0.14 * crease);
  }
}
