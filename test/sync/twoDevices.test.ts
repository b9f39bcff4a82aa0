import { describe, expect, it } from 'vitest';
import {
  deleteFind,
  editFind,
  refreshFinds,
  replacePhoto,
  selectExposure,
  selectSettings,
  undoDeletion,
  updateSettings,
} from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import {
  EMAIL,
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  launchSignedInApp,
  launchTwoDevices,
  restartApp,
} from '../support/storeHarness.ts';

const EDINBURGH = { lat: 55.953251, lng: -3.188267 };
const unshareFind = (findId: string) => editFind(findId, { shared: false });

describe('a withdrawn Find', () => {
  it.each([
    [
      'unshared',
      'edits it',
      unshareFind,
      (findId) => editFind(findId, { label: 'Gate' }),
      [{ label: 'Gate' }],
    ],
    ['deleted', 'edits it', deleteFind, (findId) => editFind(findId, { label: 'Gate' }), [{ label: 'Gate' }]],
    ['unshared', 'chooses 1 km', unshareFind, () => updateSettings({ locationPrecision: 'km1' }), [{}]],
    ['deleted', 'chooses 1 km', deleteFind, () => updateSettings({ locationPrecision: 'km1' }), []],
  ])('stays %s when another device %s', async (_withdrawal, _change, withdraw, change, expectedFinds) => {
    const { first, second, server, findId } = await launchTwoDevices('exact');
    await first.runAndSync(withdraw(findId));
    await second.runAndSync(change(findId));
    await second.advance(HOUR_MS);
    expect([server.getFinds(EMAIL), second.getStatus(findId)]).toEqual([[], 'private']);
    expect(second.getFinds()).toMatchObject(expectedFinds);
    expect(second.device.photoStorage.photos.size).toBe(expectedFinds.length);
  });

  it('is not published by a deletion and undo on a device that had not heard', async () => {
    const { first, second, server, findId } = await launchTwoDevices();
    await first.runAndSync(unshareFind(findId));
    await second.runAndSync(deleteFind(findId));
    await second.runAndSync(undoDeletion(findId));
    expect([server.getFinds(EMAIL), second.getFinds().length]).toEqual([[], 1]);
  });

  it('regains its last edits when it is shared again from an older copy', async () => {
    const { first, second, server, findId } = await launchTwoDevices();
    await first.runAndSync(editFind(findId, { notes: 'Hollow', position: null }));
    await first.runAndSync(unshareFind(findId));
    await second.runAndSync(refreshFinds());
    await second.runAndSync(editFind(findId, { label: 'Gate', shared: true }));
    await first.runAndSync(refreshFinds());
    expect(server.getFinds(EMAIL)).toMatchObject([{ label: 'Gate', notes: 'Hollow' }]);
    expect(server.getFinds(EMAIL)[0].lat).toBeUndefined();
  });
});

