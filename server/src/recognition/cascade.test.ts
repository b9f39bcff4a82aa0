import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../logger.ts';
import { createCascade } from './cascade.ts';
import { createInferenceQueue } from './inferenceQueue.ts';
import { TARGET_RESPONSE_MS } from './loadShedding.ts';

const APP_TIMEOUT_MS = 15_000;
const SPECIES_IDS = ['quercus-robur'];

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance', 'setTimeout'] }));
afterEach(() => void vi.useRealTimers());

function createFakeProcess(name, durationMs, skipScore) {
  const modelProcess = {
    model: { name, version: name, speciesIds: SPECIES_IDS, skipScore },
    outputs: { scores: { data: [0.5] } },
    durationMs,
    isReady: () => true,
    waitUntilReady: async () => undefined,
    runModel: vi.fn(
      () => new Promise((resolve) => setTimeout(resolve, modelProcess.durationMs, modelProcess.outputs)),
    ),
  };
  return modelProcess;
}

function setUpCascade() {
  const builtIn = createFakeProcess('built-in', 300);
  const medium = createFakeProcess('medium', 700);
  const large = createFakeProcess('large', 2500, 0.9);
  const cascade = createCascade([builtIn, medium, large], createLogger('silent'));
  const queue = createInferenceQueue();

  async function sendRequest(signal) {
    const startTime = performance.now();
    const reply = await queue.runTask((getLoad) =>
      cascade.identify({ speciesIds: SPECIES_IDS, getLoad, signal }),
    );
    return { ...reply, durationMs: performance.now() - startTime };
  }

  async function sendRequests(count, signal) {
    const replies = Promise.all(Array.from({ length: count }, () => sendRequest(signal)));
    return (await Promise.all([replies, vi.runAllTimersAsync()]))[0];
  }
  return { builtIn, medium, large, sendRequests };
}

test('answers a single request from the last model, which receives the earlier outputs', async () => {
  const { builtIn, large, sendRequests } = setUpCascade();
  builtIn.outputs.subjectScores = { data: [0, 1] };
  large.outputs.scores.data = [0.75];
  expect(await sendRequests(1)).toMatchObject([
    { modelVersion: 'large', subject: 'foliage', candidates: [{ score: 0.75 }] },
  ]);
  expect(large.runModel.mock.lastCall[0].inputs.subjectScores).toBe(builtIn.outputs.subjectScores);
});

test.each([
  ['a species', { scores: { data: [0.95] } }],
  ['no plant', { scores: { data: [0.01] }, subjectScores: { data: [0, 0, 0, 0, 0, 0, 0.01, 0.99] } }],
])('skips the large model when the medium one is sure of %s', async (_title, outputs) => {
  const { medium, large, sendRequests } = setUpCascade();
  medium.outputs = outputs;
  expect(await sendRequests(1)).toMatchObject([{ modelVersion: 'large' }]);
  expect(large.runModel).not.toHaveBeenCalled();
});

test.each([0, 1])('answers 30 simultaneous requests in time after %i earlier ones', async (earlierCount) => {
  const { sendRequests } = setUpCascade();
  await sendRequests(earlierCount);
  const replies = await sendRequests(30);
  expect(replies.every(({ candidates }) => candidates.length > 0)).toBe(true);
  expect(replies.at(-1).durationMs).toBeLessThan(APP_TIMEOUT_MS);
});

test('sheds only the large model in a small burst', async () => {
  const { sendRequests } = setUpCascade();
  await sendRequests(1);
  const replies = await sendRequests(8);
  expect(new Set(replies.map(({ modelVersion }) => modelVersion))).toEqual(new Set(['medium']));
  expect(replies.at(-1).durationMs).toBeLessThanOrEqual(TARGET_RESPONSE_MS);
});

test('keeps using the large model when idle, after one very slow run', async () => {
  const { large, sendRequests } = setUpCascade();
  large.durationMs = 60_000;
  await sendRequests(1);
  expect(await sendRequests(1)).toMatchObject([{ modelVersion: 'large' }]);
});

test('answers from the medium model when the large one fails', async () => {
  const { large, sendRequests } = setUpCascade();
  large.runModel.mockRejectedValueOnce(new Error('worker exited'));
  expect(await sendRequests(1)).toMatchObject([{ modelVersion: 'medium' }]);
});

test('runs no model whose predecessor is not loaded', async () => {
  const { medium, large, sendRequests } = setUpCascade();
  medium.isReady = () => false;
  expect(await sendRequests(1)).toMatchObject([{ modelVersion: 'built-in' }]);
  expect(large.runModel).not.toHaveBeenCalled();
});

test('starts no further model for a client that has disconnected', async () => {
  const { medium, sendRequests } = setUpCascade();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 100);
  await expect(sendRequests(1, controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
  expect(medium.runModel).not.toHaveBeenCalled();
});
