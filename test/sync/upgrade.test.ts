import { describe, expect, it } from 'vitest';
import { editFind, replacePhoto, selectAccount } from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import {
  EMAIL,
  launchApp,
  launchSignedInApp,
  launchTwoDevices,
  type TestApp,
} from '../support/storeHarness.ts';

/** Starts a device on the account of `app`, with `find` and the default settings as 1.0.0 stored them. */
async function launchUpgradedApp(app: TestApp, find, { hasQueuedDeletion = false } = {}) {
  const { userId, displayLabel, signedInAt } = selectAccount(app.getState())!;
  const device = createFakeStoreServices(app.server);
  const storeValue = (key, value) =>
    device.keyValueStorage.values.set(key, JSON.stringify({ version: 1, ...value }));
  storeValue('profile', {
    defaultShare: false,
    locationPrecision: 'km1',
    hasChosenPrecision: false,
    hasAcceptedSharingNotice: true,
    accounts: [{ userId, displayLabel, signedInAt, isDeletionPending: false }],
    activeUserId: userId,
    isSessionExpired: false,
  });
  storeValue(`find:${find.id}`, {
    find: { candidates: [], shared: true, syncState: 'queued', ownerId: userId, ...find, history: undefined },
    remoteDeletions: hasQueuedDeletion ? [{ ownerId: userId }] : [],
  });
  await device.sessionStorage.write((await app.device.sessionStorage.read())!);
  return launchApp(device);
}

const addMinutes = (time: string, minutes: number) =>
  new Date(Date.parse(time) + minutes * 60_000).toISOString();

describe('work that 1.0.0 left queued', () => {
  it.each([
    ['before', -1, 'fagus-sylvatica'],
    ['after', 1, 'quercus-robur'],
  ])(
    "made %s another device's edit, keeps the fields that 1.0.0 lacks",
    async (_order, minutes, speciesId) => {
      const app = await launchSignedInApp();
      const findId = await app.shareFind();
      const find = app.getFind(findId)!;
      await app.runAndSync(editFind(findId, { speciesId: 'fagus-sylvatica', girthCm: 310 }));
      await app.runAndSync(replacePhoto(findId, { uri: 'bark', thumbnailUri: 'bark' }));
      const { photoId, updatedAt } = app.getFind(findId)!;
      const edit = { label: 'Gate', updatedAt: addMinutes(updatedAt, minutes) };
      await launchUpgradedApp(app, { ...find, ...edit, remotePrecision: 'km1' });
      expect(app.server.getFinds(EMAIL)).toMatchObject([{ label: 'Gate', speciesId, girthCm: 310, photoId }]);
    },
  );

  it('withdraws a Find that lost its species, and keeps its pin removed', async () => {
    const app = await launchSignedInApp();
    const { id, createdAt, updatedAt } = app.getFind(await app.shareFind())!;
    const find = { id, createdAt, updatedAt: addMinutes(updatedAt, 1), utcOffsetMinutes: 60 };
    const phone = await launchUpgradedApp(
      app,
      { ...find, status: 'unidentified', positionSource: 'user', syncState: 'local' },
      { hasQueuedDeletion: true },
    );
    const { status, lat } = phone.getFind(id)!;
    expect([app.server.getFinds(EMAIL), status, lat]).toEqual([[], 'unidentified', undefined]);
  });

  it('stays at 1 km when another device has chosen Exact since', async () => {
    const { first, server, findId } = await launchTwoDevices('exact');
    const id = first.device.createId();
    await launchUpgradedApp(first, { ...first.getFind(findId), id, photoLocalUri: undefined });
    expect(server.getFinds(EMAIL)[1]).toMatchObject({ id, lat: 51.49 });
  });
});
