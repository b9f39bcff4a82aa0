import { lerp, smoothstep } from '../interpolation.ts';
import {
  add,
  addForkingStalk,
  addScaled,
  addStalkFork,
  createArc,
  cross,
  getLength,
  getTangent,
  GOLDEN_ANGLE_DEGREES,
  lerpVectors,
  normalize,
  rotateAround,
  subtract,
  type Attachment,
  type Curve,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import type { FruitModel, Specimen } from './specimen.ts';
import { createJitter } from './spine.ts';
import { addStalk, createFruitBranching, getStalkRadius } from './stalks.ts';

/** A fruit's centre, tethered `reachMm` from the point at `t` on the cluster's axis. */
interface Placement {
  t: number;
  center: Vec3;
  reachMm: number;
}

/** How strongly stalks and fruit turn downward. */
const DROOP = { pendent: 1, spreading: 0.3, erect: -0.12 };
/** A few fruit are fanned across the page, so that none hides another. */
const FAN_AZIMUTHS = [95, 265, 10];
/** `fruitCount` above which fruit is rolled far enough to show some edge-on. */
const CROWDED_COUNT = 9;
const RELAXATION_STEP_COUNT = 24;
/** A cluster this dense is a solid mass, in which overlaps do not show. */
const MAX_RELAXED_COUNT = 300;

/** `axis` turned by `polarDegrees`; azimuth 0 turns it toward the viewer. */
function tiltDirection(axis: Vec3, polarDegrees: number, azimuthDegrees: number): Vec3 {
  return rotateAround(
    rotateAround(axis, normalize(cross(axis, [0, 0, 1])), polarDegrees),
    axis,
    azimuthDegrees,
  );
}

function createPlacement({ fruit, random }: Specimen, getAxisPoint: Curve, index: number): Placement {
  const { form, fruitCount, peduncleMm, rachisMm, pedicelMm, carriage } = fruit.cluster;
  let fraction = fruitCount === 1 ? 1 : index / (fruitCount - 1);
  let azimuthDegrees =
    (fruitCount > FAN_AZIMUTHS.length ? 80 + index * GOLDEN_ANGLE_DEGREES : FAN_AZIMUTHS[index]!) +
    random.sampleJitter(12);
  let polarDegrees =
    fruitCount > FAN_AZIMUTHS.length ? Math.sqrt((index + 0.5) / fruitCount) : index < 2 ? 1 : 0.3;
  let stalkMm = pedicelMm * random.sampleRange(0.92, 1.12) * (index % 3 === 1 ? 0.78 : 1);
  if (form === 'fascicle')
    polarDegrees *=
      fruitCount === 1 ? 0 : pedicelMm > fruit.lengthMm * 0.7 ? 36 : Math.min(110, 48 + fruitCount * 6);
  if (form === 'corymb') polarDegrees *= carriage === 'pendent' ? 76 : 60;
  if (form === 'raceme')
    polarDegrees = fraction === 1 ? 8 : lerp(carriage === 'pendent' ? 78 : 62, 42, fraction ** 6);
  if (form === 'panicle') {
    const branchCount = fruitCount > MAX_RELAXED_COUNT ? fruitCount : Math.ceil(Math.sqrt(fruitCount) * 1.6);
    const branchIndex = Math.floor((index / fruitCount) ** 1.25 * branchCount);
    fraction = branchIndex / (branchCount - 1);
    azimuthDegrees = 80 + branchIndex * GOLDEN_ANGLE_DEGREES + random.sampleJitter(24);
    polarDegrees = lerp(64, 24, fraction ** 3) + random.sampleJitter(16);
    stalkMm *=
      lerp(1, 0.36, fraction ** 1.5) *
      lerp(0.7, 1, smoothstep(0, 0.16, fraction)) *
      (1 - 0.62 * random.next() ** 2);
  }
  const t = rachisMm === 0 ? 1 : (peduncleMm + rachisMm * fraction) / (peduncleMm + rachisMm);
  const heading = tiltDirection(getTangent(getAxisPoint, t), polarDegrees, azimuthDegrees);
  const reachMm = stalkMm + fruit.lengthMm / 2;
  const sag =
    (0.5 * stalkMm) / reachMm +
    (pedicelMm > 4 ? 1.6 * smoothstep(25, 90, fruit.lengthMm) + fruit.lengthMm / 150 : 0);
  const direction = normalize(addScaled(heading, [0, -1, 0], DROOP[carriage] * sag));
  return { t, reachMm, center: addScaled(getAxisPoint(t), direction, reachMm) };
}

/** Pushes overlapping fruit apart, and away from `obstacles`, while each stays within reach of its stalk. */
function relaxPlacements(
  placements: Placement[],
  obstacles: readonly Vec3[],
  getAxisPoint: Curve,
  spacingMm: number,
): void {
  // In a sparse cluster depth counts for less, so that fruit spreads across the page.
  const depthWeight = placements.length > CROWDED_COUNT ? 1 : 0.72;
  for (let step = 0; step < RELAXATION_STEP_COUNT; step++) {
    for (const placement of placements) {
      const neighbors = placements.filter((other) => other !== placement).map((other) => other.center);
      for (const neighbor of [...neighbors, ...obstacles]) {
        const [x, y, z] = subtract(placement.center, neighbor);
        const offset: Vec3 = [x, y, z * depthWeight];
        const overlapMm = spacingMm - getLength(offset);
        if (overlapMm > 0)
          placement.center = addScaled(placement.center, normalize(offset), overlapMm * 0.55);
      }
      const anchor = getAxisPoint(placement.t);
      placement.center = addScaled(anchor, normalize(subtract(placement.center, anchor)), placement.reachMm);
    }
  }
}

interface ClusterSite {
  origin: Vec3;
  direction: Vec3;
  /** Centres of the fruit already on the plate. */
  obstacles: readonly Vec3[];
}

/** Adds one infructescence in world coordinates, and returns the centres of its fruit. */
export function addCluster(
  scene: Scene,
  specimen: Specimen,
  model: FruitModel,
  { origin, direction, obstacles }: ClusterSite,
): Vec3[] {
  const { fruit, random } = specimen;
  const { form, fruitCount, peduncleMm, rachisMm, pedicelMm, carriage } = fruit.cluster;
  const axisMm = Math.max(0.5, peduncleMm + rachisMm);
  const getAxisPoint = createArc(origin, direction, axisMm, [
    random.sampleJitter(0.2),
    -DROOP[carriage] * Math.min(3.2, axisMm / 16),
    0,
  ]);
  const placements = Array.from({ length: fruitCount }, (_, index) =>
    createPlacement(specimen, getAxisPoint, index),
  );
  if (fruitCount <= MAX_RELAXED_COUNT)
    relaxPlacements(placements, obstacles, getAxisPoint, 2 * (model.collisionRadiusMm ?? fruit.widthMm / 2));

  const attachmentsByNode = new Map<number, Attachment[]>();
  placements.forEach(({ t, center }, index) => {
    const radial = normalize(subtract(center, getAxisPoint(t)));
    const droopWeight = Math.min(1, (1.5 * pedicelMm) / fruit.lengthMm);
    // A slight turn to the viewer shows each fruit's apex, which carries the calyx or style.
    const hanging = add(add(radial, [0, -DROOP[carriage] * 0.9, 0.4]), createJitter(random, 0.22));
    const toward = normalize(lerpVectors(radial, hanging, droopWeight));
    const at = addScaled(center, toward, -fruit.lengthMm / 2);
    attachmentsByNode.set(t, [...(attachmentsByNode.get(t) ?? []), { position: at, direction: toward }]);
    scene.addGroup(
      {
        at,
        toward,
        roll: random.sampleJitter(fruitCount > CROWDED_COUNT ? 58 : 26),
        scale: random.sampleRange(0.91, 1.04),
      },
      () => model.addFruit(scene, obstacles.length + index),
    );
  });

  const baseRadiusMm = getStalkRadius(specimen, fruitCount);
  addStalk(
    scene,
    specimen,
    getAxisPoint,
    baseRadiusMm,
    rachisMm > 0 ? getStalkRadius(specimen, 1) : baseRadiusMm * 0.9,
  );
  model.addBract?.(scene, getAxisPoint);
  const branching = createFruitBranching(scene, specimen);
  for (const [t, attachments] of pedicelMm > 0 && fruitCount <= MAX_RELAXED_COUNT ? attachmentsByNode : []) {
    const start = { position: getAxisPoint(t), direction: getTangent(getAxisPoint, t) };
    if (form === 'fascicle') for (const attachment of attachments) branching.addPedicel(start, attachment);
    else if (form === 'corymb') addStalkFork(branching, start, attachments);
    else addForkingStalk(branching, start, attachments);
  }
  return placements.map(({ center }) => center);
}
