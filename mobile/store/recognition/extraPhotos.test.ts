import { getPhotoName } from '@leafmark/domain/finds';
import { toBackupRecord } from '@leafmark/domain/sync';
import { expect, it } from 'vitest';
import { HOUR_MS, launchApp, restartApp, type TestApp } from '../../../test/support/storeHarness';
import {
  addRecognitionPhoto,
  confirmSpecies,
  deleteAllData,
  deleteFind,
  discardCapture,
  keepRecognitionPhoto,
  removeRecognitionPhoto,
  replacePhoto,
  selectCandidates,
  selectRecognitionPhotos,
  selectRecognitionStatus,
  undoDeletion,
} from '..';

const PHOTO = { uri: 'file:///cache/fruit.jpg', thumbnailUri: 'file:///cache/thumbnail.jpg' };
const SESSILE_OAK = [
  { speciesId: 'quercus-petraea', score: 0.95 },
  { speciesId: 'quercus-robur', score: 0.02 },
];

const getLeaderId = (app: TestApp, findId: string) => selectCandidates(app.getState(), findId)[0]?.speciesId;
const listPhotoIds = (app: TestApp, findId: string) =>
  selectRecognitionPhotos(app.getState(), findId).map(({ photoId }) => photoId);

/** The first photo favours English oak, and the others sessile oak. */
async function captureWithPhotos(photoCount: number) {
  const app = await launchApp();
  const findId = await app.capture();
  await app.advance(0);
  app.server.candidates = SESSILE_OAK;
  for (let index = 1; index < photoCount; index++) await app.dispatch(addRecognitionPhoto(findId, PHOTO));
  await app.advance(0);
  return { app, findId };
}

it('re-ranks on each added photo, sends each once and stores no fourth', async () => {
  const { app, findId } = await captureWithPhotos(4);
  expect(getLeaderId(app, findId)).toBe('quercus-petraea');
  expect(app.server.countRequests('identify')).toBe(3);
  expect(await app.device.photoStorage.listNames()).toHaveLength(3);
});

it('sends the photos that were added offline after a restart', async () => {
  let app = await launchApp();
  app.device.setOnline(false);
  const findId = await app.capture();
  await app.dispatch(addRecognitionPhoto(findId, PHOTO));
  app = await restartApp(app);
  app.device.setOnline(true);
  await app.advance(0);
  expect(selectRecognitionPhotos(app.getState(), findId)).toMatchObject(
    Array(2).fill({ result: { source: 'server' } }),
  );
});

it('keeps only the chosen photo once the Find is named, even after a kill', async () => {
  const { app, findId } = await captureWithPhotos(3);
  const photoId = listPhotoIds(app, findId)[1];
  await app.dispatch(keepRecognitionPhoto(findId, photoId));
  await app.dispatch(confirmSpecies(findId, 'quercus-petraea'));
  const restarted = await restartApp(app);
  await restarted.advance(0);
  expect(restarted.getFind(findId)?.photoLocalUri).toBe(getPhotoName(findId, photoId));
  expect(await app.device.photoStorage.listNames()).toEqual([getPhotoName(findId, photoId)]);
  expect(restarted.getRecord(findId)?.recognition?.photos).toBeUndefined();
});

it('forgets the file and the scores of a removed photo, but never removes the last', async () => {
  const { app, findId } = await captureWithPhotos(2);
  const photoId = listPhotoIds(app, findId)[1];
  await app.dispatch(keepRecognitionPhoto(findId, photoId));
  await app.dispatch(removeRecognitionPhoto(findId, photoId));
  await app.dispatch(removeRecognitionPhoto(findId, undefined));
  expect(getLeaderId(app, findId)).toBe('quercus-robur');
  expect(app.getFind(findId)?.photoLocalUri).toBe(getPhotoName(findId));
  expect(await app.device.photoStorage.listNames()).toEqual([getPhotoName(findId)]);
});

it.each([
  ['a deletion', deleteFind],
  ['a retake', discardCapture],
  ['"Delete all"', deleteAllData],
])('leaves no photo after %s', async (_description, createThunk) => {
  const { app, findId } = await captureWithPhotos(3);
  await app.dispatch(createThunk(findId));
  await app.advance(HOUR_MS);
  expect(await app.device.photoStorage.listNames()).toEqual([]);
});

it('restores every photo when a deletion is undone', async () => {
  const { app, findId } = await captureWithPhotos(3);
  await app.dispatch(deleteFind(findId));
  await app.dispatch(undoDeletion(findId));
  await app.advance(HOUR_MS);
  expect(await app.device.photoStorage.listNames()).toHaveLength(3);
});

it("starts again when a pending Find's photo is replaced", async () => {
  const { app, findId } = await captureWithPhotos(2);
  app.server.candidates = [{ speciesId: 'fagus-sylvatica', score: 0.5 }];
  await app.dispatch(replacePhoto(findId, PHOTO));
  await app.advance(0);
  expect(selectCandidates(app.getState(), findId)).toEqual(app.server.candidates);
  expect(await app.device.photoStorage.listNames()).toEqual([app.getFind(findId)?.photoLocalUri]);
});

it('recognizes the replacement of a photo that used up its retries', async () => {
  const app = await launchApp();
  app.server.failNext('identify', 'server_busy', 4);
  const findId = await app.capture();
  await app.advance(HOUR_MS);
  expect(selectRecognitionStatus(app.getState(), findId)).toBe('failed');

  await app.dispatch(replacePhoto(findId, PHOTO));
  await app.advance(0);
  expect(selectCandidates(app.getState(), findId)).toEqual(app.server.candidates);
});

it('backs up the combined candidates without references to the extra photos', async () => {
  const { app, findId } = await captureWithPhotos(2);
  expect(toBackupRecord(app.getRecord(findId)!)?.recognition).toEqual({
    candidates: selectCandidates(app.getState(), findId),
  });
});
