import { expect, it } from 'vitest';
import {
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import {
  captureFind,
  confirmSpecies,
  deleteFind,
  markUnidentified,
  retryRecognition,
  selectRecognitionStatus,
} from '..';

const getStatus = (app: TestApp, findId: string) => selectRecognitionStatus(app.getState(), findId);

it('sends a capture at once and stores normalized candidates, leaving the Find pending', async () => {
  const app = await launchApp();
  app.server.candidates = [
    { speciesId: 'quercus-petraea', score: 0.2 },
    { speciesId: 'unknown', score: 0.9 },
    { speciesId: 'quercus-robur', score: 1.4 },
  ];
  const resume = app.server.pauseNext('identify');
  const findId = await app.capture();
  expect(getStatus(app, findId)).toBe('recognizing');
  resume();
  await app.advance(0);
  expect(getStatus(app, findId)).toBe('ready');
  expect(app.getRecord(findId)).toMatchObject({
    find: { status: 'pending' },
    recognition: { candidates: [{ score: 1 }, { score: 0.2 }] },
  });
  expect(app.server.countRequests('identify')).toBe(1);
});

it('keeps an offline capture and its position through hours and a restart, then sends on reconnection', async () => {
  let app = await launchApp();
  app.device.setOnline(false);
  const findId = await app.capture(EXACT_POSITION);
  await app.advance(2 * HOUR_MS);
  app = await restartApp(app);
  expect(getStatus(app, findId)).toBe('offline');
  app.device.setOnline(true);
  await app.advance(0);
  expect(app.getRecord(findId)).toMatchObject({
    find: EXACT_POSITION,
    recognition: { candidates: app.server.candidates },
  });
});

it('retries three times with backoff while our server answers 503, then only on request', async () => {
  let app = await launchApp();
  app.server.failNext('identify', 'server_busy', 4);
  const findId = await app.capture();
  const requestCounts = [];
  for (const delayMs of [1999, 1, 7999, 1]) {
    await app.advance(delayMs);
    requestCounts.push(app.server.countRequests('identify'));
    expect(getStatus(app, findId)).toBe('retrying');
  }
  expect(requestCounts).toEqual([1, 2, 2, 3]);

  await app.advance(HOUR_MS);
  app = await restartApp(app);
  app.device.connectivity.emitForeground();
  await app.advance(HOUR_MS);
  expect([getStatus(app, findId), app.server.countRequests('identify')]).toEqual(['failed', 4]);

  app.device.connectivity.reportOnline(false);
  await app.dispatch(retryRecognition(findId));
  expect(getStatus(app, findId)).toBe('ready');
});

it('recognizes three photos soon after a network starts to carry data, with no report from the radio', async () => {
  const app = await launchApp();
  app.server.isReachable = false;
  const findIds = [await app.capture(), await app.capture(), await app.capture()];
  await app.advance(HOUR_MS / 6);
  expect(findIds.map((findId) => getStatus(app, findId))).toEqual(['retrying', 'retrying', 'retrying']);
  // One probe every 15 s, however many photos wait.
  expect(app.server.countRequests('identify')).toBeLessThan(50);

  app.server.isReachable = true;
  await app.advance(30_000);
  expect(findIds.map((findId) => getStatus(app, findId))).toEqual(['ready', 'ready', 'ready']);
});

it('does not count an attempt that timed out', async () => {
  const app = await launchApp();
  app.server.failNext('identify', 'timeout', 6);
  const findId = await app.capture();
  await app.advance(HOUR_MS);
  expect(app.getRecord(findId)?.recognition?.candidates).toEqual(app.server.candidates);
});

it('uploads the photos of a batch one at a time, and leaves an absent date unknown', async () => {
  const app = await launchApp();
  const resume = app.server.pauseNext('identify');
  const photo = { uri: 'file:///cache/leaf.jpg', thumbnailUri: 'file:///cache/thumbnail.jpg' };
  for (let index = 0; index < 3; index++) await app.dispatch(captureFind({ photo, isInBatch: true }));
  await app.advance(0);
  expect(app.server.countRequests('identify')).toBe(1);
  resume();
  await app.advance(0);
  expect(app.getFinds().map(({ id, isDateUnknown }) => [getStatus(app, id), isDateUnknown])).toEqual(
    Array(3).fill(['ready', true]),
  );
});

it('retries on foreground when the device wrongly believes that it is offline', async () => {
  const app = await launchApp();
  app.device.setOnline(false);
  const findId = await app.capture();
  await app.advance(0);
  app.server.isReachable = true;
  app.device.connectivity.emitForeground();
  await app.advance(0);
  expect(getStatus(app, findId)).toBe('ready');
});

it('reads a 4xx as no match', async () => {
  const app = await launchApp();
  app.server.failNext('identify', 'photo_corrupt');
  const findId = await app.capture();
  await app.advance(HOUR_MS);
  expect([getStatus(app, findId), app.getRecord(findId)?.recognition?.candidates]).toEqual(['ready', []]);
});

it('does not make a new capture wait for a request that hangs', async () => {
  const app = await launchApp();
  app.server.pauseNext('identify');
  await app.capture();
  const findId = await app.capture();
  await app.advance(0);
  expect(getStatus(app, findId)).toBe('ready');
});

it.each([
  [
    'a chosen species',
    (findId: string) => confirmSpecies(findId, 'fagus-sylvatica'),
    [{ speciesId: 'fagus-sylvatica' }],
  ],
  ['"None match"', markUnidentified, [{ status: 'unidentified' }]],
  ['a deletion', deleteFind, []],
])('does not let a late reply reverse %s', async (_description, createThunk, expectedFinds) => {
  const app = await launchApp();
  const resume = app.server.pauseNext('identify');
  const findId = await app.capture();
  await app.advance(0);
  await app.dispatch(createThunk(findId));
  resume();
  await app.advance(0);
  expect((await restartApp(app)).getFinds()).toMatchObject(expectedFinds);
});
