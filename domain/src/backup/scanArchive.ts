// zip.js needs the central directory, which ends the file. fflate reads by the local headers instead.
import { Unzip } from 'fflate';
import { MAX_ENTRY_BYTES, type Archive } from './archive.ts';
import { CHUNK_BYTES, createChunkBuffer, type ByteSource } from './bytes.ts';

interface ScannedEntry {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const STORED_METHOD = 0;

function createScanner(source: ByteSource) {
  const completeEntries: ScannedEntry[] = [];
  let offset = 0;
  let lastPath: string | undefined;
  const unzip = new Unzip((file) => {
    lastPath = file.name;
    if (file.compression !== STORED_METHOD) return;
    const buffer = createChunkBuffer();
    file.ondata = (error, chunk, isFinal) => {
      if (error || buffer.getByteCount() > MAX_ENTRY_BYTES) return;
      buffer.append(chunk);
      if (isFinal) completeEntries.push({ path: file.name, bytes: buffer.drain() });
    };
    file.start();
  });

  return {
    getLastPath: () => lastPath,
    async readNextEntry(): Promise<ScannedEntry | undefined> {
      for (; completeEntries.length === 0 && offset < source.size; offset += CHUNK_BYTES)
        unzip.push(await source.read(offset, CHUNK_BYTES));
      return completeEntries.shift();
    },
  };
}

/**
 * Recovers the stored entries of a zip whose central directory is truncated or damaged. It checks no CRC-32.
 * Reading an entry that precedes the previous one scans again from the start.
 */
export async function scanArchive(source: ByteSource): Promise<Archive> {
  let scanner = createScanner(source);
  const indexByPath = new Map<string, number>();
  let nextIndex = 0;
  for (let entry; (entry = await scanner.readNextEntry());) indexByPath.set(entry.path, nextIndex++);
  // An interrupted copy can end in zeros. Only a following header shows that a photo is intact.
  const lastPath = scanner.getLastPath();
  if (lastPath?.endsWith('.jpg')) indexByPath.delete(lastPath);

  return {
    paths: [...indexByPath.keys()],
    async readEntry(path) {
      const index = indexByPath.get(path);
      if (index === undefined) return undefined;
      if (index < nextIndex) [scanner, nextIndex] = [createScanner(source), 0];
      let entry: ScannedEntry | undefined;
      for (; nextIndex <= index; nextIndex += 1) entry = await scanner.readNextEntry();
      return entry?.bytes;
    },
  };
}
