import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TextReader, ZipWriter } from '@zip.js/zip.js';
import Papa from 'papaparse';
import type { OccurrenceSnapshot } from '../db/occurrences.ts';
import { buildEmlXml, buildMetaXml, type Publication } from './metadata.ts';
import { createMultimediaTable } from './multimediaTable.ts';
import { OCCURRENCE_TABLE } from './occurrenceTable.ts';
import type { Table } from './table.ts';

const ROWS_PER_CHUNK = 100;

function encodeCsvLines(lines: unknown[][]): Buffer {
  return Buffer.from(`${Papa.unparse(lines, { newline: '\n' })}\n`);
}

async function* generateCsv<Row>({ columns }: Table<Row>, rows: AsyncIterable<Row>): AsyncGenerator<Buffer> {
  const cellGetters = Object.values(columns);
  let lines: unknown[][] = [Object.keys(columns).map((term) => term.split('/').at(-1))];
  for await (const row of rows) {
    if (lines.length === ROWS_PER_CHUNK) {
      yield encodeCsvLines(lines);
      lines = [];
    }
    lines.push(cellGetters.map((getCell) => getCell(row)));
  }
  yield encodeCsvLines(lines);
}

async function writeZip(snapshot: OccurrenceSnapshot, publication: Publication, output: WritableStream) {
  const multimediaTable = createMultimediaTable(publication.publicUrl);
  const zip = new ZipWriter(output, { useWebWorkers: false });
  await zip.add('meta.xml', new TextReader(buildMetaXml(OCCURRENCE_TABLE, multimediaTable)));
  await zip.add('eml.xml', new TextReader(buildEmlXml(publication)));
  await zip.add(
    OCCURRENCE_TABLE.fileName,
    ReadableStream.from(generateCsv(OCCURRENCE_TABLE, snapshot.occurrences)),
  );
  await zip.add(multimediaTable.fileName, ReadableStream.from(generateCsv(multimediaTable, snapshot.media)));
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
