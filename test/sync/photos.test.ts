import { UNDO_WINDOW_MS } from '@leafmark/domain/limits';
import { describe, expect, it } from 'vitest';
import { deleteFind, editFind, refreshFinds, replacePhoto, undoDeletion } from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { createBackup, restoreBytes } from '../support/storeBackups.ts';
import {
  EMAIL,
  HOUR_MS,
  launchApp,
  launchSignedInApp,
  launchTwoDevices,
  type TestApp,
} from '../support/storeHarness.ts';

describe('a photo that a new device has not downloaded', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('is requested before its Find is unshared (storage full: %s)', async (isFull, photoCount) => {
    const { server, shareFind } = await launchSignedInApp();
    const findId = await shareFind();
    server.failNext('downloadPhoto', 'timeout');
    const phone = await launchSignedInApp(createFakeStoreServices(server));
    phone.device.photoStorage.isWriteFailing = isFull;
    await phone.runAndSync(editFind(findId, { shared: false }));
    expect([server.getFinds(EMAIL), phone.device.photoStorage.photos.size]).toEqual([[], photoCount]);
  });

  async function deleteBeforeDownload() {
    const { server, shareFind } = await launchSignedInApp();
    const findId = await shareFind();
    server.failNext('downloadPhoto', 'timeout');
    const phone = await launchSignedInApp(createFakeStoreServices(server));
    await phone.runAndSync(deleteFind(findId));
    return { server, phone, findId };
  }

  it.each([0, 2])('survives a deletion that is undone, and %i failed downloads', async (failureCount) => {
    const { server, phone, findId } = await deleteBeforeDownload();
    server.failNext('downloadPhoto', 'timeout', failureCount);
    await phone.dispatch(undoDeletion(findId));
    await phone.advance(HOUR_MS);
    expect(phone.device.photoStorage.photos.size).toBe(1);
    expect(server.getFinds(EMAIL)).toMatchObject([{ photoRemoteKey: expect.any(String) }]);
  });

  it('survives an undone deletion that another tab is ready to send', async () => {
    const { server, shareFind } = await launchSignedInApp();
    const findId = await shareFind();
    const device = createFakeStoreServices(server);
    device.photoStorage.isWriteFailing = true;
    await launchSignedInApp(device);
    const { locks } = device;
    // Only the first tab ever gets to sync.
    device.locks = {
      runExclusive: (name, task) =>
        name === 'sync' ? new Promise(() => {}) : locks.runExclusive(name, task),
    };
    const tab = await launchApp(device);
    await tab.runAndSync(deleteFind(findId));
    device.photoStorage.isWriteFailing = false;
    await tab.dispatch(undoDeletion(findId));
    await tab.advance(HOUR_MS);
    expect(device.photoStorage.photos.size).toBe(1);
    expect(server.getFinds(EMAIL)).toMatchObject([{ photoRemoteKey: expect.any(String) }]);
  });

  it('is deleted from the server once the undo window has closed', async () => {
    const { server, phone } = await deleteBeforeDownload();
    await phone.advance(2 * UNDO_WINDOW_MS);
    expect([server.getFinds(EMAIL), phone.device.photoStorage.photos.size]).toEqual([[], 0]);
  });

  it('shares one backoff with the other photos while storage is full', async () => {
    const { server, shareFind } = await launchSignedInApp();
    for (let count = 0; count < 5; count++) await shareFind();
    const device = createFakeStoreServices(server);
    device.photoStorage.isWriteFailing = true;
    const phone = await launchSignedInApp(device);
    await phone.advance(HOUR_MS);
    expect(server.countRequests('downloadPhoto')).toBeLessThan(20);
    device.photoStorage.isWriteFailing = false;
    await phone.advance(HOUR_MS);
    expect(device.photoStorage.photos.size).toBe(5);
  });
});

describe('a replaced photo', () => {
  const PHOTO = { uri: 'bark', thumbnailUri: 'bark' };

  function expectNoScore(app: TestApp, findId: string, speciesId = 'quercus-robur') {
    const { find, recognition } = app.getRecord(findId)!;
    expect([find.speciesId, find.confidence, recognition]).toEqual([speciesId, undefined, undefined]);
  }

  it.each(['first', 'second'])('on the %s device loses its score and candidates on both', async (name) => {
    const devices = await launchTwoDevices();
    const { first, second, server, findId } = devices;
    await devices[name].runAndSync(replacePhoto(findId, PHOTO));
    for (const app of [first, second]) {
      await app.runAndSync(refreshFinds());
      expectNoScore(app, findId);
    }
    expect(server.getFinds(EMAIL)[0].confidence).toBeUndefined();
  });

  it.each(['first', 'second'])(
    "keeps another device's change of species if the %s syncs first",
    async (name) => {
      const devices = await launchTwoDevices();
      const { first, second, findId } = devices;
      const changes = [
        () => first.runAndSync(editFind(findId, { speciesId: 'quercus-petraea' })),
        () => second.runAndSync(replacePhoto(findId, PHOTO)),
      ];
      for (const change of name === 'first' ? changes : changes.reverse()) await change();
      for (const app of [first, second]) {
        await app.runAndSync(refreshFinds());
        expectNoScore(app, findId, 'quercus-petraea');
      }
    },
  );

  it('does not regain them from backups, in either order', async () => {
    const app = await launchApp();
    const findId = await app.shareFind();
    const older = await createBackup(app);
    await app.runAndSync(replacePhoto(findId, PHOTO));
    const newer = await createBackup(app);
    await restoreBytes(app, older);
    const phone = await launchApp();
    for (const bytes of [older, newer]) await restoreBytes(phone, bytes);
    for (const restored of [app, phone]) expectNoScore(restored, findId);
  });
});
