import type { AnswerId } from '@leafmark/domain/key';
import { drawLeaf } from './leaf';
import { drawCoin } from './measures';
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
  type Point,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

const BUD_OUTLINES: Record<AnswerId<'budShape'>, string> = {
  hidden: 'M-6 0C-6 -7 6 -7 6 0',
  round: 'M-7 0C-23 -8 -19 -33 0 -33C19 -33 23 -8 7 0',
  ovoid: 'M-7 0C-22 -12 -13 -42 0 -46C13 -42 22 -12 7 0',
  conical: 'M-7 0C-21 -6 -8 -32 0 -52C8 -32 21 -6 7 0',
  slender: 'M-5 0C-11 -20 -6 -48 0 -68C6 -48 11 -20 5 0',
  club: 'M-4 0V-16C-17 -28 -15 -60 0 -60C15 -60 17 -28 4 -16V0',
  naked: 'M-7 0C-26 -20 -22 -44 -12 -60C-3 -44 0 -30 0 -10C0 -30 3 -44 12 -60C22 -44 26 -20 7 0',
};

const BUD_DETAILS: Partial<Record<AnswerId<'budShape'>, string>> = {
  round: 'M-16 -14Q-4 -14 5 0M16 -18Q4 -18 -4 -9',
  ovoid: 'M-15 -18Q-4 -16 5 0M13 -28Q2 -24 -4 -12',
  conical: 'M-13 -16Q-4 -14 5 0M10 -27Q1 -22 -4 -11',
  slender: 'M-7 -16L5 -2M7 -28L-3 -12M-7 -40L3 -22M4 -52L-3 -34',
  club: 'M-4 -16Q8 -34 2 -59',
  naked:
    'M-4 -4Q-12 -28 -12 -54M4 -4Q12 -28 12 -54M-8 -18l-9 -6M-10 -28l-9 -7M-11 -38l-6 -7M8 -18l9 -6M10 -28l9 -7M11 -38l6 -7',
};

/** Scale edges on the ovoid bud. */
const SCALE_EDGES: Record<AnswerId<'budScales'>, string> = {
  one: 'M-7 0H7',
  few: 'M-11 -33Q4 -22 3 0',
  several: 'M-14 -13Q-4 -12 4 0M15 -19Q4 -17 -3 -8M-13 -28Q-3 -26 4 -14M9 -37Q1 -33 -3 -23',
  many: 'M-12 -7L-2 0M-15 -17L8 -1M-13 -27L13 -9M-10 -35L15 -19M-5 -43L13 -29M12 -7L2 0M15 -17L-8 -1M13 -27L-13 -9M10 -35L-15 -19M5 -43L-13 -29',
};

const drawBud = (color: DiagramColor = 'rust') => [drawArea(BUD_OUTLINES.ovoid, color, 2)];

function drawSideBud([x, y]: Point, side: number, degrees = 35, scale = 0.36): Shape[] {
  return moveShapes(drawBud(), [x + 2 * side, y], degrees * side, scale);
}

/** A close view of a terminal bud. */
function drawBudTip(bud: Shape[], scale = 1.4): Shape[] {
  return moveShapes([drawArea('M-7 0H7L8 30H-8', 'twig'), ...bud], [50, 78], 0, scale);
}

/** The top of the twig is at y = 22. */
function drawStem(width: number, color: DiagramColor = 'twig'): Shape {
  return drawArea(`M${50 - width / 2} 104V22h${width}V104`, color, 0.8);
}

export function drawWinterTwig(width = 6, color?: DiagramColor): Shape[] {
  return [
    ...repeatShapes(3, (fraction, index) =>
      drawSideBud([50 + (width / 2 - 3) * getSide(index), 88 - 44 * fraction], getSide(index)),
    ),
    drawStem(width, color),
    ...moveShapes(drawBud(), [50, 24], 0, 0.3 + width / 90),
  ];
}

const TIPS: Record<AnswerId<'twigTip'>, () => Shape[]> = {
  single: () => drawBud(),
  paired: () => addReflection(moveShapes(drawBud(), [4, 3], 24, 0.85)),
  flanked: () => [...addReflection(moveShapes(drawBud(), [6, 6], 52, 0.5)), ...drawBud()],
  clustered: () =>
    [0, -36, 36, -76, 76].flatMap((degrees) =>
      moveShapes(drawBud(), [degrees / 20, Math.abs(degrees) / 14], degrees, 0.82 - Math.abs(degrees) / 300),
    ),
  thorn: () => [drawArea('M-7 1L0 -58L7 1', 'twig'), ...drawSideBud([4, 12], 1)],
};

const BUD_COATINGS: Record<AnswerId<'budSurface'>, () => Shape[]> = {
  smooth: () => [],
  sticky: () => [
    drawLine('M-4 -38Q-10 -28 -10 -20m1 6v1', 'white', 2.6),
    drawArea('M15 -20Q23 -6 17 -4Q11 -5 15 -20', 'yellow', 0.6),
  ],
  hairy: () =>
    addReflection([
      drawLine(
        'M11 -5l6 -2M14 -11l6 -3M15 -17l6 -4M14 -23l6 -4M13 -29l5 -5M11 -34l4 -6M8 -39l3 -6M3 -44l2 -7',
        'barkGrey',
      ),
      drawLine('M3 -4l2 -5M9 -9l3 -4M2 -13l1 -5M7 -17l3 -5M3 -23l1 -5M8 -27l2 -4M2 -33l1 -6', 'white'),
    ]),
};

