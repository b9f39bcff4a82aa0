import { describe, expect, it } from 'vitest';
import { selectAccount } from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { EMAIL, launchApp, launchTwoDevices, type TestApp } from '../support/storeHarness.ts';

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

describe('work that 1.0.0 left queued', () => {
  it('stays at 1 km when another device has chosen Exact since', async () => {
    const { first, server, findId } = await launchTwoDevices('exact');
    const id = first.device.createId();
    await launchUpgradedApp(first, { ...first.getFind(findId), id, photoLocalUri: undefined });
    expect(server.getFinds(EMAIL)[1]).toMatchObject({ id, lat: 51.49 });
  });
});
