import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import type { Find } from '../finds/index.ts';
import { formatCsv, formatGeoJson } from './index.ts';

const NO_POSITION = { lat: undefined, lng: undefined, accuracyM: undefined };

function exportRow(overrides: Partial<Find>) {
  return Papa.parse<Record<string, string>>(formatCsv([createSampleFind(overrides)]), { header: true })
    .data[0];
}

describe('formatCsv', () => {
  it('starts with a byte order mark and ends lines with CRLF, for Excel', () => {
    expect(formatCsv([])).toMatch(/^\ufeffSpecies or taxon name,.*\r\n$/);
  });

  it("gives iRecord's fields, the local day, and a negative longitude as a number", () => {
    expect(exportRow({ label: 'Tŷ Mawr, "old" oak', notes: 'Line 1\nLine 2' })).toMatchObject({
      'Species or taxon name': 'Quercus robur',
      Date: '2026-06-15',
      'Grid ref or other spatial ref': 'TQ30627838',
      'Spatial reference system': 'OSGB',
      Longitude: '-0.119926',
      Label: 'Tŷ Mawr, "old" oak',
      'Occurrence comment': 'Line 1\nLine 2',
      'Site name': '',
      Recorder: '',
    });
  });

  it.each(['=1+1', '+44', '-2 m', '@home', '=1+1\nsecond line'])('keeps %j as text', (label) => {
    expect(exportRow({ label }).Label).toBe(`'${label}`);
  });

  it.each<[Partial<Find>, string, string]>([
    [{ lat: 54.597, lng: -5.93 }, 'J33837405', 'OSIE'],
    [{ lat: 51.49, lng: -0.12, positionSource: 'rounded' }, 'TQ3078', 'OSGB'],
    [{ lat: 51.49, lng: -0.12, positionSource: 'rounded', accuracyM: 400 }, 'TQ37', 'OSGB'],
    [{ lat: 49.185, lng: -2.105, accuracyM: 500 }, 'WV6548', 'utm30ed50'],
    [{ lat: -33.87, lng: 151.2 }, '33.87S 151.2E', '4326'],
    [NO_POSITION, '', ''],
  ])('gives the spatial reference of %o', (overrides, reference, system) => {
    expect(exportRow(overrides)).toMatchObject({
      'Grid ref or other spatial ref': reference,
      'Spatial reference system': system,
    });
  });
});

it.each<[Partial<Find>, string | null]>([
  [{ isDateUnknown: true }, null],
  [{ createdAt: '2026-06-14T23:00:00.000Z' }, '2026-06-15'],
])('exports no time, and no date unless it is known, for %o', (overrides, date) => {
  expect(exportRow(overrides)).toMatchObject({ Date: date ?? '', Time: '' });
  expect(JSON.parse(formatGeoJson([createSampleFind(overrides)]))).toMatchObject({
    features: [{ properties: { date, time: null, createdAt: null } }],
  });
});

it('formats GeoJSON with longitude first, and a null geometry for a Find without a position', () => {
  expect(
    JSON.parse(formatGeoJson([createSampleFind({ label: '=1+1' }), createSampleFind(NO_POSITION, 1)])),
  ).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        geometry: { type: 'Point', coordinates: [-0.119926, 51.489366] },
        properties: { label: '=1+1', date: '2026-06-15' },
      },
      { geometry: null },
    ],
  });
});
