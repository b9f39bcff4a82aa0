import { getPartTraits } from '@leafmark/domain/traits';
import { createLeafBuilder } from '../foliage.ts';
import { clamp, lerp } from '../interpolation.ts';
import {
  add,
  createArc,
  getDirection,
  getTangent,
  measureExtent,
  normalize,
  rotateAround,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import { addAxilThorns } from '../twig/appendages.ts';
import { createShootAxis, type ShootAxis } from '../twig/axis.ts';
import { createTwigContext } from '../twig/context.ts';
import { addShoot } from '../twig/shoot.ts';
import { addLateralBud, addShootTip } from '../twig/winterTwig.ts';
import { addCluster } from './cluster.ts';
import type { FruitModel, Specimen } from './specimen.ts';

/** The shoot's angle from vertical, in degrees. */
const SHOOT_ANGLES = {
  terminal: { pendent: 98, spreading: 48, erect: 14 },
  lateral: { pendent: 72, spreading: 48, erect: 24 },
};

/** A leaf longer than this many sprig extents would dwarf the fruit, so it is left out. */
const MAX_LEAF_RATIO = 1.55;
/** Leaves are painted a little paler than life, so that the fruit stands forward. */
const LEAF_TINT = { color: [0.86, 0.9, 0.72], strength: 0.14 } as const;

function addLeaves(
  scene: Scene,
  { speciesId, fruit, random }: Specimen,
  axis: ShootAxis,
  nodePositions: readonly number[],
  sizePx: number,
): void {
  const leaf = getPartTraits(speciesId, 'leaf');
  const extentMm = measureExtent(scene);
  const minLengthMm = leaf.lengthMm[0] * 0.85;
  if (minLengthMm > extentMm * (leaf.division === 'simple' ? MAX_LEAF_RATIO : 1.1)) return;
  const lengthMm = clamp(extentMm * 0.55, minLengthMm, leaf.lengthMm[1]);
  const petioleMm = Math.min(leaf.petiole.lengthMm[0], lengthMm * 0.42);
  const addLeaf = createLeafBuilder(
    speciesId,
    random.integer(1, 1e6),
    sizePx * Math.min(0.62, (0.8 * lengthMm) / extentMm),
  );
  const isHanging = fruit.cluster.carriage === 'pendent';
  const isOpposite = leaf.arrangement !== 'alternate';
  const leafCount =
    lengthMm < extentMm * 0.5
      ? nodePositions.length * (isOpposite ? 2 : 1)
      : lengthMm * leaf.widthRatio > extentMm * 0.42 || isOpposite || leaf.leaflets
        ? 2
        : 3;
  for (let index = 0; index < leafCount; index++) {
    const t = nodePositions[(isOpposite ? index >> 1 : index) % nodePositions.length]!;
    const divergenceDegrees =
      index % 2 ? (isHanging ? -112 : 50) : isHanging ? 26 * index - 30 : -34 - Math.min(2, index) * 14;
    const [x, y] = rotateAround(getTangent(axis.path, t), [0, 0, 1], divergenceDegrees + random.jitter(9));
    scene.addGroup(
      {
        at: add(axis.path(t), [0, 0, -axis.radiusMm * 0.5]),
        toward: [x, y, -0.42 - (index % 3) * 0.07],
        roll: random.jitter(12) - 8 * y,
      },
      () =>
        addLeaf(scene, {
          lengthMm: lengthMm * random.range(0.9, 1.04),
          petioleMm,
          tint: LEAF_TINT,
          bend: random.range(8, 30),
          fold: random.range(4, 12),
          cup: -34,
          twist: random.jitter(22),
          sweep: random.jitter(0.1),
        }),
    );
  }
}

/** Adds a fruiting shoot with its clusters, buds and, where they fit, its leaves. */
export function addSprig(scene: Scene, specimen: Specimen, model: FruitModel, sizePx: number): void {
  const { speciesId, fruit, random } = specimen;
  const { position, carriage, countPerShoot, peduncleMm, rachisMm, pedicelMm, fruitCount, form } =
    fruit.cluster;
  const context = createTwigContext(scene, speciesId, random);
  const isTerminal = position === 'terminal';
  const reachMm = peduncleMm + rachisMm + pedicelMm + fruit.lengthMm;
  const spacingMm =
    fruit.widthMm *
    (form === 'raceme' ? 2 : Math.min(2, Math.sqrt(fruitCount))) *
    (carriage === 'pendent' ? 1.7 : 0.85);
  const lengthMm = Math.max(
    context.twig.shoot.diameterMm * 6,
    isTerminal ? reachMm * 0.52 : Math.max(reachMm * 0.9, spacingMm * (countPerShoot + 0.8)),
  );
  const nodeCount = Math.max(3, countPerShoot);
  const nodePositions = Array.from({ length: nodeCount }, (_, index) =>
    lerp(0.86, 0.3, index / (nodeCount - 1)),
  );
  const path = createArc(
    [0, 0, 0],
    getDirection(SHOOT_ANGLES[position][carriage] + random.jitter(7), 90),
    lengthMm,
    [0, carriage === 'pendent' ? -0.35 : 0.25, 0],
  );
  const axis = createShootAxis(context, { path, lengthMm, nodePositions });

  // A rosette tree has no twigs: its plate shows one branch of the panicle.
  if (getPartTraits(speciesId, 'leaf').arrangement !== 'rosette') {
    addShoot(context, axis);
    if (!isTerminal) addShootTip(context, axis);
    const { thorns } = context.twig.shoot;
    for (const axil of axis.axils) {
      if (thorns && axil.nodeIndex === nodeCount - 1) addAxilThorns(context, axis, axil, thorns);
      if (fruit.kind !== 'downCapsule' && axil.nodeIndex % 2) addLateralBud(context, axis, axil);
    }
  }

  const obstacles: Vec3[] = [];
  for (let index = 0; index < countPerShoot; index++) {
    const t = isTerminal ? 1 : nodePositions[countPerShoot === 2 ? index * 2 : index]!;
    const tangent = getTangent(axis.path, t);
    const divergenceDegrees = isTerminal
      ? 0
      : carriage === 'pendent'
        ? -62 - index * 22
        : (index % 2 ? 1 : -1) * (carriage === 'erect' ? 42 : 62);
    const forward = isTerminal ? 0.3 : reachMm < fruit.widthMm * 2.6 ? 0.7 : 0.25;
    const direction = normalize(add(rotateAround(tangent, [0, 0, 1], divergenceDegrees), [0, 0, forward]));
    obstacles.push(...addCluster(scene, specimen, model, { origin: axis.path(t), direction, obstacles }));
  }
  addLeaves(scene, specimen, axis, nodePositions, sizePx);
}
