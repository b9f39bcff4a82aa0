import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import vtPbf from 'vt-pbf';

const HEADER_LENGTH = 127;
const MAX_ZOOM = 14;
const TILE_COUNT = (4 ** (MAX_ZOOM + 1) - 1) / 3;
export const TILE_BOUNDS = { south: 51.4, west: -0.4, north: 51.6, east: 0 };

const streets = Array.from({ length: 32 }, (_, index) => ({
  type: 2,
  // prettier-ignore
  geometry: [[[0, index * 128], [4096, index * 128]]],
  tags: { class: 'minor', 'name:latin': `Street ${index}` },
}));

/** Parallel east-west streets, about 50 m apart at zoom 14. */
export const STREET_TILE: Uint8Array = vtPbf.fromGeojsonVt({
  transportation: { features: streets },
  transportation_name: { features: streets },
});

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** Writes a PMTiles version 3 archive whose one directory entry gives `STREET_TILE` for every tile. */
export async function writeTileArchive(path: string, { layerId = 'transportation', tileType = 1 } = {}) {
  const tile = gzipSync(STREET_TILE);
  const sections = [
    // Entry count, tile id, run length, byte length, offset + 1.
    gzipSync(Buffer.from([1, 0, TILE_COUNT, tile.length, 1].flatMap(encodeVarint))),
    gzipSync(JSON.stringify({ vector_layers: [{ id: layerId }] })),
    Buffer.alloc(0),
    tile,
  ];
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  let offset = HEADER_LENGTH;
  for (const [index, { length }] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(length, 16 + index * 16);
    offset += length;
  }
  // Clustered, gzipped directories, gzipped tiles, tile type, zoom range.
  header.set([1, 2, 2, tileType, 0, MAX_ZOOM], 96);
  const { west, south, east, north } = TILE_BOUNDS;
  for (const [index, degrees] of [west, south, east, north].entries())
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4);
  await writeFile(path, Buffer.concat([header, ...sections]));
}
