import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startFakeModelHub } from '../../../test/fakes/fakeModelHub.ts';
import { createLogger } from '../logger.ts';
import { ensureWeights } from './weightsDownload.ts';

const WEIGHTS = Array.from({ length: 30_000 }, (_, index) => index).join();
const PREFIX = 'text encoder'.repeat(10_000);
const SOURCE_FILE = `${PREFIX}${WEIGHTS}other tensors`;

function getRange({ req: request }) {
  return request.headers.range.match(/\d+/g).map(Number);
}

function sendRange(response) {
  const [start, end] = getRange(response);
  response.writeHead(206).end(SOURCE_FILE.slice(start, end + 1));
}

function waitForPartialFile({ path }, expectedSize) {
  return vi.waitFor(async () => expect((await stat(`${path}.partial`)).size).toBe(expectedSize), 30_000);
}

async function setUpDownload(sendResponse = sendRange) {
  const hub = await startFakeModelHub(sendResponse);
  const directory = await mkdtemp(join(tmpdir(), 'leafmark-weights-'));
  onTestFinished(() => {
    hub.close();
    return rm(directory, { recursive: true });
  });
  const logEntries = [];
  const download = {
    url: hub.url,
    startByte: PREFIX.length,
    sha256: createHash('sha256').update(WEIGHTS).digest('hex'),
    sizeBytes: WEIGHTS.length,
    path: join(directory, 'model.safetensors'),
    logger: createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
    signal: new AbortController().signal,
  };
  return { hub, directory, download, logEntries };
}

test('downloads the weights once, with progress', async () => {
  const { hub, download, logEntries } = await setUpDownload();
  await ensureWeights(download);
  await ensureWeights(download);
  expect(await readFile(download.path, 'utf8')).toBe(WEIGHTS);
  expect(hub.requestPaths).toHaveLength(1);
  expect(logEntries).toContainEqual(expect.objectContaining({ percent: 100 }));
});

test('replaces a corrupt file', async () => {
  const { download } = await setUpDownload();
  await writeFile(download.path, WEIGHTS.slice(1));
  await ensureWeights(download);
  expect(await readFile(download.path, 'utf8')).toBe(WEIGHTS);
});

test('resumes after a dropped connection', async () => {
  const sendResponse = vi.fn(sendRange).mockImplementationOnce(async (response) => {
    response.writeHead(206).write(WEIGHTS.slice(0, 1000));
    await waitForPartialFile(download, 1000);
    response.destroy();
  });
  const { directory, download } = await setUpDownload(sendResponse);
  await ensureWeights(download);
  expect(getRange(sendResponse.mock.lastCall[0])[0]).toBe(PREFIX.length + 1000);
  expect(await readFile(download.path, 'utf8')).toBe(WEIGHTS);
  expect(await readdir(directory)).toEqual(['model.safetensors']);
});

test.each([
  ['honours Range', sendRange],
  ['sends the whole file', (response) => response.end(SOURCE_FILE)],
])('resumes after a restart, from a server that %s', async (_title, sendRest) => {
  const sendResponse = vi
    .fn(sendRest)
    .mockImplementationOnce((response) => response.writeHead(206).write(WEIGHTS.slice(0, 1000)));
  const { directory, download } = await setUpDownload(sendResponse);
  const shutdown = new AbortController();
  const interrupted = ensureWeights({ ...download, signal: shutdown.signal });
  await waitForPartialFile(download, 1000);
  shutdown.abort();
  await expect(interrupted).rejects.toMatchObject({ name: 'AbortError' });

  await writeFile(`${download.path}.left-by-1.0.0.partial`, 'stale');
  await ensureWeights(download);
  expect(getRange(sendResponse.mock.lastCall[0])[0]).toBe(PREFIX.length + 1000);
  expect(await readFile(download.path, 'utf8')).toBe(WEIGHTS);
  expect(await readdir(directory)).toEqual(['model.safetensors']);
});

test('starts again after finding that a partial file was corrupt', async () => {
  const { download } = await setUpDownload();
  await writeFile(`${download.path}.partial`, 'corrupt');
  await expect(ensureWeights(download)).rejects.toThrow('SHA-256');
  await ensureWeights(download);
  expect(await readFile(download.path, 'utf8')).toBe(WEIGHTS);
});

test.each([
  ['another digest', (response) => response.writeHead(206).end('other weights'), /SHA-256/],
  ['an error status', (response) => response.writeHead(403).end(), /status 403/],
  ['a connection that delivers nothing', (response) => response.destroy(), /fetch failed/],
])('leaves no file after %s', async (_title, sendResponse, expectedMessage) => {
  const { directory, download } = await setUpDownload(sendResponse);
  await expect(ensureWeights(download)).rejects.toThrow(expectedMessage);
  expect(await readdir(directory)).toEqual([]);
});
