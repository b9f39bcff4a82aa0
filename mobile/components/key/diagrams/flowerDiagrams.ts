import type { AnswerId } from '@leafmark/domain/key';
import { drawCluster, drawPosture } from './cluster';
import { drawLeaf } from './leaf';
import { drawBankCard, drawCoin } from './measures';
import { drawNeedleShoot } from './needleDiagrams';
import {
  addReflection,
  drawArea,
  drawEllipse,
  drawLine,
  drawOval,
  getSide,
  moveShapes,
  repeatShapes,
  type DiagramColor,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

/** Has a radius of 40 round the origin. */
function drawFlower(color: DiagramColor = 'pink', petalCount = 5, strokeWidth = 1.2): Shape[] {
  const reach = 150 / petalCount;
  const petal = drawArea(
    `M0 0C${-reach} -20 ${-reach / 2} -40 0 -40C${reach / 2} -40 ${reach} -20 0 0`,
    color,
    strokeWidth,
  );
  return [
    ...repeatShapes(petalCount, (_, index) => moveShapes([petal], [0, 0], (360 * index) / petalCount)),
    drawOval([0, 0], 8, color === 'yellow' ? 'orange' : 'yellow'),
  ];
}

export const drawOpenFlower = () => moveShapes(drawFlower(), [50, 52]);

const drawStamen = (length: number) => [
  drawLine(`M0 0V${-length}`, 'stalk', 0.9),
  drawOval([0, -length], 1.9, 'yellow'),
];

/** Each rises 64 units from the origin. */
const CATKINS: Record<AnswerId<'catkinKind'>, () => Shape[]> = {
  beaded: () => [
    drawLine('M0 0V-62', 'stalk', 1.2),
    ...repeatShapes(8, (fraction, index) =>
      drawOval([2 * getSide(index), -10 - 52 * fraction], 3.2, 'yellow'),
    ),
  ],
  scaly: () => [
    drawLine('M0 0V-10', 'stalk', 1.6),
    drawArea('M-7 -12C-7 -4 7 -4 7 -12V-57C7 -67 -7 -67 -7 -57', 'yellow', 0.9),
    ...repeatShapes(9, (fraction) =>
      drawLine(`M-7 ${-13 - 44 * fraction}q3.5 -5 7 0q3.5 -5 7 0`, 'twig', 0.9),
    ),
  ],
  fluffy: () => [
    drawLine('M0 0V-14', 'stalk', 2),
    drawEllipse([0, -32], 12, 'grey', 22),
    ...repeatShapes(21, (fraction) =>
      moveShapes(drawStamen(21), [0, -43 + 22 * Math.abs(2 * fraction - 1)], 250 * fraction - 125),
    ),
  ],
  knobbly: () => [
    drawLine('M0 0V-54', 'stalk', 3),
    ...addReflection(
      repeatShapes(7, (fraction) =>
        moveShapes(
          [drawArea('M0 0C-7 -3 -2 -9 0 -15C2 -9 7 -3 0 0', 'green', 0.8)],
          [0, -52 + 42 * fraction],
          22 + 40 * fraction ** 0.4,
        ),
      ),
    ),
  ],
};

const KINDS: Record<AnswerId<'flowerKind'>, () => Shape[]> = {
  open: drawOpenFlower,
  tube: () =>
    moveShapes(
      [
        drawLine('M0 0V16', 'stalk', 2.4),
        drawArea('M-6 0C-16 -16 -8 -40 -24 -54H24C8 -40 16 -16 6 0', 'purple'),
        drawArea('M-24 -54Q-32 -66 -14 -65Q0 -76 14 -65Q32 -66 24 -54Q18 -42 0 -48Q-18 -42 -24 -54', 'pink'),
        drawEllipse([0, -57], 10, 'purple', 4.5),
        drawArea('M-11 -12L-4 -6L0 -14L4 -6L11 -12Q9 4 0 4Q-9 4 -11 -12'),
      ],
      [38, 80],
      22,
    ),
  pea: () => [
    drawLine('M50 70V96', 'stalk', 2.4),
    drawArea('M50 68C4 70 6 8 40 10Q47 11 50 17Q53 11 60 10C94 8 96 70 50 68', 'yellow'),
    drawLine('M50 20V44M44 44L38 30M56 44L62 30', 'rust', 1.2),
    drawArea('M50 48Q36 70 50 86Q64 70 50 48', 'orange'),
    ...moveShapes(addReflection([drawArea('M0 0C16 -2 26 20 16 32C6 30 2 14 0 0', 'yellow')]), [50, 47]),
  ],
  catkin: () => [
    ...[36, 62].flatMap((x) => moveShapes(CATKINS.scaly(), [x, 14], 180, x > 50 ? 1.2 : 1)),
    drawLine('M12 14H88', 'twig', 5),
  ],
  tuft: () => [
    drawLine('M50 100V62', 'twig', 7),
    ...repeatShapes(15, (fraction, index) =>
      moveShapes(
        [
          drawLine(`M0 0V${index % 2 ? -26 : -38}`, 'stalk', 1.2),
          drawOval([0, index % 2 ? -26 : -38], 3.2, 'red', 4.4),
        ],
        [50, 58],
        190 * fraction - 95,
      ),
    ),
    drawArea('M39 54Q50 60 61 54Q60 70 50 70Q40 70 39 54', 'rust'),
  ],
  cone: () => [
    ...drawNeedleShoot('darkGreen'),
    ...repeatShapes(5, (fraction) =>
      moveShapes(
        [drawOval([0, -17], 6, 'yellow', 10), drawLine('M-5 -21h10M-6 -17h12M-5 -13h10', 'twig', 0.8)],
        [50, 34],
        170 * fraction - 85,
      ),
    ),
  ],
};

const FLOWER_WIDTHS_MM = { tiny: 7, small: 15, medium: 32, large: 58 };
const FLOWER_UNITS_PER_MM = 1.3;
const CATKIN_LENGTHS_CM = { short: 3, medium: 6.5, long: 13 };
const CATKIN_UNITS_PER_CM = 6.6;

export const FLOWER_DIAGRAMS = {
  flowerKind: (kind) => KINDS[kind](),
  flowerColor: (color) => moveShapes(drawFlower(color), [50, 52]),
  flowerGrouping: (layout) => drawCluster(layout, moveShapes(drawFlower('pink', 5, 2.6), [0, 0], 0, 0.28)),
  flowerPosture: (posture) => drawPosture(posture, CATKINS.scaly()),
  flowerFoliage(foliage) {
    const length = { absent: 0, unfolding: 15, mature: 42 }[foliage];
    return [
      drawLine('M50 100V14', 'twig', 4),
      ...repeatShapes(3, (fraction, index) => [
        ...(length > 0
          ? moveShapes(
              drawLeaf({ length, width: length * 0.55, petioleLength: 4 }),
              [50, 86 - 50 * fraction],
              -55 * getSide(index),
            )
          : []),
        ...moveShapes(drawFlower('pink', 5, 2.4), [50 + 12 * getSide(index), 80 - 58 * fraction], 0, 0.33),
      ]),
    ];
  },
  petalCount: (count) => moveShapes(drawFlower('white', { four: 4, five: 5, many: 9 }[count]), [50, 52]),
  flowerWidth(size) {
    const scale = (FLOWER_WIDTHS_MM[size] * FLOWER_UNITS_PER_MM) / 80;
    return [
      ...drawCoin([17, 80], 18 * FLOWER_UNITS_PER_MM),
      ...moveShapes(drawFlower('pink', 5, 0.8 / scale), [58, 82 - 40 * scale], 0, scale),
    ];
  },
  catkinKind: (kind) => moveShapes(CATKINS[kind](), [50, 5], 180, 1.36),
  catkinLength: (size) => [
    ...drawBankCard([14, 64], 8.56 * CATKIN_UNITS_PER_CM),
    ...moveShapes(CATKINS.scaly(), [72, 7], 180, (CATKIN_LENGTHS_CM[size] * CATKIN_UNITS_PER_CM) / 64),
  ],
} satisfies Partial<Diagrams>;
