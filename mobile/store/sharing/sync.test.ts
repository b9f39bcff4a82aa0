import { describe, expect, it } from 'vitest';
import {
  EMAIL,
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  launchSignedInApp,
  OTHER_EMAIL,
  restartApp,
} from '../../../test/support/storeHarness';
import {
  addManualFind,
  attachPosition,
  confirmSpecies,
  deleteFind,
  editFind,
  markUnidentified,
  retrySharing,
  selectAccount,
  selectExpiredEmail,
  selectExposure,
  selectSyncCounts,
  signOut,
  undoDeletion,
  updateSettings,
} from '..';

describe('uploads', () => {
  it('uploads only a Find that is shared and identified, once signed in', async () => {
    const app = await launchApp();
    const findIds = [await app.shareFind(), await app.capture(), await app.capture()];
    await app.dispatch(editFind(findIds[1], { shared: true }));
    await app.dispatch(confirmSpecies(findIds[2], 'quercus-robur'));
    expect(app.getStatus(findIds[0])).toBe('needsSignIn');
    await app.signIn();
    expect(findIds.map((findId) => app.getStatus(findId))).toEqual(['synced', 'needsSpecies', 'private']);
    expect(app.server.getFinds(EMAIL)).toMatchObject([
      { id: findIds[0], photoRemoteKey: expect.any(String) },
    ]);
  });

  it('puts the exact position in no request at 1 km, and keeps it on the device', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49, lng: -0.12, locationPrecision: 'km1' }]);
    expect(JSON.stringify(app.server.requests)).not.toMatch(/51\.489|0\.1199/);
    expect(app.getFind(findId)).toMatchObject(EXACT_POSITION);
  });

  it('uploads again, rounded, after a switch to 1 km, even during an upload', async () => {
    const app = await launchSignedInApp();
    await app.dispatch(updateSettings({ locationPrecision: 'exact' }));
    await app.shareFind();
    expect(app.server.getFinds(EMAIL)).toMatchObject([EXACT_POSITION]);
    const resume = app.server.pauseNext('putFind');
    await app.shareFind();
    await app.dispatch(updateSettings({ locationPrecision: 'km1' }));
    resume();
    await app.advance(0);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ lat: 51.49 }, { lat: 51.49 }]);
    expect(app.server.countRequests('uploadPhoto')).toBe(2);
  });

  it('shares a manual Find with no photo, and rounds a fix that arrives mid-upload', async () => {
    const app = await launchSignedInApp();
    const resume = app.server.pauseNext('putFind');
    const findId = await app.dispatch(addManualFind({ speciesId: 'fagus-sylvatica' }));
    await app.runAndSync(editFind(findId, { shared: true }));
    await app.dispatch(attachPosition(findId, EXACT_POSITION));
    resume();
    await app.advance(0);
    expect([app.getStatus(findId), app.server.countRequests('uploadPhoto')]).toEqual(['synced', 0]);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ id: findId, lat: 51.49, lng: -0.12 }]);
  });

  it('uploads an edit made during an upload', async () => {
    const app = await launchSignedInApp();
    const resume = app.server.pauseNext('uploadPhoto');
    const findId = await app.shareFind();
    await app.dispatch(editFind(findId, { label: 'Gate' }));
    resume();
    await app.advance(0);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ label: 'Gate' }]);
  });

  it('leaves one record after a lost reply', async () => {
    const app = await launchSignedInApp();
    app.server.failNext('putFind', 'lostReply');
    const findId = await app.shareFind();
    expect(app.getStatus(findId)).toBe('queued');
    await app.advance(2000);
    expect([app.getStatus(findId), app.server.getFinds(EMAIL).length]).toEqual(['synced', 1]);
  });

  it('is not synced until the photo is uploaded, and resumes after a restart', async () => {
    const app = await launchSignedInApp();
    app.server.pauseNext('uploadPhoto');
    const findId = await app.shareFind();
    expect([app.getStatus(findId), app.server.getFinds(EMAIL).length]).toEqual(['queued', 1]);
    expect((await restartApp(app)).getStatus(findId)).toBe('synced');
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ photoRemoteKey: expect.any(String) }]);
  });

  it.each([
    ['timeout', 3, undefined],
    ['quota_exceeded', 1, 'quotaExceeded'],
    ['invalid_request', 1, 'refused'],
  ] as const)('fails one upload alone after %s, until it is retried', async (failure, count, refusal) => {
    const app = await launchSignedInApp();
    app.server.failNext('putFind', failure);
    const failedId = await app.shareFind();
    await app.shareFind();
    app.server.failNext('putFind', failure, count - 1);
    await app.advance(10_000);
    expect([app.getStatus(failedId), app.getRecord(failedId)?.sync.refusal]).toEqual(['failed', refusal]);
    expect(selectSyncCounts(app.getState())).toEqual({ queued: 0, synced: 1, failed: 1 });
    await app.dispatch(retrySharing());
    await app.advance(0);
    expect(app.getStatus(failedId)).toBe('synced');
  });

  it('stays queued while offline, and retries an unreachable server on foreground', async () => {
    const app = await launchSignedInApp();
    app.device.setOnline(false);
    const findId = await app.shareFind();
    await app.advance(HOUR_MS);
    expect(app.getStatus(findId)).toBe('queued');
    app.device.connectivity.reportOnline(true);
    await app.advance(HOUR_MS);
    expect(app.getStatus(findId)).toBe('failed');
    app.server.isReachable = true;
    app.device.connectivity.emitForeground();
    await app.advance(0);
    expect(app.getStatus(findId)).toBe('synced');
  });

  it('signs out on a 401 and keeps the Find queued for its own account', async () => {
    const app = await launchSignedInApp();
    app.server.expireSessions();
    const findId = await app.shareFind();
    expect(selectAccount(app.getState())).toBeUndefined();
    expect(selectExpiredEmail(app.getState())).toBe(EMAIL);
    expect(app.getStatus(findId)).toBe('needsSignIn');
    await app.dispatch(editFind(findId, { label: 'Gate' }));

    await app.signIn(OTHER_EMAIL);
    await app.advance(HOUR_MS);
    expect([app.getFinds(), app.server.getFinds(OTHER_EMAIL)]).toEqual([[], []]);

    await app.dispatch(signOut({ keepFinds: true }));
    await app.signIn();
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ id: findId, label: 'Gate' }]);
  });
});

