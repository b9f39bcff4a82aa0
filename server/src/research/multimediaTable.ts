import type { MediaRow } from '../db/occurrences.ts';
import { DATASET, formatRecorder } from './dataset.ts';
import { DCTERMS, DWC, type Table } from './table.ts';

export function createMultimediaTable(publicUrl: string): Table<MediaRow> {
  return {
    fileName: 'multimedia.csv',
    rowType: 'http://rs.gbif.org/terms/1.0/Multimedia',
    columns: {
      [`${DWC}occurrenceID`]: (row) => row.occurrenceId,
      [`${DCTERMS}type`]: () => 'StillImage',
      [`${DCTERMS}format`]: () => 'image/jpeg',
      [`${DCTERMS}identifier`]: (row) => `${publicUrl}/research/photos/${row.photoKey}.jpg`,
      [`${DCTERMS}creator`]: formatRecorder,
      [`${DCTERMS}license`]: () => DATASET.licenseUrl,
      [`${DCTERMS}rightsHolder`]: () => DATASET.rightsHolder,
    },
  };
}
