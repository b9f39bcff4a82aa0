import type { BarkTraits } from '@leafmark/domain/traits';
import { parseHexColor, type Rgb } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import { blendAlbedo, pickRegion, scaleAlbedo, visitRegion, type BarkSurface } from './surface.ts';

/** `aspect` is length over width; `rowFraction` of the lenticels line up in rings round the stem. */
const LENTICEL_SHAPES = {
  dot: { aspect: 0.7, rowFraction: 0.1 },
  dash: { aspect: 0.13, rowFraction: 0.2 },
  band: { aspect: 0.13, rowFraction: 0.65 },
  diamond: { aspect: 0.85, rowFraction: 0.7 },
};
const SCAR_COLOR: Rgb = [0.22, 0.19, 0.16];

export function addLenticels(surface: BarkSurface, lenticels: NonNullable<BarkTraits['lenticels']>): void {
  const { random, noise, heightMm, grainMm, u, v } = surface;
  const { aspect, rowFraction } = LENTICEL_SHAPES[lenticels.shape];
  const color = parseHexColor(lenticels.color);
  const isDiamond = lenticels.shape === 'diamond';
  const rows = Array.from({ length: 9 }, (_, row) => (row + random.next()) / 9);
  for (let lenticelIndex = 0; lenticelIndex < lenticels.count; lenticelIndex++) {
    const widthMm = lenticels.widthMm * (0.6 + 1.3 * random.next() ** 3);
    const region = pickRegion(
      surface,
      widthMm,
      aspect * (isDiamond ? widthMm : Math.sqrt(widthMm * lenticels.widthMm)),
    );
    if (random.next() < rowFraction) region.y = random.pick(rows) + random.jitter(0.016);
    const opacity = random.range(0.6, 1);
    visitRegion(surface, region, (index, across, along) => {
      const cork = noise.sample2D(u[index]! / grainMm / 2.2, v[index]! / grainMm / 3);
      const radius = isDiamond
        ? Math.abs(across) + Math.abs(along)
        : across * across + Math.abs(along) ** 1.4;
      const coverage = smoothstep(0.95, 0.7, radius + 0.13 * cork);
      const slit =
        lenticels.shape === 'dash'
          ? 0
          : smoothstep(0.25, 0, Math.abs(lenticels.shape === 'band' ? along : across));
      blendAlbedo(surface, index, color, coverage * opacity);
      scaleAlbedo(surface, index, 1 + coverage * (0.14 * cork - 0.25 * slit));
      const reliefMm = Math.min(region.lengthMm * 0.22, 1.2 * grainMm);
      heightMm[index]! += coverage * reliefMm * (1.3 - radius + 0.3 * cork - 0.8 * slit);
      surface.gloss[index]! *= 1 - coverage;
    });
  }
}

export function addSplits(surface: BarkSurface, splits: NonNullable<BarkTraits['splits']>): void {
  const { random, noise, heightMm, grainMm, u, v } = surface;
  const color = parseHexColor(splits.color);
  const crust = new CellPattern(random, 3.4 * grainMm, 6.5 * grainMm);
  for (let splitIndex = 0; splitIndex < splits.count; splitIndex++) {
    const region = pickRegion(surface, splits.widthMm * 1.5, splits.lengthMm * 1.5);
    region.x = (splitIndex + random.next()) / splits.count;
    visitRegion(surface, region, (index, across, along) => {
      const tear = noise.sampleFractal2D(u[index]! / grainMm / 40, v[index]! / grainMm / 11, 3, 0.7);
      const axisDistance = Math.abs(across + 0.16 * noise.sampleFractal2D(splitIndex * 3.3, along * 2, 3));
      const inset = 0.82 - axisDistance ** 0.85 - Math.abs(along) + 0.2 * tear;
      scaleAlbedo(surface, index, 1 - 0.12 * smoothstep(-0.18, 0, inset));
      if (inset <= 0) return;
      crust.locate(u[index]!, v[index]!);
      const coverage = clamp(inset * 30);
      const cleft = smoothstep(0.2, 0, axisDistance) * clamp(inset * 2);
      blendAlbedo(surface, index, color, coverage * 0.96);
      scaleAlbedo(surface, index, 1 + coverage * (0.22 * crust.tone - 0.3 * cleft));
      heightMm[index]! +=
        coverage * grainMm * (0.7 + 1.2 * crust.getFacetHeight()) - cleft * splits.widthMm * 0.14;
      surface.gloss[index]! *= 1 - coverage;
    });
  }
}

export function addBlisters(surface: BarkSurface, blisters: NonNullable<BarkTraits['blisters']>): void {
  for (let blisterIndex = 0; blisterIndex < blisters.count; blisterIndex++) {
    const region = pickRegion(surface, blisters.widthMm * 1.4, blisters.widthMm * 0.85);
    visitRegion(surface, region, (index, across, along) => {
      const dome = smoothstep(1, 0, across * across + along * along);
      surface.heightMm[index]! += dome * region.lengthMm * 0.2;
      scaleAlbedo(surface, index, 1 + 0.06 * dome);
    });
  }
}

/** Adds the eye left by a shed branch, under a chevron of creased bark. */
export function addBranchScar(surface: BarkSurface): void {
  const { noise, heightMm, grainMm, sizeMm, u, v } = surface;
  visitRegion(surface, pickRegion(surface, sizeMm * 0.5, sizeMm * 0.3), (index, across, along) => {
    const cork = noise.sampleFractal2D(u[index]! / grainMm / 7, v[index]! / grainMm / 4, 3, 0.7);
    const radius = Math.hypot(across * 1.45, along * (1 + Math.abs(across) * 1.6)) + 0.03 * cork;
    const collar = smoothstep(0.95, 0.25, radius);
    const core = smoothstep(0.27, 0.2, radius);
    const browDistance = Math.abs(along + 0.58 - 1.15 * Math.hypot(across, 0.12) ** 1.2);
    const brow =
      clamp((0.13 * (0.9 - Math.abs(across)) + 0.07 * cork - browDistance) * 22) *
      smoothstep(1, 0.8, Math.abs(across));
    heightMm[index]! +=
      grainMm *
      (collar * (4.5 + 0.3 * Math.sin(radius * 52)) - 2.6 * core + (core + brow) * cork + 0.6 * brow);
    blendAlbedo(surface, index, SCAR_COLOR, Math.max(core, brow * 0.8) * (0.62 + 0.3 * cork));
    scaleAlbedo(surface, index, 1 - 0.08 * collar);
  });
}
