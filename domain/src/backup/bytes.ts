/** A file is read and written in chunks of this size, because each call crosses to another process or runtime. */
export const CHUNK_BYTES = 1024 * 1024;

/** Random access to a file that may be too large for memory. */
export interface ByteSource {
  size: number;
  /** Gives fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function createChunkBuffer() {
  let chunks: Uint8Array[] = [];
  let byteCount = 0;
  return {
    getByteCount: () => byteCount,
    append(chunk: Uint8Array): void {
      chunks.push(chunk);
      byteCount += chunk.length;
    },
    /** Returns the chunks joined, and empties the buffer. */
    drain(): Uint8Array<ArrayBuffer> {
      const bytes = new Uint8Array(byteCount);
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      chunks = [];
      byteCount = 0;
      return bytes;
    },
  };
}
