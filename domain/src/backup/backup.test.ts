import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import { openBackup, writeBackup, type ByteSource } from './index.ts';

function createFindWithPhoto(index = 0) {
  const find = createSampleFind({}, index);
  return { ...find, photoLocalUri: `${find.id}.jpg` };
}

function createSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}

async function createZip(files: Record<string, string>): Promise<ByteSource> {
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [path, text] of Object.entries(files)) await zip.add(path, new TextReader(text));
  return createSource(await zip.close());
}

function createManifest(overrides: object): string {
  return JSON.stringify({ format: 'leafmark-backup', version: 2, records: [], bestScores: {}, ...overrides });
}

it('writes each photo before reading the next, and omits one that is missing', async () => {
  const finds = [0, 1, 2].map(createFindWithPhoto);
  // A zip signature inside the data must not end the entry.
  const photo = Uint8Array.from(Buffer.alloc(100_000, 'PK\x07\x08PK\x03\x04'));
  const chunks: Uint8Array[] = [];
  const writtenPhotoCounts: number[] = [];
  await writeBackup({
    records: finds.map((find) => ({ find })),
    bestScores: {},
    write: (chunk) => chunks.push(chunk.slice()),
    readPhoto(name, size) {
      if (size === 'full') writtenPhotoCounts.push(Math.floor(Buffer.concat(chunks).length / photo.length));
      return Promise.resolve(size === 'full' && name !== finds[2].photoLocalUri ? photo : undefined);
    },
  });
  expect(writtenPhotoCounts).toEqual([0, 1, 2]);

  const backup = await openBackup(createSource(Uint8Array.from(Buffer.concat(chunks))));
  expect(backup.records.map(({ find }) => find)).toEqual([
    finds[0],
    finds[1],
    { ...finds[2], photoLocalUri: undefined },
  ]);
  expect(Buffer.compare((await backup.readPhoto(finds[1].photoLocalUri)).full, photo)).toBe(0);
});

it('opens a backup that was unzipped and compressed again inside a directory', async () => {
  const find = createFindWithPhoto();
  const source = await createZip({
    '__MACOSX/backup/._leafmark.json': 'metadata',
    'backup/leafmark.json': `\ufeff${createManifest({ records: [{ find }] })}`,
    [`backup/photos/${find.photoLocalUri}`]: 'photo',
  });
  expect((await openBackup(source)).records).toEqual([{ find }]);
});

it.each([
  ['another zip', { 'notes.txt': 'Oak' }, 'foreign'],
  ['another format', { 'leafmark.json': '{"version":1}' }, 'foreign'],
  ['a later version', { 'leafmark.json': createManifest({ version: 3, records: {} }) }, 'tooNew'],
  [
    'a missing photo',
    { 'leafmark.json': createManifest({ records: [{ find: createFindWithPhoto() }] }) },
    'damaged',
  ],
  [
    'a label over the limit',
    { 'leafmark.json': createManifest({ records: [{ find: createSampleFind({ label: 'a'.repeat(61) }) }] }) },
    'damaged',
  ],
])('refuses %s', async (_description, files, problem) => {
  await expect(openBackup(await createZip(files))).rejects.toMatchObject({ problem });
});
