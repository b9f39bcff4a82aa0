import type { TileStorage } from './types';

export const MAX_CACHE_BYTES = 50_000_000;
/** Every entry counts as at least this much, which also bounds their number. */
const MIN_ENTRY_BYTES = 25_000;
/** Listing the storage is slow, so eviction runs after this much has been written, and leaves room for it. */
const EVICTION_INTERVAL_BYTES = 2_000_000;
/** The version and the length of the data, as 32-bit integers. The length reveals an interrupted write. */
const HEADER_BYTES = 8;

interface CacheEntry {
  version: number;
  data: Uint8Array;
}

/** Evicts the oldest downloads first. A storage failure is a cache miss, so the map works on a full device. */
export function createTileCache(storage: TileStorage) {
  let bytesSinceEviction = EVICTION_INTERVAL_BYTES;

  async function evictOldestEntries(): Promise<void> {
    const entries = (await storage.list())
      .map(({ name, size, lastModified }) => ({ name, size, writeTime: lastModified ?? 0 }))
      .sort((first, second) => second.writeTime - first.writeTime);
    let totalBytes = EVICTION_INTERVAL_BYTES;
    for (const { name, size } of entries) {
      totalBytes += Math.max(size, MIN_ENTRY_BYTES);
      if (totalBytes > MAX_CACHE_BYTES) await storage.remove(name);
    }
  }

  async function readEntry(name: string): Promise<CacheEntry | undefined> {
    const bytes = await storage.read(name);
    if (!bytes) return undefined;
    const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
    const data = bytes.slice(HEADER_BYTES);
    return data.length === header.getUint32(4) ? { version: header.getUint32(0), data } : undefined;
  }

  async function writeEntry(name: string, { version, data }: CacheEntry): Promise<void> {
    const bytes = new Uint8Array(HEADER_BYTES + data.length);
    const header = new DataView(bytes.buffer);
    header.setUint32(0, version);
    header.setUint32(4, data.length);
    bytes.set(data, HEADER_BYTES);
    await storage.write(name, bytes);
    bytesSinceEviction += Math.max(bytes.length, MIN_ENTRY_BYTES);
    if (bytesSinceEviction < EVICTION_INTERVAL_BYTES) return;
    bytesSinceEviction = 0;
    await evictOldestEntries();
  }

  return {
    read: (name: string) => readEntry(name).catch(() => undefined),
    write: (name: string, entry: CacheEntry) => writeEntry(name, entry).catch(console.warn),
  };
}