describe.each([
  ['deleting', deleteFind],
  ['unsharing', (findId: string) => editFind(findId, { shared: false })],
  ['marking unidentified', markUnidentified],
])('%s a shared Find', (_description, createThunk) => {
  it('removes the remote copy after being offline and restarting', async () => {
    let app = await launchSignedInApp();
    const findId = await app.shareFind();
    app.device.setOnline(false);
    await app.dispatch(createThunk(findId));
    app = await restartApp(app);
    expect(selectExposure(app.getState()).withdrawalCount).toBe(1);
    app.device.setOnline(true);
    await app.advance(0);
    expect(app.server.getFinds(EMAIL)).toEqual([]);
    expect(selectExposure(app.getState()).withdrawalCount).toBe(0);
  });

  it('removes the remote copy and sends no photo when the upload is in flight', async () => {
    const app = await launchSignedInApp();
    const resume = app.server.pauseNext('putFind');
    await app.dispatch(createThunk(await app.shareFind()));
    resume();
    await app.advance(0);
    expect(app.server.getFinds(EMAIL)).toEqual([]);
    expect(app.server.countRequests('uploadPhoto')).toBe(0);
  });
});

it('uploads the record and photo again when a deletion is undone', async () => {
  const app = await launchSignedInApp();
  const findId = await app.shareFind();
  await app.dispatch(deleteFind(findId));
  await app.advance(0);
  expect(app.server.getFinds(EMAIL)).toEqual([]);
  await app.dispatch(undoDeletion(findId));
  await app.advance(0);
  expect(app.server.getFinds(EMAIL)).toMatchObject([{ photoRemoteKey: expect.any(String) }]);
});
