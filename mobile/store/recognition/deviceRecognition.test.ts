import type { IdentifyReply } from '@leafmark/domain/api';
import { expect, it, vi } from 'vitest';
import { HOUR_MS, launchApp, restartApp, type TestApp } from '../../../test/support/storeHarness';
import { RecognizerError } from '../../services/recognizer/types';
import {
  confirmSpecies,
  deleteAllData,
  displayedResultChanged,
  retryRecognition,
  selectRecognitionResult,
  selectRecognitionStatus,
  setDeviceOnlyRecognition,
} from '..';
import { encodeValue } from '../storage/encoding';
import { recognitionSettingsDocument } from './recognitionSettings';

const DEVICE_REPLY = { candidates: [{ speciesId: 'quercus-petraea', score: 0.6 }], modelVersion: 'built-in' };

const getResult = (app: TestApp, findId: string) => selectRecognitionResult(app.getState(), findId);

async function launchWithModel() {
  const app = await launchApp();
  app.device.recognizer.setReply(DEVICE_REPLY);
  return app;
}

it("answers offline, and takes the server's answer when the connection returns after a restart", async () => {
  let app = await launchWithModel();
  app.device.setOnline(false);
  const findId = await app.capture();
  await app.advance(0);
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('ready');
  expect(getResult(app, findId)).toMatchObject({ ...DEVICE_REPLY, isFromDevice: true });

  app = await restartApp(app);
  app.device.setOnline(true);
  await app.advance(0);
  expect(getResult(app, findId)).toMatchObject({ candidates: app.server.candidates, isFromDevice: false });
  expect(app.device.recognizer.photos).toHaveLength(1);
});

it('neither sends nor changes a Find that was confirmed offline', async () => {
  const app = await launchWithModel();
  app.device.setOnline(false);
  const findId = await app.capture();
  await app.advance(0);
  await app.dispatch(confirmSpecies(findId, 'quercus-petraea'));
  const requestCount = app.server.countRequests('identify');
  app.device.setOnline(true);
  await app.advance(HOUR_MS);
  expect(app.server.countRequests('identify')).toBe(requestCount);
  expect(app.getFind(findId)).toMatchObject({
    speciesId: 'quercus-petraea',
    confidence: 0.6,
    modelVersion: 'built-in',
    identificationMethod: 'recognition',
  });
});

it("saves the displayed score, although the server's has been stored since", async () => {
  const app = await launchWithModel();
  const findId = await app.capture();
  await app.advance(0);
  app.dispatch(displayedResultChanged({ findId, ...DEVICE_REPLY, hasKeyAnswer: false }));
  await app.dispatch(confirmSpecies(findId, 'quercus-petraea'));
  expect(app.getRecord(findId)).toMatchObject({
    find: { confidence: 0.6, modelVersion: 'built-in' },
    recognition: { candidates: app.server.candidates },
  });
});

it("does not let a slow device replace the server's answer", async () => {
  const app = await launchApp();
  let sendReply = (_reply: IdentifyReply) => {};
  app.device.recognizer.setReply(new Promise((resolve) => (sendReply = resolve)));
  const findId = await app.capture();
  await app.advance(0);
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('ready');
  sendReply(DEVICE_REPLY);
  await app.advance(0);
  expect(getResult(app, findId)?.candidates).toEqual(app.server.candidates);
});

it("keeps the device's answer if the server refuses the photo", async () => {
  const app = await launchWithModel();
  const resume = app.server.pauseNext('identify');
  app.server.failNext('identify', 'photo_corrupt');
  const findId = await app.capture();
  await app.advance(0);
  resume();
  await app.advance(HOUR_MS);
  expect(getResult(app, findId)).toMatchObject(DEVICE_REPLY);
  expect(app.server.countRequests('identify')).toBe(1);
});

it("waits for the device's answer if the server refuses the photo first", async () => {
  const app = await launchApp();
  let sendReply = (_reply: IdentifyReply) => {};
  app.device.recognizer.setReply(new Promise((resolve) => (sendReply = resolve)));
  app.server.failNext('identify', 'photo_corrupt');
  const findId = await app.capture();
  await app.advance(0);
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('recognizing');
  sendReply(DEVICE_REPLY);
  await app.advance(HOUR_MS);
  expect(getResult(app, findId)).toMatchObject(DEVICE_REPLY);
  expect([app.server.countRequests('identify'), app.device.recognizer.photos.length]).toEqual([1, 1]);
});

it.each(['missing', 'undecodable'])(
  'gives no match for a photo that is %s, and stops reading it',
  async (fault) => {
    const app = await launchApp();
    const { photoStorage, recognizer } = app.device;
    await app.dispatch(setDeviceOnlyRecognition(true));
    const findId = await app.capture();
    await app.advance(0);
    if (fault === 'missing') photoStorage.photos.clear();
    else vi.spyOn(recognizer, 'identify').mockRejectedValue(new RecognizerError('Photo is unreadable'));
    const readPhoto = vi.spyOn(photoStorage, 'read');
    recognizer.setReply(DEVICE_REPLY);
    await app.advance(HOUR_MS);
    expect(readPhoto).toHaveBeenCalledOnce();
    expect([selectRecognitionStatus(app.getState(), findId), getResult(app, findId)?.candidates]).toEqual([
      'ready',
      [],
    ]);
  },
);

it('sends nothing while recognition is device-only, even if the runtime is dead, and resumes when it recovers', async () => {
  let app = await launchApp();
  await app.dispatch(setDeviceOnlyRecognition(true));
  await app.dispatch(deleteAllData());
  app = await restartApp(app);
  const findId = await app.capture();
  await app.advance(HOUR_MS);
  await app.dispatch(retryRecognition(findId));
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('failed');

  app.device.recognizer.setReply(DEVICE_REPLY);
  await app.advance(60_000);
  expect(getResult(app, findId)).toMatchObject(DEVICE_REPLY);
  expect(app.server.requests).toEqual([]);

  await app.dispatch(setDeviceOnlyRecognition(false));
  await app.advance(0);
  expect(getResult(app, findId)?.candidates).toEqual(app.server.candidates);
});

it('sends nothing if the stored device-only setting has not reached the state', async () => {
  const app = await launchWithModel();
  app.device.keyValueStorage.values.set(
    recognitionSettingsDocument.key,
    encodeValue({ isDeviceOnly: true }, recognitionSettingsDocument),
  );
  await app.capture();
  await app.advance(HOUR_MS);
  expect(app.server.requests).toEqual([]);
});

it.each([null, '{"version":1,"isDevi', '{"version":99}'])(
  'sends nothing if the stored setting is %s',
  async (text) => {
    let app = await launchWithModel();
    app.device.keyValueStorage.values.set(recognitionSettingsDocument.key, text);
    app = await restartApp(app);
    const findId = await app.capture();
    await app.advance(HOUR_MS);
    expect(getResult(app, findId)).toMatchObject(DEVICE_REPLY);
    expect(app.server.requests).toEqual([]);
  },
);

it('reports no failure while the model loads for a device-only Find', async () => {
  let app = await launchApp();
  await app.dispatch(setDeviceOnlyRecognition(true));
  const findId = await app.capture();
  await app.advance(0);
  app.device.recognizer.setStatus('loading');
  app = await restartApp(app);
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('recognizing');
});
