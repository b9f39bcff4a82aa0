import { describe, expect, it } from 'vitest';
import {
  addManualFind,
  deleteAllData,
  deleteFind,
  editFind,
  moveHiddenFinds,
  selectHiddenFindCount,
  selectOnlyCopies,
  selectSettings,
  signOut,
  updateSettings,
} from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { createBackup, restoreBytes } from '../support/storeBackups.ts';
import {
  EMAIL,
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  launchSignedInApp,
  launchTwoDevices,
  OTHER_EMAIL,
  restartApp,
} from '../support/storeHarness.ts';

describe('two accounts on one device', () => {
  /** The first account has one exact shared Find and one that is still waiting. */
  async function switchAccounts() {
    const app = await launchSignedInApp();
    await app.runAndSync(
      updateSettings({ locationPrecision: 'exact', defaultShare: true, hasAcceptedSharingNotice: true }),
    );
    await app.shareFind();
    app.device.setOnline(false);
    await app.shareFind();
    await app.dispatch(signOut({ keepFinds: true }));
    app.device.setOnline(true);
    expect(app.getFinds()).toHaveLength(2);
    await app.signIn(OTHER_EMAIL);
    return restartApp(app);
  }

  it('passes no Find, queued work, setting or consent to the second', async () => {
    const app = await switchAccounts();
    await app.advance(HOUR_MS);
    expect([app.getFinds(), app.server.getFinds(OTHER_EMAIL)]).toEqual([[], []]);
    expect(selectSettings(app.getState())).toMatchObject({
      locationPrecision: 'km1',
      defaultShare: false,
      hasAcceptedSharingNotice: false,
    });
  });

  it('leaves the first whole when the second deletes all of its data', async () => {
    const app = await switchAccounts();
    await app.shareFind();
    await app.runAndSync(deleteAllData());
    await app.signIn();
    expect(app.server.getFinds(EMAIL)).toMatchObject([EXACT_POSITION, EXACT_POSITION]);
    expect([app.getFinds().length, app.device.photoStorage.photos.size]).toEqual([2, 2]);
  });

  it('moves Finds when the user says so, as private Finds', async () => {
    const app = await switchAccounts();
    expect(selectHiddenFindCount(app.getState())).toBe(2);
    await app.runAndSync(moveHiddenFinds());
    expect(app.getFinds().map(({ id }) => app.getStatus(id))).toEqual(['private', 'private']);
    expect([app.server.getFinds(EMAIL).length, app.server.getFinds(OTHER_EMAIL).length]).toEqual([1, 0]);
  });

  it('counts the only copies before removing Finds at sign-out, and keeps an unsent withdrawal', async () => {
    const app = await launchSignedInApp();
    const [sharedId, unsharedId] = [await app.shareFind(), await app.shareFind()];
    app.device.setOnline(false);
    await app.runAndSync(editFind(unsharedId, { shared: false }));
    expect(selectOnlyCopies(app.getState())).toEqual({ findCount: 1, positionCount: 1 });
    await app.runAndSync(signOut({ keepFinds: false }));
    expect([app.getFinds(), app.device.photoStorage.photos.size]).toEqual([[], 0]);
    expect([...app.device.keyValueStorage.values.values()].join()).not.toMatch(/example|quercus/);
    app.device.setOnline(true);
    await app.signIn();
    expect([app.getFinds(), app.server.getFinds(EMAIL)]).toMatchObject([
      [{ id: sharedId }],
      [{ id: sharedId }],
    ]);
  });

  it('still sends the removal of a pin after the Finds were removed at sign-out', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    app.device.setOnline(false);
    await app.runAndSync(editFind(findId, { position: null }));
    await app.runAndSync(signOut({ keepFinds: false }));
    expect(app.getFinds()).toEqual([]);
    app.device.setOnline(true);
    await app.signIn();
    expect(app.server.getFinds(EMAIL).map(({ lat }) => lat)).toEqual([undefined]);
  });

  it.each(['captured', 'added by hand'])(
    'still sends the removal of a pin after the first upload of a Find %s lost its reply',
    async (origin) => {
      const app = await launchSignedInApp();
      app.server.failNext('putFind', 'lostReply');
      app.server.beforeRequest = async () => app.device.setOnline(app.server.getFinds(EMAIL).length === 0);
      const findId = await (origin === 'captured'
        ? app.shareFind()
        : app.dispatch(addManualFind({ speciesId: 'quercus-robur', position: EXACT_POSITION })));
      await app.runAndSync(editFind(findId, { shared: true }));
      await app.runAndSync(editFind(findId, { position: null }));
      await app.runAndSync(signOut({ keepFinds: false }));
      expect([app.getFinds(), app.server.getFinds(EMAIL)]).toMatchObject([[], [{ lat: 51.49 }]]);
      app.server.beforeRequest = undefined;
      app.device.setOnline(true);
      await app.signIn();
      expect(app.server.getFinds(EMAIL).map(({ lat }) => lat)).toEqual([undefined]);
    },
  );

  it('removes a Find whose pin changed after the server refused its first upload', async () => {
    const app = await launchSignedInApp();
    app.server.failNext('putFind', 'quota_exceeded');
    const findId = await app.shareFind();
    app.device.setOnline(false);
    await app.runAndSync(editFind(findId, { position: null }));
    await app.runAndSync(signOut({ keepFinds: false }));
    expect([...app.device.keyValueStorage.values.keys()]).toEqual(['profile']);
  });

  it('withdraws a Find whose pin removal was unsent when the device was erased signed out', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    app.server.expireSessions();
    await app.runAndSync(editFind(findId, { position: null }));
    await app.runAndSync(deleteAllData());
    await app.signIn();
    expect(app.server.getFinds(EMAIL)).toEqual([]);
  });

  it('rounds kept Finds after 1 km is chosen signed out, though another account signs in first', async () => {
    const { first, server } = await launchTwoDevices('exact');
    await first.runAndSync(signOut({ keepFinds: true }));
    await first.runAndSync(updateSettings({ locationPrecision: 'km1' }));
    await first.signIn(OTHER_EMAIL);
    await first.signIn();
    expect(server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49 }]);
  });

  it('signs out and removes the Finds when storage is full', async () => {
    const app = await launchSignedInApp();
    await app.shareFind();
    app.device.keyValueStorage.isFull = true;
    await app.runAndSync(signOut({ keepFinds: false }));
    expect([app.getFinds(), app.device.photoStorage.photos.size]).toEqual([[], 0]);
  });
});

