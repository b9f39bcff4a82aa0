export const BACKUP_FORMAT = 'leafmark-backup';
/** The unit of a damaged manifest's loss, and of a restore's storage writes. */
const RECORDS_PER_PART = 200;

export interface PhotoBytes {
  full: Uint8Array<ArrayBuffer>;
  thumbnail?: Uint8Array<ArrayBuffer>;
}

const MANIFEST_PATH = /^(.*\/)?leafmark(-\d+)?(\.copy)?\.json$/;

export function getManifestPath(partIndex: number, isCopy: boolean): string {
  return `leafmark${partIndex === 0 ? '' : `-${partIndex + 1}`}${isCopy ? '.copy' : ''}.json`;
}

/** Returns the paths of each manifest part's copies. */
export function groupManifestPaths(paths: readonly string[]): string[][] {
  const groups = new Map<string, string[]>();
  for (const path of paths.filter((path) => MANIFEST_PATH.test(path))) {
    const key = path.replace(MANIFEST_PATH, '$1$2');
    groups.set(key, [...(groups.get(key) ?? []), path]);
  }
  return [...groups.values()];
}

export function getPhotoPath(name: string, size: keyof PhotoBytes): string {
  return `${size === 'full' ? 'photos' : 'thumbnails'}/${name}`;
}

/** An empty list gives one empty part. */
export function splitIntoParts<T>(records: readonly T[]): T[][] {
  const partCount = Math.max(1, Math.ceil(records.length / RECORDS_PER_PART));
  return Array.from({ length: partCount }, (_, index) =>
    records.slice(index * RECORDS_PER_PART, (index + 1) * RECORDS_PER_PART),
  );
}
