import type { BestScores } from '../bestScores/index.ts';
import { forEachWithReadAhead } from '../concurrency/index.ts';
import type { BackupRecord } from '../sync/index.ts';
import { CHUNK_BYTES, createChunkBuffer } from './bytes.ts';
import { getManifestPath, getPhotoPath, splitIntoParts, type PhotoBytes } from './format.ts';
import { encodeManifestPart } from './manifest.ts';
import { Uint8ArrayReader, ZipWriter } from './zip.ts';

interface BackupOptions {
  records: readonly BackupRecord[];
  bestScores: BestScores;
  /** Gives `undefined` for a missing photo. */
  readPhoto: (name: string, size: keyof PhotoBytes) => Promise<Uint8Array | undefined>;
  write: (chunk: Uint8Array<ArrayBuffer>) => Promise<void> | void;
  /** Called after each record. If it throws, the backup stops. */
  onProgress?: (fraction: number) => void;
}

function createBufferedStream(write: BackupOptions['write']): WritableStream<Uint8Array> {
  const buffer = createChunkBuffer();
  return new WritableStream({
    async write(chunk) {
      buffer.append(chunk);
      if (buffer.getByteCount() >= CHUNK_BYTES) await write(buffer.drain());
    },
    close: () => write(buffer.drain()),
  });
}

/** Streams a zip to `write`, holding two photos in memory at a time. */
export async function writeBackup({
  records,
  bestScores,
  readPhoto,
  write,
  onProgress,
}: BackupOptions): Promise<{ missingPhotoCount: number }> {
  const zip = new ZipWriter(createBufferedStream(write), {
    // JPEGs do not compress.
    level: 0,
    // Puts each entry's size before its data, so that a truncated file can be read from the start.
    dataDescriptor: false,
    extendedTimestamp: false,
    useWebWorkers: false,
  });
  const addManifest = async (isCopy: boolean) => {
    for (const [index, partRecords] of splitIntoParts(records).entries()) {
      const bytes = encodeManifestPart({ recordCount: records.length, bestScores, records: partRecords });
      await zip.add(getManifestPath(index, isCopy), new Uint8ArrayReader(bytes));
    }
  };
  const readImages = ({ find: { photoLocalUri: name } }: BackupRecord) =>
    Promise.all(name === undefined ? [] : [readPhoto(name, 'full'), readPhoto(name, 'thumbnail')]);

  let missingPhotoCount = 0;
  await addManifest(false);
  await forEachWithReadAhead(records, readImages, async ([full, thumbnail], { find }, index) => {
    const name = find.photoLocalUri;
    if (name !== undefined && !full) missingPhotoCount += 1;
    if (name !== undefined && full) {
      await zip.add(getPhotoPath(name, 'full'), new Uint8ArrayReader(full));
      if (thumbnail) await zip.add(getPhotoPath(name, 'thumbnail'), new Uint8ArrayReader(thumbnail));
    }
    onProgress?.((index + 1) / records.length);
  });
  await addManifest(true);
  await zip.close();
  return { missingPhotoCount };
}
