// The first run downloads 1.6 GB of weights from their publishers, into a directory outside the clone.
import { execFileSync } from 'node:child_process';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createPlainImage } from '../../../test/support/apiRequests.ts';
import { renderSyntheticPhoto } from '../../../tools/synthetic/photo.ts';
import { createLogger } from '../logger.ts';
import { MODELS } from './models.ts';
import { createOnnxRecognizer } from './onnxRecognizer.ts';

const [BUILT_IN, MEDIUM, LARGE] = MODELS;
const SPECIES_IDS = SPECIES.map(({ id }) => id);
const LOAD_TIMEOUT_MS = 20 * 60_000;
/** Training uses seed 1. */
const UNSEEN_SEED = 99;
const PHOTO_INDEXES = { leaf: 0, foliage: 1, fruit: 3, flower: 5, twig: 9, bark: 10 };

let recognizer;
let replyBeforeSwap;

async function renderPhoto(speciesId, subject) {
  return (await renderSyntheticPhoto(getSpecies(speciesId), UNSEEN_SEED, PHOTO_INDEXES[subject])).jpeg;
}

function waitForModel(name) {
  return vi.waitUntil(() => recognizer.getModelName() === name, LOAD_TIMEOUT_MS);
}

beforeAll(async () => {
  const photo = await renderPhoto('ginkgo-biloba', 'leaf');
  recognizer = await createOnnxRecognizer({
    logger: createLogger('warn'),
    modelDirectory: process.env.MODEL_DIRECTORY || join(homedir(), '.cache/leafmark/models'),
    threadCount: 1,
  });
  replyBeforeSwap = await recognizer.identify(photo, SPECIES_IDS);
  await waitForModel('large');
}, LOAD_TIMEOUT_MS);
afterAll(() => recognizer.close());

test('a faster model answers while the large one loads', () => {
  expect(replyBeforeSwap.modelVersion).toBeOneOf([BUILT_IN.version, MEDIUM.version]);
  expect(replyBeforeSwap.candidates[0].speciesId).toBe('ginkgo-biloba');
});

test.each([
  ['crataegus-monogyna', 'leaf'],
  ['ilex-aquifolium', 'foliage'],
  ['laburnum-anagyroides', 'flower'],
  ['sorbus-aucuparia', 'fruit'],
  ['fraxinus-excelsior', 'twig'],
  ['betula-pendula', 'bark'],
])('the large model recognizes %s by its %s', async (speciesId, subject) => {
  const reply = await recognizer.identify(await renderPhoto(speciesId, subject), SPECIES_IDS);
  expect(reply).toMatchObject({ modelVersion: LARGE.version, subject });
  expect(reply.candidates.map((candidate) => candidate.speciesId)).toContain(speciesId);
  const plantScore = Object.values(reply.scores).reduce((sum, score) => sum + score, reply.outsideScore);
  expect(plantScore).toBeGreaterThan(0.8);
  expect(plantScore).toBeLessThan(1.001);
});

test('the large model finds no plant in a blank photo', async () => {
  const reply = await recognizer.identify(await createPlainImage(400, 300).jpeg().toBuffer(), SPECIES_IDS);
  expect(reply).toMatchObject({ modelVersion: LARGE.version, subject: 'none' });
  expect(reply.candidates[0].score).toBeLessThan(0.05);
});

test.skipIf(process.platform === 'win32')(
  'the medium model answers while a crashed large one reloads',
  { timeout: LOAD_TIMEOUT_MS },
  async () => {
    const photo = await renderPhoto('quercus-robur', 'bark');
    const largeReply = await recognizer.identify(photo, SPECIES_IDS);
    process.kill(Number(execFileSync('pgrep', ['-P', String(process.pid), '-f', LARGE.version])), 'SIGKILL');
    const mediumReply = await recognizer.identify(photo, SPECIES_IDS);
    expect(mediumReply.modelVersion).toBe(MEDIUM.version);
    expect(mediumReply.scores).not.toEqual(largeReply.scores);
    await waitForModel('large');
    expect(await recognizer.identify(photo, SPECIES_IDS)).toEqual(largeReply);
  },
);
