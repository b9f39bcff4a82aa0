import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readError } from '../../../test/support/apiRequests.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

const HASH = '0123456789abcdef'.repeat(2);
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const IMAGE_PATH = `/assets/assets/logo.${HASH}@2x.png`;
const FILES = {
  '/index.html': '<title>Leafmark</title>',
  '/service-worker.js': '// worker',
  [BUNDLE_PATH]: 'console.log(1);'.repeat(500),
  [IMAGE_PATH]: 'image',
};
let webDirectory: string;
let server: TestServer;

beforeAll(async () => {
  // The leading dot checks that a checkout under a hidden directory is still served.
  webDirectory = await mkdtemp(join(tmpdir(), '.leafmark-web-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(webDirectory + path), { recursive: true });
    await writeFile(webDirectory + path, content);
  }
  await writeFile(`${webDirectory}${BUNDLE_PATH}.br`, brotliCompressSync(FILES[BUNDLE_PATH]));
  server = await startTestServer({ webDirectory });
});
afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});

describe('web export', () => {
  it.each(['/', '/guide', '/species/quercus-robur?part=bark'])('serves index.html for %s', async (path) => {
    expect(await (await server.sendRequest('GET', path)).text()).toBe(FILES['/index.html']);
  });

  it.each([
    ['/', 'no-cache'],
    ['/guide', 'no-cache'],
    ['/service-worker.js', 'no-cache'],
    [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
    [IMAGE_PATH, 'public, max-age=31536000, immutable'],
    ['/finds', 'no-store'],
  ])('serves %s with Cache-Control %s', async (path, expectedHeader) => {
    expect((await server.sendRequest('GET', path)).headers.get('Cache-Control')).toBe(expectedHeader);
  });

  it.each(['gzip', 'br'])('compresses bundles with %s', async (encoding) => {
    const response = await server.sendRequest('GET', BUNDLE_PATH, {
      headers: { 'Accept-Encoding': encoding },
    });
    expect(response.headers.get('Content-Encoding')).toBe(encoding);
    expect(await response.text()).toBe(FILES[BUNDLE_PATH]);
  });

  it.each([
    ['GET', '/missing.js'],
    ['GET', '/assets/missing'],
    ['POST', '/guide'],
  ])('answers %s %s with 404', async (method, path) => {
    expect(await readError(await server.sendRequest(method, path))).toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('answers a malformed URL escape with 400', async () => {
    expect((await server.sendRequest('GET', '/species/%E0%A4')).status).toBe(400);
  });

  it('allows no outside host but eol.org and does not force https', async () => {
    const { headers } = await server.sendRequest('GET', '/');
    const policy = headers.get('Content-Security-Policy') ?? '';
    expect(policy).toContain("default-src 'self'");
    expect(new Set(policy.match(/https?:[^ ;]*/g))).toEqual(
      new Set(['https://eol.org', 'https://*.eol.org']),
    );
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers.has('Strict-Transport-Security')).toBe(false);
  });
});
