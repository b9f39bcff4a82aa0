import { measureBounds, type Bounds } from './bounds.ts';
import { EMPTY_DEPTH, rasterizeMeshes } from './rasterizer.ts';
import { Scene } from './scene.ts';

const GRID_SIZE = 56;
const SAMPLES_PER_CELL = 4;

/** Cells that `scene` covers, as [column, row] from the top left of `bounds`. */
function getOccupiedCells(scene: Scene, { min, max }: Bounds, cellMm: number): [number, number][] {
  const pxPerMm = SAMPLES_PER_CELL / cellMm;
  const size = (GRID_SIZE + 1) * SAMPLES_PER_CELL;
  const offsets = { offsetX: -min[0] * pxPerMm, offsetY: max[1] * pxPerMm, shearX: 0, shearY: 0 };
  const { depths } = rasterizeMeshes(
    scene.meshes,
    { width: size, height: size, pxPerMm, ...offsets },
    'depth',
  );
  const keys = new Set<number>();
  const markSample = (x: number, y: number) =>
    keys.add(Math.floor(y / SAMPLES_PER_CELL) * size + Math.floor(x / SAMPLES_PER_CELL));
  depths.forEach((depth, index) => depth > EMPTY_DEPTH && markSample(index % size, index / size));
  for (const hair of scene.hairs) {
    for (const [x, y] of hair.points) markSample((x - min[0]) * pxPerMm, (max[1] - y) * pxPerMm);
  }
  return [...keys].map((key) => [key % size, Math.floor(key / size)]);
}

interface FigureOptions {
  /** Preferred side as [x, y]. Default lower right, [1, -1]. */
  side?: readonly [number, number];
  /** Clearance as a fraction of the larger subject's size. Default 0.05. */
  gap?: number;
}

/**
 * Builds a separate figure (a section, a second view) and moves it into the free space of `scene` where it
 * enlarges the square frame least.
 */
export function addFigure(scene: Scene, build: (figure: Scene) => void, options: FigureOptions = {}): void {
  const { side = [1, -1], gap = 0.05 } = options;
  const figure = new Scene();
  build(figure);
  if (scene.meshes.length === 0) return scene.mergeScene(figure, [0, 0, 0]);
  const host = measureBounds(scene);
  const guest = measureBounds(figure);
  const sizesMm = [host, guest].flatMap(({ min, max }) => [max[0] - min[0], max[1] - min[1]]);
  const cellMm = Math.max(...sizesMm) / GRID_SIZE;
  const [hostWidth = 0, hostHeight = 0, guestWidth = 0, guestHeight = 0] = sizesMm.map(
    (size) => size / cellMm,
  );
  const clearance = Math.round(gap * GRID_SIZE);
  const padding = GRID_SIZE + clearance + 2;
  const stride = padding * 3;
  const blocked = new Uint8Array(stride * stride);
  for (const [column, row] of getOccupiedCells(scene, host, cellMm)) {
    for (let dy = -clearance; dy <= clearance; dy++) {
      const reach = Math.round(Math.sqrt(clearance ** 2 - dy ** 2));
      const center = (row + dy + padding) * stride + column + padding;
      blocked.fill(1, center - reach, center + reach + 1);
    }
  }
  const guestOffsets = getOccupiedCells(figure, guest, cellMm).map(([column, row]) => row * stride + column);
  let best = { cost: Infinity, column: 0, row: 0 };
  for (let row = -padding; row <= padding; row++) {
    for (let column = -padding; column <= padding; column++) {
      const width = Math.max(hostWidth, column + guestWidth) - Math.min(0, column);
      const height = Math.max(hostHeight, row + guestHeight) - Math.min(0, row);
      const dx = column + guestWidth / 2 - hostWidth / 2 - side[0] * GRID_SIZE * 0.4;
      const dy = row + guestHeight / 2 - hostHeight / 2 + side[1] * GRID_SIZE * 0.4;
      const cost = Math.max(width, height) + 0.12 * Math.sqrt(dx * dx + dy * dy);
      const origin = (row + padding) * stride + column + padding;
      if (cost < best.cost && !guestOffsets.some((offset) => blocked[origin + offset]))
        best = { cost, column, row };
    }
  }
  scene.mergeScene(figure, [
    host.min[0] + best.column * cellMm - guest.min[0],
    host.max[1] - best.row * cellMm - guest.max[1],
    host.max[2] - guest.max[2],
  ]);
}
