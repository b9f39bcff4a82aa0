import { describe, expect, it } from 'vitest';
import { createFakeStoreServices } from '../../../test/fakes/storeServices';
import {
  EMAIL,
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  launchSignedInApp,
  OTHER_EMAIL,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import {
  addManualFind,
  deleteAllData,
  deleteFind,
  describeError,
  editFind,
  recordGameScore,
  requestSignInCode,
  selectAccount,
  selectBestScore,
  selectAccountDeletionStatus,
  selectExposure,
  selectHiddenFindCount,
  selectSyncCounts,
  signOut,
  undoDeletion,
  updateSettings,
  verifySignInCode,
} from '..';

const launchSecondPhone = (app: TestApp) => launchSignedInApp(createFakeStoreServices(app.server));

describe('sign-in', () => {
  it('accepts an address and a code as they are pasted, and survives a restart', async () => {
    const app = await launchApp();
    expect(await app.dispatch(requestSignInCode(' First@Example.com '))).toBe(EMAIL);
    await app.dispatch(verifySignInCode(' First@Example.com ', '123 456'));
    expect(selectAccount((await restartApp(app)).getState())?.displayLabel).toBe(EMAIL);
    expect([...app.device.keyValueStorage.values.values()].join()).not.toContain('token');
  });

  it('names the cause of each failure and stays signed out', async () => {
    const app = await launchApp();
    expect(await app.dispatch(requestSignInCode('first@')).catch(describeError)).toMatch(/Enter an email/);
    expect(await app.dispatch(verifySignInCode(EMAIL, '12')).catch(describeError)).toMatch(/six digits/);
    expect(await app.dispatch(verifySignInCode(EMAIL, '000000')).catch(describeError)).toMatch(/not right/);
    app.server.failNext('requestCode', 'mail_unavailable');
    expect(await app.dispatch(requestSignInCode(EMAIL)).catch(describeError)).toMatch(/could not be sent/);
    app.device.setOnline(false);
    expect(await app.dispatch(requestSignInCode(EMAIL)).catch(describeError)).toMatch(/connection/);
    expect(selectAccount(app.getState())).toBeUndefined();
  });

  it('signs out of every tab while offline, and deletes nothing', async () => {
    const app = await launchSignedInApp();
    const secondTab = await launchApp(app.device);
    await app.shareFind();
    app.device.setOnline(false);
    await app.dispatch(signOut({ keepFinds: true }));
    await app.advance(0);
    expect([selectAccount(secondTab.getState()), await app.device.sessionStorage.read()]).toEqual([
      undefined,
      undefined,
    ]);
    expect([app.getFinds().length, app.server.getFinds(EMAIL).length]).toEqual([1, 1]);
  });
});

describe('a new phone', () => {
  it('brings back every page of shared Finds and their photos, through a failure and a restart', async () => {
    const app = await launchSignedInApp();
    for (let count = 0; count < 5; count++) await app.shareFind();
    app.server.failNext('downloadPhoto', 'timeout');
    const phone = await restartApp(await launchSecondPhone(app));
    expect(phone.getFinds()).toMatchObject(
      app.getFinds().map(({ id, photoLocalUri }) => ({
        id,
        photoLocalUri,
        lat: 51.49,
        utcOffsetMinutes: 60,
      })),
    );
    expect(phone.device.photoStorage.photos.size).toBe(5);
    expect(selectSyncCounts(phone.getState()).synced).toBe(5);
  });

  it('never presents a rounded position as exact, or overwrites an exact one with it', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    const phone = await launchSecondPhone(app);
    await phone.dispatch(updateSettings({ locationPrecision: 'exact' }));
    await phone.dispatch(editFind(findId, { label: 'Gate' }));
    await phone.advance(0);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ label: 'Gate', locationPrecision: 'km1' }]);
    await app.signIn();
    expect(app.getFind(findId)).toMatchObject({ label: 'Gate', ...EXACT_POSITION });
  });

  it("leaves the account's exact records exact until the user chooses 1 km", async () => {
    const app = await launchSignedInApp();
    await app.dispatch(updateSettings({ locationPrecision: 'exact' }));
    await app.shareFind();
    const phone = await restartApp(await launchSecondPhone(app));
    await phone.dispatch(updateSettings({ defaultShare: true }));
    await phone.advance(HOUR_MS);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ locationPrecision: 'exact', ...EXACT_POSITION }]);
    expect(selectExposure(phone.getState()).exactPositionCount).toBe(1);

    await phone.dispatch(updateSettings({ locationPrecision: 'km1' }));
    await phone.advance(0);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ locationPrecision: 'km1', lat: 51.49 }]);
  });

  it('does not bring back a Find whose remote deletion is outstanding', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    await app.dispatch(signOut({ keepFinds: true }));
    await app.dispatch(deleteFind(findId));
    app.server.failNext('withdrawFind', 'server_busy');
    await app.signIn();
    await app.advance(HOUR_MS);
    expect([app.getFinds(), app.server.getFinds(EMAIL)]).toEqual([[], []]);
  });
});

