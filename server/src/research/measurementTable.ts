import type { TreeFactsRow } from '../db/occurrences.ts';
import { DWC, type Table } from './table.ts';

const MEASUREMENT_TYPES = [
  { field: 'girthCm', type: 'trunk girth', unit: 'cm' },
  { field: 'heightM', type: 'tree height', unit: 'm' },
  { field: 'condition', type: 'tree condition', unit: undefined },
  { field: 'stage', type: 'phenological stage', unit: undefined },
  { field: 'origin', type: 'tree origin', unit: undefined },
] as const;

export function listMeasurements(row: TreeFactsRow) {
  return MEASUREMENT_TYPES.filter(({ field }) => row[field] !== null).map(({ field, type, unit }) => ({
    occurrenceId: row.occurrenceId,
    type,
    value: row[field],
    unit,
  }));
}

export const MEASUREMENT_TABLE: Table<ReturnType<typeof listMeasurements>[number]> = {
  fileName: 'measurementorfact.csv',
  rowType: `${DWC}MeasurementOrFact`,
  columns: {
    [`${DWC}occurrenceID`]: (measurement) => measurement.occurrenceId,
    [`${DWC}measurementType`]: (measurement) => measurement.type,
    [`${DWC}measurementValue`]: (measurement) => measurement.value,
    [`${DWC}measurementUnit`]: (measurement) => measurement.unit,
  },
};
