import type { FlowerTraits } from '@leafmark/domain/traits';
import {
  addScaled,
  createArc,
  getDirection,
  getTangent,
  normalize,
  type Attachment,
} from '../scene/index.ts';
import { addAxilThorns, addSpur } from '../twig/appendages.ts';
import { createShootAxis, getTubePoint, type Axil, type ShootAxis } from '../twig/axis.ts';
import type { TwigContext } from '../twig/context.ts';
import { addShoot } from '../twig/shoot.ts';
import { addLateralBud, addShootTip } from '../twig/winterTwig.ts';
import { addCatkins } from './catkin.ts';
import { addCluster } from './cluster.ts';
import { addSprayLeaf, type SprayLeaves } from './sprayLeaves.ts';

export type Inflorescence = FlowerTraits['inflorescences'][number];

interface Spray {
  primary: Inflorescence;
  axis: ShootAxis;
  leaves: SprayLeaves | undefined;
  /** Approximate size of the whole spray. */
  figureMm: number;
}

const getWidth = (inflorescence: Inflorescence): number =>
  Math.max(
    inflorescence.widthMm,
    inflorescence.type === 'catkin' ? 0 : (inflorescence.bracts?.lengthMm ?? 0) * 0.72,
  );

export const getExtent = (inflorescence: Inflorescence): number =>
  Math.max(inflorescence.peduncleMm + inflorescence.lengthMm, getWidth(inflorescence));

export function addInflorescence(
  context: TwigContext,
  inflorescence: Inflorescence,
  attachment: Attachment,
  figureMm: number,
): void {
  if (inflorescence.type === 'catkin') addCatkins(context, inflorescence, attachment);
  else addCluster(context, inflorescence, attachment, figureMm);
}

/** The inflorescence at each lateral node from the tip down, the sexes alternating. */
function assignNodes(inflorescences: readonly Inflorescence[]): Inflorescence[] {
  return inflorescences
    .flatMap((inflorescence) => {
      const firstIndex = inflorescence.position === 'terminal' ? 1 : 0;
      return Array.from({ length: inflorescence.nodeCount - firstIndex }, (_, index) => ({
        inflorescence,
        rank: (index + firstIndex + 0.5) / inflorescence.nodeCount,
      }));
    })
    .sort((a, b) => a.rank - b.rank)
    .map((node) => node.inflorescence);
}

function addFloweringAxil(
  context: TwigContext,
  { axis, leaves, figureMm }: Spray,
  axil: Axil,
  inflorescence: Inflorescence,
): void {
  const { twig } = context;
  // Rising flowers take the upper side, where they do not cross the twig.
  const isLevel = getTangent(axis.getPathPoint, axil.t)[1] < 0.55;
  const isOnlySideShoot = axis.axils.length === 1 && inflorescence.position === 'terminal';
  const isRising = inflorescence.posture === 'erect' || inflorescence.posture === 'spreading';
  const azimuthDeg = isRising && (isLevel || isOnlySideShoot) ? -75 : axil.azimuthDeg;
  const root = getTubePoint(axis.getPathPoint, axis.radiusMm * 0.8, axil.t, azimuthDeg);
  const isPendent = inflorescence.posture === 'pendent';
  const outward = addScaled(addScaled(root.normal, root.axis, 0.6), [0, 0, 1], 0.25);
  let attachment: Attachment = {
    position: root.position,
    direction: normalize(
      isPendent
        ? [0.75 - axil.nodeIndex * 0.42, -0.35, 0.6]
        : [outward[0], outward[1], Math.min(outward[2], 0.55)],
    ),
  };
  const isOnSpur = inflorescence.position === 'terminal' || twig.shoot.features.includes('spurs');
  if (isOnSpur) {
    const spurMm = Math.max(
      twig.shoot.diameterMm * 2,
      getExtent(inflorescence) * (inflorescence.type === 'solitary' ? 0.5 : 0.08),
    );
    const tip = addSpur(
      context,
      createArc(axis.getPathPoint(axil.t), attachment.direction, spurMm, [0, 0.25, 0]),
      spurMm,
    );
    attachment = { position: tip.at, direction: tip.toward };
  }
  // The two inflorescences of an opposite pair would hang one over the other.
  const isHidden = isPendent && twig.arrangement === 'opposite' && Math.abs(azimuthDeg) > 90;
  if (!isHidden) addInflorescence(context, inflorescence, attachment, figureMm);
  if (!leaves) return;
  const isLeafyStalk =
    inflorescence.type === 'catkin' && inflorescence.peduncleMm >= 7 && inflorescence.lengthMm < 100;
  if (isOnSpur || isLeafyStalk) {
    for (const turnDeg of [-62, 54])
      addSprayLeaf(
        context,
        { ...leaves, sizeRatio: leaves.sizeRatio * (isOnSpur ? 0.95 : 0.7) },
        attachment,
        turnDeg,
      );
  } else if (!leaves.isUnfolding) {
    // Petals show best against a leaf, and greenish florets that hang down show best against the paper.
    const isRaised =
      isPendent && (axil.azimuthDeg < 0 || inflorescence.type === 'catkin' || !inflorescence.floret.petals);
    const turnDeg = isRaised
      ? 24 + axil.nodeIndex * 22
      : -Math.sign(axil.azimuthDeg) * (52 + axil.nodeIndex * 7);
    addAxilLeaf(context, leaves, axis, axil.t, turnDeg);
  }
}

