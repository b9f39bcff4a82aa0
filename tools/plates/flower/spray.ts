import type { FlowerTraits } from '@leafmark/domain/traits';
import { addScaled, createArc, getDirection, getTangent, normalize } from '../scene/index.ts';
import { addAxilThorns, addSpur } from '../twig/appendages.ts';
import { createShootAxis, getTubePoint, type Axil, type ShootAxis } from '../twig/axis.ts';
import type { TwigContext } from '../twig/context.ts';
import { addShoot } from '../twig/shoot.ts';
import { addLateralBud, addShootTip } from '../twig/winterTwig.ts';
import { addCatkins } from './catkin.ts';
import { addCluster } from './cluster.ts';
import { addSprayLeaf, type SprayLeaves } from './sprayLeaves.ts';
import type { Attachment } from './stalk.ts';

export type Inflorescence = FlowerTraits['inflorescences'][number];

interface Spray {
  axis: ShootAxis;
  leaves: SprayLeaves | undefined;
  /** Approximate size of the whole spray. */
  figureMm: number;
}

export const getExtent = ({ peduncleMm, lengthMm, widthMm }: Inflorescence): number =>
  Math.max(peduncleMm + lengthMm, widthMm);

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
  const root = getTubePoint(axis.path, axis.radiusMm * 0.8, axil.t, axil.azimuthDeg);
  const isPendent = inflorescence.posture === 'pendent';
  const outward = addScaled(addScaled(root.normal, root.axis, 0.6), [0, 0, 1], 0.25);
  let attachment: Attachment = {
    position: root.position,
    direction: normalize(
      isPendent
        ? [outward[0], Math.min(outward[1], -0.1), 0.6]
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
      createArc(axis.path(axil.t), attachment.direction, spurMm, [0, 0.4, 0]),
      spurMm,
    );
    attachment = { position: tip.at, direction: tip.toward };
  }
  addInflorescence(context, inflorescence, attachment, figureMm);
  if (!leaves) return;
  const isLeafyStalk =
    inflorescence.type === 'catkin' && inflorescence.peduncleMm >= 7 && inflorescence.lengthMm < 100;
  if (isOnSpur || isLeafyStalk) {
    for (const turnDeg of [-48, 42])
      addSprayLeaf(context, { ...leaves, sizeRatio: leaves.sizeRatio * 0.85 }, attachment, turnDeg);
  } else if (!leaves.isUnfolding) {
    addAxilLeaf(context, leaves, axis, axil);
  }
}

function addAxilLeaf(context: TwigContext, leaves: SprayLeaves, axis: ShootAxis, axil: Axil): void {
  addSprayLeaf(
    context,
    leaves,
    { position: axis.path(axil.t), direction: getTangent(axis.path, axil.t) },
    -Math.sign(axil.azimuthDeg) * (52 + axil.nodeIndex * 7),
  );
}

function addSprayTip(
  context: TwigContext,
  { axis, leaves, figureMm }: Spray,
  terminal: Inflorescence | undefined,
): void {
  const tip: Attachment = { position: axis.path(1), direction: getTangent(axis.path, 1) };
  if (terminal) addInflorescence(context, terminal, tip, figureMm);
  else addShootTip(context, axis);
  if (!leaves) return;
  const turnsDeg = leaves.isUnfolding
    ? [-52, 4, 58]
    : terminal
      ? leaves.isSmall
        ? [-40, 44]
        : [-27, 30]
      : context.twig.arrangement === 'opposite'
        ? [-24, 28]
        : [14];
  for (const turnDeg of turnsDeg) addSprayLeaf(context, leaves, tip, turnDeg);
}

/** Degrees from upright. A twig from which flowers hang is drawn nearly level. */
function getTilt({ posture, position, nodeCount }: Inflorescence, isPaired: boolean): number {
  if (posture === 'pendent') return isPaired ? 52 : 66;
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
          primary.widthMm * (primary.posture === 'pendent' || twig.arrangement === 'opposite' ? 1.05 : 0.76),
          extentMm * (primary.posture === 'pendent' ? 0.26 : 0.4),
          twig.shoot.diameterMm * 2.6,
        )
      : extentMm * 0.16;
  const tipMm = internodeMm * (terminal ? 1 : 0.6);
  const lengthMm =
    tipMm + (nodeCount - 1) * internodeMm + Math.max(internodeMm * 0.8, twig.shoot.diameterMm * 4);
  const axis = createShootAxis(context, {
    path: createArc(
      [0, 0, 0],
      getDirection(getTilt(primary, isPaired) + random.jitter(4), 90),
      lengthMm,
      primary.posture === 'pendent' ? [0.1, -0.4, 0] : [0.1, 0.1, 0],
    ),
    lengthMm,
    nodePositions: Array.from(
      { length: nodeCount },
      (_, index) => 1 - (tipMm + (index + random.jitter(0.12)) * internodeMm) / lengthMm,
    ),
  });
  const spray: Spray = {
    axis,
    leaves,
    figureMm: lengthMm * 0.7 + Math.max(extentMm, leaves ? leaves.foliage.bladeMm * leaves.sizeRatio : 0),
  };
  addShoot(context, axis);
  addSprayTip(context, spray, terminal);
  for (const axil of axis.axils) {
    const inflorescence = nodes[axil.nodeIndex];
    if (inflorescence) addFloweringAxil(context, spray, axil, inflorescence);
    else if (leaves?.isSmall) addAxilLeaf(context, leaves, axis, { ...axil, nodeIndex: 4 });
    else addLateralBud(context, axis, axil);
    if (twig.shoot.thorns && axil.nodeIndex % 3 === 1)
      addAxilThorns(context, axis, { ...axil, azimuthDeg: -axil.azimuthDeg }, twig.shoot.thorns);
  }
}
