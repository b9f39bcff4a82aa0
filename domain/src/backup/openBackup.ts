import type { BestScores } from '../bestScores/index.ts';
import type { BackupRecord } from '../sync/index.ts';
import { openArchive, type Archive } from './archive.ts';
import { BackupError } from './backupError.ts';
import type { ByteSource } from './bytes.ts';
import { getPhotoPath, groupManifestPaths, splitIntoParts, type PhotoBytes } from './format.ts';
import { decodeManifestPart, decodeRecord, type ManifestPart } from './manifest.ts';
import { scanArchive } from './scanArchive.ts';

/** A zip's first local header, followed by a name that only our backups start with. */
const BACKUP_START = /^PK[^]{28}(leafmark\.json|photos\/[\da-f-]{36}\.jpg)/;
const BACKUP_START_BYTES = 80;

export interface Backup {
  /** Includes the records that cannot be read. */
  recordCount: number;
  bestScores: BestScores;
  /** Yields the valid records, each id once. A batch is validated only when it is requested. */
  readBatches(): Iterable<BackupRecord[]>;
  /** Gives `undefined` for a missing or damaged photo, and omits such a thumbnail. Calls must not overlap. */
  readPhoto(name: string): Promise<PhotoBytes | undefined>;
}

async function readManifestPart(archive: Archive, copyPaths: string[]): Promise<ManifestPart | undefined> {
  for (const path of copyPaths) {
    const bytes = await archive.readEntry(path);
    const part = bytes && decodeManifestPart(bytes);
    if (part) return part;
  }
  return undefined;
}

function* decodeBatches(parts: readonly ManifestPart[]): Iterable<BackupRecord[]> {
  const findIds = new Set<string>();
  for (const { records, version } of parts) {
    for (const values of splitIntoParts(records)) {
      yield values
        .flatMap((value) => decodeRecord(value, version) ?? [])
        .filter(({ find }) => !findIds.has(find.id) && findIds.add(find.id));
    }
  }
}

/** Gives `undefined` if no part of the manifest is readable. */
async function readBackup(archive: Archive): Promise<Backup | undefined> {
  const pathGroups = groupManifestPaths(archive.paths);
  const parts: ManifestPart[] = [];
  for (const copyPaths of pathGroups) {
    const part = await readManifestPart(archive, copyPaths);
    if (part) parts.push(part);
  }
  if (!parts[0]) return undefined;

  // Safari unzips downloads, and zipping the result again puts everything inside a directory.
  const rootPath = pathGroups[0]?.[0]?.replace(/[^/]+$/, '') ?? '';
  const readImage = async (name: string, size: keyof PhotoBytes) => {
    const bytes = await archive.readEntry(rootPath + getPhotoPath(name, size));
    return bytes?.length ? bytes : undefined;
  };
  return {
    recordCount: parts[0].recordCount,
    bestScores: parts[0].bestScores,
    readBatches: () => decodeBatches(parts),
    async readPhoto(name) {
      const full = await readImage(name, 'full');
      return full && { full, thumbnail: await readImage(name, 'thumbnail') };
    },
  };
}

/** Opens whatever is readable in a backup of any version. Rejects with BackupError if no record is. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  const hasBackupStart = BACKUP_START.test(
    String.fromCharCode(...(await source.read(0, BACKUP_START_BYTES))),
  );
  const archive = await openArchive(source);
  let backup = await readBackup(archive);
  if (hasBackupStart) backup ??= await readBackup(await scanArchive(source));
  if (backup) return backup;
  throw new BackupError(
    hasBackupStart || groupManifestPaths(archive.paths).length > 0 ? 'damaged' : 'foreign',
  );
}
