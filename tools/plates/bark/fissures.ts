import type { BarkTraits } from '@leafmark/domain/traits';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import type { BarkSurface } from './surface.ts';

export interface FissureSample {
  /** 0 at the bottom of a fissure and 1 on the weathered face. */
  exposure: number;
  heightMm: number;
  /** In [-1, 1], constant over one block of bark. */
  tone: number;
}

/** Writes into `sample`, because it runs for every pixel. */
export type FissureSampler = (uMm: number, vMm: number, sample: FissureSample) => void;

type Ridges = NonNullable<BarkTraits['ridges']>;

const RIDGE_ROW_COUNT = 2400;
/** Center, half width, height, tone, cross-crack opening and sideways tilt. */
const RIDGE_STRIDE = 6;
/** Ridge tables extend this fraction of the plate above and below it. */
const RIDGE_MARGIN = 0.25;

/** Tabulates one ridge from top to bottom, in units of the ridge spacing. */
function traceRidge(
  { random, noise, sizeMm, grainMm }: BarkSurface,
  ridges: Ridges,
  ridgeIndex: number,
): Float32Array {
  const rows = new Float32Array(RIDGE_ROW_COUNT * RIDGE_STRIDE);
  const key = ridgeIndex * 7.3;
  const block = {
    start: 0,
    end: -random.next() * ridges.crossCrackSpacingMm,
    shift: 0,
    level: 0,
    tone: 0,
    tilt: 0,
    slope: 0,
  };
  let startCrack = 0;
  let endCrack = 0;
  for (let row = 0; row < RIDGE_ROW_COUNT; row++) {
    const vMm = (row / RIDGE_ROW_COUNT) * sizeMm * (1 + 2 * RIDGE_MARGIN);
    while (vMm >= block.end) {
      block.start = block.end;
      block.end += ridges.crossCrackSpacingMm * random.sampleRange(0.3, 1.7);
      for (const field of ['shift', 'level', 'tone', 'tilt', 'slope'] as const)
        block[field] = random.sampleJitter(1);
      startCrack = endCrack;
      endCrack = random.sampleRange(0.12, 1);
    }
    const mesh = vMm / ridges.meshLengthMm;
    const phase = 2 * Math.PI * mesh + 3.4 * noise.sample2D(ridgeIndex * 0.17, mesh * 0.4);
    const interlacingOffset = (ridgeIndex % 2 ? 0.36 : -0.36) * Math.sin(phase) * ridges.interlacing;
    const drift =
      lerp(0.26, 0.56, ridges.interlacing) * noise.sampleFractal2D(key, mesh * 0.8, 3, 0.4) +
      0.5 * noise.sample2D(ridgeIndex * 0.1 + 60, mesh * 0.3);
    const crackWidthMm = grainMm + 0.14 * ridges.spacingMm * ridges.crossCrackDepth;
    const crack = Math.max(
      0,
      startCrack - (vMm - block.start) / crackWidthMm,
      endCrack - (block.end - vMm) / crackWidthMm,
    );
    const blockRelief = block.level + block.slope * ((vMm - block.start) / (block.end - block.start) - 0.5);
    const offset = row * RIDGE_STRIDE;
    rows[offset] = ridgeIndex + interlacingOffset + drift + 0.12 * block.shift * ridges.crossCrackDepth;
    rows[offset + 1] =
      lerp(0.56, 0.62, ridges.interlacing) + 0.26 * noise.sampleFractal2D(key + 3, mesh * 1.3, 3);
    rows[offset + 2] =
      1 + 0.16 * noise.sample2D(key + 5, mesh * 1.2) + 0.2 * blockRelief * ridges.crossCrackDepth;
    rows[offset + 3] = lerp(noise.sample2D(key + 1, mesh), block.tone, ridges.crossCrackDepth);
    rows[offset + 4] = clamp(crack * ridges.crossCrackDepth);
    rows[offset + 5] = 0.2 * block.tilt * ridges.crossCrackDepth;
  }
  return rows;
}

export function createRidgeSampler(surface: BarkSurface, ridges: Ridges): FissureSampler {
  const centerIndex = Math.ceil(surface.sizeMm / ridges.spacingMm) + 3;
  const tables = Array.from({ length: 2 * centerIndex + 1 }, (_, index) =>
    traceRidge(surface, ridges, index),
  );
  const slants = tables.map(() => surface.random.sampleJitter(0.6) * ridges.spacingMm);
  const rowsPerMm = RIDGE_ROW_COUNT / (surface.sizeMm * (1 + 2 * RIDGE_MARGIN));
  return (uMm, vMm, sample) => {
    const position = uMm / ridges.spacingMm + centerIndex;
    const nearestIndex = Math.round(position);
    let maxHeight = -1;
    sample.exposure = 0;
    sample.tone = 0;
    for (let ridgeIndex = nearestIndex - 2; ridgeIndex <= nearestIndex + 2; ridgeIndex++) {
      const rows = tables[ridgeIndex]!;
      const alongMm = vMm + RIDGE_MARGIN * surface.sizeMm + slants[ridgeIndex]! * (position - ridgeIndex);
      const offset = Math.floor(clamp(alongMm * rowsPerMm, 0, RIDGE_ROW_COUNT - 1)) * RIDGE_STRIDE;
      const across = (position - rows[offset]!) / rows[offset + 1]!;
      const wall = (1 - Math.abs(across)) / (1 - ridges.flatness);
      const exposure = clamp(wall, 0, 1 - rows[offset + 4]!);
      // Beyond the ridge's foot the slope continues gently, so furrows end in a V.
      const height =
        0.3 * Math.min(0, wall) +
        exposure * (rows[offset + 2]! + across * rows[offset + 5]! - 0.3 * across * across);
      if (height <= maxHeight) continue;
      maxHeight = height;
      sample.exposure = exposure;
      sample.tone = rows[offset + 3]!;
    }
    sample.heightMm = (maxHeight - 1) * ridges.depthMm;
  };
}

export function createPlateSampler(
  { random, noise }: BarkSurface,
  plates: NonNullable<BarkTraits['plates']>,
): FissureSampler {
  const cells = new CellPattern(random, plates.widthMm, plates.lengthMm, 0.25);
  return (uMm, vMm, sample) => {
    const u = uMm / plates.widthMm;
    const v = vMm / plates.lengthMm;
    const bend = noise.sample2D(u * 0.9 - 15, v * 1.3);
    cells.locateCell(
      uMm + plates.widthMm * (0.35 * noise.sample2D(u * 0.22, v * 0.2) + 0.07 * bend),
      vMm + 0.08 * plates.lengthMm * bend,
    );
    // Fissures open in long vertical runs and close to hairlines between them.
    const opening = lerp(0.3, 1.35, smoothstep(-0.6, 0.6, noise.sample2D(u * 0.6 + 30, v * 0.22)));
    const wall = clamp(cells.getEdgeDistanceMm(1.9) / (0.6 * plates.fissureWidthMm * opening));
    sample.exposure = 1 - (1 - wall) * Math.min(1, opening + 0.15);
    sample.heightMm = (sample.exposure - 1 + 0.3 * wall * cells.getFacetHeight()) * plates.depthMm;
    sample.tone = cells.tone;
  };
}
