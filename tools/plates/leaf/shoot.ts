import { mixColors, parseHexColor, type Rgb } from '../color.ts';
import { getMidpoint, lerp } from '../interpolation.ts';
import { type Specimen } from './blade.ts';
import { createLeaf } from './createLeaf.ts';
import { attachModels, type LeafModel, type Stalk } from './leafModel.ts';
import { getPoseAt, ORIGIN, sampleArc, type Placement } from './polyline.ts';

const BARK_COLOR: Rgb = [0.42, 0.33, 0.2];
const ROSETTE_LEAF_COUNT = 47;
const GOLDEN_RATIO = 0.618;

/** A stem, and the node, heading and relative size of each leaf on it. */
interface ShootArrangement {
  stem: Stalk;
  placements: Placement[];
}

function arrangeRosette({ traits, random }: Specimen): ShootArrangement {
  const lengthMm = getMidpoint(traits.lengthMm);
  const points = sampleArc(ORIGIN, Math.PI, lengthMm * 0.8, 0.08);
  return {
    stem: {
      points,
      startWidthMm: lengthMm * 0.11,
      endWidthMm: lengthMm * 0.12,
      flare: 0,
      color: [0.58, 0.53, 0.43],
    },
    placements: Array.from({ length: ROSETTE_LEAF_COUNT }, (_, index) => ({
      origin: getPoseAt(points, 0.4 * Math.abs(((index * GOLDEN_RATIO) % 1) - 0.5)).point,
      heading: lerp(-2.6, 2.6, (index * GOLDEN_RATIO) % 1) + random.sampleJitter(0.06),
      // The later leaves point towards the viewer and are foreshortened.
      scale: lerp(1.05, 0.62, (index / ROSETTE_LEAF_COUNT) ** 2),
    })),
  };
}

export function arrangeShoot(specimen: Specimen, leafCount: number): ShootArrangement {
  const { traits, random, variation } = specimen;
  if (traits.arrangement === 'rosette') return arrangeRosette(specimen);
  const leavesPerNode = traits.arrangement === 'alternate' ? 1 : 2;
  const nodeCount = Math.ceil(leafCount / leavesPerNode);
  const leafLengthMm = getMidpoint(traits.lengthMm);
  const stemLengthMm =
    leafLengthMm * leafCount * (traits.leaflets ? 0.12 : 0.13 + 0.3 * Math.min(1, traits.widthRatio));
  const axis = sampleArc(ORIGIN, 0, stemLengthMm, random.sampleJitter(0.3));
  const placements = Array.from({ length: nodeCount * leavesPerNode }, (_, index) => {
    const fraction = Math.floor(index / leavesPerNode) / (nodeCount - 1);
    const { point, heading } = getPoseAt(axis, lerp(0.2, 1, fraction));
    const spread =
      Math.min(1.45, 0.42 + traits.widthRatio) * lerp(1, 0.2 + 0.12 * leavesPerNode, fraction ** 4);
    return {
      origin: point,
      heading: heading + (index % 2 ? spread : -spread) + random.sampleJitter(0.14 * variation),
      scale: (1 - 0.9 * (fraction - 0.45) ** 2) * random.sampleRange(0.92, 1.05),
    };
  });
  const widthMm = 0.9 + leafLengthMm * 0.016;
  const color = mixColors(parseHexColor(traits.petiole.color), BARK_COLOR, 0.45);
  return {
    stem: { points: axis.reverse(), startWidthMm: widthMm * 0.55, endWidthMm: widthMm, flare: 0, color },
    placements,
  };
}

/** A leafy twig on which every fifth leaf shows its underside. */
export function createShoot(specimen: Specimen, leafCount: number): LeafModel {
  const { stem, placements } = arrangeShoot(specimen, leafCount);
  return attachModels(stem, placements, (index) => {
    const leaf = createLeaf(specimen);
    return { ...leaf, blades: leaf.blades.map((blade) => ({ ...blade, isReversed: index % 5 === 2 })) };
  });
}