describe('a restored backup', () => {
  it.each(['before', 'after'])(
    'restored %s sign-in, adds its candidates and undoes no later edit',
    async (order) => {
      const { first, second, server, findId } = await launchTwoDevices();
      await first.runAndSync(editFind(findId, { notes: 'Behind our house' }));
      const bytes = await createBackup(first);
      await second.signIn();
      await second.runAndSync(editFind(findId, { notes: '', position: { lat: 55.953251, lng: -3.188267 } }));

      const phone = await launchApp(createFakeStoreServices(server));
      if (order === 'after') await phone.signIn();
      await restoreBytes(phone, bytes);
      if (order === 'before') await phone.signIn();
      await phone.advance(HOUR_MS);
      for (const { lat, notes } of [server.getFinds(EMAIL)[0], phone.getFind(findId)])
        expect([lat, notes]).toEqual([55.95, undefined]);
      expect(phone.getRecord(findId).recognition.candidates).toEqual(server.candidates);
    },
  );

  it.each([
    ['before', 'unverified'],
    ['after', 'synced'],
  ])(
    'made %s sharing, is not called private while signed out, and its deletion is carried out',
    async (order, expectedStatus) => {
      const app = await launchApp();
      const findId = await app.shareFind();
      if (order === 'after') await app.signIn();
      const bytes = await createBackup(app);
      await app.signIn();

      const phone = await launchApp(createFakeStoreServices(app.server));
      await restoreBytes(phone, bytes);
      expect(phone.getStatus(findId)).toBe(expectedStatus);
      await phone.dispatch(deleteFind(findId));
      await phone.signIn();
      expect([phone.getFinds(), app.server.getFinds(EMAIL)]).toEqual([[], []]);
    },
  );

  it("keeps a deletion for the backup's account if another signs in first", async () => {
    const { first, server, findId } = await launchTwoDevices();
    const phone = await launchApp(createFakeStoreServices(server));
    await restoreBytes(phone, await createBackup(first));
    await phone.dispatch(deleteFind(findId));
    await phone.signIn(OTHER_EMAIL);
    await phone.signIn();
    expect([phone.getFinds(), server.getFinds(EMAIL)]).toEqual([[], []]);
  });

  it.each([true, false])(
    'keeps notes when a later backup changed only the share switch (signed in: %s)',
    async (isSignedIn) => {
      const { first, second, findId } = await launchTwoDevices();
      if (!isSignedIn) await second.dispatch(signOut({ keepFinds: true }));
      await first.runAndSync(editFind(findId, { shared: false }));
      await second.runAndSync(editFind(findId, { notes: 'Hollow' }));
      await first.advance(HOUR_MS);
      await first.runAndSync(editFind(findId, { shared: true }));
      await restoreBytes(second, await createBackup(first));
      expect(second.getFind(findId).notes).toBe('Hollow');
    },
  );

  it('merges private Finds field by field, whatever the clocks say', async () => {
    const [first, second] = [await launchApp(), await launchApp()];
    const findId = await first.capture(EXACT_POSITION);
    await first.dispatch(editFind(findId, { label: 'Gate' }));
    const olderBytes = await createBackup(first);
    await restoreBytes(second, olderBytes);
    await second.advance(HOUR_MS);
    await second.dispatch(editFind(findId, { notes: 'Hollow' }));
    await first.dispatch(editFind(findId, { label: 'Stile', position: null }));
    for (const bytes of [await createBackup(first), olderBytes]) await restoreBytes(second, bytes);
    const { label, notes, lat } = second.getFind(findId);
    expect([label, notes, lat]).toEqual(['Stile', 'Hollow', undefined]);
  });

  it('brings back a deleted Find as a private one', async () => {
    const { first, server, findId } = await launchTwoDevices();
    const bytes = await createBackup(first);
    await first.runAndSync(deleteFind(findId));
    const phone = await launchSignedInApp(createFakeStoreServices(server));
    for (const app of [first, phone]) {
      await restoreBytes(app, bytes);
      await app.advance(HOUR_MS);
      expect([app.getFinds().length, app.getStatus(findId), server.getFinds(EMAIL)]).toEqual([
        1,
        'private',
        [],
      ]);
    }
  });
});
