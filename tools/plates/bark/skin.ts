import type { BarkTraits } from '@leafmark/domain/traits';
import { parseHexColor } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { blendAlbedo, isRough, scaleAlbedo, type BarkSurface } from './surface.ts';

/** Lays down the mottled ground color, the stem's swellings and the finest grain. */
export function addSkin(surface: BarkSurface): void {
  const { traits, noise, grainMm, heightMm } = surface;
  const color = parseHexColor(traits.color);
  const mottleColor = parseHexColor(traits.mottleColor);
  const isRinged = traits.pattern === 'banded' || traits.pattern === 'papery';
  const [mottleWidth, mottleLength] = isRinged ? [260, 38] : isRough(traits) ? [70, 130] : [105, 90];
  const ringStrength = isRough(traits) ? 0 : isRinged ? 1 : 0.55;
  const gritStrength = traits.pattern === 'papery' ? 0.25 : isRinged || traits.patches ? 0.5 : 1;
  const swellingMm = traits.fluteDepthMm ?? 2.2 * grainMm;
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]! / grainMm;
    const v = surface.v[index]! / grainMm;
    const mottle = noise.sampleFractal2D(u / mottleWidth + 9, v / mottleLength, 6, 0.72);
    const grit = noise.sampleFractal2D(u / 4.2, v / 3.8, 2, 0.9) * gritStrength;
    const rings = ringStrength && ringStrength * noise.sampleFractal2D(u / 42, v / 5, 3, 0.8);
    blendAlbedo(surface, index, color, 1);
    blendAlbedo(surface, index, mottleColor, smoothstep(-0.22, 0.32, mottle));
    scaleAlbedo(surface, index, 1 + 0.09 * grit + 0.07 * rings);
    heightMm[index] =
      swellingMm * noise.sample2D(u / 135 - 31, v / 620) +
      grainMm * ((0.17 + 0.2 * mottle) * grit + 0.2 * rings);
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
    const strength = clamp((width - contour) * 7);
    blendAlbedo(surface, index, color, strength * 0.7);
    heightMm[index]! -= strength * grainMm * 0.4;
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
