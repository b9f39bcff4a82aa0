import { UNDO_WINDOW_MS } from '@leafmark/domain/limits';
import { describe, expect, it } from 'vitest';
import { EXACT_POSITION, HOUR_MS, launchApp, restartApp } from '../../../test/support/storeHarness';
import {
  addManualFind,
  attachPosition,
  confirmSpecies,
  deleteFind,
  describeError,
  discardCapture,
  editFind,
  recordGameAnswer,
  recordGameScore,
  selectBestScore,
  selectFindCountsBySpecies,
  selectHydrationStatus,
  selectMissCounts,
  selectSettings,
  selectUnreadableFindCount,
  startApp,
  undoDeletion,
  updateSettings,
} from '..';

describe('saving', () => {
  it('keeps a capture and its own copy of the photo across a restart', async () => {
    const app = await launchApp();
    const findId = await app.capture(EXACT_POSITION);
    const restarted = await restartApp(app);
    expect(restarted.getFinds()).toMatchObject([
      { id: findId, status: 'pending', photoLocalUri: `${findId}.jpg`, ...EXACT_POSITION },
    ]);
    expect([...app.device.photoStorage.photos.keys()]).toEqual([`${findId}.jpg`]);
  });

  it('makes one version of one Find from a double tap on "This is it"', async () => {
    const app = await launchApp();
    const findId = await app.capture();
    await app.advance(0);
    app.device.keyValueStorage.writtenKeys.length = 0;
    await Promise.all([1, 2].map(() => app.dispatch(confirmSpecies(findId, 'quercus-petraea'))));
    expect(app.getFinds()).toMatchObject([{ status: 'identified', confidence: 0.11 }]);
    expect(app.device.keyValueStorage.writtenKeys).toHaveLength(1);
  });

  it('writes one key for an edit, and keeps the order and identity of the other Finds', async () => {
    const app = await launchApp();
    const olderId = await app.dispatch(
      addManualFind({ speciesId: 'quercus-robur', position: EXACT_POSITION }),
    );
    await app.advance(1000);
    await app.dispatch(addManualFind({ speciesId: 'quercus-robur' }));
    const [newer] = app.getFinds();
    app.device.keyValueStorage.writtenKeys.length = 0;
    await app.dispatch(editFind(olderId, { label: 'Gate' }));
    expect(app.device.keyValueStorage.writtenKeys).toEqual([`find:${olderId}`]);
    expect(app.getFinds()[0]).toBe(newer);
    expect([...selectFindCountsBySpecies(app.getState())]).toEqual([['quercus-robur', 2]]);
  });

  it('attaches a late fix unless the user has set or removed the pin', async () => {
    const app = await launchApp();
    const findIds = [await app.capture(), await app.capture(), await app.capture()];
    await app.dispatch(editFind(findIds[1], { position: { lat: 55, lng: -3 } }));
    await app.dispatch(editFind(findIds[2], { position: { lat: 55, lng: -3 } }));
    await app.dispatch(editFind(findIds[2], { position: null }));
    for (const findId of findIds) await app.dispatch(attachPosition(findId, EXACT_POSITION));
    expect(findIds.map((findId) => app.getFind(findId)?.lat)).toEqual([EXACT_POSITION.lat, 55, undefined]);
  });

  it('keeps best scores, miss counts and settings across a restart', async () => {
    const app = await launchApp();
    expect(selectSettings(app.getState())).toMatchObject({ defaultShare: false, locationPrecision: 'km1' });
    expect(await app.dispatch(recordGameScore('nameLeaf', 7))).toBe(true);
    expect(await app.dispatch(recordGameScore('nameLeaf', 4))).toBe(false);
    for (const isCorrect of [true, false, false, true])
      await app.dispatch(recordGameAnswer('quercus-robur', isCorrect));
    await app.dispatch(updateSettings({ defaultShare: true, hasAcceptedSharingNotice: true }));

    const restarted = await restartApp(app);
    expect(selectBestScore(restarted.getState(), 'nameLeaf')).toBe(7);
    expect(selectMissCounts(restarted.getState())).toEqual({ 'quercus-robur': 1 });
    expect(restarted.getRecord(await restarted.capture())?.sync.shared).toBe(true);
  });
});

