import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { isLowConfidence, MAX_CANDIDATES } from '@leafmark/domain/recognition';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startFakeModelHub } from '../../../test/fakes/fakeModelHub.ts';
import { createNoiseImage } from '../../../test/support/apiRequests.ts';
import { renderSyntheticPhoto } from '../../../tools/synthetic/photo.ts';
import { createLogger } from '../logger.ts';
import { MODELS } from './models.ts';
import { createOnnxRecognizer } from './onnxRecognizer.ts';
import { PhotoDecodeError } from './recognizer.ts';

const SPECIES_IDS = SPECIES.map(({ id }) => id);
/** Training uses seed 1. */
const UNSEEN_SEED = 99;
const POLL_OPTIONS = { timeout: 30_000 };
const logger = createLogger('silent');

async function renderLeafPhoto(speciesId) {
  return (await renderSyntheticPhoto(getSpecies(speciesId), UNSEEN_SEED, 0)).jpeg;
}

function drawScene(background, shapes = '') {
  const svg = `<svg width="400" height="400"><rect width="400" height="400" fill="${background}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

test('the models score exactly the species of the catalogue', () => {
  for (const { speciesIds } of MODELS) expect(speciesIds).toEqual(SPECIES_IDS.toSorted());
});

test('the built-in model compresses to at most 25 MB', async () => {
  const files = MODELS[0].graphFiles.map((name) =>
    readFile(new URL(`../../models/built-in/${name}`, import.meta.url)),
  );
  expect(gzipSync(Buffer.concat(await Promise.all(files))).length).toBeLessThanOrEqual(25_000_000);
});

describe('the built-in model', () => {
  let recognizer;
  beforeAll(async () => {
    recognizer = await createOnnxRecognizer({ logger, builtInOnly: true });
  });
  afterAll(() => recognizer.close());

  test.each(['crataegus-monogyna', 'ilex-aquifolium', 'sorbus-aucuparia', 'taxus-baccata'])(
    'ranks %s among the candidates for its leaf',
    async (speciesId) => {
      const { candidates } = await recognizer.identify(await renderLeafPhoto(speciesId), SPECIES_IDS);
      const scores = candidates.map(({ score }) => score);
      expect(candidates).toHaveLength(MAX_CANDIDATES);
      expect(candidates).toContainEqual({ speciesId, score: expect.any(Number) });
      expect(scores).toEqual(scores.toSorted((first, second) => second - first));
    },
  );

  test('gives each of several concurrent requests its own answer', async () => {
    const expectedIds = ['ginkgo-biloba', 'liriodendron-tulipifera', 'acer-palmatum'];
    const photos = await Promise.all(expectedIds.map(renderLeafPhoto));
    const answers = await Promise.all(
      photos.map(async (photo) => (await recognizer.identify(photo, SPECIES_IDS)).candidates),
    );
    expect(answers.map(([best]) => best.speciesId)).toEqual(expectedIds);
    expect(answers.some(isLowConfidence)).toBe(false);
  });

  test('returns only the requested species, without inflating their scores', async () => {
    const photo = await renderLeafPhoto('ginkgo-biloba');
    const { candidates } = await recognizer.identify(photo, ['picea-abies', 'not-a-species']);
    expect(candidates.map(({ speciesId }) => speciesId)).toEqual(['picea-abies']);
    expect(isLowConfidence(candidates)).toBe(true);
  });

  test.each([
    ['blank paper', drawScene('#f4f2ec')],
    ['a black frame', drawScene('black')],
    ['a green wall', drawScene('#3c7a35')],
    ['noise', createNoiseImage(400, 300)],
    [
      'a green mug',
      drawScene(
        'white',
        '<rect x="90" y="110" width="160" height="190" rx="22" fill="green"/><ellipse cx="170" cy="118" rx="80" ry="20" fill="#421"/><path d="M250 150c90 0 90 110 0 110" fill="none" stroke="green" stroke-width="20"/>',
      ),
    ],
  ])('finds no plant in %s', async (_title, image) => {
    const { candidates, subject } = await recognizer.identify(await image.jpeg().toBuffer(), SPECIES_IDS);
    expect(subject).toBe('none');
    expect(isLowConfidence(candidates)).toBe(true);
  });

  test('rejects a truncated JPEG and answers the next request', async () => {
    const photo = await renderLeafPhoto('ginkgo-biloba');
    const truncated = photo.subarray(0, photo.length / 2);
    await expect(recognizer.identify(truncated, SPECIES_IDS)).rejects.toThrow(PhotoDecodeError);
    expect((await recognizer.identify(photo, SPECIES_IDS)).candidates).toHaveLength(MAX_CANDIDATES);
  });

  test.skipIf(process.platform === 'win32')('restarts a worker that has crashed', async () => {
    const photo = await renderLeafPhoto('ginkgo-biloba');
    const workerId = Number(execFileSync('pgrep', ['-P', String(process.pid), '-f', 'inferenceWorker']));
    process.kill(workerId, 'SIGKILL');
    await expect
      .poll(() => recognizer.identify(photo, SPECIES_IDS), POLL_OPTIONS)
      .toHaveProperty('candidates.length', MAX_CANDIDATES);
  });
});

describe('while the large weights are unavailable', () => {
  async function startRecognizer(sendResponse) {
    const hub = await startFakeModelHub(sendResponse);
    const modelDirectory = await mkdtemp(join(tmpdir(), 'leafmark-models-'));
    const recognizer = await createOnnxRecognizer({ logger, modelDirectory, hubUrl: hub.url });
    onTestFinished(async () => {
      await recognizer.close();
      hub.close();
      await rm(modelDirectory, { recursive: true });
    });
    return { hub, recognizer };
  }

  test('the built-in model answers and the download is retried', async () => {
    const { hub, recognizer } = await startRecognizer((response) => response.destroy());
    await expect.poll(() => hub.requestPaths.length, POLL_OPTIONS).toBeGreaterThan(2);
    for (const path of hub.requestPaths) expect(path).toMatch(/\/resolve\/\w{40}\/model\.safetensors$/);
    expect(recognizer.getModelName()).toBe('built-in');
    const {
      candidates: [best],
    } = await recognizer.identify(await renderLeafPhoto('ginkgo-biloba'), SPECIES_IDS);
    expect(best.speciesId).toBe('ginkgo-biloba');
  });

  test('closing cancels a stalled download', async () => {
    const responses = [];
    const { recognizer } = await startRecognizer((response) => {
      responses.push(response);
      response.writeHead(206).write('weights');
    });
    await expect.poll(() => responses, POLL_OPTIONS).toHaveLength(2);
    await recognizer.close();
    await expect.poll(() => responses.map(({ destroyed }) => destroyed), POLL_OPTIONS).toEqual([true, true]);
  });
});
