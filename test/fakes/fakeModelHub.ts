import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export async function startFakeModelHub(sendResponse: (response: ServerResponse) => void) {
  const requestPaths: (string | undefined)[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestPaths,
    close: () => server.close().closeAllConnections(),
  };
}
