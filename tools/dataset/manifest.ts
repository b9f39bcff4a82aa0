import Papa from 'papaparse';

/** The columns of a dataset's manifest.csv, which training reads. */
const MANIFEST_COLUMNS = [
  'file',
  'speciesId',
  'part',
  'background',
  'source',
  'specimenGroup',
  'labelOrigin',
  'author',
  'licence',
  'origin',
] as const;

export type ManifestRow = { file: string } & Partial<Record<(typeof MANIFEST_COLUMNS)[number], string>>;

export const MANIFEST_HEADER = `${MANIFEST_COLUMNS.join()}\n`;

export function formatManifestRow(row: ManifestRow): string {
  return `${Papa.unparse([MANIFEST_COLUMNS.map((column) => row[column])], { escapeFormulae: true })}\n`;
}
