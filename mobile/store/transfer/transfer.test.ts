import { expect, it } from 'vitest';
import { createFakeStoreServices } from '../../../test/fakes/storeServices';
import { createBackup, restoreBytes } from '../../../test/support/storeBackups';
import {
  EMAIL,
  EXACT_POSITION,
  launchApp,
  launchSignedInApp,
  OTHER_EMAIL,
  restartApp,
} from '../../../test/support/storeHarness';
import {
  addManualFind,
  describeError,
  dismissBackupReminder,
  editFind,
  recordGameScore,
  restoreBackup,
  exportBackup,
  selectBestScore,
  selectIsBackupDue,
} from '..';
import { exportFinds } from './exportFinds';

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
  expect(await restoreBytes(phone, bytes)).toMatchObject({
    addedCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
  });
  expect(await restoreBytes(phone, bytes)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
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

it('restores a Find without its damaged photo, which an intact backup later adds', async () => {
  const app = await launchApp();
  app.device.setOnline(false);
  const [damagedId] = [await app.capture(), await app.capture()];
  const bytes = await createBackup(app);
  const phone = await launchApp();
  const damaged = flipBit(bytes, 'cache/leaf');
  expect(await restoreBytes(phone, damaged)).toMatchObject({ addedCount: 2, missingPhotoCount: 1 });
  await phone.advance(0);
  expect(phone.getFind(damagedId)?.photoLocalUri).toBeUndefined();
  expect(phone.device.loggedErrors).toEqual([]);

  expect(await restoreBytes(phone, bytes)).toMatchObject({ updatedCount: 1, missingPhotoCount: 0 });
  expect(await restoreBytes(phone, damaged)).toMatchObject({ unchangedCount: 2, missingPhotoCount: 0 });
  expect(phone.getFinds()).toEqual(app.getFinds());
  expect(phone.device.photoStorage.photos).toEqual(app.device.photoStorage.photos);
});

it('saves a backup without a photo that the device cannot read, and counts it', async () => {
  const app = await launchApp();
  await app.capture();
  app.device.photoStorage.readBytes = () => Promise.reject(new Error('Fake read failure'));
  expect(await app.dispatch(exportBackup())).toEqual({ missingPhotoCount: 1 });
  expect(app.device.fileTransfer.savedFiles).toHaveLength(1);
});

it('reports a failed file pick', async () => {
  const app = await launchApp();
  app.device.fileTransfer.pickZip = () => Promise.reject(new Error('Fake picker failure'));
  expect(await app.dispatch(restoreBackup()).catch(describeError)).toMatch(/could not be opened/);
});

it('says that a backup is due for the first unshared Find, and again after ten more', async () => {
  let app = await launchSignedInApp();
  await app.shareFind();
  expect(selectIsBackupDue(app.getState())).toBe(false);
  await app.capture();
  expect(selectIsBackupDue(app.getState())).toBe(true);

  await app.dispatch(dismissBackupReminder());
  app = await restartApp(app);
  await app.advance(1000);
  for (let count = 0; count < 10; count += 1) {
    expect(selectIsBackupDue(app.getState())).toBe(false);
    await app.capture();
  }
  expect(selectIsBackupDue(app.getState())).toBe(true);
  await createBackup(app);
  expect(selectIsBackupDue(app.getState())).toBe(false);
});

it.each<[string, (bytes: Uint8Array) => Uint8Array, RegExp]>([
  ['a backup truncated within its first records', (bytes) => bytes.slice(0, 200), /damaged/],
  ['a text file', () => Buffer.from('species,date'), /not a Leafmark backup/],
  ['an empty file', () => new Uint8Array(), /not a Leafmark backup/],
])('refuses %s and changes nothing', async (_description, alterBytes, expectedMessage) => {
  const app = await launchApp();
  await app.capture();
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
