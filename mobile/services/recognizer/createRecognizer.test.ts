import { createFakeStoreServices } from '../../../test/fakes/storeServices';
import { createRecognizer, MAX_CONSECUTIVE_FAILURES, SILENCE_TIMEOUT_MS } from './createRecognizer';
import { RecognizerError } from './types';

const createReply = (speciesId) => ({ candidates: [{ speciesId, score: 0.9 }] });

function createHarness() {
  const services = createFakeStoreServices();
  const runtimes = [];
  const recognizer = createRecognizer((emit) => {
    runtimes.push({ emit, sendPhoto: jest.fn(), stop: jest.fn() });
    return runtimes.at(-1);
  }, services);
  const emit = (message) => runtimes.at(-1).emit(message);
  return { ...services, recognizer, runtimes, emit };
}

it('loads once, on request, and reports each status', async () => {
  const { recognizer, runtimes, emit, clock } = createHarness();
  const statuses = [recognizer.getStatus()];
  recognizer.subscribe(() => statuses.push(recognizer.getStatus()));
  expect(runtimes).toHaveLength(0);

  recognizer.startLoading();
  recognizer.startLoading();
  emit({ type: 'ready' });
  emit({ type: 'readyOffline' });
  await clock.advance(2 * SILENCE_TIMEOUT_MS);
  expect(runtimes).toHaveLength(1);
  expect(statuses).toEqual(['loading', 'ready', 'readyOffline']);
});

it('holds photos until the model is ready, then sends one at a time, past an unreadable one', async () => {
  const { recognizer, runtimes, emit } = createHarness();
  const results = Promise.allSettled(['oak', 'corrupt', 'yew'].map(recognizer.identify));
  expect(runtimes[0].sendPhoto).not.toHaveBeenCalled();
  emit({ type: 'ready' });
  expect(runtimes[0].sendPhoto.mock.calls).toEqual([['oak']]);

  emit({ type: 'reply', reply: createReply('quercus-robur') });
  emit({ type: 'photoError', reason: 'not a JPEG' });
  emit({ type: 'reply', reply: createReply('taxus-baccata') });
  expect(runtimes[0].sendPhoto.mock.calls.flat()).toEqual(['oak', 'corrupt', 'yew']);
  expect(await results).toMatchObject([
    { value: createReply('quercus-robur') },
    { reason: expect.any(RecognizerError) },
    { value: createReply('taxus-baccata') },
  ]);
});

it('keeps a slow download alive, replaces a silent runtime and ignores its late reply', async () => {
  const { recognizer, runtimes, emit, clock } = createHarness();
  const firstResult = recognizer.identify('oak').catch((error) => error);
  for (const type of ['loadProgress', 'loadProgress', 'ready']) {
    await clock.advance(SILENCE_TIMEOUT_MS - 1);
    emit({ type });
  }
  expect(recognizer.getStatus()).toBe('ready');
  await clock.advance(SILENCE_TIMEOUT_MS);
  expect(await firstResult).toBeInstanceOf(RecognizerError);
  expect([recognizer.getStatus(), runtimes[0].stop.mock.calls.length]).toEqual(['unavailable', 1]);

  const secondResult = recognizer.identify('yew');
  emit({ type: 'ready' });
  runtimes[0].emit({ type: 'reply', reply: createReply('quercus-robur') });
  emit({ type: 'reply', reply: createReply('taxus-baccata') });
  expect(await secondResult).toEqual(createReply('taxus-baccata'));
});

it('stops restarting on a device where the runtime keeps failing', async () => {
  const { recognizer, runtimes, emit } = createHarness();
  for (let attempt = 0; attempt <= MAX_CONSECUTIVE_FAILURES; attempt++) {
    const result = recognizer.identify('oak');
    emit({ type: 'failure', reason: 'out of memory' });
    await expect(result).rejects.toBeInstanceOf(RecognizerError);
  }
  expect([runtimes.length, recognizer.getStatus()]).toEqual([MAX_CONSECUTIVE_FAILURES, 'unavailable']);
});

it('always retries a failed download on reconnection, and an idle kill in the foreground', () => {
  const { recognizer, emit, connectivity } = createHarness();
  recognizer.startLoading();
  for (let attempt = 0; attempt <= MAX_CONSECUTIVE_FAILURES; attempt++) {
    emit({ type: 'failure', reason: 'offline', isTransient: true });
    connectivity.reportOnline(true);
    expect(recognizer.getStatus()).toBe('loading');
    emit({ type: 'ready' });
    emit({ type: 'failure', reason: 'terminated' });
    connectivity.emitForeground();
    expect(recognizer.getStatus()).toBe('loading');
  }
});

it('rejects when the runtime cannot be created', async () => {
  const recognizer = createRecognizer(() => {
    throw new Error('Workers are disabled');
  }, createFakeStoreServices());
  await expect(recognizer.identify('oak')).rejects.toBeInstanceOf(RecognizerError);
  expect(recognizer.getStatus()).toBe('unavailable');
});
