import type { Tileset } from '@leafmark/domain/api';

export interface MapTiles {
  /** Resolves to undefined if the server has no street map, or has never been reached. */
  getTileset: () => Promise<Tileset | undefined>;
  /** `path` is "z/x/y". An empty tile has no bytes. Rejects if the tile is neither stored nor reachable. */
  readTile: (path: string, tilesetVersion: number) => Promise<Uint8Array>;
}

export interface TileStorage {
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> | void;
  remove(name: string): Promise<void> | void;
  list(): Promise<{ name: string; size: number; lastModified: number | null }[]>;
  clear(): Promise<void> | void;
}
