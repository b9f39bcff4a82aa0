import { readFileSync } from 'node:fs';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import { openBackup, writeBackup } from './index.ts';

const BEST_SCORES = { nameLeaf: { best: 7, playedAt: '2026-06-15T09:30:00.000Z' } };

function createRecords(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const find = createSampleFind({ label: `Label ${index}.` }, index);
    return { find: { ...find, photoLocalUri: `${find.id}.jpg` } };
  });
}

/** A zip signature inside the data must not end the entry. */
function createPhoto(name: string, size: string, length = 200) {
  return Uint8Array.from(Buffer.alloc(length, `${size} ${name} PK\x07\x08`));
}

async function createBackup(records: ReturnType<typeof createRecords>, photoLength = 200) {
  const chunks: Uint8Array[] = [];
  await writeBackup({
    records,
    bestScores: BEST_SCORES,
    write: (chunk) => void chunks.push(chunk),
    readPhoto: (name, size) =>
      Promise.resolve(photoLength > 0 ? createPhoto(name, size, photoLength) : undefined),
  });
  return Buffer.concat(chunks);
}

async function createZip(files: Record<string, string>) {
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [path, text] of Object.entries(files)) await zip.add(path, new TextReader(text));
  return zip.close();
}

function createManifest(records: unknown[], overrides?: object): string {
  const header = { format: 'leafmark-backup', version: 2, recordCount: records.length };
  return JSON.stringify({ ...header, records, bestScores: {}, ...overrides });
}

async function readWholeBackup(bytes: Uint8Array) {
  const backup = await openBackup({
    size: bytes.length,
    read: (offset, length) => Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + length))),
  });
  const records = [...backup.readBatches()].flat();
  const photos = [];
  for (const { find } of records) photos.push(await backup.readPhoto(find.photoLocalUri ?? ''));
  return { ...backup, records, photos };
}

function flipBit(bytes: Uint8Array, index: number) {
  return Buffer.from(bytes.with(index, bytes[index] ^ 1));
}

it('reads only one photo ahead of the written chunks, and counts a missing one', async () => {
  const records = createRecords(4);
  const photoLength = 1_500_000;
  const chunks: Uint8Array[] = [];
  const writtenByteCounts: number[] = [];
  const result = await writeBackup({
    records,
    bestScores: {},
    write: (chunk) => new Promise((resolve) => setImmediate(() => resolve(void chunks.push(chunk)))),
    readPhoto(name, size) {
      if (size === 'thumbnail') return Promise.resolve(undefined);
      writtenByteCounts.push(Buffer.concat(chunks).length);
      const isMissing = name === records[3].find.photoLocalUri;
      return Promise.resolve(isMissing ? undefined : createPhoto(name, size, photoLength));
    },
  });
  for (const [index, byteCount] of writtenByteCounts.entries())
    expect((index - 1) * photoLength - byteCount).toBeLessThan(2 ** 20);
  expect(result).toEqual({ missingPhotoCount: 1 });

  const backup = await readWholeBackup(Buffer.concat(chunks));
  expect(backup.records).toEqual(records);
  expect(backup.photos.map((photo) => photo?.full.length)).toEqual([
    ...Array(3).fill(photoLength),
    undefined,
  ]);
});

it('writes the documented entries, with the manifest at both ends', async () => {
  expect(Object.keys(unzipSync(await createBackup(createRecords(201), 0)))).toEqual([
    'leafmark.json',
    'leafmark-2.json',
    'leafmark.copy.json',
    'leafmark-2.copy.json',
  ]);
});

it('keeps the best scores of an empty collection', async () => {
  const backup = await readWholeBackup(await createBackup([]));
  expect(backup).toMatchObject({ recordCount: 0, records: [], bestScores: BEST_SCORES });
});

it.each(['/', '\\'])(
  'opens a backup compressed again in a directory, with %s in paths',
  async (separator) => {
    const records = createRecords(1);
    const backup = await readWholeBackup(
      await createZip({
        '__MACOSX/backup/._leafmark.json': 'metadata',
        [['backup', 'leafmark.json'].join(separator)]: `\ufeff${createManifest(records)}`,
        [['backup', 'photos', records[0].find.photoLocalUri].join(separator)]: 'photo',
      }),
    );
    expect(backup.records).toEqual(records);
    expect(backup.photos).toEqual([{ full: new TextEncoder().encode('photo') }]);
  },
);

