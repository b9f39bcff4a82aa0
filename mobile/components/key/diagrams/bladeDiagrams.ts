import type { AnswerId } from '@leafmark/domain/key';
import { drawLeaf, type LeafOptions } from './leaf';
import { drawBankCard } from './measures';
import {
  drawArea,
  drawEllipse,
  drawLine,
  formatPath,
  moveShapes,
  repeatShapes,
  addPoints,
  getPolarPoint,
  type Point,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

type Variant = Partial<LeafOptions>;

function drawWholeLeaf(variant: Variant): Shape[] {
  const options = { length: 76, width: 50, petioleLength: 12, ...variant };
  return moveShapes(drawLeaf(options), [50, 50 + (options.length + options.petioleLength) / 2]);
}

function drawFanLeaf(): Shape[] {
  const veins = repeatShapes(10, (fraction) =>
    drawLine(formatPath([[0, 0], getPolarPoint(84 * fraction - 42, 48)]), 'ink', 0.45),
  );
  const blade = drawArea('M0 3Q10 -20 44 -30Q34 -58 5 -57L0 -44L-5 -57Q-34 -58 -44 -30Q-10 -20 0 3');
  return moveShapes(
    [drawLine('M0 0V26', 'stalk', 2.4), blade, ...moveShapes(veins, [0, -5], 0, 0.94)],
    [50, 68],
  );
}

/** Covers the half blade with a staggered grid of marks. */
function scatterMarks(drawMark: (point: Point) => Shape): LeafOptions['drawMarks'] {
  return (locate) =>
    repeatShapes(9, (fraction, row) =>
      (row % 2 ? [0.36, 0.68] : [0.2, 0.52, 0.82]).map((across) =>
        drawMark(locate(across, 0.12 + 0.68 * fraction)),
      ),
    );
}

function drawHair(root: Point, degrees = 25): Shape {
  return drawLine(formatPath([root, addPoints(root, getPolarPoint(degrees, 4.5))]), 'white', 1);
}

const SHAPES: Record<Exclude<AnswerId<'shape'>, 'fan'>, Variant> = {
  narrow: { length: 84, width: 18, petioleLength: 7, widestAt: 0.4 },
  elliptic: { width: 44, widestAt: 0.5, apex: 'rounded' },
  ovate: { widestAt: 0.3, base: 'rounded' },
  obovate: { width: 48, widestAt: 0.7, base: 'cuneate', apex: 'rounded' },
  orbicular: { length: 68, width: 68, widestAt: 0.5, base: 'rounded', apex: 'rounded', petioleLength: 18 },
  cordate: { length: 64, width: 70, widestAt: 0.26, base: 'cordate', petioleLength: 22 },
  deltoid: { length: 68, width: 68, widestAt: 0.1, base: 'truncate', apex: 'straight', petioleLength: 18 },
};

const BASES: Record<AnswerId<'base'>, Variant> = {
  cuneate: { base: 'cuneate', widestAt: 0.52 },
  rounded: { base: 'rounded', widestAt: 0.28 },
  truncate: { base: 'truncate', widestAt: 0.16 },
  cordate: { base: 'cordate', widestAt: 0.18 },
  auriculate: { base: 'auriculate', widestAt: 0.42 },
  oblique: { base: 'lowered', leftBase: 'raised', widestAt: 0.34 },
};

const TEXTURES: Record<AnswerId<'texture'>, Variant> = {
  smooth: {},
  leathery: { fill: 'darkGreen', veins: 'obscure' },
  rough: { drawMarks: scatterMarks((point) => drawEllipse(point, 1, 'ink')) },
  soft: { drawMarks: scatterMarks((point) => drawHair(point)) },
};

const HAIRS: Record<AnswerId<'hair'>, LeafOptions['drawMarks']> = {
  none: undefined,
  veins: (locate) =>
    [0.1, 0.24, 0.38, 0.52, 0.66].flatMap((along) =>
      [0, 25, 50, 80].map((degrees) => drawHair(locate(0.08, along), degrees)),
    ),
  all: scatterMarks((point) => drawHair(point)),
};

/** In centimetres. */
const LENGTHS = { small: 4, medium: 8, large: 15, huge: 24 };
const UNITS_PER_CM = 3.7;

export const BLADE_DIAGRAMS = {
  shape: (shape) => (shape === 'fan' ? drawFanLeaf() : drawWholeLeaf(SHAPES[shape])),
  margin: (margin) => drawWholeLeaf({ margin, length: 80, width: 54, petioleLength: 7, veins: 'obscure' }),
  length(size) {
    const length = LENGTHS[size] * UNITS_PER_CM;
    return [
      ...drawBankCard([12, 93], 8.56 * UNITS_PER_CM),
      ...moveShapes(drawLeaf({ length, width: length * 0.56, petioleLength: 4 }), [42 + length * 0.28, 97]),
    ];
  },
  proportion: (proportion) =>
    drawWholeLeaf({ width: 76 / { equal: 1, broad: 1.5, double: 2.1, narrow: 4 }[proportion] }),
  veinCount(count) {
    const pairCount = { few: 4, several: 7, many: 12, veryMany: 18 }[count];
    return drawWholeLeaf({
      length: 84,
      width: 56,
      petioleLength: 8,
      veins: 'obscure',
      drawMarks: (locate) =>
        repeatShapes(pairCount, (fraction) =>
          drawLine(formatPath([locate(0, 0.06 + 0.68 * fraction), locate(0.92, 0.2 + 0.66 * fraction)])),
        ),
    });
  },
  // Close views: the rest of the leaf lies outside the view box.
  base: (base) =>
    moveShapes(drawLeaf({ length: 150, width: 84, petioleLength: 24, ...BASES[base] }), [50, 95]),
  apex(apex) {
    const isLong = apex === 'acuminate' || apex === 'acute';
    return moveShapes(drawLeaf({ length: 150, width: 76, widestAt: isLong ? 0.45 : 0.68, apex }), [50, 158]);
  },
  veins: (veins) =>
    drawWholeLeaf({
      veins,
      length: 84,
      width: 62,
      petioleLength: 8,
      ...(veins === 'palmate' && { base: 'rounded', width: 72 }),
    }),
  underside: (color) =>
    drawWholeLeaf({
      fill: ({ green: 'green', glaucous: 'glaucous', white: 'grey', rusty: 'rust' } as const)[color],
    }),
  hair: (hair) =>
    drawWholeLeaf({
      length: 84,
      width: 60,
      petioleLength: 8,
      fill: 'stalk',
      veins: 'straight',
      drawMarks: HAIRS[hair],
    }),
  texture: (texture) => [
    // An offset copy gives the leathery leaf a thick edge.
    ...(texture === 'leathery'
      ? moveShapes(drawLeaf({ length: 76, width: 50, fill: 'green' }), [54, 84])
      : []),
    ...drawWholeLeaf(TEXTURES[texture]),
  ],
  relief: (relief) =>
    drawWholeLeaf({
      length: 84,
      width: 58,
      petioleLength: 8,
      ...(relief === 'wrinkled' && {
        veins: 'straight',
        drawMarks: (locate) =>
          [0.08, 0.22, 0.36, 0.5, 0.64].flatMap((along) => [
            drawLine(formatPath([locate(0.1, along + 0.04), locate(0.85, along + 0.2)]), 'stalk', 3.4),
            drawLine(formatPath([locate(0.25, along), locate(0.8, along + 0.12)]), 'glaucous', 1.8),
          ]),
      }),
    }),
  gloss: (gloss) => [
    ...drawWholeLeaf({ fill: gloss === 'glossy' ? 'darkGreen' : 'stalk' }),
    ...(gloss === 'glossy' ? [drawLine('M43 23Q31 37 32 52m1 7v1M57 30q4 6 5 13', 'white', 3.2)] : []),
  ],
} satisfies Partial<Diagrams>;
