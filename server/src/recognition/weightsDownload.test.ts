import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startFakeModelHub } from '../../../test/fakes/fakeModelHub.ts';
import { createLogger } from '../logger.ts';
import { ensureWeights } from './weightsDownload.ts';

const WEIGHTS = 'weights'.repeat(100);

async function setUpDownload(sendResponse = (response) => response.end(WEIGHTS)) {
  const hub = await startFakeModelHub(sendResponse);
  const directory = await mkdtemp(join(tmpdir(), 'leafmark-weights-'));
  onTestFinished(() => {
    hub.close();
    return rm(directory, { recursive: true });
  });
  const logEntries = [];
  const download = {
    url: hub.url,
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

test.each([
  ['another digest', (response) => response.end('other weights'), /SHA-256/],
  ['an error status', (response) => response.writeHead(403).end(), /status 403/],
  ['a dropped connection', (response) => response.write('wei', () => response.destroy()), /terminated/],
])('leaves no file after %s', async (_title, sendResponse, expectedMessage) => {
  const { directory, download } = await setUpDownload(sendResponse);
  await expect(ensureWeights(download)).rejects.toThrow(expectedMessage);
  expect(await readdir(directory)).toEqual([]);
});
