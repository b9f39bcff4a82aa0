import type { Rgb } from '../color.ts';
import { clamp, smoothstep } from '../interpolation.ts';
import { CellPattern } from './cells.ts';
import { blurField } from './lighting.ts';
import { blendAlbedo, isRough, pickRegion, scaleAlbedo, visitRegion, type BarkSurface } from './surface.ts';

const ALGAE_COLOR: Rgb = [0.43, 0.47, 0.25];
const LICHEN_COLORS: Rgb[] = [
  [0.65, 0.67, 0.6],
  [0.72, 0.72, 0.67],
  [0.58, 0.62, 0.54],
  [0.63, 0.63, 0.52],
];

/** Adds a film of green algae and crusts of lichen, which keep out of the fissures. */
export function addEpiphytes(surface: BarkSurface): void {
  const { traits, random, noise, heightMm, grainMm, sizeMm, sizePx, u, v } = surface;
  const meanHeightMm = blurField(heightMm, sizePx, sizePx * 0.02);
  const exposure = heightMm.map((height, index) =>
    smoothstep(-2, -0.2, (height - meanHeightMm[index]!) / grainMm),
  );
  for (let index = 0; traits.algae > 0 && index < heightMm.length; index++) {
    const growth = noise.sampleFractal2D(u[index]! / grainMm / 150 - 44, v[index]! / grainMm / 300, 3, 0.6);
    if (growth < -0.3) continue;
    const speckle = noise.sample2D(u[index]! / grainMm / 3, v[index]! / grainMm / 4);
    blendAlbedo(
      surface,
      index,
      ALGAE_COLOR,
      0.58 * traits.algae * exposure[index]! * smoothstep(-0.15, 0.6, growth + 0.15 * speckle),
    );
  }
  const areoles = new CellPattern(random, 1.8 * grainMm, 1.8 * grainMm);
  for (let colonyIndex = 0; colonyIndex < traits.lichen * 70 - 4; colonyIndex++) {
    const diameterMm = sizeMm * (0.025 + 0.3 * random.next() ** 4);
    const color = random.pickItem(LICHEN_COLORS);
    const opacity = random.sampleRange(0.25, 0.7);
    // A smooth stem stretches its lichens sideways as it thickens.
    const region = pickRegion(surface, diameterMm, diameterMm * (isRough(traits) ? 1.3 : 0.72));
    visitRegion(surface, region, (index, across, along) => {
      areoles.locateCell(u[index]!, v[index]!);
      const outline = 0.38 * noise.sampleFractal2D(across * 1.3 + colonyIndex * 4.1, along * 1.3, 4, 0.7);
      const coverage =
        clamp((0.68 + outline + 0.13 * areoles.level - Math.hypot(across, along)) * 7) * exposure[index]!;
      blendAlbedo(surface, index, color, coverage * opacity);
      scaleAlbedo(surface, index, 1 + 0.05 * coverage * areoles.tone);
      heightMm[index]! += coverage * grainMm * (0.15 + 0.15 * areoles.getFacetHeight());
      surface.gloss[index]! *= 1 - coverage;
    });
  }
}
