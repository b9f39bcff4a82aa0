import type { CatkinTraits } from '@leafmark/domain/traits';
import { clamp, lerp, smoothstep } from '../interpolation.ts';
import {
  add,
  addScaled,
  addTube,
  normalize,
  rotateAround,
  scale,
  toRadians,
  type Curve,
  GOLDEN_ANGLE_DEGREES,
  type Attachment,
} from '../scene/index.ts';
import { getTubePoint } from '../twig/axis.ts';
import type { TwigContext } from '../twig/context.ts';
import { addBudScales } from './bracts.ts';
import { CATKIN_FLORET_BUILDERS } from './catkinFlorets.ts';
import type { DetailLevel } from './petal.ts';
import { createRachis } from './stalk.ts';
import { createTissueMaterial } from './tissue.ts';

/** `density` is the floret count in a length equal to the catkin's width; `angleDeg` is from the rachis. */
const PACKING: Record<CatkinTraits['structure'], { density: number; angleDeg: number; coreRatio: number }> = {
  scaly: { density: 12, angleDeg: 86, coreRatio: 0.36 },
  beaded: { density: 2.3, angleDeg: 80, coreRatio: 0.09 },
  brush: { density: 50, angleDeg: 78, coreRatio: 0.26 },
  fringed: { density: 24, angleDeg: 70, coreRatio: 0.3 },
  pistillate: { density: 36, angleDeg: 58, coreRatio: 0.26 },
  leafy: { density: 7, angleDeg: 32, coreRatio: 0.2 },
};

function getFloretCount({ structure, sex, lengthMm, widthMm, stamensPerFloret = 2 }: CatkinTraits): number {
  // Stamens keep their size, so a stout brush needs more of them to look full.
  const crowding = structure === 'brush' ? (widthMm / 8) ** 1.7 * (2 / stamensPerFloret) ** 0.7 : 1;
  const density =
    PACKING[structure].density *
    crowding *
    (structure === 'beaded' && (sex === 'female' || stamensPerFloret === 2) ? 3.6 : 1);
  return Math.round((density * lengthMm) / widthMm) + 6;
}

export function addCatkin(
  context: TwigContext,
  catkin: CatkinTraits,
  attachment: Attachment,
  detail: DetailLevel,
): Curve {
  const { scene, random, noise } = context;
  const { angleDeg, coreRatio } = PACKING[catkin.structure];
  const lengthMm = Math.max(
    catkin.lengthMm * 0.5,
    catkin.lengthMm * random.sampleRange(0.8, 1.08) - catkin.widthMm * 0.5,
  );
  const totalMm = catkin.peduncleMm + catkin.widthMm * 0.15 + lengthMm;
  const getCenterlinePoint = createRachis(attachment, totalMm, catkin.posture);
  const phase = random.sampleRange(0, 100);
  const getRachisPoint: Curve = (t) =>
    add(getCenterlinePoint(t), [
      noise.sample2D(phase, t * 1.1) * t * totalMm * (catkin.posture === 'pendent' ? 0.045 : 0.11),
      0,
      0,
    ]);
  const start = 1 - lengthMm / totalMm;
  // A stout scaly catkin, such as a walnut's, has more florets on a thicker core rather than larger ones.
  const floretTraits =
    catkin.structure === 'scaly' && catkin.widthMm > 10
      ? { ...catkin, widthMm: catkin.widthMm * 0.74 }
      : catkin;
  const extraRadiusMm = (catkin.widthMm - floretTraits.widthMm) / 2;
  const stalkRadiusMm = Math.min(0.3 + catkin.widthMm * 0.035, catkin.widthMm * coreRatio * 0.6);
  addTube(scene, {
    path: (t) => getRachisPoint(t * (start + 0.03)),
    radius: stalkRadiusMm,
    material: createTissueMaterial(context, catkin.stalkColor),
  });
  addTube(scene, {
    path: (t) => getRachisPoint(lerp(start, 1, t)),
    radius: (t) =>
      ((floretTraits.widthMm / 2) * coreRatio + extraRadiusMm) * Math.max(0, 1 - (2 * t - 1) ** 6) ** 0.5,
    segments: [10, 30],
    material: createTissueMaterial(context, catkin.color),
  });
  const floretCount =
    getFloretCount({ ...catkin, lengthMm }) * (catkin.widthMm / floretTraits.widthMm) ** 1.3;
  for (let index = 0; index + 1 <= floretCount; index++) {
    const fraction = (index + 0.5 + random.sampleJitter(0.5)) / floretCount;
    const [fromBase, fromTip] = [
      (fraction * lengthMm) / catkin.widthMm,
      ((1 - fraction) * lengthMm) / catkin.widthMm,
    ];
    const { position, normal, axis } = getTubePoint(
      getRachisPoint,
      extraRadiusMm * smoothstep(-0.4, 0.9, Math.min(fromBase, fromTip)),
      lerp(start, 1, fraction),
      index * GOLDEN_ANGLE_DEGREES + random.sampleJitter(9),
    );
    const polar = toRadians(
      angleDeg * clamp(Math.sqrt(fromTip * 3.6), catkin.structure === 'scaly' ? 0.72 : 0, 1) +
        32 * smoothstep(0.3, 0, fromBase) +
        random.sampleJitter(7),
    );
    const sizeRatio =
      lerp(0.78, 1, smoothstep(0, 0.6, fromBase)) *
      lerp(1, 0.8, fraction ** 3) *
      random.sampleRange(0.92, 1.08);
    const toward = addScaled(scale(axis, Math.cos(polar)), normal, Math.sin(polar));
    scene.addGroup({ at: position, toward, facing: scale(axis, -1), scale: sizeRatio }, () =>
      CATKIN_FLORET_BUILDERS[catkin.structure](context, floretTraits, detail),
    );
  }
  return getRachisPoint;
}

/** Adds the catkins of one node, fanned apart, and the scales of the bud that held them. */
export function addCatkins(
  context: TwigContext,
  catkin: CatkinTraits,
  { position, direction }: Attachment,
): void {
  const { twig, random } = context;
  for (let index = 0; index < catkin.countPerNode; index++) {
    const offset = catkin.countPerNode === 1 ? 0 : index / (catkin.countPerNode - 1) - 0.5;
    const heading =
      catkin.posture === 'pendent' && catkin.countPerNode > 1
        ? ([
            direction[0] * 0.4 + offset * (0.6 + catkin.countPerNode * 0.36),
            -0.15,
            (index % 2) - 0.3,
          ] as const)
        : normalize(
            rotateAround(direction, [0, 0, 1], offset * 26 * catkin.countPerNode + random.sampleJitter(6)),
          );
    // Catkins of one cluster stand at different heights on their stalks.
    const peduncleMm = catkin.peduncleMm * (index % 2 ? 1.35 : 0.9);
    const getRachisPoint = addCatkin(context, { ...catkin, peduncleMm }, { position, direction: heading }, 1);
    if (index === 0 && catkin.structure !== 'scaly')
      addBudScales(
        context,
        getRachisPoint,
        Math.min(catkin.widthMm * 0.45, twig.bud.lengthMm),
        twig.bud.color,
      );
  }
}
