import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createSignedInClient } from '../../../test/support/apiRequests.ts';
import { startTestServer } from '../../../test/support/startTestServer.ts';
import { createTestDatabase } from '../../../test/support/testDatabase.ts';

/** Relays to PostgreSQL. At the first query with `triggerText`, all open connections go silent but stay open. */
async function startFailoverProxy(databaseUrl, triggerText) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let silentSockets;

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('error', () => undefined);
    source.on('close', () => silentSockets?.has(source) || destination.destroy());
    source.on('data', (chunk) => {
      if (chunk.includes(triggerText)) silentSockets ??= new Set(sockets);
      if (!silentSockets?.has(source)) destination.write(chunk);
    });
  }

  const proxy = createServer((socket) => {
    const upstream = connect(target);
    forwardData(socket, upstream);
    forwardData(upstream, socket);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
    close() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

it('recovers when every connection goes silent, one of them holding a lock', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const proxy = await startFailoverProxy(database.url, 'delete from "finds"');
  onTestFinished(proxy.close);
  const server = await startTestServer({ database, environment: { DATABASE_URL: proxy.url } });
  onTestFinished(server.close);
  const client = await createSignedInClient(server);
  const [{ id }] = await Promise.all(Array.from({ length: 30 }, () => client.saveFind()));

  const deleteFind = async () => (await client.sendRequest('DELETE', `/finds/${id}`)).status;
  expect(await Promise.all(Array.from({ length: 30 }, deleteFind))).toContain(500);
  await expect.poll(deleteFind, { timeout: 30_000, interval: 500 }).toBe(204);
  expect(server.logLines.join()).toContain('query got no reply');
}, 90_000);
