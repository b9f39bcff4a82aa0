import type { LeafTraits } from '@leafmark/domain/traits';
import { parseHexColor } from '../color.ts';
import { getMidpoint, lerp } from '../interpolation.ts';
import { createBlade, type Specimen } from './blade.ts';
import { attachModels, createPetiole, sampleRange, type LeafModel } from './leafModel.ts';
import {
  getPoseAt,
  movePoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
  sampleArc,
  type Placement,
  type Point,
} from './polyline.ts';

type Leaflets = NonNullable<LeafTraits['leaflets']>;

/** Leaflets beyond this count reuse a shape. */
const MAX_SHAPE_COUNT = 5;
const PINNA_PAIR_COUNT = 4;

function arrangeRadially(specimen: Specimen, leaflets: Leaflets, lengthMm: number): Placement[] {
  const pairCount = Math.min(
    Math.round(sampleRange(leaflets.count, specimen) / 2 - 0.3),
    Math.floor((leaflets.count[1] - 1) / 2),
  );
  const smallestScale =
    leaflets.terminal === 'equal' ? 0.88 : pairCount === 1 ? 0.78 : 0.95 - pairCount * 0.16;
  const ranks = Array.from({ length: pairCount }, (_, index) => [index - pairCount, pairCount - index]);
  return [...ranks.flat(), 0].map((rank) => ({
    origin: ORIGIN,
    heading:
      (rank * leaflets.angleDegrees + specimen.random.sampleJitter(2.5 * specimen.variation)) *
      RADIANS_PER_DEGREE,
    scale:
      lengthMm *
      lerp(1, smallestScale, (Math.abs(rank) / pairCount) ** 1.7) *
      specimen.random.sampleRange(0.97, 1.03),
  }));
}

function arrangePinnately(
  specimen: Specimen,
  leaflets: Leaflets,
  lengthMm: number,
): { placements: Placement[]; rachis: Point[] } {
  const { traits, random, variation } = specimen;
  const pairCount = Math.max(1, Math.round((sampleRange(leaflets.count, specimen) - 0.8) / 2));
  const isTerminalLarger = leaflets.terminal === 'larger';
  const typicalRachisMm = getMidpoint(traits.lengthMm) - getMidpoint(leaflets.lengthMm);
  const leafletWidthMm =
    (lengthMm * traits.widthRatio) / Math.sin(leaflets.angleDegrees * RADIANS_PER_DEGREE);
  const intervalMm = Math.max(
    typicalRachisMm / (getMidpoint(leaflets.count) / 2),
    leafletWidthMm * (isTerminalLarger ? 0.85 : 0.98),
  );
  const intervalCount = pairCount - 1 + (leaflets.terminal === 'absent' ? 0 : 0.45);
  const rachis = sampleArc(
    ORIGIN,
    0,
    intervalMm * intervalCount,
    random.sampleJitter(0.12 + 0.08 * variation),
  );
  const placements = Array.from({ length: pairCount }, (_, index) => {
    const fraction = pairCount > 1 ? index / (pairCount - 1) : 1;
    const size = isTerminalLarger
      ? lerp(pairCount > 2 ? 0.6 : 0.8, 0.92, fraction ** 0.7)
      : 1 - 0.85 * (fraction - 0.56) ** 2;
    return [-1, 1].map((side) => {
      const { point, heading } = getPoseAt(rachis, (index + random.sampleJitter(0.05)) / intervalCount);
      const isApical = leaflets.terminal === 'absent' && index === pairCount - 1;
      const degrees =
        leaflets.angleDegrees * (isApical ? 0.62 : 1) +
        lerp(10, -10, fraction ** 2) +
        random.sampleJitter(3.5 * variation);
      return {
        origin: point,
        heading: heading + side * degrees * RADIANS_PER_DEGREE,
        scale: lengthMm * size * random.sampleRange(0.95, 1.04),
      };
    });
  }).flat();
  if (leaflets.terminal !== 'absent') {
    const { point, heading } = getPoseAt(rachis, 1);
    placements.push({
      origin: point,
      heading: heading + random.sampleJitter(0.08),
      scale: lengthMm * (isTerminalLarger ? 1.1 : 0.9),
    });
  }
  return { placements, rachis };
}

export function createCompoundLeaf(specimen: Specimen, leaflets: Leaflets, hasPetiole: boolean): LeafModel {
  const { traits } = specimen;
  const lengthMm = sampleRange(leaflets.lengthMm, {
    ...specimen,
    variation: Math.min(2, specimen.variation),
  });
  const color = parseHexColor(traits.petiole.color);
  const widthMm = 0.5 + lengthMm * 0.014 + getMidpoint(traits.lengthMm) * 0.003;
  const { placements, rachis } =
    traits.division === 'palmate' || traits.division === 'trifoliate'
      ? { placements: arrangeRadially(specimen, leaflets, lengthMm), rachis: undefined }
      : arrangePinnately(specimen, leaflets, lengthMm);
  const shapes = placements.slice(0, MAX_SHAPE_COUNT).map(() => createBlade(specimen));
  const model: LeafModel = { blades: [], stalks: [], glands: [] };
  placements.forEach(({ origin, heading, scale }, index) => {
    const blade = shapes[index % shapes.length]!;
    const base = movePoint(origin, heading, leaflets.stalkMm + widthMm * 0.4);
    const stalkWidthMm = blade.midribWidth * scale * 1.15;
    model.blades.push({ blade, origin: base, heading, scale });
    model.stalks.push({
      points: [movePoint(base, heading, stalkWidthMm), origin],
      startWidthMm: stalkWidthMm,
      endWidthMm: stalkWidthMm * 1.3,
      flare: 0,
      color,
    });
  });
  if (rachis)
    model.stalks.push({
      points: rachis.reverse(),
      startWidthMm: widthMm * 0.5,
      endWidthMm: widthMm,
      flare: 0,
      color,
    });
  if (hasPetiole) model.stalks.push(createPetiole(specimen, widthMm));
  return model;
}

export function createBipinnateLeaf(specimen: Specimen, leaflets: Leaflets): LeafModel {
  const { traits, random } = specimen;
  const rachis = sampleArc(ORIGIN, 0, getMidpoint(traits.lengthMm) * 2, random.sampleJitter(0.2));
  const placements = Array.from({ length: PINNA_PAIR_COUNT * 2 }, (_, index) => {
    const fraction = Math.floor(index / 2) / (PINNA_PAIR_COUNT - 1);
    const { point, heading } = getPoseAt(rachis, lerp(0.22, 1, fraction));
    return {
      origin: point,
      heading: heading + (index % 2 ? 1 : -1) * lerp(0.95, 0.4, fraction ** 2),
      scale: lerp(0.75, 1, fraction),
    };
  });
  const stem = {
    points: rachis.reverse(),
    startWidthMm: 1,
    endWidthMm: 1.8,
    flare: 0.55,
    color: parseHexColor(traits.petiole.color),
  };
  const pinna: Specimen = {
    ...specimen,
    traits: { ...traits, petiole: { ...traits.petiole, lengthMm: [8, 12] } },
  };
  return attachModels(stem, placements, () => createCompoundLeaf(pinna, leaflets, true));
}
