import { getSpecies, type Species } from '../catalogue/index.ts';
import { DAY_TEMPLATE, formatFindDate, formatFindTime, hasPosition, type Find } from '../finds/index.ts';
import { toGridReference, type GridReference } from '../grid/index.ts';
import { toReportedPosition, type Position } from '../location/index.ts';

export interface ExportRecord {
  find: Find;
  species: Species | undefined;
  position: Position | undefined;
  gridReference: GridReference | undefined;
  date: string | undefined;
  time: string | undefined;
}

/** Derives the values that every export format shares. */
export function toExportRecord(find: Find): ExportRecord {
  const position = hasPosition(find) ? toReportedPosition(find) : undefined;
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
