import { open, type FileHandle } from 'node:fs/promises';
import type { Tileset } from '@leafmark/domain/api';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';
import { ConfigError } from '../config.ts';

export interface TileArchive {
  tileset: Tileset;
  /** Resolves to a gzipped vector tile, or undefined where the archive has none. */
  readTile(z: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

function createFileSource(file: FileHandle): Source {
  return {
    getKey: () => String(file.fd),
    async getBytes(position, length) {
      const { buffer: bytes, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return { data: bytes.buffer.slice(0, bytesRead) };
    },
  };
}

async function readArchive(file: FileHandle): Promise<TileArchive> {
  const source = createFileSource(file);
  const archive = new PMTiles(source);
  const { tileType, tileCompression, maxZoom, minLat, minLon, maxLat, maxLon } = await archive.getHeader();
  if (tileType !== TileType.Mvt || tileCompression !== Compression.Gzip)
    throw new Error('must hold gzipped vector tiles');
  // An archive converted from MBTiles lists its layers inside a JSON string.
  if (!/"transportation\\?"/.test(JSON.stringify(await archive.getMetadata())))
    throw new Error('must use the OpenMapTiles schema, but has no "transportation" layer');

  // Tiles are sent as stored, so this reader leaves them compressed.
  const rawArchive = new PMTiles(source, new SharedPromiseCache(), (bytes) => Promise.resolve(bytes));
  return {
    tileset: {
      version: Math.floor((await file.stat()).mtimeMs / 1000),
      maxZoom,
      bounds: { south: minLat, west: minLon, north: maxLat, east: maxLon },
    },
    async readTile(z, x, y) {
      const tile = await rawArchive.getZxy(z, x, y);
      return tile && Buffer.from(tile.data);
    },
    close: () => file.close(),
  };
}

/** Rejects with ConfigError if `path` is not a PMTiles file that the app can draw. */
export async function openTileArchive(path: string): Promise<TileArchive> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    return await readArchive(file);
  } catch (error) {
    await file?.close();
    throw new ConfigError(`Invalid configuration:\n  MAP_TILES_FILE: ${(error as Error).message}`);
  }
}