describe('storage failures', () => {
  it.each(['keyValueStorage', 'photoStorage'] as const)(
    'leaves no partial Find when %s is full',
    async (name) => {
      const app = await launchApp();
      app.device[name].isWriteFailing = true;
      expect(await app.capture().catch(describeError)).toMatch(/out of space/);
      expect(app.getFinds()).toEqual([]);
      expect(app.device.photoStorage.photos.size).toBe(0);
    },
  );

  it('reports a failed edit or deletion and keeps what was saved', async () => {
    const app = await launchApp();
    const findId = await app.capture();
    await app.dispatch(editFind(findId, { label: 'Saved' }));
    app.device.keyValueStorage.isWriteFailing = true;
    await expect(app.dispatch(editFind(findId, { label: 'Unsaved' }))).rejects.toThrow('storageFailed');
    await expect(app.dispatch(deleteFind(findId))).rejects.toThrow('storageFailed');
    expect(app.getFind(findId)?.label).toBe('Saved');
    expect((await restartApp(app)).getFind(findId)?.label).toBe('Saved');
    expect(app.device.photoStorage.photos.size).toBe(1);
  });

  it.each([
    ['truncated', '{"version":1,"fi'],
    ['unreadable', null],
    ['of the wrong shape', '{"version":1,"find":{"id":7},"remoteDeletions":[]}'],
    ['from a later version', '{"version":3,"records":[]}'],
  ])('skips a record that is %s, and keeps it and its photo', async (_description, value) => {
    const app = await launchApp();
    const [corruptId, intactId] = [await app.capture(), await app.capture()];
    await app.advance(0);
    app.device.keyValueStorage.values.set(`find:${corruptId}`, value);
    const restarted = await restartApp(app);
    expect(restarted.getFinds()).toMatchObject([{ id: intactId }]);
    expect(selectUnreadableFindCount(restarted.getState())).toBe(1);
    expect(app.device.keyValueStorage.values.get(`find:${corruptId}`)).toBe(value);
    expect(app.device.photoStorage.photos.size).toBe(2);
  });

  it('keeps a copy of a corrupt value before overwriting it', async () => {
    const app = await launchApp();
    app.device.keyValueStorage.values.set('profile', '{"vers');
    await app.dispatch(updateSettings({ defaultShare: true }));
    expect(app.device.keyValueStorage.values.get('corrupt:profile')).toBe('{"vers');
  });

  it('writes and removes nothing after a failed read, and loads on a retry', async () => {
    const app = await launchApp();
    await app.capture();
    await app.advance(0);
    const { keyValueStorage, photoStorage } = app.device;
    keyValueStorage.isReadFailing = true;
    keyValueStorage.writtenKeys.length = 0;

    const restarted = await restartApp(app);
    expect(selectHydrationStatus(restarted.getState())).toBe('failed');
    await expect(restarted.dispatch(updateSettings({ defaultShare: true }))).rejects.toThrow();
    expect(keyValueStorage.writtenKeys).toEqual([]);
    expect(photoStorage.photos.size).toBe(1);

    keyValueStorage.isReadFailing = false;
    await restarted.dispatch(startApp());
    expect(restarted.getFinds()).toHaveLength(1);
  });
});

describe('deletion', () => {
  it('gives each of several deletions its own undo window', async () => {
    const app = await launchApp();
    const [firstId, secondId] = [await app.capture(), await app.capture()];
    await app.dispatch(deleteFind(firstId));
    await app.advance(3000);
    const second = app.getFind(secondId);
    await app.dispatch(deleteFind(secondId));
    await app.advance(UNDO_WINDOW_MS - 1);

    await app.dispatch(undoDeletion(secondId));
    await expect(app.dispatch(undoDeletion(firstId))).rejects.toThrow('findMissing');
    await app.advance(HOUR_MS);
    expect(app.getFinds()).toEqual([second]);
    expect([...app.device.photoStorage.photos.keys()]).toEqual([`${secondId}.jpg`]);
  });

  it('treats a double tap on delete as one deletion, which undo reverses', async () => {
    const app = await launchApp();
    const findId = await app.capture();
    const deletions = [1, 2].map(() => app.dispatch(deleteFind(findId)));
    await app.advance(0);
    await app.dispatch(undoDeletion(findId));
    await app.advance(HOUR_MS);
    await Promise.all(deletions);
    expect(app.getFinds()).toHaveLength(1);
  });

  it('leaves no Find and no photo if the app is killed during the undo window', async () => {
    const app = await launchApp();
    await app.dispatch(deleteFind(await app.capture()));
    expect((await restartApp(app)).getFinds()).toEqual([]);
    expect(app.device.photoStorage.photos.size).toBe(0);
  });

  it('removes a discarded capture at once', async () => {
    const app = await launchApp();
    await app.dispatch(discardCapture(await app.capture()));
    expect(app.device.keyValueStorage.values.size).toBe(0);
    expect(app.device.photoStorage.photos.size).toBe(0);
  });
});

describe('two tabs', () => {
  it('keeps simultaneous captures, and simultaneous edits of one Find', async () => {
    const first = await launchApp();
    const second = await launchApp(first.device);
    const [findId] = await Promise.all([first.capture(), second.capture()]);
    await Promise.all([
      first.dispatch(editFind(findId, { label: 'Gate' })),
      second.dispatch(editFind(findId, { notes: 'Hollow' })),
    ]);
    await first.advance(0);
    expect(first.getFinds()).toHaveLength(2);
    expect(first.getFind(findId)).toMatchObject({ label: 'Gate', notes: 'Hollow' });
    expect(second.getFinds()).toEqual(first.getFinds());
    expect(first.server.countRequests('identify')).toBe(2);
  });

  it("does not remove a photo that is in the other tab's undo window", async () => {
    const first = await launchApp();
    const findId = await first.capture();
    await first.dispatch(deleteFind(findId));
    const second = await launchApp(first.device);
    await first.dispatch(undoDeletion(findId));
    await first.advance(HOUR_MS);
    expect(second.getFinds()).toHaveLength(1);
    expect(first.device.photoStorage.photos.size).toBe(1);
  });
});
