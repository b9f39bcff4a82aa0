import type { Find } from '../finds/index.ts';
import { getTreeId } from '../trees/index.ts';
import { toExportRecord } from './exportRecord.ts';

/** An RFC 7946 FeatureCollection. A Find without a position has a null geometry. */
export function formatGeoJson(finds: readonly Find[], recorderName?: string): string {
  const features = finds
    .map(toExportRecord)
    .map(({ find, species, position, gridReference, date, time }) => ({
      type: 'Feature',
      id: find.id,
      geometry: position ? { type: 'Point', coordinates: [position.lng, position.lat] } : null,
      properties: {
        status: find.status,
        speciesId: species?.id ?? null,
        commonName: species?.commonName ?? null,
        scientificName: species?.scientificName ?? null,
        uksiName: species?.uksiName ?? null,
        otherName: find.otherName ?? null,
        confidence: find.confidence ?? null,
        date: date ?? null,
        time: time ?? null,
        createdAt: time === undefined ? null : find.createdAt,
        gridReference: gridReference?.text ?? null,
        accuracyM: position?.accuracyM ?? null,
        label: find.label ?? null,
        notes: find.notes ?? null,
        site: find.site ?? null,
        recorder: recorderName ?? null,
        treeId: getTreeId(find),
        girthCm: find.girthCm ?? null,
        heightM: find.heightM ?? null,
        condition: find.condition ?? null,
        stage: find.stage ?? null,
        origin: find.origin ?? null,
        certainty: find.certainty ?? null,
      },
    }));
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}
