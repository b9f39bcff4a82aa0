import { Reader, Uint8ArrayWriter, ZipReader, type Entry } from './zip.ts';
import { validateFindEdit } from '../finds/index.ts';
import {
  BACKUP_VERSION,
  getPhotoPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  migrateVersion1Manifest,
  type Manifest,
  type PhotoBytes,
} from './format.ts';

/** Bounds the memory that one entry can take. The manifest of 5,000 Finds is about 4 MB. */
const MAX_ENTRY_BYTES = 128 * 1024 * 1024;
/** A zip's first local header, followed by a name that only our backups start with. */
const BACKUP_START = /^PK[^]{28}(leafmark\.json|photos\/[\da-f-]{36}\.jpg)/;
const BACKUP_START_BYTES = 80;

/** Random access to a file that may be too large for memory. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Backup extends Manifest {
  readPhoto(name: string): Promise<PhotoBytes>;
}

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly problem: 'foreign' | 'damaged' | 'tooNew';

  constructor(problem: BackupError['problem'], cause?: unknown) {
    super(`Cannot open the backup: ${problem}`, { cause });
    this.problem = problem;
  }
}

class ByteSourceReader extends Reader<ByteSource> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.source.read(offset, Math.max(0, Math.min(length, this.size - offset)));
  }
}

function readEntry(entry: Entry | undefined): Promise<Uint8Array<ArrayBuffer>> {
  if (!entry || entry.directory || entry.uncompressedSize > MAX_ENTRY_BYTES) throw new BackupError('damaged');
  return entry.getData(new Uint8ArrayWriter());
}

async function listEntries(source: ByteSource): Promise<Entry[]> {
  const reader = new ByteSourceReader(source);
  try {
    return await new ZipReader(reader, { checkSignature: true, useWebWorkers: false }).getEntries();
  } catch (cause) {
    const start = String.fromCharCode(...(await reader.readUint8Array(0, BACKUP_START_BYTES)));
    throw new BackupError(BACKUP_START.test(start) ? 'damaged' : 'foreign', cause);
  }
}

function parseManifest(bytes: Uint8Array): Manifest {
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  const { data: header } = manifestHeaderSchema.safeParse(json);
  if (!header) throw new BackupError('foreign');
  if (header.version > BACKUP_VERSION) throw new BackupError('tooNew');
  const manifest = manifestSchema.parse(header.version === 1 ? migrateVersion1Manifest(json) : json);
  if (
    manifest.records.some(
      ({ find: { label, notes } }) => Object.keys(validateFindEdit({ label, notes })).length > 0,
    )
  )
    throw new BackupError('damaged');
  return manifest;
}

async function readBackup(source: ByteSource): Promise<Backup> {
  const entries = await listEntries(source);
  // Safari unzips downloads, and zipping the result again puts everything inside a directory.
  const manifestEntry = entries.find(({ filename }) => filename.split('/').pop() === MANIFEST_PATH);
  if (!manifestEntry) throw new BackupError('foreign');
  const rootPath = manifestEntry.filename.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.filename, entry]));

  return {
    ...parseManifest(await readEntry(manifestEntry)),
    async readPhoto(name) {
      const thumbnailEntry = entriesByPath.get(rootPath + getPhotoPath(name, 'thumbnail'));
      return {
        full: await readEntry(entriesByPath.get(rootPath + getPhotoPath(name, 'full'))),
        thumbnail: thumbnailEntry && (await readEntry(thumbnailEntry)),
      };
    },
  };
}

/** Verifies the manifest and every photo's checksum, one photo in memory at a time. Rejects with BackupError. */
export async function openBackup(
  source: ByteSource,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  try {
    const backup = await readBackup(source);
    for (const [
      index,
      {
        find: { photoLocalUri },
      },
    ] of backup.records.entries()) {
      if (photoLocalUri) await backup.readPhoto(photoLocalUri);
      onProgress?.((index + 1) / backup.records.length);
    }
    return backup;
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', error);
  }
}
