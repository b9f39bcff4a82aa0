import type { AnswerId } from '@leafmark/domain/key';
import {
  drawArea,
  drawEllipse,
  drawLine,
  moveShapes,
  repeatShapes,
  type DiagramColor,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

/** Marks fit between x = 24 and 76, and y = 6 and 94. */
function drawTrunk(color: DiagramColor, marks: Shape[] = []): Shape[] {
  return [drawArea('M22 4H78Q76 70 84 96H16Q24 70 22 4', color), ...marks];
}

/** Sets copies of `mark` in staggered rows. */
function scatterMarks(rowCount: number, mark: Shape): Shape[] {
  return repeatShapes(rowCount, (fraction, row) =>
    (row % 2 ? [41, 59] : [33, 50, 67]).flatMap((x) =>
      moveShapes([mark], [x, 15 + 68 * fraction + (x % 3) * 2]),
    ),
  );
}

const drawFurrows = (path: string) => drawLine(path, 'black', 2);

const RIDGES: Record<AnswerId<'barkRidges'>, () => Shape[]> = {
  straight: () =>
    repeatShapes(5, (fraction, index) =>
      drawFurrows(
        `M${30 + 40 * fraction} 7l${index % 2 ? '2 22l-3 26l2 20l-1 18' : '-1 16l2 24l-2 28l1 18'}`,
      ),
    ),
  blocks: () => [
    ...RIDGES.straight(),
    ...repeatShapes(10, (fraction, row) =>
      drawFurrows(
        row % 2 ? `M40 ${13 + 74 * fraction}h10m10 0h10` : `M30 ${13 + 74 * fraction}h10m10 0h10m10 0h7`,
      ),
    ),
  ],
  network: () =>
    repeatShapes(6, (_, index) => {
      const step = index % 2 ? -8 : 8;
      return drawFurrows(
        `M${26 + 16 * Math.ceil(index / 2)} 7l${step} 21l${-step} 22l${step} 21l${-step} 22`,
      );
    }),
  spiral: () => [
    drawFurrows(
      'M24 30Q34 20 40 7M24 52Q44 34 55 7M24 74Q54 48 70 7M25 93Q60 62 76 24M42 93Q66 70 76 48M59 93Q72 80 77 70',
    ),
  ],
};

export const drawRidgedTrunk = () => drawTrunk('brown', RIDGES.straight());

const PATCH = 'M-9 -6Q-4 -14 3 -9Q12 -10 9 0Q12 10 2 10Q-4 15 -7 6Q-13 2 -9 -6';

const PATTERNS: Record<AnswerId<'barkPattern'>, () => Shape[]> = {
  smooth: () => drawTrunk('barkGrey', [drawLine('M32 14Q33 50 31 76', 'grey', 3)]),
  banded: () =>
    drawTrunk('white', [
      drawLine('M24 16h20M54 24h21M30 34h16M24 62h14M50 72h24M28 84h22', 'black', 2),
      drawArea('M40 44H77V55H40', 'tan', 0.7),
      drawArea('M77 44C92 38 94 50 86 50C94 58 84 60 77 55', 'cream', 0.9),
    ]),
  patchwork: () =>
    drawTrunk(
      'barkGrey',
      repeatShapes(8, (fraction, index) =>
        moveShapes(
          [drawArea(PATCH, (['cream', 'tan', 'glaucous'] as const)[index % 3], 0.6)],
          [index % 2 ? 62 : 38, 19 + 62 * fraction],
          70 * index,
        ),
      ),
    ),
  ridged: drawRidgedTrunk,
  plated: () => drawTrunk('twig', scatterMarks(5, drawArea('M-7 -8L5 -9L8 -2L6 9L-2 7L-8 9', 'tan', 0.9))),
  fibrous: () =>
    drawTrunk('rust', [
      ...repeatShapes(13, (fraction, index) =>
        drawLine(
          `M${27 + 46 * fraction} ${7 + (index % 3) * 5}q3 20 0 38q-3 18 0 ${38 - (index % 4) * 4}`,
          index % 2 ? 'tan' : 'twig',
          1.2,
        ),
      ),
      drawLine('M78 30Q80 50 90 60M22 44Q20 62 11 70', 'rust', 2),
    ]),
};

const MARKS: Record<AnswerId<'barkMarks'>, () => Shape[]> = {
  none: () => [],
  dots: () => scatterMarks(7, drawEllipse([0, 0], 1.9, 'black')),
  lines: () => scatterMarks(7, drawLine('M-5 0H5', 'black', 1.8)),
  diamonds: () => scatterMarks(5, drawArea('M-5 0L0 -5L5 0L0 5', 'black', 0.4)),
};

export const BARK_DIAGRAMS = {
  barkPattern: (pattern) => PATTERNS[pattern](),
  barkColor: (color) =>
    drawTrunk(({ white: 'white', grey: 'barkGrey', brown: 'twig', red: 'rust' } as const)[color]),
  barkRidges: (course) => drawTrunk('brown', RIDGES[course]()),
  barkMarks: (marks) => drawTrunk('barkGrey', MARKS[marks]()),
} satisfies Partial<Diagrams>;
