import { once } from 'node:events';
import { createServer } from 'node:http';
import { VECTOR_TILE_TYPE } from '@leafmark/domain/api';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMapTiles } from '../../mobile/services/mapTiles/createMapTiles.ts';
import { createTileCache, MAX_CACHE_BYTES } from '../../mobile/services/mapTiles/tileCache.ts';

function createMemoryStorage() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    read: async (name) => files.get(name),
    write: vi.fn((name, bytes) => void files.set(name, bytes)),
    remove: (name) => void files.delete(name),
    list: async () =>
      [...files].map(([name, bytes], index) => ({ name, size: bytes.length, lastModified: index })),
    clear: () => files.clear(),
  };
}

async function startTileServer() {
  const reply = { status: 200, type: VECTOR_TILE_TYPE, body: 'first', requestCount: 0 };
  const server = createServer((_request, response) => {
    reply.requestCount += 1;
    response.writeHead(reply.status, { 'Content-Type': reply.type }).end(reply.body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const storage = createMemoryStorage();
  const mapTiles = createMapTiles(`http://127.0.0.1:${server.address().port}`, storage);
  const readText = async (version = 1) => Buffer.from(await mapTiles.readTile('14/1/2', version)).toString();
  return { reply, storage, mapTiles, readText };
}

it('downloads a tile once, and keeps showing it until a newer version has arrived', async () => {
  const { reply, readText } = await startTileServer();
  expect([await readText(), await readText(), reply.requestCount]).toEqual(['first', 'first', 1]);

  Object.assign(reply, { status: 503, body: 'second' });
  expect(await readText(2)).toBe('first');
  reply.status = 200;
  await expect.poll(() => readText(2), { timeout: 20_000 }).toBe('second');
});

it("does not store a captive portal's page", async () => {
  const { reply, storage, mapTiles, readText } = await startTileServer();
  reply.type = 'text/html';
  await expect(readText()).rejects.toThrow(VECTOR_TILE_TYPE);
  expect(await mapTiles.getTileset()).toBeUndefined();
  expect(storage.files.size).toBe(0);
});

it('replaces a truncated entry, and works when the storage is full', async () => {
  const { storage, readText } = await startTileServer();
  await readText();
  storage.files.set('14-1-2', storage.files.get('14-1-2').slice(0, -1));
  storage.write.mockRejectedValue(new Error('Storage is full'));
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect(await readText()).toBe('first');
});

it('evicts the oldest tiles to stay within its size', async () => {
  const storage = createMemoryStorage();
  const cache = createTileCache(storage);
  for (let index = 0; index < 200; index++) {
    await cache.write(String(index), { version: 1, data: new Uint8Array(400_000) });
    expect(storage.files.size * 400_000).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  }
  expect(['0', '100', '199'].map((name) => storage.files.has(name))).toEqual([false, true, true]);
});
