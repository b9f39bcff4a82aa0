import { Uint8ArrayReader, ZipWriter } from './zip.ts';
import type { BackupRecord } from '../sync/index.ts';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPhotoPath,
  MANIFEST_PATH,
  type Manifest,
  type PhotoBytes,
} from './format.ts';

interface BackupOptions {
  records: readonly BackupRecord[];
  bestScores: Manifest['bestScores'];
  /** Gives `undefined` for a missing photo. */
  readPhoto: (name: string, size: keyof PhotoBytes) => Promise<Uint8Array | undefined>;
  write: (chunk: Uint8Array<ArrayBuffer>) => void;
  onProgress?: (fraction: number) => void;
}

/** Streams a zip to `write`, holding one photo in memory at a time. */
export async function writeBackup({
  records,
  bestScores,
  readPhoto,
  write,
  onProgress,
}: BackupOptions): Promise<void> {
  // JPEGs do not compress, so entries are stored.
  const zip = new ZipWriter(new WritableStream({ write }), { level: 0, useWebWorkers: false });
  const addPhoto = async (name: string, size: keyof PhotoBytes) => {
    const bytes = await readPhoto(name, size);
    if (bytes) await zip.add(getPhotoPath(name, size), new Uint8ArrayReader(bytes));
    return bytes !== undefined;
  };

  const written: BackupRecord[] = [];
  for (const record of records) {
    const name = record.find.photoLocalUri;
    const hasPhoto = name !== undefined && (await addPhoto(name, 'full'));
    if (hasPhoto) await addPhoto(name, 'thumbnail');
    written.push({ ...record, find: { ...record.find, photoLocalUri: hasPhoto ? name : undefined } });
    onProgress?.(written.length / records.length);
  }

  const manifest = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    records: written,
    bestScores,
  });
  await zip.add(MANIFEST_PATH, new Uint8ArrayReader(new TextEncoder().encode(manifest)));
  await zip.close();
}
