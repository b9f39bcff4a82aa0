import type { Random } from '../random.ts';
import { plotPolyline, type FieldSize } from './field.ts';
import { movePoint, type Point } from './polyline.ts';

const MIN_SPACING_PX = 5;
const ORIENTATION_COUNT = 6;
const MAJOR_ORDER = 1;
const ANY_ORDER = 255;

interface ReticulumRequest extends FieldSize {
  /** The outline and the major veins, in pixels. */
  boundaries: Point[][];
  isInside: (point: Point) => boolean;
  tertiarySpacingPx: number;
  /** Tertiaries cross from one secondary to the next in parallel, instead of forming an irregular net. */
  isPercurrent: boolean;
  random: Random;
}

interface Grid extends FieldSize {
  /** The order of the vein in each cell, or 0. */
  orders: Uint8Array;
}

/** Distance to the first vein of `maxOrder` or lower, limited to `maxLength`. */
function castRay(
  { orders, width }: Grid,
  start: Point,
  heading: number,
  maxLength: number,
  maxOrder: number,
): number {
  const stepX = Math.sin(heading);
  const stepY = Math.cos(heading);
  for (let length = 0; length < maxLength; length++) {
    const order =
      orders[((start.y + stepY * length) | 0) * width + ((start.x + stepX * length) | 0)] ?? MAJOR_ORDER;
    if (order > 0 && order <= maxOrder) return length;
  }
  return maxLength;
}

function hasClearance(grid: Grid, point: Point, radius: number): boolean {
  for (let index = 0; index < 8; index++) {
    if (castRay(grid, point, (index * Math.PI) / 4, radius, ANY_ORDER) < radius) return false;
  }
  return true;
}

/** The axis across which the enclosing areole is narrowest: a circular mean weighted to the short chords. */
function findCrossingHeading(grid: Grid, point: Point, maxLength: number, maxOrder: number): number {
  let sine = 0;
  let cosine = 0;
  for (let index = 0; index < ORIENTATION_COUNT; index++) {
    const heading = (index * Math.PI) / ORIENTATION_COUNT;
    const chord =
      castRay(grid, point, heading, maxLength, maxOrder) +
      castRay(grid, point, heading + Math.PI, maxLength, maxOrder);
    sine += Math.sin(2 * heading) / chord ** 2;
    cosine += Math.cos(2 * heading) / chord ** 2;
  }
  return Math.atan2(sine, cosine) / 2;
}

function traceVeinlet(
  grid: Grid,
  start: Point,
  heading: number,
  segmentLength: number,
  tortuosity: number,
  random: Random,
): Point[] {
  const points = [start];
  const drift = random.sampleJitter(tortuosity * 0.25);
  for (let index = 0; index < 14; index++) {
    const segmentHeading = heading + drift * index + random.sampleJitter(tortuosity);
    const length = castRay(grid, points[index]!, segmentHeading, segmentLength, ANY_ORDER);
    points.push(movePoint(points[index]!, segmentHeading, length < segmentLength ? length + 0.7 : length));
    if (length < segmentLength) break;
  }
  return points;
}

/**
 * The minor veins, tertiaries first, down to the finest order that the resolution can show. As in a growing
 * leaf, each new vein divides an areole that has become too large, across its narrowest axis.
 */
export function createReticulum(request: ReticulumRequest): Point[][][] {
  const { width, height, random } = request;
  const grid = { width, height, orders: new Uint8Array(width * height) };
  for (const points of request.boundaries) plotPolyline(grid.orders, grid, points, MAJOR_ORDER);
  const levels: Point[][][] = [];
  for (
    let spacing = request.tertiarySpacingPx;
    spacing >= MIN_SPACING_PX && levels.length < 3;
    spacing *= 0.46
  ) {
    const isPercurrent = request.isPercurrent && levels.length === 0;
    const tortuosity = isPercurrent ? 0.36 : 0.62;
    const segmentLength = Math.ceil(spacing * 0.28);
    const veinlets: Point[][] = [];
    const attemptCount = (9 * width * height) / spacing ** 2;
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      const point = { x: random.next() * width, y: random.next() * height };
      // Large areoles are divided first, which keeps the mesh even.
      const clearance = spacing * (0.8 - (0.36 * attempt) / attemptCount) - 1;
      if (!request.isInside(point) || !hasClearance(grid, point, clearance)) continue;
      const heading = findCrossingHeading(
        grid,
        point,
        spacing * 5,
        isPercurrent && random.next() < 0.8 ? MAJOR_ORDER : ANY_ORDER,
      );
      const points = [
        ...traceVeinlet(grid, point, heading, segmentLength, tortuosity, random).reverse(),
        ...traceVeinlet(grid, point, heading + Math.PI, segmentLength, tortuosity, random).slice(1),
      ];
      plotPolyline(grid.orders, grid, points, MAJOR_ORDER + 1);
      veinlets.push(points);
    }
    levels.push(veinlets);
  }
  return levels;
}
