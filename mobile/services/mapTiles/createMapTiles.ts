import { tilesetSchema, VECTOR_TILE_TYPE, type Tileset } from '@leafmark/domain/api';
import { runWithTimeout } from '../runWithTimeout';
import { createTileCache } from './tileCache';
import type { MapTiles, TileStorage } from './types';

const TIMEOUT_MS = 30_000;
const TILESET_ENTRY_NAME = 'tileset';

/** Sends nothing that identifies the user. The media type tells our server's reply from a captive portal's. */
function downloadBytes(url: string, mediaType: string): Promise<Uint8Array> {
  return runWithTimeout(TIMEOUT_MS, async (signal) => {
    const response = await fetch(url, { signal, credentials: 'omit' });
    if (response.status === 204) return new Uint8Array();
    if (!response.ok || !response.headers.get('Content-Type')?.startsWith(mediaType))
      throw new Error(`Expected ${mediaType}, but the reply has status ${response.status} or another type`);
    return new Uint8Array(await response.arrayBuffer());
  });
}

function parseTileset(data: Uint8Array): Tileset | undefined {
  return data.length === 0 ? undefined : tilesetSchema.parse(JSON.parse(new TextDecoder().decode(data)));
}

export function createMapTiles(apiUrl: string, storage: TileStorage): MapTiles {
  const cache = createTileCache(storage);

  /** Stored data is returned at once. Unless it has `version`, it is also replaced in the background. */
  async function readThroughCache(name: string, path: string, mediaType: string, version?: number) {
    const stored = await cache.read(name);
    if (stored && stored.version === version) return stored.data;
    const download = downloadBytes(apiUrl + path, mediaType).then(async (data) => {
      await cache.write(name, { version: version ?? 0, data });
      return data;
    });
    if (!stored?.data.length) return download;
    download.catch(() => undefined);
    return stored.data;
  }

  return {
    getTileset: () =>
      readThroughCache(TILESET_ENTRY_NAME, '/tiles', 'application/json')
        .then(parseTileset)
        .catch(() => undefined),
    readTile: (path, tilesetVersion) =>
      readThroughCache(path.replaceAll('/', '-'), `/tiles/${path}.mvt`, VECTOR_TILE_TYPE, tilesetVersion),
  };
}
