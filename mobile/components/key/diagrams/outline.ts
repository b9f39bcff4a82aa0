import { mixPoints, type Point } from './shapes';

// Cubic Bézier chains. x is a fraction of the half width. y runs from the base (0) to the widest point (1)
// in BASES, and from the widest point (0) to the tip (1) in APEXES.
// prettier-ignore
const BASES = {
  cuneate: [[0, 0], [0.3, 0.3], [1, 0.7], [1, 1]],
  obtuse: [[0, 0], [0.6, 0.15], [1, 0.55], [1, 1]],
  rounded: [[0, 0], [0.6, 0], [1, 0.42], [1, 1]],
  truncate: [[0, 0], [0.2, 0], [0.5, 0], [0.78, 0], [1, 0], [1, 0.4], [1, 1]],
  cordate: [[0, 0], [0.2, -1], [1, -0.7], [1, 1]],
  auriculate: [[0, 0], [0.1, -0.36], [0.62, -0.24], [0.36, 0.14], [0.36, 0.4], [1, 0.65], [1, 1]],
  raised: [[0, 0.5], [0.5, 0.55], [1, 0.75], [1, 1]],
  lowered: [[0, 0], [0.4, -0.3], [1, 0.1], [1, 1]],
} satisfies Record<string, Point[]>;

// prettier-ignore
const APEXES = {
  acuminate: [[1, 0], [1, 0.4], [0.02, 0.36], [0, 1]],
  cuspidate: [[1, 0], [1, 0.4], [0.7, 0.7], [0.25, 0.77], [0.1, 0.8], [0.04, 0.88], [0, 1]],
  acute: [[1, 0], [1, 0.36], [0.5, 0.7], [0, 1]],
  straight: [[1, 0], [0.95, 0.14], [0.3, 0.72], [0, 1]],
  rounded: [[1, 0], [1, 0.6], [0.58, 1], [0, 1]],
  notched: [[1, 0], [1, 0.9], [0.3, 1.25], [0, 0.78]],
} satisfies Record<string, Point[]>;

const getSawHeight = (phase: number) => (phase < 0.85 ? phase / 0.85 : (1 - phase) / 0.15);
const getCuspHeight = (phase: number) => 1 - Math.abs(2 * phase - 1);

/** `getHeight` maps the position along one tooth, from 0 to 1, to its height. `lean` shears it to the tip. */
const MARGINS = {
  sinuate: { period: 20, lean: 0, getHeight: (phase) => 2 - 2 * Math.cos(2 * Math.PI * phase) },
  serrulate: { period: 4.6, lean: 0.5, getHeight: (phase) => 1.7 * Math.sin(Math.PI * phase ** 1.5) },
  serrate: { period: 9, lean: 0.7, getHeight: (phase) => 4.4 * getSawHeight(phase) },
  biserrate: {
    period: 19,
    lean: 0.5,
    getHeight: (phase) => 6 * getSawHeight(phase) + 2.6 * getSawHeight((phase * 3) % 1),
  },
  dentate: { period: 21, lean: 0.8, getHeight: (phase) => 8 * getCuspHeight(phase) },
  spinose: { period: 23, lean: 0.1, getHeight: (phase) => 15 * getCuspHeight(phase) ** 3 },
} satisfies Record<string, { period: number; lean: number; getHeight: (phase: number) => number }>;

const SAMPLES_PER_SEGMENT = 16;
const SAMPLES_PER_TOOTH = 18;

export interface OutlineOptions {
  length: number;
  width: number;
  /** Position of the greatest width, from 0 (base) to 1 (tip). */
  widestAt?: number;
  base?: keyof typeof BASES;
  apex?: keyof typeof APEXES;
  margin?: 'entire' | keyof typeof MARGINS;
}

function evaluateBezier(controls: Point[], fraction: number): Point {
  if (controls.length === 1) return controls[0]!;
  return evaluateBezier(
    controls.slice(1).map((point, index) => mixPoints(controls[index]!, point, fraction)),
    fraction,
  );
}

function sampleChain(controls: Point[]): Point[] {
  const points: Point[] = [];
  for (let start = 0; start + 3 < controls.length; start += 3) {
    for (let step = 1; step <= SAMPLES_PER_SEGMENT; step += 1)
      points.push(evaluateBezier(controls.slice(start, start + 4), step / SAMPLES_PER_SEGMENT));
  }
  return points;
}

/** The right half of a blade, from base to tip, without teeth. */
export function getHalfOutline({
  length,
  width,
  widestAt = 0.45,
  base = 'obtuse',
  apex = 'acute',
}: OutlineOptions): Point[] {
  const lower = BASES[base].map(([x, y]): Point => [(x * width) / 2, -y * widestAt * length]);
  const upper = APEXES[apex].map(([x, y]): Point => [
    (x * width) / 2,
    -(widestAt + y * (1 - widestAt)) * length,
  ]);
  return [lower[0]!, ...sampleChain(lower), ...sampleChain(upper)];
}

export function addTeeth(halfOutline: Point[], margin: OutlineOptions['margin'] = 'entire'): Point[] {
  if (margin === 'entire') return halfOutline;
  const { period, lean, getHeight } = MARGINS[margin];
  let perimeter = 0;
  const edges = halfOutline.slice(1).map((end, index) => {
    const start = halfOutline[index]!;
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    perimeter += length;
    return { start, end, length, endDistance: perimeter };
  });
  const sampleCount = Math.round(perimeter / period) * SAMPLES_PER_TOOTH;

  return Array.from({ length: sampleCount + 1 }, (_, index) => {
    const distance = (index / sampleCount) * perimeter;
    const { start, end, length, endDistance } = edges.find((edge) => edge.endDistance >= distance)!;
    const [x, y] = mixPoints(end, start, (endDistance - distance) / length);
    // Teeth shrink towards the tip, where they would cross the midrib.
    const taper = Math.min(1, Math.abs(x) / 14);
    const height = (taper * getHeight((index % SAMPLES_PER_TOOTH) / SAMPLES_PER_TOOTH)) / length;
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    return [x + (deltaX * lean - deltaY) * height, y + (deltaY * lean + deltaX) * height];
  });
}
