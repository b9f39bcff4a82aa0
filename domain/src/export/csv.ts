import Papa from 'papaparse';
import type { Find } from '../finds/index.ts';
import { toPercentage } from '../recognition/index.ts';
import { getChoiceLabel, getTreeId } from '../trees/index.ts';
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
const COLUMNS: Record<string, (record: ExportRecord, recorderName?: string) => string | number | undefined> =
  {
    'Species or taxon name': ({ find, species }) =>
      species?.uksiName ?? species?.scientificName ?? find.otherName,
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
    'Site name': ({ find }) => find.site,
    Recorder: (_record, recorderName) => recorderName,
    'Scientific name in Leafmark': ({ species }) => species?.scientificName,
    'Tree ID': ({ find }) => getTreeId(find),
    'Girth (cm)': ({ find }) => find.girthCm,
    'Height (m)': ({ find }) => find.heightM,
    Condition: ({ find }) => getChoiceLabel(find, 'condition'),
    Stage: ({ find }) => getChoiceLabel(find, 'stage'),
    'Planted or wild': ({ find }) => getChoiceLabel(find, 'origin'),
    Certainty: ({ find }) => getChoiceLabel(find, 'certainty'),
  };

export function formatCsv(finds: readonly Find[], recorderName?: string): string {
  const getters = Object.values(COLUMNS);
  const rows = finds
    .map(toExportRecord)
    .map((record) => getters.map((getValue) => getValue(record, recorderName)));
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
