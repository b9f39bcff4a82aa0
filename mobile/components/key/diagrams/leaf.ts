import { addTeeth, getHalfOutline, type OutlineOptions } from './outline';
import {
  addReflection,
  drawArea,
  drawLine,
  formatPath,
  moveShapes,
  type DiagramColor,
  type Point,
  type Shape,
} from './shapes';

/** Maps a fraction of the half width and a fraction of the length to a point on the blade. */
type BladeLocator = (across: number, along: number) => Point;

/** Each returns the paths of the right half. */
const VEINS = {
  obscure: () => [],
  faint: (locate) =>
    [0.14, 0.34, 0.54].map((along) => formatPath([locate(0, along), locate(0.66, along + 0.16)])),
  straight: (locate) =>
    [0.08, 0.22, 0.36, 0.5, 0.64].map((along) => formatPath([locate(0, along), locate(1, along + 0.2)])),
  looped: (locate) =>
    [0.06, 0.24, 0.42, 0.6].map((along) =>
      formatPath(
        [locate(0, along), locate(0.85, along + 0.1), locate(0.95, along + 0.24), locate(0.5, along + 0.275)],
        'C',
      ),
    ),
  arcuate: (locate) => [
    formatPath([locate(0, 0.05), locate(1.1, 0.28), locate(1.05, 0.6), locate(0.6, 0.88)], 'C'),
    formatPath([locate(0, 0.22), locate(0.6, 0.42), locate(0.55, 0.68), locate(0.3, 0.9)], 'C'),
  ],
  palmate: (locate) => [0.18, 0.45, 0.74].map((along) => formatPath([locate(0, 0), locate(0.93, along)])),
  parallel: (locate) =>
    [0.2, 0.4, 0.6, 0.8].map((across) =>
      formatPath(Array.from({ length: 15 }, (_, index) => locate(across, (index + 0.5) / 15))),
    ),
} satisfies Record<string, (locate: BladeLocator) => string[]>;

export interface LeafOptions extends OutlineOptions {
  /** Defaults to `base`. */
  leftBase?: OutlineOptions['base'];
  petioleLength?: number;
  veins?: keyof typeof VEINS;
  fill?: DiagramColor;
  /** Draws over the right half of the blade, and is reflected on to the left. */
  drawMarks?: (locate: BladeLocator) => Shape[];
}

/** The foot of the petiole is at the origin. */
export function drawLeaf(options: LeafOptions): Shape[] {
  const {
    length,
    margin,
    base,
    leftBase = base,
    petioleLength = 0,
    veins = 'faint',
    fill,
    drawMarks,
  } = options;
  const rightHalf = getHalfOutline(options);
  const leftHalf = addTeeth(getHalfOutline({ ...options, base: leftBase }), margin).map(([x, y]): Point => [
    -x,
    y,
  ]);
  const locate: BladeLocator = (across, along) => {
    const y = -along * length;
    const index = Math.max(
      1,
      rightHalf.findIndex((point) => point[1] < y),
    );
    const [start, end] = [rightHalf[index - 1]!, rightHalf[index]!];
    const halfWidth = start[0] + ((end[0] - start[0]) * (y - start[1])) / (end[1] - start[1] || 1);
    return [across * halfWidth, y];
  };
  const isFaint = veins === 'faint' || veins === 'obscure' || veins === 'parallel';
  const blade = [
    drawArea(
      formatPath([...addTeeth(rightHalf, margin), ...leftHalf.reverse()]),
      fill,
      length < 30 ? 0.8 : 1.2,
    ),
    drawLine(`M0 0V${-0.84 * length}`, 'ink', isFaint ? 0.6 : 1.4),
    ...addReflection([
      ...VEINS[veins](locate).map((path) => drawLine(path, 'ink', isFaint ? 0.45 : 1.3)),
      ...(drawMarks?.(locate) ?? []),
    ]),
  ];
  return [
    drawLine(`M0 0V${-petioleLength}`, 'stalk', length < 30 ? 1.4 : 2.4),
    ...moveShapes(blade, [0, -petioleLength]),
  ];
}
