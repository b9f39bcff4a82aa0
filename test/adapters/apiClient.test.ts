import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../mobile/services/apiClient.ts';
import { isRefusal, isUnauthorized } from '../../mobile/services/apiError.ts';

const PHOTO = new Blob(['photo']);

async function startServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, api: createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`) };
}

it('times out after 15 s when the reply stalls', async () => {
  const { server, api } = await startServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('{');
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const reply = api.identify(PHOTO);
  await once(server, 'request');
  vi.advanceTimersByTime(15_000);
  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
});

it("takes a captive portal's page for neither a confirmation nor a refusal", async () => {
  const { api } = await startServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>');
  });
  await expect(api.deleteAccount('token')).rejects.toMatchObject({ code: 'invalid_reply' });
  await expect(api.downloadPhoto('token', 'id')).rejects.toMatchObject({ code: 'invalid_reply' });
  expect(await api.identify(PHOTO).catch(isRefusal)).toBe(false);
});

it.each([401, 403, 404])(
  "takes a proxy's %i page for neither a refusal nor an ended session",
  async (status) => {
    const { api } = await startServer((_request, response) => {
      response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Blocked</h1>');
    });
    const error = await api.identify(PHOTO).catch((reason: unknown) => reason);
    expect([isRefusal(error), isUnauthorized(error)]).toEqual([false, false]);
  },
);

it('reads the code and Retry-After of an error reply', async () => {
  const { api } = await startServer((_request, response) => {
    response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '7' });
    response.end(JSON.stringify({ error: { code: 'server_busy', message: 'Busy' } }));
  });
  await expect(api.identify(PHOTO)).rejects.toMatchObject({
    code: 'server_busy',
    status: 503,
    retryAfterMs: 7000,
  });
});

it('reports a dropped connection as a network error', async () => {
  const { api } = await startServer((request) => request.socket.destroy());
  await expect(api.requestCode('first@example.com')).rejects.toMatchObject({ code: 'network' });
});
