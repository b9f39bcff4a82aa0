import { getSpecies, type Species } from '../catalogue/index.ts';
import { DAY_TEMPLATE, formatFindDate, formatFindTime, hasPosition, type Find } from '../finds/index.ts';
import { toGridReference, type GridReference } from '../grid/index.ts';
import type { Position } from '../location/index.ts';

/** Half the diagonal of a 0.01° cell at 49°N, the largest in the UK, rounded up. */
const ROUNDING_ERROR_M = 670;

export interface ExportRecord {
  find: Find;
  species: Species | undefined;
  position: Position | undefined;
  gridReference: GridReference | undefined;
  date: string | undefined;
  time: string | undefined;
}

function getExportPosition(find: Find): Position | undefined {
  if (!hasPosition(find)) return undefined;
  const accuracyM = (find.accuracyM ?? 0) + (find.positionSource === 'rounded' ? ROUNDING_ERROR_M : 0);
  return {
    lat: Number(find.lat.toFixed(6)),
    lng: Number(find.lng.toFixed(6)),
    accuracyM: Math.ceil(accuracyM) || undefined,
  };
}

/** Derives the values that every export format shares. */
export function toExportRecord(find: Find): ExportRecord {
  const position = getExportPosition(find);
  const gridReference = position && toGridReference(position);
  return {
    find,
    species: find.speciesId === undefined ? undefined : getSpecies(find.speciesId),
    position,
    gridReference: gridReference && { ...gridReference, text: gridReference.text.replaceAll(' ', '') },
    date: formatFindDate(find, DAY_TEMPLATE),
    time: formatFindTime(find),
  };
}
