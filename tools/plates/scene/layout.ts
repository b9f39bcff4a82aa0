import { measureBounds, type Bounds } from './bounds.ts';
import { EMPTY_DEPTH, rasterizeMeshes } from './rasterizer.ts';
import { Scene } from './scene.ts';
import type { Vec3 } from './vector.ts';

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

export interface FigureOptions {
  /** Preferred side as [x, y]. Default lower right, [1, -1]. */
  side?: readonly [number, number];
  /** Clearance as a fraction of the larger subject's size. Default 0.05. */
  gap?: number;
}

/**
 * Builds a separate figure (a section, a second view) and moves it into the free space of `scene` where it
 * enlarges the square frame least. Returns the translation applied.
 */
export function addFigure(
  scene: Scene,
  buildFigure: (figure: Scene) => void,
  options: FigureOptions = {},
): Vec3 {
  const figure = new Scene();
  buildFigure(figure);
  const offset: Vec3 = scene.meshes.length === 0 ? [0, 0, 0] : findFreeOffset(scene, figure, options);
  scene.mergeScene(figure, offset);
  return offset;
}

function findFreeOffset(scene: Scene, figure: Scene, { side = [1, -1], gap = 0.05 }: FigureOptions): Vec3 {
  const sceneBounds = measureBounds(scene);
  const figureBounds = measureBounds(figure);
  const sizesMm = [sceneBounds, figureBounds].flatMap(({ min, max }) => [max[0] - min[0], max[1] - min[1]]);
  const cellMm = Math.max(...sizesMm) / GRID_SIZE;
  const [sceneWidth = 0, sceneHeight = 0, figureWidth = 0, figureHeight = 0] = sizesMm.map(
    (size) => size / cellMm,
  );
  const clearance = Math.round(gap * GRID_SIZE);
  const padding = GRID_SIZE + clearance + 2;
  const stride = padding * 3;
  const blocked = new Uint8Array(stride * stride);
  for (const [column, row] of getOccupiedCells(scene, sceneBounds, cellMm)) {
    for (let dy = -clearance; dy <= clearance; dy++) {
      const reach = Math.round(Math.sqrt(clearance ** 2 - dy ** 2));
      const center = (row + dy + padding) * stride + column + padding;
      blocked.fill(1, center - reach, center + reach + 1);
    }
  }
  const figureOffsets = getOccupiedCells(figure, figureBounds, cellMm).map(
    ([column, row]) => row * stride + column,
  );
  let best = { cost: Infinity, column: 0, row: 0 };
  for (let row = -padding; row <= padding; row++) {
    for (let column = -padding; column <= padding; column++) {
      const width = Math.max(sceneWidth, column + figureWidth) - Math.min(0, column);
      const height = Math.max(sceneHeight, row + figureHeight) - Math.min(0, row);
      const dx = column + figureWidth / 2 - sceneWidth / 2 - side[0] * GRID_SIZE * 0.4;
      const dy = row + figureHeight / 2 - sceneHeight / 2 + side[1] * GRID_SIZE * 0.4;
      const cost = Math.max(width, height) + 0.12 * Math.sqrt(dx * dx + dy * dy);
      const origin = (row + padding) * stride + column + padding;
      if (cost < best.cost && !figureOffsets.some((offset) => blocked[origin + offset]))
        best = { cost, column, row };
    }
  }
  return [
    sceneBounds.min[0] + best.column * cellMm - figureBounds.min[0],
    sceneBounds.max[1] - best.row * cellMm - figureBounds.max[1],
    sceneBounds.max[2] - figureBounds.max[2],
  ];
}

/** Fractions of the plate: the outer margin, and the bottom corner that the main scale bar needs. */
const MARGIN = 0.055;
const BAR_CORNER = { width: 0.29, height: 0.105 };

/** The largest framing of `scene` on a square plate that leaves one bottom corner free for the scale bar. */
export function framePlate(scene: Scene): { center: [number, number]; sizeMm: number } {
  const bounds = measureBounds(scene);
  const widthMm = bounds.max[0] - bounds.min[0];
  const heightMm = bounds.max[1] - bounds.min[1];
  const cellMm = Math.max(widthMm, heightMm) / GRID_SIZE;
  const cells = getOccupiedCells(scene, bounds, cellMm);
  for (let sizeMm = (cellMm * GRID_SIZE) / (1 - 2 * MARGIN), lift = 0; ; sizeMm *= 1.01, lift += 0.004) {
    const left = (1 - widthMm / sizeMm) / 2;
    const top = (1 - heightMm / sizeMm) / 2 - lift;
    const lowPositions = cells
      .filter(([, row]) => top + ((row + 0.5) * cellMm) / sizeMm > 1 - BAR_CORNER.height)
      .map(([column]) => left + ((column + 0.5) * cellMm) / sizeMm);
    if (
      lowPositions.every((x) => x > BAR_CORNER.width) ||
      lowPositions.every((x) => x < 1 - BAR_CORNER.width)
    ) {
      return { center: [bounds.min[0] + widthMm / 2, bounds.min[1] + heightMm / 2 - lift * sizeMm], sizeMm };
    }
  }
}