function addAxilLeaf(
  context: TwigContext,
  leaves: SprayLeaves,
  axis: ShootAxis,
  t: number,
  turnDeg: number,
): void {
  addSprayLeaf(
    context,
    leaves,
    { position: axis.getPathPoint(t), direction: getTangent(axis.getPathPoint, t) },
    turnDeg,
  );
}

function addSprayTip(
  context: TwigContext,
  { axis, leaves, figureMm, primary }: Spray,
  terminal: Inflorescence | undefined,
): void {
  const tip: Attachment = { position: axis.getPathPoint(1), direction: getTangent(axis.getPathPoint, 1) };
  if (terminal) addInflorescence(context, terminal, tip, figureMm);
  else addShootTip(context, axis);
  // Leaves beyond the last lateral flowers would only make those flowers smaller on the plate.
  if (
    !leaves ||
    (!terminal && !leaves.isUnfolding && (primary.type === 'catkin' || primary.posture === 'pendent'))
  )
    return;
  const turnsDeg = leaves.isUnfolding
    ? [-52, 4, 58]
    : terminal
      ? leaves.isSmall
        ? [-46, 50]
        : [-33, 38]
      : context.twig.arrangement === 'opposite'
        ? [-24, 28]
        : [14];
  for (const turnDeg of turnsDeg) addSprayLeaf(context, leaves, tip, turnDeg);
}

/** Degrees from upright. A twig from which flowers hang is drawn nearly level. */
function getTilt({ posture, position, nodeCount }: Inflorescence, isPaired: boolean): number {
  if (posture === 'pendent') return isPaired ? 44 : 66;
  if (isPaired) return 10;
  if (posture === 'arching') return 52;
  return position === 'terminal' && nodeCount === 1 ? 8 : 32;
}

/** Adds a twig that bears `inflorescences`. `isPaired` makes it narrow enough to stand beside the other sex. */
export function addSpray(
  context: TwigContext,
  inflorescences: readonly Inflorescence[],
  leaves: SprayLeaves | undefined,
  isPaired: boolean,
): void {
  const { twig, random } = context;
  const primary = inflorescences[0]!;
  const extentMm = getExtent(primary);
  const nodes = assignNodes(inflorescences);
  const terminal = inflorescences.find(({ position }) => position === 'terminal');
  const nodeCount = Math.max(1, nodes.length);
  const internodeMm =
    nodes.length > 0
      ? Math.max(
          getWidth(primary) *
            (primary.posture === 'pendent' || twig.arrangement === 'opposite' ? 1.05 : 0.76),
          extentMm * (primary.posture === 'pendent' || extentMm > 90 ? 0.26 : 0.42),
          twig.shoot.diameterMm * 2.6,
        )
      : extentMm * 0.16;
  const tipMm =
    internodeMm * (primary.type === 'solitary' && terminal === primary ? 1.35 : terminal ? 1 : 0.6);
  const lengthMm =
    tipMm + (nodeCount - 1) * internodeMm + Math.max(internodeMm * 0.65, twig.shoot.diameterMm * 4);
  const axis = createShootAxis(context, {
    getPathPoint: createArc(
      [0, 0, 0],
      getDirection(getTilt(primary, isPaired) + random.sampleJitter(4), 90),
      lengthMm,
      primary.posture === 'pendent' ? [0.1, -0.4, 0] : [0.1, 0.1, 0],
    ),
    lengthMm,
    nodePositions: Array.from(
      { length: nodeCount },
      (_, index) => 1 - (tipMm + (index + random.sampleJitter(0.12)) * internodeMm) / lengthMm,
    ),
  });
  const spray: Spray = {
    primary,
    axis,
    leaves,
    figureMm: lengthMm * 0.7 + Math.max(extentMm, leaves ? leaves.foliage.bladeMm * leaves.sizeRatio : 0),
  };
  addShoot(context, axis);
  addSprayTip(context, spray, terminal);
  for (const axil of axis.axils) {
    const inflorescence = nodes[axil.nodeIndex];
    if (inflorescence) addFloweringAxil(context, spray, axil, inflorescence);
    else if (leaves?.isSmall) addAxilLeaf(context, leaves, axis, axil.t, -Math.sign(axil.azimuthDeg) * 80);
    else addLateralBud(context, axis, axil);
    if (twig.shoot.thorns && axil.nodeIndex % 3 === 1)
      addAxilThorns(context, axis, { ...axil, azimuthDeg: -axil.azimuthDeg }, twig.shoot.thorns);
  }
}
