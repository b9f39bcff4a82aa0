import landMask from '../../data/landMask.json' with { type: 'json' };
import type { Coordinates, Position } from '../location/index.ts';

const METERS_PER_DEGREE = 111_000;

function getRowIndex(lat: number): number {
  return Math.floor((lat - landMask.south) / landMask.cellHeight);
}

function getColumnIndex(lng: number): number {
  return Math.floor((lng - landMask.west) / landMask.cellWidth);
}

/** Each of `rows` lists the first and last column of its runs of land. */
function hasLandWithin(rows: number[][][], { lat, lng }: Coordinates, radiusM: number): boolean {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const minColumn = getColumnIndex(lng - lngRadius);
  const maxColumn = getColumnIndex(lng + lngRadius);
  return rows
    .slice(Math.max(0, getRowIndex(lat - latRadius)), getRowIndex(lat + latRadius) + 1)
    .some((runs) => runs.some(([first = 0, last = 0]) => first <= maxColumn && last >= minColumn));
}

/** Classifies the area within `accuracyM` of `position` by the mask that `npm run land-mask` writes. */
export function classifyPosition(position: Position): 'onLand' | 'atSea' | 'outsideRegion' {
  const { columnCount, localRows, foreignRows } = landMask;
  const columnIndex = getColumnIndex(position.lng);
  const isOnMask = getRowIndex(position.lat) in localRows && columnIndex >= 0 && columnIndex < columnCount;
  if (!isOnMask || hasLandWithin(foreignRows, position, 0)) return 'outsideRegion';
  return hasLandWithin(localRows, position, position.accuracyM ?? 0) ? 'onLand' : 'atSea';
}
