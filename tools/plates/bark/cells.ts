import type { Random } from '../random.ts';

const GRID_SIZE = 128;
const GRID_MASK = GRID_SIZE - 1;
const CELL_STRIDE = 6;

/**
 * A tiling Voronoi pattern of stretched cells. `locate` stores its result in the fields,
 * because it runs several times for each pixel and must not allocate.
 */
export class CellPattern {
  /** Position relative to the cell's site, in cell widths and lengths. */
  offsetU = 0;
  offsetV = 0;
  /** Constants of the cell, each in [-1, 1). */
  level = 0;
  tone = 0;
  tiltU = 0;
  tiltV = 0;
  private column = 0;
  private row = 0;
  private readonly table: Float32Array;

  constructor(
    random: Random,
    private readonly widthMm: number,
    private readonly lengthMm: number,
    columnJitter = 0.5,
  ) {
    const amplitudes = [columnJitter, 0.5, 1, 1, 1, 1];
    this.table = new Float32Array(GRID_SIZE * GRID_SIZE * CELL_STRIDE).map((_, index) =>
      random.sampleJitter(amplitudes[index % CELL_STRIDE]!),
    );
  }

  locateCell(uMm: number, vMm: number): void {
    const { table } = this;
    const u = uMm / this.widthMm;
    const v = vMm / this.lengthMm;
    const centerColumn = Math.floor(u + 0.5) | 0;
    const centerRow = Math.floor(v + 0.5) | 0;
    let minDistance = Infinity;
    for (let row = centerRow - 1; row <= centerRow + 1; row++) {
      for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
        const index = getTableIndex(column, row);
        const offsetU = u - column - table[index]!;
        const offsetV = v - row - table[index + 1]!;
        const distance = offsetU * offsetU + offsetV * offsetV;
        if (distance >= minDistance) continue;
        minDistance = distance;
        this.offsetU = offsetU;
        this.offsetV = offsetV;
        this.column = column;
        this.row = row;
      }
    }
    const index = getTableIndex(this.column, this.row);
    this.level = table[index + 2]!;
    this.tone = table[index + 3]!;
    this.tiltU = table[index + 4]!;
    this.tiltV = table[index + 5]!;
  }

  /** Height, roughly in [-1, 1], of the located point on its cell's tilted plane. */
  getFacetHeight(): number {
    return 0.5 * this.level + this.tiltU * this.offsetU + this.tiltV * this.offsetV;
  }

  /** Distance from the located point to its cell's edge. `crossWeight` narrows the horizontal edges. */
  getEdgeDistanceMm(crossWeight: number): number {
    const { table } = this;
    const siteIndex = getTableIndex(this.column, this.row);
    let minDistance = Infinity;
    for (let rowStep = -1; rowStep <= 1; rowStep++) {
      for (let columnStep = -1; columnStep <= 1; columnStep++) {
        if (rowStep === 0 && columnStep === 0) continue;
        const index = getTableIndex(this.column + columnStep, this.row + rowStep);
        const deltaU = columnStep + table[index]! - table[siteIndex]!;
        const deltaV = rowStep + table[index + 1]! - table[siteIndex + 1]!;
        const normalU = deltaU / this.widthMm;
        const normalV = deltaV / this.lengthMm / crossWeight;
        const projection = (deltaU / 2 - this.offsetU) * deltaU + (deltaV / 2 - this.offsetV) * deltaV;
        minDistance = Math.min(minDistance, projection / Math.sqrt(normalU * normalU + normalV * normalV));
      }
    }
    return Math.max(0, minDistance);
  }
}

function getTableIndex(column: number, row: number): number {
  return ((row & GRID_MASK) * GRID_SIZE + (column & GRID_MASK)) * CELL_STRIDE;
}