describe('"Delete all my data"', () => {
  it('wipes the device at once, and the account when the server can be reached', async () => {
    let app = await launchSignedInApp();
    const { keyValueStorage, photoStorage } = app.device;
    await app.shareFind();
    const deletedId = await app.shareFind();
    await app.dispatch(recordGameScore('nameLeaf', 7));
    keyValueStorage.values.set('find:corrupt', '{');
    app.device.setOnline(false);
    await app.dispatch(deleteFind(deletedId));

    await app.dispatch(deleteAllData());
    await expect(app.dispatch(undoDeletion(deletedId))).rejects.toThrow();
    expect([app.getFinds(), photoStorage.photos.size, selectBestScore(app.getState(), 'nameLeaf')]).toEqual([
      [],
      0,
      undefined,
    ]);
    app = await restartApp(app);
    expect(selectAccountDeletionStatus(app.getState())).toBe('pending');
    expect(keyValueStorage.values.get('profile')).not.toContain(EMAIL);

    app.server.failNext('deleteAccount', 'lostReply');
    app.device.setOnline(true);
    await app.advance(HOUR_MS);
    expect(app.server.hasAccount(EMAIL)).toBe(false);
    expect([selectAccount(app.getState()), selectAccountDeletionStatus(app.getState())]).toEqual([
      undefined,
      'confirmed',
    ]);
    expect([...keyValueStorage.values.keys()]).toEqual(['profile']);
    expect(keyValueStorage.values.get('profile')).not.toContain(EMAIL);
  });

  it('deletes nothing at a later sign-in if the session had expired, and says so', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    app.server.expireSessions();
    await app.dispatch(deleteAllData());
    await app.advance(HOUR_MS);
    await app.signIn();
    await app.advance(HOUR_MS);
    expect([selectAccountDeletionStatus(app.getState()), app.getFinds().length]).toEqual(['unconfirmed', 1]);
  });

  it('reports no success if the database was restored from a dump older than the sign-in', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    const restoreDatabase = app.server.createSnapshot();
    const phone = await launchSecondPhone(app);
    restoreDatabase();
    await phone.dispatch(deleteAllData());
    await phone.advance(HOUR_MS);
    expect([selectAccountDeletionStatus(phone.getState()), app.server.hasAccount(EMAIL)]).toEqual([
      'unconfirmed',
      true,
    ]);
  });

  it('while signed out, leaves no address and asks the server only for earlier withdrawals', async () => {
    const app = await launchSignedInApp();
    const [keptId, deletedId] = [await app.shareFind(), await app.shareFind()];
    await app.dispatch(signOut({ keepFinds: true }));
    await app.dispatch(deleteFind(deletedId));
    await app.dispatch(deleteAllData());
    expect([...app.device.keyValueStorage.values.values()].join()).not.toMatch(/example|quercus/);
    await app.signIn();
    await app.advance(HOUR_MS);
    expect([app.getFinds(), app.server.getFinds(EMAIL)]).toMatchObject([[{ id: keptId }], [{ id: keptId }]]);
  });

  it.each([1, 2, 3])(
    'while signed out, never looks finished if it is killed at write %i',
    async (writeNumber) => {
      const app = await launchSignedInApp();
      await app.capture();
      await app.signIn(OTHER_EMAIL);
      for (let count = 0; count < 200; count++)
        await app.dispatch(addManualFind({ speciesId: 'quercus-robur' }));
      await app.dispatch(signOut({ keepFinds: true }));
      const { keyValueStorage } = app.device;
      // The hidden Find comes last in key order.
      const [hiddenKey, hiddenText] = [...keyValueStorage.values].find(([key]) => key.startsWith('find:'))!;
      keyValueStorage.values.delete(hiddenKey);
      keyValueStorage.values.set(hiddenKey, hiddenText);

      const { write } = keyValueStorage;
      let writeCount = 0;
      keyValueStorage.write = (entries) => {
        if (entries.size > 0 && ++writeCount === writeNumber) app.kill();
        return write(entries);
      };
      void app.dispatch(deleteAllData());
      await app.advance(0);
      const restarted = await restartApp(app);
      expect(restarted.getFinds().length > 0 || selectHiddenFindCount(restarted.getState()) === 0).toBe(true);
    },
  );

  it('finishes before the next sign-in, so that it cannot delete newer Finds', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    app.server.failNext('deleteAccount', 'timeout');
    await app.dispatch(deleteAllData());
    await app.advance(0);
    await app.signIn();
    const findId = await app.shareFind();
    await app.advance(HOUR_MS);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ id: findId }]);
  });

  it('works when storage is full', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    app.device.keyValueStorage.isFull = true;
    await app.dispatch(deleteAllData());
    await app.advance(0);
    expect([app.device.keyValueStorage.values.size, app.device.photoStorage.photos.size]).toEqual([0, 0]);
    expect([selectAccountDeletionStatus(app.getState()), app.server.hasAccount(EMAIL)]).toEqual([
      'confirmed',
      false,
    ]);
  });

  it('is not reversed by a download in flight', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    const resume = app.server.pauseNext('downloadPhoto');
    const phone = await launchSecondPhone(app);
    await phone.dispatch(deleteAllData());
    resume();
    await phone.advance(0);
    expect([phone.getFinds(), phone.device.photoStorage.photos.size, app.server.hasAccount(EMAIL)]).toEqual([
      [],
      0,
      false,
    ]);
  });

  it("keeps another phone's Finds, unshared, when that phone signs in again", async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    const phone = await launchSecondPhone(app);
    await phone.dispatch(deleteAllData());
    await phone.advance(0);
    expect([...phone.device.keyValueStorage.values.keys()]).toEqual(['profile']);
    await app.signIn();
    expect(app.getFinds().map(({ id }) => app.getStatus(id))).toEqual(['private']);
    expect(app.server.getFinds(EMAIL)).toEqual([]);
  });
});