describe('edits on two devices', () => {
  it('keeps changes to different fields', async () => {
    const { first, second, server, findId } = await launchTwoDevices();
    await first.runAndSync(
      editFind(findId, { speciesId: 'fagus-sylvatica', notes: 'Hollow', position: null }),
    );
    await second.runAndSync(editFind(findId, { label: 'Gate' }));
    await first.runAndSync(refreshFinds());
    for (const find of [server.getFinds(EMAIL)[0], first.getFind(findId), second.getFind(findId)]) {
      expect(find).toMatchObject({ speciesId: 'fagus-sylvatica', notes: 'Hollow', label: 'Gate' });
      expect(find.lat).toBeUndefined();
    }
  });

  it('keeps a pin that moved to another city when the first device signs in again and edits', async () => {
    const { first, second, server, findId } = await launchTwoDevices();
    await second.runAndSync(editFind(findId, { position: EDINBURGH }));
    await first.signIn();
    await first.runAndSync(editFind(findId, { notes: 'Hollow' }));
    await second.runAndSync(refreshFinds());
    expect([server.getFinds(EMAIL)[0], first.getFind(findId), second.getFind(findId)]).toMatchObject([
      { lat: 55.95, notes: 'Hollow' },
      { lat: 55.95, positionSource: 'rounded' },
      { ...EDINBURGH, notes: 'Hollow' },
    ]);
  });

  it.each([
    ['Hollow', 'Owl box', { notes: 'Hollow\nOwl box' }],
    ['a'.repeat(300), 'b'.repeat(300), { notes: 'a'.repeat(300), displacedNotes: 'b'.repeat(300) }],
  ])('keeps both notes (%#)', async (firstNotes, secondNotes, expected) => {
    const { first, second, server, findId } = await launchTwoDevices();
    await first.runAndSync(editFind(findId, { notes: firstNotes }));
    await second.runAndSync(editFind(findId, { notes: secondNotes }));
    expect(second.getFind(findId)).toMatchObject(expected);
    expect([server.getFinds(EMAIL)[0].notes, second.getStatus(findId)]).toEqual([expected.notes, 'synced']);
  });

  it.each([
    ['label', { label: 'Gate' }, { label: 'Stile' }, 'Stile'],
    ['lat', { position: EDINBURGH }, { position: null }, undefined],
  ])(
    'does not repeat a %s whose reply was lost over a later edit',
    async (key, edit, laterEdit, expected) => {
      const { first, second, server, findId } = await launchTwoDevices();
      await first.runAndSync(editFind(findId, { position: null }));
      const resume = server.pauseNext('putFind');
      await first.runAndSync(editFind(findId, edit));
      server.failNext('putFind', 'lostReply');
      server.failNext('listChanges', 'network');
      resume();
      await first.advance(0);
      await second.runAndSync(refreshFinds());
      await second.runAndSync(editFind(findId, laterEdit));
      await first.advance(HOUR_MS);
      expect([server.getFinds(EMAIL)[0][key], first.getFind(findId)[key]]).toEqual([expected, expected]);
    },
  );

  it('catches up with an edit, a new share and a deletion at start-up', async () => {
    const { first, second, findId } = await launchTwoDevices();
    const deletedId = await first.shareFind();
    await second.runAndSync(refreshFinds());
    await first.runAndSync(editFind(findId, { label: 'Gate' }));
    await first.runAndSync(deleteFind(deletedId));
    const addedId = await first.shareFind();
    expect((await restartApp(second)).getFinds()).toMatchObject([
      { id: addedId },
      { id: findId, label: 'Gate' },
    ]);
  });

  it('replaces a photo on the server and on the other device', async () => {
    const { first, second, findId } = await launchTwoDevices();
    await first.runAndSync(replacePhoto(findId, { uri: 'bark', thumbnailUri: 'bark' }));
    await second.runAndSync(refreshFinds());
    for (const { device } of [first, second])
      expect([...device.photoStorage.photos.values()].map(({ full }) => String(Buffer.from(full)))).toEqual([
        'bark',
      ]);
  });

  it('asks once, and writes nothing, when nothing is new', async () => {
    const { second, server } = await launchTwoDevices();
    server.requests.length = second.device.keyValueStorage.writtenKeys.length = 0;
    await restartApp(second);
    expect([server.requests.map(({ method }) => method), second.device.keyValueStorage.writtenKeys]).toEqual([
      ['listChanges'],
      [],
    ]);
  });
});

describe('precision', () => {
  it('rounds Finds that the choosing device has not seen, and later edits from other devices', async () => {
    const { first, second, server, findId } = await launchTwoDevices('exact');
    await first.shareFind();
    await second.runAndSync(updateSettings({ locationPrecision: 'km1' }));
    server.requests.length = 0;
    await first.runAndSync(editFind(findId, { label: 'Gate' }));
    expect(server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49, label: 'Gate' }, { lat: 51.49 }]);
    expect(JSON.stringify(server.requests)).not.toContain('51.489');
    expect([selectSettings(first.getState()), first.getFind(findId)]).toMatchObject([
      { locationPrecision: 'km1' },
      EXACT_POSITION,
    ]);
  });

  it('keeps 1 km for a Find that was shared before the device learnt that the account is exact', async () => {
    const { server } = await launchTwoDevices('exact');
    const phone = await launchApp(createFakeStoreServices(server));
    await phone.shareFind();
    await phone.signIn();
    expect(server.getFinds(EMAIL)).toMatchObject([EXACT_POSITION, { lat: 51.49 }]);
  });

  it('keeps a rounded Find at 1 km through a deletion and undo after Exact is chosen again', async () => {
    const { first, server, findId } = await launchTwoDevices('exact');
    await first.runAndSync(updateSettings({ locationPrecision: 'km1' }));
    await first.runAndSync(updateSettings({ locationPrecision: 'exact' }));
    await first.runAndSync(deleteFind(findId));
    await first.runAndSync(undoDeletion(findId));
    expect(server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49 }]);
  });
});

