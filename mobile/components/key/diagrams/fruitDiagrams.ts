import type { AnswerId } from '@leafmark/domain/key';
import { drawCluster } from './cluster';
import { drawCone, drawWingPair, NUT_CASES, PODS } from './dryFruitDiagrams';
import { drawBankCard, drawCoin } from './measures';
import {
  addPoints,
  drawArea,
  drawEllipse,
  drawLine,
  drawOval,
  getPolarPoint,
  getSide,
  moveShapes,
  repeatShapes,
  type DiagramColor,
  type Point,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

const STALK = drawLine('M50 30Q49 14 56 5', 'stalk', 2.4);
const CENTER: Point = [50, 57];
const GOLDEN_ANGLE_DEGREES = 137.5;

const drawBerry = (color: DiagramColor = 'red') => [STALK, drawOval(CENTER, 30, color)];

/** Spreads marks evenly over a disc round `CENTER`, the outermost first. */
function scatterMarks(count: number, radius: number, drawMark: (point: Point) => Shape): Shape[] {
  return repeatShapes(count, (fraction, index) =>
    drawMark(
      addPoints(CENTER, getPolarPoint(GOLDEN_ANGLE_DEGREES * index, radius * Math.sqrt(1 - fraction))),
    ),
  );
}

function drawHangingBerries(layout: Parameters<typeof drawCluster>[0]): Shape[] {
  return moveShapes(drawCluster(layout, [drawOval([0, 0], 10, 'red')]), [100, 100], 180);
}

const KINDS: Record<AnswerId<'fruitKind'>, () => Shape[]> = {
  fleshy: () => drawHangingBerries('bunch'),
  winged: () => drawWingPair(100),
  nut: NUT_CASES.cup,
  cone: () => moveShapes(drawCone('ovoid'), [50, 90], 0, 1.25),
  pod: PODS.flat,
  catkin: () => [
    ...repeatShapes(6, (fraction, index) => ({
      ...drawOval([50 + 13 * getSide(index), 50 + 34 * fraction], 12, 'white'),
      stroke: 'cardEdge',
    })),
    drawLine('M50 4V82', 'stalk', 2),
    ...repeatShapes(12, (fraction, index) =>
      moveShapes(
        [drawArea('M0 0C-8 -4 -2 -11 0 -17C2 -11 8 -4 0 0', 'green', 0.8)],
        [50, 14 + 66 * fraction],
        125 * getSide(index),
      ),
    ),
  ],
  ball: () => [
    STALK,
    ...repeatShapes(30, (_, index) => moveShapes([drawLine('M0 -26V-34', 'twig', 1.4)], CENTER, 12 * index)),
    drawOval(CENTER, 28, 'tan'),
    ...scatterMarks(44, 24, (point) => drawEllipse(point, 1.6, 'twig')),
  ],
  capsule: () => [
    drawLine('M50 76V96', 'twig', 3),
    drawOval([50, 48], 8, 'brown', 14),
    drawArea('M50 80C20 76 22 38 36 16C38 38 46 50 50 62', 'tan'),
    drawArea('M50 80C80 76 78 38 64 16C62 38 54 50 50 62', 'tan'),
  ],
};

export function drawMixedFruit(): Shape[] {
  return [
    ...moveShapes(drawCone('ovoid'), [70, 94], 0, 0.95),
    ...moveShapes(KINDS.fleshy(), [-2, 4], 0, 0.66),
  ];
}

const SHAPES: Record<AnswerId<'fruitShape'>, () => Shape[]> = {
  round: drawBerry,
  oval: () => [STALK, drawOval(CENTER, 21, 'red', 34)],
  pear: () => [
    STALK,
    drawArea('M50 22C36 22 40 42 30 54C14 76 32 94 50 92C68 94 86 76 70 54C60 42 64 22 50 22', 'red'),
  ],
  compound: () => [STALK, ...scatterMarks(22, 23, (point) => drawOval(point, 7.5, 'red'))],
};

const ENDS: Record<AnswerId<'fruitEnd'>, () => Shape[]> = {
  plain: () => [drawEllipse([50, 72], 1.6, 'black')],
  crown: () =>
    repeatShapes(5, (_, index) =>
      moveShapes([drawArea('M-4 -2L0 -13L4 -2', 'black', 0.6)], [50, 70], 72 * index),
    ),
  open: () => [drawOval([50, 67], 15, 'black', 13), drawOval([50, 68], 8, 'stalk')],
};

const SKINS: Record<AnswerId<'fruitSkin'>, () => Shape[]> = {
  glossy: () => [...drawBerry(), drawLine('M44 35Q30 40 28 54m1 8v1', 'white', 4.5)],
  matt: drawBerry,
  bloom: () => [...drawBerry('bloom'), drawLine('M44 70Q58 64 62 46', 'black', 12)],
  rough: () => [...drawBerry(), ...scatterMarks(50, 29, (point) => drawOval(point, 1.9, 'orange'))],
};

const LENGTHS_MM = { tiny: 8, small: 15, medium: 30, large: 65, huge: 120 };

export const FRUIT_DIAGRAMS = {
  fruitKind: (kind) => KINDS[kind](),
  fruitLength(size) {
    const lengthMm = LENGTHS_MM[size];
    if (lengthMm > 40)
      return [
        ...drawBankCard([6, 93], 85.6 * 0.7),
        ...moveShapes(drawCone('long'), [72, 93], 0, (lengthMm * 0.7) / 86),
      ];
    return [
      ...drawCoin([22, 62], 18 * 1.8),
      drawOval([70, 78 - lengthMm * 0.9], lengthMm * 0.8, 'red', lengthMm * 0.9),
    ];
  },
  fruitGrouping: (grouping) =>
    drawHangingBerries(
      ({ single: 'solitary', bunch: 'bunch', cluster: 'flat', string: 'string' } as const)[grouping],
    ),
  fruitStalk(size) {
    const length = { none: 4, short: 20, long: 52 }[size];
    return [
      drawLine(`M50 10v${length}`, 'highlight', 3),
      drawLine('M14 8H86', 'twig', 6),
      drawOval([50, 26 + length], 14, 'tan', 16),
    ];
  },
  fruitColor: drawBerry,
  fruitShape: (shape) => SHAPES[shape](),
  fruitEnd: (end) => [...drawBerry(), ...ENDS[end]()],
  fruitSkin: (skin) => SKINS[skin](),
} satisfies Partial<Diagrams>;
