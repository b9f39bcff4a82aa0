import type { BarkTraits } from '@leafmark/domain/traits';
import { parseHexColor, type Rgb } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import { blendAlbedo, pickRegion, scaleAlbedo, visitRegion, type BarkSurface } from './surface.ts';

/** `aspect` is length over width; `rowFraction` of the lenticels line up in rings round the stem. */
const LENTICEL_SHAPES = {
  dot: { aspect: 0.7, rowFraction: 0.1 },
  dash: { aspect: 0.16, rowFraction: 0.2 },
  band: { aspect: 0.17, rowFraction: 0.65 },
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
    if (random.next() < rowFraction) region.y = random.pickItem(rows) + random.sampleJitter(0.016);
    const opacity = random.sampleRange(0.6, 1);
    visitRegion(surface, region, (index, across, along) => {
      const cork = 1.4 * noise.sampleFractal2D(u[index]! / grainMm / 7, v[index]! / grainMm / 6, 3, 0.8);
      const radius = isDiamond
        ? Math.abs(across) + Math.abs(along)
        : across * across + Math.abs(along) ** 1.4;
      const coverage = smoothstep(0.95, 0.7, radius + 0.17 * cork);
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
  const crust = new CellPattern(random, 5 * grainMm, 8 * grainMm);
  for (let splitIndex = 0; splitIndex < splits.count; splitIndex++) {
    const region = pickRegion(surface, splits.widthMm * 1.5, splits.lengthMm * 1.5);
    region.x = (splitIndex + random.next()) / splits.count;
    visitRegion(surface, region, (index, across, along) => {
      const edgeNoise = noise.sampleFractal2D(u[index]! / grainMm / 40, v[index]! / grainMm / 11, 3, 0.7);
      const axisDistance = Math.abs(across + 0.16 * noise.sampleFractal2D(splitIndex * 3.3, along * 2, 3));
      const inset = 0.82 - axisDistance ** 0.85 - Math.abs(along) + 0.34 * edgeNoise;
      scaleAlbedo(surface, index, 1 - 0.12 * smoothstep(-0.18, 0, inset));
      if (inset <= 0) return;
      const fineNoise = noise.sampleFractal2D(u[index]! / grainMm / 5, v[index]! / grainMm / 3.5, 2, 0.8);
      crust.locateCell(u[index]! + 1.5 * grainMm * fineNoise, v[index]! + 2 * grainMm * fineNoise);
      const coverage = clamp(inset * 30);
      const cleft = smoothstep(0.2, 0, axisDistance) * clamp(inset * 2);
      blendAlbedo(surface, index, color, coverage * 0.96);
      scaleAlbedo(
        surface,
        index,
        1 +
          coverage *
            (0.15 + 0.25 * fineNoise + 0.16 * crust.tone + 0.4 * crust.getFacetHeight() - 0.4 * cleft),
      );
      heightMm[index]! +=
        coverage * grainMm * (0.9 + 0.5 * fineNoise + 2 * crust.getFacetHeight()) -
        cleft * splits.widthMm * 0.14;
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

/** Adds the scar left by a shed branch, under a chevron of creased bark. */
export function addBranchScar(surface: BarkSurface): void {
  const { noise, heightMm, grainMm, sizeMm, u, v } = surface;
  const crust = new CellPattern(surface.random, 4.5 * grainMm, 3 * grainMm);
  visitRegion(surface, pickRegion(surface, sizeMm * 0.5, sizeMm * 0.3), (index, across, along) => {
    const cork = noise.sampleFractal2D(u[index]! / grainMm / 24, v[index]! / grainMm / 13, 4, 0.7);
    crust.locateCell(u[index]!, v[index]!);
    const radius = Math.hypot(across * 1.2, along * (1.1 + Math.abs(across) * 2.2)) + 0.11 * cork;
    const collar = smoothstep(0.95, 0.25, radius);
    const core = smoothstep(0.3, 0.2, radius + 0.04 * crust.level);
    const browDistance = Math.abs(along + 0.5 - Math.hypot(across, 0.2) ** 1.5 + 0.1 * cork);
    const barkRidge =
      clamp((0.13 * (0.7 - Math.abs(across)) + 0.06 * crust.level - browDistance) * 14) *
      smoothstep(1, 0.6, Math.abs(across));
    const roughness = (core + barkRidge + 0.7 * collar * collar) * crust.getFacetHeight();
    heightMm[index]! += grainMm * (collar * (5 + 0.3 * Math.sin(radius * 44)) - 2.2 * core + 1.1 * roughness);
    blendAlbedo(
      surface,
      index,
      SCAR_COLOR,
      Math.max(core * (1.5 - core), 0.4 * barkRidge, 0.22 * collar ** 3) * (0.85 + 0.25 * crust.tone),
    );
  });
}
