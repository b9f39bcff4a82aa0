import { CHUNK_BYTES, type ByteSource } from './bytes.ts';
import { Reader, Uint8ArrayWriter, ZipReader } from './zip.ts';

/** Bounds the memory that one entry can take. A version 1 manifest of 5,000 Finds is about 4 MB. */
export const MAX_ENTRY_BYTES = 128 * 1024 * 1024;

export interface Archive {
  paths: readonly string[];
  /** Gives `undefined` for an absent or damaged entry. Calls must not overlap. */
  readEntry(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
}

/** Reads ahead, because zip.js makes several small reads for each entry. */
class BufferedReader extends Reader<ByteSource> {
  private readonly source: ByteSource;
  private buffer: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const end = Math.min(offset + length, this.size);
    if (end <= offset) return new Uint8Array();
    let { buffer } = this;
    if (offset < buffer.offset || end > buffer.offset + buffer.bytes.length) {
      buffer = { offset, bytes: await this.source.read(offset, Math.max(end - offset, CHUNK_BYTES)) };
      this.buffer = buffer;
    }
    return buffer.bytes.slice(offset - buffer.offset, end - buffer.offset);
  }
}

/** Opens a zip by its central directory, and checks each entry's CRC-32. With no directory it has no paths. */
export async function openArchive(source: ByteSource): Promise<Archive> {
  const zip = new ZipReader(new BufferedReader(source), { checkSignature: true, useWebWorkers: false });
  const entries = await zip.getEntries().catch(() => []);
  // Some Windows tools write `\`, which the zip specification forbids.
  const entriesByPath = new Map(entries.map((entry) => [entry.filename.replaceAll('\\', '/'), entry]));
  return {
    paths: [...entriesByPath.keys()],
    async readEntry(path) {
      const entry = entriesByPath.get(path);
      if (!entry || entry.directory || entry.uncompressedSize > MAX_ENTRY_BYTES) return undefined;
      return entry.getData<Uint8Array<ArrayBuffer>>(new Uint8ArrayWriter()).catch(() => undefined);
    },
  };
}
