import {
  drawLine,
  formatPath,
  getPolarPoint,
  addPoints,
  getSide,
  moveShapes,
  type Point,
  type Shape,
} from './shapes';

type Stalk = readonly [root: Point, tip: Point];

const spreadStalks = (root: Point, tips: Point[]) => tips.map((tip): Stalk => [root, tip]);

/** `axisTop` is where the main stalk ends, and `scale` applies to each flower or fruit. */
// prettier-ignore
const LAYOUTS = {
  solitary: { axisTop: 60, scale: 2, stalks: spreadStalks([50, 60], [[50, 40]]) },
  bunch: { axisTop: 86, scale: 1.2, stalks: spreadStalks([50, 86], [[18, 52], [82, 52], [36, 28], [64, 28]]) },
  ball: {
    axisTop: 40,
    scale: 0.9,
    stalks: spreadStalks([50, 40], [
      ...Array.from({ length: 8 }, (_, index) => addPoints([50, 40], getPolarPoint(45 * index, 19))),
      [43, 36], [57, 36], [50, 48],
    ]),
  },
  flat: {
    axisTop: 78,
    scale: 0.72,
    stalks: [
      ...spreadStalks([50, 78], [[11, 42], [25, 46], [75, 46], [89, 42], [42, 42], [58, 42]]),
      ...spreadStalks([42, 50], [[21, 30], [35, 26]]),
      ...spreadStalks([58, 50], [[50, 24], [65, 26], [79, 30]]),
    ],
  },
  pyramid: {
    axisTop: 12,
    scale: 0.72,
    stalks: [
      ...spreadStalks([50, 80], [[17, 63], [34, 65], [66, 65], [83, 63]]),
      ...spreadStalks([50, 60], [[26, 45], [41, 46], [59, 46], [74, 45]]),
      ...spreadStalks([50, 40], [[38, 28], [62, 28], [50, 12]]),
    ],
  },
  string: {
    axisTop: 16,
    scale: 0.75,
    stalks: Array.from({ length: 9 }, (_, index): Stalk => [[50, 80 - 8 * index], [50 + 15 * getSide(index), 74 - 8 * index]]),
  },
};

/** Sets copies of `item`, which has a radius of 10 round the origin, on stalks that rise from a twig. */
export function drawCluster(layout: keyof typeof LAYOUTS, item: Shape[]): Shape[] {
  const { axisTop, scale, stalks } = LAYOUTS[layout];
  return [
    drawLine(`M50 94V${axisTop}`, 'stalk', 2.2),
    drawLine(stalks.map((stalk) => formatPath(stalk)).join(''), 'stalk', 1.4),
    drawLine('M24 95H76', 'twig', 5),
    ...stalks.flatMap(([, tip]) => moveShapes(item, tip, 0, scale)),
  ];
}

/** Attaches `item`, which rises about 60 units from the origin, to a twig. */
export function drawPosture(posture: 'erect' | 'spreading' | 'pendent', item: Shape[]): Shape[] {
  const degrees = { erect: 0, spreading: 90, pendent: 180 }[posture];
  return moveShapes([...moveShapes(item, [0, 34]), drawLine('M-38 36H38', 'twig', 6)], [50, 50], degrees);
}
