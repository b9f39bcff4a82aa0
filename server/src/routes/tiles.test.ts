import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';
import { STREET_TILE, TILE_BOUNDS, writeTileArchive } from '../../../test/support/writeTileArchive.ts';
import { openTileArchive } from '../tiles/openTileArchive.ts';

let directory: string;
let server: TestServer;

beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-tiles-'));
  const archivePath = path.join(directory, 'map.pmtiles');
  await writeTileArchive(archivePath);
  server = await startTestServer({ environment: { MAP_TILES_FILE: archivePath } });
});
afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

it('describes the archive and serves its tiles without a token', async () => {
  const tileset = await (await server.sendRequest('GET', '/tiles')).json();
  expect(tileset).toEqual({ version: expect.any(Number), maxZoom: 14, bounds: TILE_BOUNDS });

  const response = await server.sendRequest('GET', '/tiles/14/8178/5450.mvt');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(STREET_TILE));
});

it.each([
  ['14/8178/5450', 200],
  ['15/0/0', 204],
  ['2/4/0', 400],
  ['40/0/0', 400],
  ['14/x/0', 400],
])('answers tile %s with %i and logs nothing', async (tile, expectedStatus) => {
  expect((await server.sendRequest('GET', `/tiles/${tile}.mvt`)).status).toBe(expectedStatus);
  await server.sendRequest('GET', '/finds');
  await expect.poll(() => server.logLines.join()).toContain('/finds');
  expect(server.logLines.join()).not.toContain('tiles');
});

it('reports no tileset without MAP_TILES_FILE', async () => {
  const plainServer = await startTestServer();
  onTestFinished(() => plainServer.close());
  expect((await plainServer.sendRequest('GET', '/tiles')).status).toBe(204);
  expect((await plainServer.sendRequest('GET', '/tiles/0/0/0.mvt')).status).toBe(404);
});

it.each([
  ['absent', async () => {}, /MAP_TILES_FILE: .*no such file/],
  ['text', (file) => writeFile(file, 'SQLite format 3'.repeat(20)), /MAP_TILES_FILE: .*PMTiles/],
  ['raster', (file) => writeTileArchive(file, { tileType: 2 }), /vector tiles/],
  ['other-schema', (file) => writeTileArchive(file, { layerId: 'roads' }), /OpenMapTiles schema/],
])('names the fault of a file that is %s', async (name, writeArchive, expectedMessage) => {
  const archivePath = path.join(directory, name);
  await writeArchive(archivePath);
  await expect(openTileArchive(archivePath)).rejects.toThrow(expectedMessage);
});
