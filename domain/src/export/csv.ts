import Papa from 'papaparse';
import type { Find } from '../finds/index.ts';
import { toPercentage } from '../recognition/index.ts';
import { toExportRecord, type ExportRecord } from './exportRecord.ts';

/** Excel reads a CSV as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const WGS84_SYSTEM = '4326';

function formatSpatialReference({ gridReference, position }: ExportRecord): string | undefined {
  if (gridReference || !position) return gridReference?.text;
  // Hemisphere letters avoid a leading minus sign, which would be escaped as a formula.
  const { lat, lng } = position;
  return `${Math.abs(lat)}${lat < 0 ? 'S' : 'N'} ${Math.abs(lng)}${lng < 0 ? 'W' : 'E'}`;
}

/** Columns that iRecord imports have its captions. Numbers stay numbers, so that they are not escaped. */
const COLUMNS: Record<string, (record: ExportRecord) => string | number | undefined> = {
  'Species or taxon name': ({ species }) => species?.uksiName ?? species?.scientificName,
  'Common name': ({ species }) => species?.commonName,
  'Taxon Version Key': ({ species }) => species?.uksiTvk,
  Date: ({ date }) => date,
  Time: ({ time }) => time,
  'Grid ref or other spatial ref': formatSpatialReference,
  'Spatial reference system': ({ gridReference, position }) =>
    gridReference?.system ?? (position && WGS84_SYSTEM),
  Latitude: ({ position }) => position?.lat,
  Longitude: ({ position }) => position?.lng,
  'Accuracy (m)': ({ position }) => position?.accuracyM,
  Label: ({ find }) => find.label,
  'Occurrence comment': ({ find }) => find.notes,
  Status: ({ find }) => find.status,
  'Confidence (%)': ({ find }) => find.confidence && toPercentage(find.confidence),
  'External record ID': ({ find }) => find.id,
  // iRecord asks for both. The app holds neither, so the user fills them in.
  'Site name': () => undefined,
  Recorder: () => undefined,
};

export function formatCsv(finds: readonly Find[]): string {
  const getters = Object.values(COLUMNS);
  const rows = finds.map(toExportRecord).map((record) => getters.map((getValue) => getValue(record)));
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
