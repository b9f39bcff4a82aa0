import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/startTestServer.ts';

const FIND_PATH = `/finds/${crypto.randomUUID()}`;
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
let server, token;

beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.signIn('walker@example.org'));
});
afterAll(() => server.close());

describe.each([
  ['that declares 300 MB', { 'Content-Length': 300_000_000 }, 100],
  ['of no declared length', {}, 1_100_000],
])('an unfinished body %s', (_description, lengthHeader, sentByteCount) => {
  it.concurrent.each([
    ['a Find', 'PUT', FIND_PATH, 'application/json', 'request_too_large'],
    ['a photo', 'POST', `${FIND_PATH}/photo`, MULTIPART_TYPE, 'photo_too_large'],
    ['an identification', 'POST', '/identify', MULTIPART_TYPE, 'photo_too_large'],
    ['no route', 'POST', '/absent', 'application/json', 'not_found'],
  ])('is refused and disconnected for %s', async (_name, method, path, contentType, expectedCode) => {
    const headers = { ...lengthHeader, 'Content-Type': contentType, Authorization: `Bearer ${token}` };
    const request = createRequest(server.url + path, { method, headers }).on('error', () => undefined);
    const closure = new Promise((resolve) => request.once('close', resolve));
    request.write(Buffer.alloc(sentByteCount, ' '));
    const [response] = await once(request, 'response');
    expect(await json(response)).toMatchObject({ error: { code: expectedCode } });
    await closure;
  });
});
