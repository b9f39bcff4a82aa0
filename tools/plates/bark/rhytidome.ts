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
  const chipWidthMm = grainMm * (isFibrous ? 3.4 : 6.5);
  const chipLengthMm = grainMm * (isFibrous ? 60 : 11);
  const chips = new CellPattern(random, chipWidthMm, chipLengthMm);
  const crumbs = new CellPattern(random, chipWidthMm * 0.4, chipLengthMm * 0.3);
  const sample = { exposure: 0, heightMm: 0, tone: 0 };
  for (let index = 0; index < heightMm.length; index++) {
    const u = surface.u[index]!;
    const v = surface.v[index]!;
    crumbs.locate(u, v);
    // Pulling each point towards its cell's site makes edges break along the cells.
    chips.locate(u - crumbs.offsetU * chipWidthMm * 0.2, v - crumbs.offsetV * chipLengthMm * 0.15);
    const brokenU = u - chips.offsetU * chipWidthMm * 0.35;
    const brokenV = v - chips.offsetV * chipLengthMm * 0.2;
    sampleFissures(brokenU, brokenV, sample);

    const wall = 1 - sample.exposure;
    const strata = Math.sin(sample.exposure * 26 + chips.level * 1.5) * clamp(wall * 5);
    const layer = quantizeSoftly(
      3.2 * noise.sampleFractal2D(brokenU / chipWidthMm / 4.5 + 70, brokenV / chipLengthMm / 4.5, 3),
    );
    const erosion = smoothstep(-0.7, 0.7, noise.sample2D(u / grainMm / 28, v / grainMm / 45 + 20));
    const chipping =
      lerp(0.25, 1, erosion) * chips.getFacetHeight() + lerp(0.08, 0.34, erosion) * crumbs.getFacetHeight();
    heightMm[index]! += sample.heightMm + grainMm * (1.05 * chipping + 0.85 * layer + 0.35 * strata);

    const layerTone = Math.sin(Math.round(layer) * 2.4);
    const freshChip = chips.tone > 0.86 ? 0.3 * erosion : 0;
    blendAlbedo(surface, index, innerColor, Math.max(freshChip, 0.8 * smoothstep(0.1, 0.9, wall)));
    scaleAlbedo(
      surface,
      index,
      1 +
        0.08 * sample.tone +
        0.04 * layerTone +
        0.035 * layer +
        0.12 * chipping +
        0.06 * crumbs.tone +
        0.1 * strata,
    );
  }
}