const TWIG_COATINGS: Record<AnswerId<'twigSurface'>, () => Shape[]> = {
  smooth: () => [drawLine('M45 14V60m0 8v4', 'tan', 2.5)],
  hairy: () =>
    repeatShapes(19, (fraction, index) => [
      drawLine(`M40 ${8 + 90 * fraction}l-9 -5m29 5l9 -5`, 'barkGrey', 1.1),
      drawLine(`M${50 + 3 * getSide(index)} ${8 + 90 * fraction}l${3 * getSide(index)} -6`, 'white', 1),
    ]),
  warty: () =>
    repeatShapes(17, (fraction, index) =>
      drawOval([40 + ((index * 13) % 21), 6 + 88 * fraction], 2.6, 'cream'),
    ),
  corky: () =>
    moveShapes(
      addReflection([
        drawArea('M9 4L19 8L17 22L21 34L18 46L9 50', 'tan'),
        drawArea('M9 56L20 60L17 76L20 92L9 97', 'tan'),
        drawLine('M1 10V44M1 54V90', 'tan', 3),
      ]),
      [50, 0],
    ),
};

const BUD_LENGTHS_MM = { tiny: 3, small: 6, medium: 12, large: 22 };
const UNITS_PER_MM = 2.5;

export const TWIG_DIAGRAMS = {
  winterFoliage(foliage) {
    if (foliage === 'bare') return drawWinterTwig();
    if (foliage === 'needles') return drawNeedleShoot('darkGreen');
    const leaf = drawLeaf({ length: 36, width: 20, petioleLength: 5, fill: 'stalk' });
    return [
      ...repeatShapes(4, (fraction, index) =>
        moveShapes(leaf, [50, 88 - 54 * fraction], 52 * getSide(index)),
      ),
      drawLine('M50 100V30', 'twig', 4),
    ];
  },
  budArrangement(arrangement) {
    if (arrangement === 'alternate') return drawWinterTwig();
    const nodeYs = [52, 86];
    return [
      ...nodeYs.flatMap((y) => [-1, 1].flatMap((side) => drawSideBud([50, y], side, 48))),
      drawStem(6),
      ...moveShapes(drawBud(), [50, 24], 0, 0.37),
      ...(arrangement === 'whorled' ? nodeYs.flatMap((y) => drawSideBud([50, y + 2], 0)) : []),
    ];
  },
  budColor: (color) =>
    drawBudTip([
      drawArea(BUD_OUTLINES.ovoid, color),
      drawLine(SCALE_EDGES.several, color === 'black' ? 'barkGrey' : 'ink', 0.6),
    ]),
  budShape(shape) {
    const details = BUD_DETAILS[shape];
    return drawBudTip(
      [
        drawArea(BUD_OUTLINES[shape], shape === 'naked' ? 'tan' : 'rust'),
        ...(details ? [drawLine(details, 'ink', 0.7)] : []),
      ],
      1.1,
    );
  },
  budLength: (size) => [
    ...drawCoin([27, 58], 18 * UNITS_PER_MM),
    drawLine('M75 100V82', 'twig', 3 + BUD_LENGTHS_MM[size] / 2),
    ...moveShapes(drawBud(), [75, 80], 0, (BUD_LENGTHS_MM[size] * UNITS_PER_MM) / 46),
  ],
  twigTip: (tip) => drawBudTip(TIPS[tip](), 1.2),
  budSurface: (surface) => drawBudTip([drawArea(BUD_OUTLINES.ovoid, 'rust'), ...BUD_COATINGS[surface]()]),
  budScales: (count) => drawBudTip([drawArea(BUD_OUTLINES.ovoid, 'tan'), drawLine(SCALE_EDGES[count])]),
  budAngle: (angle) => [
    drawLine('M50 -5V105', 'twig', 9),
    ...repeatShapes(2, (fraction, index) =>
      moveShapes(
        [drawArea(BUD_OUTLINES.slender, 'rust', 1.8)],
        [50 + (angle === 'appressed' ? 7 : 4) * getSide(index), 90 - 42 * fraction],
        (angle === 'appressed' ? 1 : 50) * getSide(index),
        0.56,
      ),
    ),
  ],
  twigColor: (color) => drawWinterTwig(12, color === 'grey' ? 'barkGrey' : color),
  twigSurface: (surface) => [drawArea('M39 -5H61V105H39', 'twig'), ...TWIG_COATINGS[surface]()],
  twigThickness: (thickness) => [
    ...moveShapes(drawWinterTwig({ thin: 3.5, medium: 8, thick: 15 }[thickness]), [20, 0]),
    // A match and a pencil.
    drawArea('M8 104V52H12V104', 'cream', 0.8),
    drawEllipse([10, 50], 3.4, 'red', 5),
    drawArea('M22 104V40H36V104', 'card', 0.8),
    drawArea('M22 40L29 18L36 40', 'cream', 0.8),
    drawArea('M27 24L29 18L31 24', 'black', 0.8),
  ],
  twigCourse(course) {
    if (course === 'straight') return drawWinterTwig(5);
    return [
      ...repeatShapes(4, (fraction, index) =>
        drawSideBud([50 + 8 * getSide(index), 82 - 60 * fraction], getSide(index)),
      ),
      drawLine('M54 102L42 82L58 62L42 42L58 23', 'twig', 5),
    ];
  },
} satisfies Partial<Diagrams>;
