import { applyExponentialFilter } from '../exponentialFilter.ts';
import { getDistance, type Point } from './polyline.ts';

/** Dimensions of a row-major scalar field with one value per pixel. */
export interface FieldSize {
  width: number;
  height: number;
}

/** Sets the cells under a polyline, two cells wide so that a diagonal ray cannot pass through it. */
export function plotPolyline(
  cells: Uint8Array,
  { width, height }: FieldSize,
  points: Point[],
  value: number,
): void {
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1]!;
    const end = points[index]!;
    const stepCount = Math.ceil(getDistance(start, end) * 1.3) || 1;
    for (let step = 0; step <= stepCount; step++) {
      const x = Math.floor(start.x + ((end.x - start.x) * step) / stepCount - 0.5);
      const y = Math.floor(start.y + ((end.y - start.y) * step) / stepCount - 0.5);
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const cell = y * width + x;
      cells[cell] ||= value;
      cells[cell + 1] ||= value;
      cells[cell + width] ||= value;
    }
  }
}

/** Chamfer distance in pixels to the nearest of `polylines`, limited to `maxDistance`. */
export function createDistanceField(
  size: FieldSize,
  polylines: Point[][],
  maxDistance: number,
): Float32Array {
  const { width, height } = size;
  const cells = new Uint8Array(width * height);
  for (const points of polylines) plotPolyline(cells, size, points, 1);
  const field = new Float32Array(cells.length).fill(maxDistance);
  for (const direction of [1, -1]) {
    const row = direction * width;
    let index = direction > 0 ? width + 1 : field.length - width - 2;
    for (let count = field.length - width - 1; count > 0; count--, index += direction) {
      const straight = Math.min(field[index - direction]!, field[index - row]!) + 1;
      const diagonal = Math.min(field[index - row - 1]!, field[index - row + 1]!) + Math.SQRT2;
      field[index] = cells[index] ? 0 : Math.min(field[index]!, straight, diagonal);
    }
  }
  return field;
}

/** In-place, near-Gaussian blur: two passes of a recursive exponential filter in each direction. */
export function blurField(field: Float32Array, { width }: FieldSize, radius: number): Float32Array {
  const weight = 1 / (1 + radius / 2);
  for (const stride of [1, width, 1, width]) applyExponentialFilter(field, stride, weight);
  return field;
}

/** Evaluates a smooth function every `step` pixels and interpolates between the samples. */
export function sampleField(
  { width, height }: FieldSize,
  step: number,
  getValue: (x: number, y: number) => number,
): Float32Array {
  const columnCount = Math.ceil(width / step) + 1;
  const samples = new Float32Array(columnCount * (Math.ceil(height / step) + 1));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getValue((index % columnCount) * step, Math.floor(index / columnCount) * step);
  }
  const field = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / step);
    const rowFraction = y / step - row;
    for (let x = 0, sample = row * columnCount; x < width; sample++) {
      const left = samples[sample]! + (samples[sample + columnCount]! - samples[sample]!) * rowFraction;
      const right =
        samples[sample + 1]! + (samples[sample + columnCount + 1]! - samples[sample + 1]!) * rowFraction;
      for (let offset = 0; offset < step && x < width; offset++, x++) {
        field[y * width + x] = left + ((right - left) * offset) / step;
      }
    }
  }
  return field;
}
