import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TextReader, ZipWriter } from '@zip.js/zip.js';
import Papa from 'papaparse';
import type { OccurrenceSnapshot } from '../db/occurrences.ts';
import { listMeasurements, MEASUREMENT_TABLE } from './measurementTable.ts';
import { buildEmlXml, buildMetaXml, type Publication } from './metadata.ts';
import { createMultimediaTable } from './multimediaTable.ts';
import { OCCURRENCE_TABLE } from './occurrenceTable.ts';
import type { Table } from './table.ts';

/** A spreadsheet would evaluate such a cell, which only a recorder's name can be. Longitudes are exempt. */
const FORMULA_PATTERN = /^(?!-[\d.]+$)[=+\-@]/;

function encodeCsvLines(lines: unknown[][]): Buffer {
  return Buffer.from(`${Papa.unparse(lines, { newline: '\n', escapeFormulae: FORMULA_PATTERN })}\n`);
}

async function* generateCsv<Row>({ columns }: Table<Row>, batches: AsyncIterable<Row[]>) {
  const cellGetters = Object.values(columns);
  yield encodeCsvLines([Object.keys(columns).map((term) => term.split('/').at(-1))]);
  for await (const rows of batches)
    yield encodeCsvLines(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
}

async function* generateMeasurements({ treeFacts }: OccurrenceSnapshot) {
  for await (const rows of treeFacts) yield rows.flatMap(listMeasurements);
}

async function writeZip(snapshot: OccurrenceSnapshot, publication: Publication, output: WritableStream) {
  const multimediaTable = createMultimediaTable(publication.publicUrl);
  const zip = new ZipWriter(output, { useWebWorkers: false });
  const addTable = <Row>(table: Table<Row>, batches: AsyncIterable<Row[]>) =>
    zip.add(table.fileName, ReadableStream.from(generateCsv(table, batches)));
  const metaXml = buildMetaXml(OCCURRENCE_TABLE, [multimediaTable, MEASUREMENT_TABLE]);
  await zip.add('meta.xml', new TextReader(metaXml));
  await zip.add('eml.xml', new TextReader(buildEmlXml(publication)));
  await addTable(OCCURRENCE_TABLE, snapshot.occurrences);
  await addTable(multimediaTable, snapshot.media);
  await addTable(MEASUREMENT_TABLE, generateMeasurements(snapshot));
  await zip.close();
}

/** Streams a Darwin Core Archive, reading rows only as fast as `destination` accepts them. */
export async function writeArchive(
  snapshot: OccurrenceSnapshot,
  publication: Publication,
  destination: Writable,
): Promise<void> {
  const { readable, writable } = new TransformStream();
  await Promise.all([writeZip(snapshot, publication, writable), pipeline(readable, destination)]);
}