describe('damage', () => {
  it('loses no record and returns no wrong byte, wherever one bit is flipped', async () => {
    const records = createRecords(2);
    const bytes = await createBackup(records);
    for (let index = bytes.length - 1; index >= 0; index -= 13) {
      const backup = await readWholeBackup(flipBit(bytes, index));
      expect(backup.records, `index ${index}`).toEqual(records);
      const intactPhotos = records
        .map(({ find }) => createPhoto(find.photoLocalUri, 'full'))
        .filter((_, photoIndex) => backup.photos[photoIndex]);
      expect(backup.photos.flatMap((photo) => (photo ? [photo.full] : []))).toEqual(intactPhotos);
      expect(intactPhotos.length, `index ${index}`).toBeGreaterThan(0);
    }
  }, 60_000);

  it('keeps the photo of a damaged thumbnail', async () => {
    const bytes = await createBackup(createRecords(1));
    const { photos } = await readWholeBackup(flipBit(bytes, bytes.indexOf('thumbnail 1111')));
    expect(photos).toEqual([{ full: expect.any(Uint8Array), thumbnail: undefined }]);
  });

  it('reads everything without the central directory', async () => {
    const bytes = await createBackup(createRecords(2));
    const backup = await readWholeBackup(flipBit(bytes, bytes.lastIndexOf('PK\x01\x02')));
    expect(backup.photos).toEqual((await readWholeBackup(bytes)).photos);
  });

  it.each([
    ['truncated', (bytes: Buffer, end: number) => bytes.subarray(0, end)],
    ['zero-filled', (bytes: Buffer, end: number) => bytes.fill(0, end)],
  ])('gives every record of a %s file, and the photos before the damage', async (_description, damage) => {
    const records = createRecords(4);
    const photoLength = 400_000;
    const bytes = await createBackup(records, photoLength);
    const end = bytes.indexOf(`full ${records[2].find.photoLocalUri}`) + 1000;
    const backup = await readWholeBackup(damage(bytes, end));
    expect(backup).toMatchObject({ records, bestScores: BEST_SCORES });
    expect(backup.photos.map(Boolean)).toEqual([true, true, false, false]);

    const name = records[1].find.photoLocalUri;
    const photo = await backup.readPhoto(name);
    expect(Buffer.compare(photo!.full, createPhoto(name, 'full', photoLength))).toBe(0);
  });

  it('loses one part of the manifest when both of its copies are damaged', async () => {
    const records = createRecords(250);
    const bytes = await createBackup(records, 0);
    const damaged = flipBit(flipBit(bytes, bytes.indexOf('Label 7.')), bytes.lastIndexOf('Label 9.'));
    expect(await readWholeBackup(damaged)).toMatchObject({
      recordCount: 250,
      records: records.slice(200),
      bestScores: BEST_SCORES,
    });
  });

  it('skips invalid and repeated records and invalid scores, and keeps unknown species', async () => {
    const unknown = {
      find: createSampleFind({ speciesId: 'wollemia-nobilis' }),
      recognition: { candidates: [{ speciesId: 'wollemia-nobilis', score: 0.5 }] },
    };
    const invalid = [{ lat: 91 }, { label: 'a'.repeat(61) }, { photoLocalUri: '../profile' }].map(
      (overrides, index) => ({ find: createSampleFind(overrides, index + 1) }),
    );
    const manifest = createManifest([null, ...invalid, unknown, unknown], { bestScores: 7 });
    const backup = await readWholeBackup(await createZip({ 'leafmark.json': manifest }));
    expect([backup.records, backup.bestScores]).toEqual([[unknown], {}]);
  });
});

describe('version 1', () => {
  const fixture = readFileSync(new URL('../../../test/fixtures/backup-v1.zip', import.meta.url));

  it.each([
    ['the fixture', fixture],
    ['the fixture without the end of its central directory', fixture.subarray(0, -100)],
  ])('opens %s whole', async (_description, bytes) => {
    const { photos } = await readWholeBackup(bytes);
    const lengths = photos.map((photo) => photo && [photo.full.length, photo.thumbnail?.length]);
    expect(lengths).toEqual([[274, 268], [274, 268], undefined, [274, 268]]);
  });

  it('migrates the valid Finds beside an invalid one, with unknown candidates', async () => {
    const manifest = Buffer.from(unzipSync(fixture)['leafmark.json'])
      .toString()
      .replace('"status":"pending"', '"status":7')
      .replace('quercus-petraea', 'wollemia-nobilis');
    const { records, recordCount } = await readWholeBackup(await createZip({ 'leafmark.json': manifest }));
    expect([records.length, recordCount]).toEqual([3, 4]);
    expect(records[2].recognition?.candidates[1].speciesId).toBe('wollemia-nobilis');
  });

  it('is refused when it has lost its only manifest', async () => {
    await expect(readWholeBackup(fixture.subarray(0, 2000))).rejects.toMatchObject({ problem: 'damaged' });
  });
});

it.each([
  ['another zip', { 'notes.txt': 'Oak' }, 'foreign'],
  ['an unreadable manifest', { 'backup/leafmark.json': '{"version":1' }, 'damaged'],
  ['a later version', { 'leafmark.json': createManifest([], { version: 3, records: {} }) }, 'tooNew'],
])('refuses %s', async (_description, files, problem) => {
  await expect(readWholeBackup(await createZip(files))).rejects.toMatchObject({ problem });
});
