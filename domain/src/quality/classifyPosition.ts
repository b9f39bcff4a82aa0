import landMask from '../../data/landMask.json' with { type: 'json' };
import type { Position } from '../location/index.ts';

const METERS_PER_DEGREE = 111_000;

/** Classifies the area within `accuracyM` of a position by the mask that `npm run land-mask` writes. */
export function classifyPosition({
  lat,
  lng,
  accuracyM = 0,
}: Position): 'onLand' | 'atSea' | 'outsideRegion' {
  const { south, west, cellHeight, cellWidth, columnCount, localRows, foreignRows } = landMask;
  const getRowIndex = (offsetM: number) =>
    Math.floor((lat + offsetM / METERS_PER_DEGREE - south) / cellHeight);
  const getColumnIndex = (offsetM: number) =>
    Math.floor((lng + offsetM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180) - west) / cellWidth);

  const [rowIndex, columnIndex] = [getRowIndex(0), getColumnIndex(0)];
  if (!localRows[rowIndex] || columnIndex < 0 || columnIndex >= columnCount) return 'outsideRegion';

  function hasLandWithin(rows: number[][][], radiusM: number): boolean {
    const [minColumn, maxColumn] = [getColumnIndex(-radiusM), getColumnIndex(radiusM)];
    return rows
      .slice(Math.max(0, getRowIndex(-radiusM)), getRowIndex(radiusM) + 1)
      .some((runs) => runs.some(([first = 0, last = 0]) => first <= maxColumn && last >= minColumn));
  }

  if (hasLandWithin(foreignRows, 0)) return 'outsideRegion';
  return hasLandWithin(localRows, accuracyM) ? 'onLand' : 'atSea';
}
