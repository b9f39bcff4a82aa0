import { expect, it } from 'vitest';
import { createFakeStoreServices } from '../../../test/fakes/storeServices';
import {
  EMAIL,
  EXACT_POSITION,
  launchApp,
  launchSignedInApp,
  OTHER_EMAIL,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import { addManualFind, describeError, editFind, recordGameScore, restoreBackup, selectBestScore } from '..';
import { exportBackup, exportFinds } from './exportFinds';

async function createBackup(app: TestApp): Promise<Uint8Array> {
  await app.advance(0);
  await app.dispatch(exportBackup());
  return app.device.fileTransfer.savedFiles.at(-1)!.bytes;
}

function restoreBytes(app: TestApp, bytes: Uint8Array | undefined) {
  app.device.fileTransfer.pickedBytes = bytes;
  return app.dispatch(restoreBackup());
}

it('saves dated CSV and GeoJSON files', async () => {
  const app = await launchApp();
  const findId = await app.capture();
  await app.dispatch(exportFinds('csv'));
  await app.dispatch(exportFinds('geojson'));
  const { savedFiles } = app.device.fileTransfer;
  expect(savedFiles.map(({ name }) => name)).toEqual([
    'leafmark-finds-2026-06-15.csv',
    'leafmark-finds-2026-06-15.geojson',
  ]);
  for (const { bytes } of savedFiles) expect(Buffer.from(bytes).toString()).toContain(findId);
});

it('restores Finds, photos and scores on another device, with no duplicates the second time', async () => {
  const app = await launchApp();
  await app.dispatch(editFind(await app.capture(EXACT_POSITION), { label: 'Tŷ Mawr 🌳' }));
  await app.dispatch(addManualFind({ speciesId: 'fagus-sylvatica' }));
  await app.dispatch(recordGameScore('nameLeaf', 7));
  const bytes = await createBackup(app);

  const phone = await launchApp();
  expect(await restoreBytes(phone, undefined)).toBeUndefined();
  expect(await restoreBytes(phone, bytes)).toEqual({ addedCount: 2, updatedCount: 0, unchangedCount: 0 });
  expect(await restoreBytes(phone, bytes)).toEqual({ addedCount: 0, updatedCount: 0, unchangedCount: 2 });
  expect((await restartApp(phone)).getFinds()).toEqual(app.getFinds());
  expect(phone.device.photoStorage.photos).toEqual(app.device.photoStorage.photos);
  expect(selectBestScore(phone.getState(), 'nameLeaf')).toBe(7);
});

it('keeps a newer local edit, and repairs a corrupt record', async () => {
  let app = await launchApp();
  const [editedId, corruptId] = [await app.capture(), await app.capture()];
  const bytes = await createBackup(app);
  await app.dispatch(editFind(editedId, { label: 'Newer' }));
  app.device.keyValueStorage.values.set(`find:${corruptId}`, '{');
  app = await restartApp(app);
  await restoreBytes(app, bytes);
  expect(app.getFinds()).toMatchObject([{ id: corruptId }, { label: 'Newer' }]);
});

it.each(['before', 'after'])(
  'gives exact positions to shared Finds when restored %s sign-in',
  async (order) => {
    const app = await launchSignedInApp();
    await app.shareFind();
    const bytes = await createBackup(app);
    const phone = await launchApp(createFakeStoreServices(app.server));
    if (order === 'after') await phone.signIn();
    await restoreBytes(phone, bytes);
    if (order === 'before') await phone.signIn();
    await phone.advance(0);
    expect(phone.getFinds()).toMatchObject([EXACT_POSITION]);
    expect(phone.getStatus(phone.getFinds()[0].id)).toBe('synced');
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49 }]);
  },
);

it("uploads nothing from someone else's backup", async () => {
  const app = await launchSignedInApp();
  await app.shareFind();
  const phone = await launchApp(createFakeStoreServices(app.server));
  await phone.signIn(OTHER_EMAIL);
  await restoreBytes(phone, await createBackup(app));
  await phone.advance(0);
  expect(phone.getFinds().map(({ id }) => phone.getStatus(id))).toEqual(['private']);
  expect(app.server.getFinds(OTHER_EMAIL)).toEqual([]);
});

function flipBit(bytes: Uint8Array, marker: string): Uint8Array {
  const index = Buffer.from(bytes).lastIndexOf(marker);
  return bytes.with(index, bytes[index] ^ 1);
}

it.each<[string, (bytes: Uint8Array) => Uint8Array, RegExp]>([
  ['a truncated backup', (bytes) => bytes.slice(0, bytes.length / 2), /damaged/],
  ['a flipped bit in the last photo', (bytes) => flipBit(bytes, 'cache/leaf'), /damaged/],
  ['a flipped bit in a label', (bytes) => flipBit(bytes, 'Gate'), /damaged/],
  ['a text file', () => Buffer.from('species,date'), /not a Leafmark backup/],
  ['an empty file', () => new Uint8Array(), /not a Leafmark backup/],
])('refuses %s and changes nothing', async (_description, alterBytes, expectedMessage) => {
  const app = await launchApp();
  await app.capture();
  await app.dispatch(editFind(await app.capture(), { label: 'Gate' }));
  const phone = await launchApp();
  expect(await restoreBytes(phone, alterBytes(await createBackup(app))).catch(describeError)).toMatch(
    expectedMessage,
  );
  expect([phone.device.keyValueStorage.values.size, phone.device.photoStorage.photos.size]).toEqual([0, 0]);
});

it('reports a restore that runs out of space, and finishes it the next time', async () => {
  const app = await launchApp();
  await app.capture();
  const bytes = await createBackup(app);
  const phone = await launchApp();
  phone.device.keyValueStorage.isWriteFailing = true;
  expect(await restoreBytes(phone, bytes).catch(describeError)).toMatch(/stopped part way/);
  expect(phone.device.photoStorage.photos.size).toBe(0);
  phone.device.keyValueStorage.isWriteFailing = false;
  expect(await restoreBytes(phone, bytes)).toMatchObject({ addedCount: 1 });
});
