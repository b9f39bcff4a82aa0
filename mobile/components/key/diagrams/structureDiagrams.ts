import type { AnswerId } from '@leafmark/domain/key';
import { drawNeedleShoot } from './needleDiagrams';
import { drawLeaf } from './leaf';
import { drawScaleFoliage } from './scaleDiagrams';
import {
  addPoints,
  addReflection,
  drawArea,
  drawLine,
  formatPath,
  getPolarPoint,
  mixPoints,
  moveShapes,
  repeatShapes,
  type Point,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

type LobeTip = AnswerId<'lobeTips'>;

/** The Bézier points of one lobe, after the sinus at `start`. */
function traceLobe(start: Point, tip: Point, end: Point, lobeTip: LobeTip): Point[] {
  const [middleX, middleY] = mixPoints(start, end, 0.5);
  const raisePoint = (point: Point, fraction: number) =>
    addPoints(point, [(tip[0] - middleX) * fraction, (tip[1] - middleY) * fraction]);
  if (lobeTip === 'rounded') return [raisePoint(start, 1.3), raisePoint(end, 1.3), end];
  const shoulder = raisePoint(tip, lobeTip === 'bristle' ? -0.6 : 0);
  const apex = raisePoint(tip, lobeTip === 'bristle' ? 0.3 : 0);
  const bulge = lobeTip === 'bristle' ? 0.55 : 0.4;
  return [raisePoint(start, bulge), shoulder, apex, shoulder, raisePoint(end, bulge), end];
}

/** `halfNodes` alternate between sinus and tip, from the base to the terminal tip. */
function drawLobedLeaf(halfNodes: Point[], lobeTip: LobeTip, getVeinRoot: (tip: Point) => Point): Shape[] {
  const nodes = [
    ...halfNodes,
    ...halfNodes
      .slice(0, -1)
      .reverse()
      .map(([x, y]): Point => [-x, y]),
  ];
  const curve = nodes.flatMap((tip, index) =>
    index % 2 ? traceLobe(nodes[index - 1]!, tip, nodes[index + 1]!, lobeTip) : [],
  );
  return [
    drawArea(`${formatPath([nodes[0]!, ...curve], 'C')}L0 0`),
    ...nodes
      .filter((_, index) => index % 2)
      .map((tip) =>
        drawLine(formatPath([getVeinRoot(tip), mixPoints(getVeinRoot(tip), tip, 0.85)]), 'ink', 0.6),
      ),
  ];
}

/** `depth` is the fraction of the half width that each sinus cuts away. */
function drawPinnateLobes(lobeTip: LobeTip, depth = 0.55): Shape[] {
  const getSinus = (halfWidth: number, y: number): Point => [halfWidth * (1 - depth), y + 7 * depth];
  const nodes: Point[] = [
    getSinus(12, -11),
    [23, -25],
    getSinus(27, -31),
    [32, -47],
    getSinus(29, -49),
    [25, -67],
    getSinus(18, -67),
    [0, -80],
  ];
  const blade = drawLobedLeaf(nodes, lobeTip, ([x, y]) => [0, x === 0 ? 0 : y + Math.abs(x) * 0.5]);
  return moveShapes([drawLine('M0 0V8', 'stalk', 2.4), ...blade], [50, 88]);
}

function drawPalmateLobes(): Shape[] {
  const radii = [12, 36, 22, 52, 28, 60];
  const nodes = [150, 102, 76, 50, 25, 0].map((degrees, index) => getPolarPoint(degrees, radii[index]!));
  return moveShapes(
    [drawLine('M0 0V28', 'stalk', 2.4), ...drawLobedLeaf(nodes, 'pointed', () => [0, 0])],
    [50, 66],
  );
}

/** A leaf with `pairCount` pairs of lobes below the terminal one. */
function drawCountedLobes(pairCount: number): Shape[] {
  const step = 62 / pairCount;
  const nodes = Array.from({ length: pairCount }, (_, index): Point[] => {
    const halfWidth = 34 * Math.sin(Math.PI * (0.15 + (0.7 * (index + 0.5)) / pairCount));
    return [
      [halfWidth, -12 - step * (index + 0.5)],
      [halfWidth * 0.42, -step * (index + 1) + step / 6 - 4],
    ];
  }).flat();
  const blade = drawLobedLeaf([[5, -5], ...nodes, [0, -80]], 'rounded', ([x, y]) => [
    0,
    x === 0 ? 0 : y + Math.abs(x) * 0.5,
  ]);
  return moveShapes([drawLine('M0 0V8', 'stalk', 2.4), ...blade], [50, 88]);
}

const drawLeaflet = (length: number, width: number) =>
  drawLeaf({ length, width, petioleLength: length / 10, veins: 'obscure' });

function drawPinnateLeaf(pairCount: number, rachisLength = 66, leafletLength = 25): Shape[] {
  const leaflet = drawLeaflet(
    leafletLength,
    Math.min(leafletLength * 0.55, (rachisLength * 0.68) / pairCount),
  );
  return [
    drawLine(`M0 0V${-rachisLength}`, 'stalk', rachisLength / 32),
    ...addReflection(
      repeatShapes(pairCount, (_, index) =>
        moveShapes(leaflet, [0, -rachisLength * (0.92 - (0.85 * index) / pairCount)], 68),
      ),
    ),
    ...moveShapes(leaflet, [0, -rachisLength]),
  ];
}

function drawRadiatingLeaflets(angles: number[], width: number): Shape[] {
  const leaflets = angles.flatMap((degrees) =>
    moveShapes(
      drawLeaf({
        length: 48 - Math.abs(degrees) / 8,
        width,
        widestAt: 0.6,
        base: 'cuneate',
        petioleLength: 4,
      }),
      [0, 0],
      degrees,
    ),
  );
  return moveShapes([drawLine('M0 0V36', 'stalk', 2.4), ...leaflets], [50, 58]);
}

const LEAFLET_PATTERNS: Record<AnswerId<'leafletPattern'>, () => Shape[]> = {
  pinnate: () => moveShapes(drawPinnateLeaf(3), [50, 97]),
  palmate: () => drawRadiatingLeaflets([-110, -55, 0, 55, 110], 19),
  trifoliate: () => drawRadiatingLeaflets([-80, 0, 80], 24),
  bipinnate() {
    const pinnae = repeatShapes(3, (fraction) =>
      moveShapes(drawPinnateLeaf(4, 35, 10), [0, -16 - 54 * fraction], 66),
    );
    return moveShapes([drawLine('M0 0V-70', 'stalk', 2), ...addReflection(pinnae)], [50, 97]);
  },
};

const KINDS: Record<AnswerId<'kind'>, () => Shape[]> = {
  unlobed: () => moveShapes(drawLeaf({ length: 76, width: 48, petioleLength: 12 }), [50, 94]),
  lobed: () => [
    ...moveShapes(drawPinnateLobes('rounded'), [-6, 0], 0, 0.68),
    ...moveShapes(drawPalmateLobes(), [38, 36], 0, 0.64),
  ],
  leaflets: LEAFLET_PATTERNS.pinnate,
  needles: () => drawNeedleShoot('darkGreen'),
  scales: drawScaleFoliage,
};

const LOBE_PATTERNS: Record<AnswerId<'lobePattern'>, () => Shape[]> = {
  pinnate: () => drawPinnateLobes('rounded'),
  palmate: drawPalmateLobes,
  notched: () => [
    drawLine('M50 76V95', 'stalk', 2.4),
    drawArea('M50 76Q80 80 92 50Q72 50 70 42Q69 30 78 10L50 24L22 10Q31 30 30 42Q28 50 8 50Q20 80 50 76'),
    drawLine('M50 76V28M50 70L82 56M50 70L18 56M50 50L70 20M50 50L30 20', 'ink', 0.6),
  ],
};

export const STRUCTURE_DIAGRAMS = {
  kind: (kind) => KINDS[kind](),
  lobePattern: (pattern) => LOBE_PATTERNS[pattern](),
  lobeTips: (lobeTip) => drawPinnateLobes(lobeTip),
  lobeDepth: (depth) => drawPinnateLobes('rounded', { shallow: 0.2, medium: 0.5, deep: 0.86 }[depth]),
  lobeCount: (count) => drawCountedLobes({ three: 1, five: 2, several: 4, many: 6 }[count]),
  leafletPattern: (pattern) => LEAFLET_PATTERNS[pattern](),
  leafletCount: (count) => moveShapes(drawPinnateLeaf({ few: 2, several: 5, many: 9 }[count]), [50, 97]),
} satisfies Partial<Diagrams>;
