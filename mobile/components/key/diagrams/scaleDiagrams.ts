import type { AnswerId } from '@leafmark/domain/key';
import { addReflection, drawArea, drawLine, moveShapes, repeatShapes, type Shape } from './shapes';
import type { Diagrams } from './types';

const UNDERSIDE_MARKS: Record<AnswerId<'sprayUnderside'>, Shape[]> = {
  patches: [{ path: 'M4 -2Q14 -6 17 -20Q9 -15 4 -2Z', fill: 'white', stroke: 'white', strokeWidth: 2 }],
  lines: [drawLine('M0 1L11 -17', 'white', 2)],
  plain: [],
};

/** A close view of one flattened branchlet. */
function drawScaleShoot(marks: AnswerId<'sprayUnderside'>): Shape[] {
  const node = [
    ...addReflection([drawArea('M0 3H9Q22 -8 22 -29Q10 -20 0 -14', 'stalk')]),
    drawArea('M0 1L10 -17L0 -29L-10 -17', 'stalk'),
    ...addReflection(UNDERSIDE_MARKS[marks]),
  ];
  return repeatShapes(4, (fraction) => moveShapes(node, [50, 30 + 63 * fraction], 0, 0.84 + 0.2 * fraction));
}

/** `drawBranch` receives the length of each side branch. */
function drawSpray(pairCount: number, drawBranch: (length: number) => Shape[]): Shape[] {
  const branches = repeatShapes(pairCount, (fraction) =>
    moveShapes(drawBranch(46 - 24 * fraction), [0, -12 - 50 * fraction], 52),
  );
  return moveShapes(
    [...addReflection(branches), ...moveShapes(drawBranch(24), [0, -64]), drawLine('M0 0V-64', 'twig', 2)],
    [50, 96],
  );
}

function getFeatherPath(length: number, spacing: number, reach: number): string {
  const barbs = Array.from({ length: Math.floor(length / spacing) - 1 }, (_, index) => {
    const y = -(index + 1) * spacing;
    return `M${-reach} ${y - reach * 1.4}L0 ${y}L${reach} ${y - reach * 1.4}`;
  });
  return `M0 0V${-length}${barbs.join('')}`;
}

function drawCord(length: number): Shape[] {
  return repeatShapes(Math.round(length / 6), (fraction) =>
    moveShapes([drawArea('M-4 0Q-6 -6 0 -10Q6 -6 4 0', 'stalk', 0.8)], [0, -(length - 8) * (1 - fraction)]),
  );
}

const SPRAYS: Record<AnswerId<'spray'>, () => Shape[]> = {
  flat: () => drawSpray(4, (length) => [drawLine(getFeatherPath(length, 7, 4), 'darkGreen', 3.4)]),
  cords: () => [
    ...moveShapes(drawCord(52), [50, 80], -40),
    ...moveShapes(drawCord(50), [50, 66], 42),
    ...moveShapes(drawCord(88), [50, 96]),
  ],
  plumes: () => drawSpray(5, (length) => [drawLine(getFeatherPath(length, 4, 4.5), 'blueGreen', 0.9)]),
  triangular() {
    const leaf = [drawArea('M-10 0Q-10 -16 0 -36Q10 -16 10 0', 'stalk')];
    return repeatShapes(4, (fraction) =>
      [-58, 58, 0].flatMap((degrees) => moveShapes(leaf, [50, 40 + 50 * fraction], degrees)),
    );
  },
};

export function drawScaleFoliage(): Shape[] {
  return [
    ...moveShapes(SPRAYS.flat(), [-4, 0], 0, 0.76),
    ...moveShapes(drawScaleShoot('plain'), [51, 38], 0, 0.6),
  ];
}

export const SCALE_DIAGRAMS = {
  spray: (spray) => SPRAYS[spray](),
  sprayUnderside: drawScaleShoot,
} satisfies Partial<Diagrams>;
