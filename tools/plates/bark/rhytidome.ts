import { parseHexColor } from '../color.ts';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import type { FissureSampler } from './fissures.ts';
import { blendAlbedo, scaleAlbedo, type BarkSurface } from './surface.ts';

/** Turns a slope into steps one unit high. */
function quantizeSoftly(value: number): number {
  const step = Math.floor(value);
  return step + smoothstep(0.7, 1, value - step);
}

/** Adds thick dead bark: fissures with layered walls between chipped, weathered faces. */
export function addRhytidome(surface: BarkSurface, sampleFissures: FissureSampler): void {
  const { traits, random, noise, grainMm, heightMm } = surface;
  const innerColor = parseHexColor(traits.innerColor);
  const isFibrous = traits.pattern === 'fibrous';
  const cellWidthMm = grainMm * (isFibrous ? 3.4 : 6.5);
  const cellLengthMm = grainMm * (isFibrous ? 60 : 11);
  const coarseCells = new CellPattern(random, cellWidthMm, cellLengthMm);
  const fineCells = new CellPattern(random, cellWidthMm * 0.4, cellLengthMm * 0.3);
  const sample = { exposure: 0, heightMm: 0, tone: 0 };
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]!;
    const v = surface.v[index]!;
    fineCells.locateCell(u, v);
    // Pulling each point towards its cell's site makes edges break along the cells.
    coarseCells.locateCell(
      u - fineCells.offsetU * cellWidthMm * 0.2,
      v - fineCells.offsetV * cellLengthMm * 0.15,
    );
    const brokenU = u - coarseCells.offsetU * cellWidthMm * 0.35;
    const brokenV = v - coarseCells.offsetV * cellLengthMm * 0.2;
    sampleFissures(brokenU, brokenV, sample);

    const wall = 1 - sample.exposure;
    const strata = Math.sin(sample.exposure * 26 + coarseCells.level * 1.5) * clamp(wall * 5);
    const layer = quantizeSoftly(
      3.2 * noise.sampleFractal2D(brokenU / cellWidthMm / 4.5 + 70, brokenV / cellLengthMm / 4.5, 3),
    );
    const erosion = smoothstep(-0.7, 0.7, noise.sample2D(u / grainMm / 28, v / grainMm / 45 + 20));
    const facetHeight =
      lerp(0.25, 1, erosion) * coarseCells.getFacetHeight() +
      lerp(0.08, 0.34, erosion) * fineCells.getFacetHeight();
    heightMm[index]! += sample.heightMm + grainMm * (1.05 * facetHeight + 0.85 * layer + 0.35 * strata);

    const layerTone = Math.sin(Math.round(layer) * 2.4);
    const freshChip = coarseCells.tone > 0.86 ? 0.3 * erosion : 0;
    blendAlbedo(surface, index, innerColor, Math.max(freshChip, 0.8 * smoothstep(0.1, 0.9, wall)));
    scaleAlbedo(
      surface,
      index,
      1 +
        0.08 * sample.tone +
        0.04 * layerTone +
        0.035 * layer +
        0.12 * facetHeight +
        0.06 * fineCells.tone +
        0.1 * strata,
    );
  }
}
