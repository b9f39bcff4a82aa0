import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { BlobReader, TextWriter, ZipReader, type Entry, type FileEntry } from '@zip.js/zip.js';
import Papa from 'papaparse';
import { convert } from 'xmlbuilder2';

/** Values by the last segment of their term. `coreId` links an extension's rows to the core's. */
export type ArchiveRow = Partial<Record<string, string>> & { coreId: string };

interface FieldDescriptor {
  '@index'?: string;
  '@term'?: string;
  '@default'?: string;
}

interface TableDescriptor {
  '@rowType': string;
  '@encoding'?: string;
  '@fieldsTerminatedBy'?: string;
  '@fieldsEnclosedBy'?: string;
  '@ignoreHeaderLines'?: string;
  files: { location: string | string[] };
  id?: FieldDescriptor;
  coreid?: FieldDescriptor;
  field?: FieldDescriptor | FieldDescriptor[];
}

interface Descriptor {
  archive?: { core?: TableDescriptor; extension?: TableDescriptor | TableDescriptor[] };
}

const MULTIMEDIA_ROW_TYPE = 'http://rs.gbif.org/terms/1.0/Multimedia';

function findFile(entries: Entry[], name: string): FileEntry {
  const entry = entries.find(({ filename }) => filename === name || filename.endsWith(`/${name}`));
  if (!entry || entry.directory) throw new Error(`archive has no ${name}: expected a Darwin Core Archive`);
  return entry;
}

async function* readTable(entries: Entry[], table: TableDescriptor): AsyncGenerator<ArchiveRow> {
  const fields = [table.field ?? [], { ...(table.id ?? table.coreid), '@term': 'coreId' }].flat();
  const names = fields.map((field) => field['@term']?.split('/').at(-1) ?? '');
  for (const location of [table.files.location].flat()) {
    const decoder = new TextDecoderStream(table['@encoding']);
    const parser = Papa.parse(Papa.NODE_STREAM_INPUT, {
      delimiter: (table['@fieldsTerminatedBy'] ?? ',').replace('\\t', '\t'),
      // The parser needs a quote character, so an unquoted table gets one that text does not contain.
      quoteChar: (table['@fieldsEnclosedBy'] ?? '"').replace('&quot;', '"') || '\0',
      skipEmptyLines: true,
    });
    const abortParsing = (error: Error) => parser.destroy(error);
    findFile(entries, location).getData(decoder.writable).catch(abortParsing);
    Readable.from(decoder.readable).on('error', abortParsing).pipe(parser);
    let headerLineCount = Number(table['@ignoreHeaderLines'] ?? 0);
    for await (const values of parser as AsyncIterable<string[]>) {
      if (headerLineCount-- > 0) continue;
      const getValue = (field: FieldDescriptor) =>
        values[Number(field['@index'])]?.trim() || field['@default'];
      yield Object.fromEntries(fields.map((field, index) => [names[index], getValue(field)])) as ArchiveRow;
    }
  }
}

/** Streams the occurrence core and the multimedia extension, as meta.xml describes them. */
export async function openArchive(path: string) {
  const entries = await new ZipReader(new BlobReader(await openAsBlob(path))).getEntries();
  // A GBIF download repeats some file names under verbatim/.
  entries.sort((first, second) => first.filename.length - second.filename.length);
  const metaXml = await findFile(entries, 'meta.xml').getData(new TextWriter());
  const { core, extension = [] } = (convert(metaXml, { format: 'object' }) as Descriptor).archive ?? {};
  const multimedia = [extension].flat().find((table) => table['@rowType'] === MULTIMEDIA_ROW_TYPE);
  if (!core || !multimedia)
    throw new Error(`meta.xml describes no core with a ${MULTIMEDIA_ROW_TYPE} extension`);
  return {
    readOccurrences: () => readTable(entries, core),
    readMultimedia: () => readTable(entries, multimedia),
  };
}
