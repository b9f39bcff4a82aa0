import type { AnswerId } from '@leafmark/domain/key';
import { drawBankCard } from './measures';
import {
  addPoints,
  drawArea,
  drawEllipse,
  drawLine,
  formatPath,
  getPolarPoint,
  moveShapes,
  repeatShapes,
  type DiagramColor,
  type Point,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

function drawNeedles(
  root: Point,
  angles: number[],
  length: number,
  color: DiagramColor = 'darkGreen',
  width = 2.6,
): Shape {
  const paths = angles.map((degrees) => formatPath([root, addPoints(root, getPolarPoint(degrees, length))]));
  return drawLine(paths.join(''), color, width);
}

function spreadAngles(count: number, maxDegrees: number): number[] {
  return Array.from({ length: count }, (_, index) => maxDegrees * ((2 * index) / (count - 1) - 1));
}

export function drawNeedleShoot(color: DiagramColor): Shape[] {
  return [
    ...repeatShapes(16, (fraction, index) =>
      drawNeedles([50, 88 - 60 * fraction], [index % 2 ? 56 : -56], 36, color, 3.6),
    ),
    drawLine('M50 96V24', 'twig', 3.5),
  ];
}

function drawTuft(angles: number[], length: number, width?: number): Shape[] {
  return [
    drawNeedles([50, 78], angles, length, 'darkGreen', width),
    drawLine('M50 90V77M14 92H86', 'twig', 6.5),
  ];
}

const GROUPINGS: Record<AnswerId<'needleGrouping'>, () => Shape[]> = {
  single: () => drawNeedleShoot('darkGreen'),
  pairs: () => drawTuft(spreadAngles(2, 12), 72),
  threes: () => drawTuft(spreadAngles(3, 18), 72),
  fives: () => drawTuft(spreadAngles(5, 26), 72),
  rosettes: () => drawTuft(spreadAngles(17, 78), 46, 1.8),
  whorls: () => [
    drawLine('M50 96V10', 'twig', 3.5),
    ...repeatShapes(3, (fraction) =>
      drawNeedles([50, 76 - 52 * fraction], [-66, 66, 145], 24, 'darkGreen', 3.4),
    ),
  ],
};

/** Around the shoot, as seen from its tip. */
const POSTURE_ANGLES = { twoRanked: [-90, 90], upswept: spreadAngles(7, 84), radial: spreadAngles(10, 162) };

const TIPS = {
  notched: 'V30C36 12 47 12 50 26C53 12 64 12 64 30',
  blunt: 'V30C36 10 64 10 64 30',
  pointed: 'V42Q37 28 50 16Q63 28 64 42',
  spiny: 'V66C37 46 48 40 50 5C52 40 63 46 64 66',
};

const drawCloseNeedle = (tip: keyof typeof TIPS) => drawArea(`M36 104${TIPS[tip]}V104`, 'stalk');

const drawCutEnd = (path: string): Shape => ({ ...drawArea(path, 'glaucous', 2), stroke: 'highlight' });

const ATTACHMENTS: Record<AnswerId<'needleBase'>, Shape> = {
  peg: drawArea('M-6 4L-4 -17H4L6 4', 'rust'),
  sucker: drawArea('M-3 -17V-7C-14 -6 -14 7 0 7C14 7 14 -6 3 -7V-17', 'green'),
  stalk: drawLine('M0 -17V-4Q0 2 16 9', 'green', 3),
};

/** In centimetres. */
const LENGTHS = { short: 1.4, medium: 3, long: 6.5, veryLong: 13 };
const UNITS_PER_CM = 6.6;

export const NEEDLE_DIAGRAMS = {
  needleGrouping: (grouping) => GROUPINGS[grouping](),
  needleLength: (size) => [
    ...drawBankCard([20, 93], 8.56 * UNITS_PER_CM),
    drawNeedles([72, 92], [0], LENGTHS[size] * UNITS_PER_CM, 'darkGreen', 3.4),
  ],
  // The shoot points at the viewer, so nearer rings overlap farther ones.
  needlePosture: (posture) => [
    ...repeatShapes(5, (fraction) =>
      drawNeedles(
        [60 - 12 * fraction, 36 + 20 * fraction],
        POSTURE_ANGLES[posture],
        26 + 7 * fraction,
        'green',
      ),
    ),
    drawLine('M61 34L45 61', 'twig', 4),
    drawNeedles([45, 61], POSTURE_ANGLES[posture], 35, 'darkGreen', 3.4),
    drawEllipse([45, 61], 4.5, 'twig'),
  ],
  // A needle with its near end cut across.
  needleSection: (section) =>
    section === 'flat'
      ? [
          drawArea('M33 84L38 28Q50 -6 62 28L67 84', 'stalk'),
          drawLine('M50 82V24', 'ink', 0.8),
          drawCutEnd('M33 84Q50 77 67 84Q50 90 33 84'),
        ]
      : [
          drawArea('M40 82L44 30L50 8L56 30L60 82', 'stalk'),
          drawLine('M50 72V10', 'ink', 0.8),
          drawCutEnd('M40 82L50 72L60 82L50 92'),
        ],
  needlePairing: (pairing) => [
    ...repeatShapes(4, (fraction) => [
      drawNeedles([50, 86 - 60 * fraction], [-72], 38, 'darkGreen', 5),
      drawNeedles([50, (pairing === 'opposite' ? 86 : 76) - 60 * fraction], [72], 38, 'darkGreen', 5),
    ]),
    drawLine('M50 97V8', 'twig', 3.5),
  ],
  needleTip: (tip) => [drawCloseNeedle(tip), drawLine('M50 100V38', 'ink', 0.8)],
  needleUnderside: (pattern) => [
    drawCloseNeedle('blunt'),
    drawLine('M43.5 100V30M56.5 100V30', pattern === 'striped' ? 'white' : 'stalk', 6),
    drawLine('M50 100V26', 'ink', 0.8),
  ],
  needleBase: (attachment) => [
    drawLine('M24 -5V105', 'twig', 20),
    ...[44, 84].flatMap((y) =>
      moveShapes(
        [drawArea('M-3 -16Q-9 -44 0 -70Q9 -44 3 -16', 'stalk'), ATTACHMENTS[attachment]],
        [30, y],
        64,
      ),
    ),
  ],
  needleTexture: (texture) => [
    texture === 'soft'
      ? drawLine('M24 90C22 40 40 14 62 20M40 90C40 46 58 26 80 38M56 90C58 56 74 44 92 60', 'darkGreen', 3)
      : drawLine('M30 90L24 18M50 90V14M70 90L76 18', 'darkGreen', 4.5),
    drawLine('M12 92H88', 'twig', 6.5),
  ],
  foliageColor: (color) => drawNeedleShoot(color === 'brightGreen' ? 'green' : color),
} satisfies Partial<Diagrams>;
