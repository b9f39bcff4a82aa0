import { drawLeaf } from './leaf';
import {
  addReflection,
  drawArea,
  drawEllipse,
  drawLine,
  getSide,
  moveShapes,
  repeatShapes,
  type DiagramColor,
  type Shape,
} from './shapes';
import type { Diagrams } from './types';

const UPRIGHT_TWIG = drawLine('M50 97V8', 'twig', 3.5);
const LEVEL_TWIG = drawLine('M10 93H90', 'twig', 6);

function drawTwigLeaf(y: number, side: number): Shape[] {
  return moveShapes(
    drawLeaf({ length: 29, width: 17, petioleLength: 8, veins: 'obscure' }),
    [50, y],
    62 * side,
  );
}

function drawStalkedLeaf(length: number, petioleLength: number, color: DiagramColor = 'highlight'): Shape[] {
  return [
    ...moveShapes(drawLeaf({ length, width: length * 0.7, petioleLength }), [50, 90]),
    drawLine(`M50 90v${-petioleLength}`, color, 3),
    LEVEL_TWIG,
  ];
}

export const PETIOLE_DIAGRAMS = {
  arrangement(arrangement) {
    if (arrangement === 'rosette') {
      const leaf = drawLeaf({ length: 44, width: 6, veins: 'obscure' });
      return [
        drawLine('M50 97V52', 'twig', 6),
        ...repeatShapes(11, (fraction) => moveShapes(leaf, [50, 52], 250 * fraction - 125)),
      ];
    }
    const leaves =
      arrangement === 'opposite'
        ? repeatShapes(3, (fraction) => [-1, 1].flatMap((side) => drawTwigLeaf(86 - 58 * fraction, side)))
        : repeatShapes(4, (fraction, index) => drawTwigLeaf(88 - 62 * fraction, getSide(index)));
    return [...leaves, UPRIGHT_TWIG];
  },
  petioleLength: (size) => drawStalkedLeaf(39, { short: 5, medium: 14, long: 28, veryLong: 48 }[size]),
  petioleRatio(size) {
    const petioleLength = { tiny: 3, short: 11, medium: 23, long: 38 }[size];
    return drawStalkedLeaf(86 - petioleLength, petioleLength);
  },
  petioleColor: (color) => drawStalkedLeaf(48, 38, color),
  petioleSection(section) {
    const [radiusX, radiusY] = section === 'round' ? [7, 6] : [12, 2.2];
    return [
      drawArea(`M48 30L${50 - radiusX} 86H${50 + radiusX}L52 30`, 'stalk'),
      { ...drawEllipse([50, 86], radiusX, 'glaucous', radiusY), stroke: 'highlight', strokeWidth: 2 },
      ...moveShapes(drawLeaf({ length: 100, width: 80, base: 'rounded', widestAt: 0.35 }), [50, 36]),
    ];
  },
  glands: (presence) => [
    drawLine('M50 95V50', 'stalk', 5),
    ...moveShapes(drawLeaf({ length: 130, width: 80, widestAt: 0.35 }), [50, 54]),
    ...(presence === 'present'
      ? [drawEllipse([45, 61], 4, 'highlight'), drawEllipse([55, 66], 4, 'highlight')]
      : []),
  ],
  stipules(presence) {
    const stipule: Shape = {
      ...drawArea('M2 0C2 -20 24 -24 26 -12C26 -3 12 0 2 0'),
      stroke: 'highlight',
      strokeWidth: 2,
    };
    return [
      ...moveShapes(drawLeaf({ length: 54, width: 36, petioleLength: 31 }), [50, 90]),
      LEVEL_TWIG,
      ...(presence === 'present' ? moveShapes(addReflection([stipule]), [50, 88]) : []),
    ];
  },
  thorns: (presence) => [
    ...repeatShapes(3, (fraction, index) => drawTwigLeaf(84 - 56 * fraction, getSide(index))),
    ...repeatShapes(presence === 'present' ? 3 : 0, (fraction, index) =>
      moveShapes(
        [{ path: 'M-3.5 0L0 -30L3.5 0Z', fill: 'highlight' }],
        [50, 84 - 56 * fraction],
        -74 * getSide(index),
      ),
    ),
    UPRIGHT_TWIG,
  ],
} satisfies Partial<Diagrams>;
