import { getPartTraits } from '@leafmark/domain/traits';

import { lerp } from '../interpolation.ts';
import {
  add,
  createArc,
  getDirection,
  getTangent,
  lerpVectors,
  normalize,
  rotateAround,
  type Scene,
  type Vec3,
} from '../scene/index.ts';
import { addAxilThorns } from '../twig/appendages.ts';
import { createShootAxis } from '../twig/axis.ts';
import { createTwigContext } from '../twig/context.ts';
import { addShoot } from '../twig/shoot.ts';
import { addLateralBud, addShootTip } from '../twig/winterTwig.ts';
import { addCluster } from './cluster.ts';
import { addLeaves } from './leaves.ts';
import type { FruitModel, Specimen } from './specimen.ts';

/** The shoot's angle from vertical, in degrees. */
const SHOOT_ANGLES = {
  terminal: { pendent: 98, spreading: 48, erect: 14 },
  lateral: { pendent: 72, spreading: 48, erect: 24 },
};

const MIN_SHOOT_MM = 36;
/** Positions of the outermost and innermost nodes along the shoot. */
const FIRST_NODE = 0.88;
const LAST_NODE = 0.28;

/** Adds a fruiting shoot with its clusters, buds and, where they fit, its leaves. */
export function addSprig(scene: Scene, specimen: Specimen, model: FruitModel, sizePx: number): void {
  const { speciesId, fruit, random } = specimen;
  const { position, carriage, countPerShoot, peduncleMm, rachisMm, pedicelMm, fruitCount, form } =
    fruit.cluster;
  const context = createTwigContext(scene, speciesId, random);
  const isTerminal = position === 'terminal';
  const reachMm = peduncleMm + rachisMm + pedicelMm + fruit.lengthMm;
  const handedness = random.pickItem([-1, 1]);
  const clusterWidthMm =
    form === 'raceme'
      ? (pedicelMm + fruit.lengthMm) * 1.2
      : fruit.widthMm * Math.sqrt(fruitCount) + pedicelMm * (fruitCount > 1 ? 0.3 : 0);
  const spacingMm =
    clusterWidthMm * (carriage === 'pendent' ? 1.12 : Math.min(0.85, 0.2 + 3.6 / countPerShoot));
  const minLengthMm = Math.max(
    MIN_SHOOT_MM,
    context.twig.shoot.diameterMm * 7,
    fruit.widthMm * (fruitCount > 1 ? 1.4 : 0),
  );
  const lengthMm = Math.max(
    minLengthMm,
    reachMm * (isTerminal ? 0.4 : 0.55),
    (spacingMm * (countPerShoot - 1)) / (FIRST_NODE - LAST_NODE),
  );
  const nodeCount = Math.max(3, countPerShoot);
  const nodePositions = Array.from({ length: nodeCount }, (_, index) =>
    lerp(FIRST_NODE, LAST_NODE, index / (nodeCount - 1)),
  );
  const getPathPoint = createArc(
    [0, 0, 0],
    getDirection(SHOOT_ANGLES[position][carriage] + random.sampleJitter(7), 90 * handedness),
    lengthMm,
    [0, carriage === 'pendent' ? -0.35 : 0.25, 0],
  );
  const axis = createShootAxis(context, { getPathPoint, lengthMm, nodePositions });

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
    const tangent = getTangent(axis.getPathPoint, t);
    const divergenceDegrees = isTerminal
      ? carriage === 'pendent'
        ? -28
        : 0
      : carriage === 'pendent'
        ? -78 - index * 24
        : (index % 2 ? 1 : -1) * (carriage === 'erect' ? 34 + index * 13 : 62);
    const forward = isTerminal ? 0.2 : reachMm < fruit.widthMm * 2.6 ? 0.7 : 0.25;
    const direction = normalize(
      add(rotateAround(tangent, [0, 0, 1], divergenceDegrees * handedness), [0, 0, forward]),
    );
    obstacles.push(
      ...addCluster(scene, specimen, model, { origin: axis.getPathPoint(t), direction, obstacles }),
    );
  }
  const stalkMidpoints =
    peduncleMm > fruit.lengthMm ? [lerpVectors(axis.getPathPoint(1), obstacles[0]!, 0.5)] : [];
  addLeaves(scene, specimen, { axis, nodePositions, focalPoints: [...obstacles, ...stalkMidpoints] }, sizePx);
}