describe('faults', () => {
  it.each([12_000, HOUR_MS])(
    'says that a removed pin is still published, and retries through %i ms of failures',
    async (durationMs) => {
      const app = await launchSignedInApp();
      const findId = await app.shareFind();
      app.server.isReachable = false;
      await app.dispatch(editFind(findId, { position: null }));
      await app.advance(durationMs);
      expect(selectExposure(app.getState()).outdatedPositionCount).toBe(1);
      app.server.isReachable = true;
      await app.advance(10_000);
      expect([
        app.server.getFinds(EMAIL)[0].lat,
        selectExposure(app.getState()).outdatedPositionCount,
      ]).toEqual([undefined, 0]);
    },
  );

  it('keeps a pin that was set after a removal whose reply was lost', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    app.server.beforeRequest = async () => {
      if (app.server.getFinds(EMAIL)[0].lat === undefined) app.device.setOnline(false);
    };
    app.server.failNext('putFind', 'lostReply');
    await app.runAndSync(editFind(findId, { position: null }));
    await app.runAndSync(editFind(findId, { position: EDINBURGH }));
    app.server.beforeRequest = undefined;
    app.device.setOnline(true);
    await app.advance(0);
    expect([app.getFind(findId).lat, app.server.getFinds(EMAIL)[0].lat]).toEqual([EDINBURGH.lat, 55.95]);
  });

  it('deletes a shared Find, here and on the server, when storage is full', async () => {
    const { first, second, server, findId } = await launchTwoDevices();
    await second.runAndSync(editFind(findId, { label: 'Gate' }));
    first.device.keyValueStorage.isFull = true;
    await first.dispatch(deleteFind(findId));
    await first.advance(10_000);
    expect([server.getFinds(EMAIL), first.device.photoStorage.photos.size]).toEqual([[], 0]);
    expect((await restartApp(first)).getFinds()).toEqual([]);
  });

  it.each([
    ['stays full', true, 1],
    ['has space again', false, 0],
  ])(
    'hides no published Find after an offline deletion and a kill, if storage %s',
    async (_, isFull, expectedCount) => {
      const app = await launchSignedInApp();
      const findId = await app.shareFind();
      app.device.setOnline(false);
      app.device.keyValueStorage.isFull = true;
      await app.runAndSync(deleteFind(findId));
      expect(app.getFinds()).toEqual([]);
      app.device.keyValueStorage.isFull = isFull;
      await app.advance(10_000);

      const restarted = await restartApp(app);
      app.device.setOnline(true);
      await restarted.advance(HOUR_MS);
      expect([restarted.getFinds().length, app.server.getFinds(EMAIL).length]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    },
  );

  it('repeats the edits, withdrawals and rounding that a restored database has lost', async () => {
    const { first, server, findId } = await launchTwoDevices('exact');
    const [unsharedId, deletedId] = [await first.shareFind(), await first.shareFind()];
    const restoreDatabase = server.createSnapshot();
    await first.runAndSync(editFind(findId, { label: 'Gate' }));
    await first.runAndSync(unshareFind(unsharedId));
    await first.runAndSync(deleteFind(deletedId));
    const laterId = await first.shareFind();
    await first.runAndSync(updateSettings({ locationPrecision: 'km1' }));
    restoreDatabase();
    const restarted = await restartApp(first);
    expect(server.getFinds(EMAIL)).toMatchObject([{ id: findId, label: 'Gate', lat: 51.49 }]);
    expect(restarted.getFinds().map(({ id }) => id)).toEqual([laterId, unsharedId, findId]);
  });
});
