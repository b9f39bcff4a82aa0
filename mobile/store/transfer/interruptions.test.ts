import { writeBackup } from '@leafmark/domain/backup';
import { beforeAll, expect, it, vi } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds';
import { launchApp, launchSignedInApp, restartApp, type TestApp } from '../../../test/support/storeHarness';
import { cancelTransfer, deleteAllData, deleteFind, exportBackup, restoreBackup, selectTransfer } from '..';

/** Two batches, of 200 Finds with 4 photos and 100 Finds with 2. */
const FIND_COUNT = 300;
const PHOTO_COUNT = 6;
let backupBytes: Uint8Array;

beforeAll(async () => {
  const chunks: Uint8Array[] = [];
  await writeBackup({
    records: Array.from({ length: FIND_COUNT }, (_, index) => {
      const find = createSampleFind({}, index);
      return { find: { ...find, photoLocalUri: index % 50 === 0 ? `${find.id}.jpg` : undefined } };
    }),
    bestScores: {},
    readPhoto: (name) => Promise.resolve(new TextEncoder().encode(name)),
    write: (chunk) => void chunks.push(chunk),
  });
  backupBytes = Buffer.concat(chunks);
});

function startRestore(app: TestApp, bytes = backupBytes) {
  app.device.fileTransfer.pickedBytes = bytes;
  return app.dispatch(restoreBackup());
}

/** Runs `interrupt` once, when the first photo of the second batch has been written. */
function interruptSecondBatch({ device: { photoStorage } }: TestApp, interrupt: () => unknown) {
  const write = photoStorage.write.bind(photoStorage);
  photoStorage.write = async (name, bytes) => {
    await write(name, bytes);
    if (photoStorage.photos.size < 5) return;
    photoStorage.write = write;
    await interrupt();
  };
}

function expectWholeFinds(app: TestApp, findCount: number) {
  expect(app.getFinds()).toHaveLength(findCount);
  const photoNames = app.getFinds().flatMap((find) => find.photoLocalUri ?? []);
  expect([...app.device.photoStorage.photos.keys()].sort()).toEqual(photoNames.sort());
}

it('writes once for each batch, and syncs once at the end', async () => {
  const app = await launchSignedInApp();
  const write = vi.spyOn(app.device.keyValueStorage, 'write');
  const listChanges = vi.spyOn(app.device.api, 'listChanges');
  await startRestore(app);
  await app.advance(0);
  expect(write.mock.calls.slice(0, 2).map(([entries]) => entries.size)).toEqual([200, 100]);
  expect(listChanges).toHaveBeenCalledOnce();
  expect(app.device.photoStorage.photos.size).toBe(PHOTO_COUNT);
});

it('counts the Finds that a truncated file has lost', async () => {
  const app = await launchApp();
  const end = Buffer.from(backupBytes).indexOf('leafmark-2.json') + 1000;
  expect(await startRestore(app, backupBytes.subarray(0, end))).toMatchObject({
    addedCount: 200,
    unreadableCount: 100,
    missingPhotoCount: 4,
  });
  expectWholeFinds(app, 200);
});

it('keeps whole Finds and syncs them after Cancel, and finishes the next time', async () => {
  const app = await launchSignedInApp();
  const listChanges = vi.spyOn(app.device.api, 'listChanges');
  let percent: number | undefined;
  interruptSecondBatch(app, () => {
    percent = selectTransfer(app.getState())?.percent;
    app.dispatch(cancelTransfer());
  });
  expect(await startRestore(app)).toMatchObject({ addedCount: 200, unreadableCount: 0, isStopped: true });
  await app.advance(0);
  expect([percent, selectTransfer(app.getState())]).toEqual([66, null]);
  expect(listChanges).toHaveBeenCalledOnce();
  expectWholeFinds(app, 200);

  expect(await startRestore(app)).toMatchObject({ addedCount: 100, unchangedCount: 200, isStopped: false });
  expectWholeFinds(app, FIND_COUNT);
});

it('leaves whole Finds and no orphan photo after a kill', async () => {
  const app = await launchApp();
  await new Promise((resolve) => {
    interruptSecondBatch(app, () => resolve(app.kill()));
    void startRestore(app);
  });
  expectWholeFinds(await restartApp(app), 200);
});

it('stops when another tab signs in', async () => {
  const app = await launchApp();
  const otherTab = await launchApp(app.device);
  interruptSecondBatch(app, () => otherTab.signIn());
  expect(await startRestore(app)).toMatchObject({ addedCount: 200, isStopped: true });
  expectWholeFinds(app, 200);
});

it.each(['this', 'another'])('leaves nothing after "Delete all my data" in %s tab', async (tab) => {
  const app = await launchApp();
  const deletingTab = tab === 'this' ? app : await launchApp(app.device);
  let deletion: Promise<void> | undefined;
  interruptSecondBatch(app, () => void (deletion = deletingTab.dispatch(deleteAllData())));
  await startRestore(app);
  await deletion;
  expectWholeFinds(deletingTab, 0);
});

it('restores a Find whose undo window is still open, with its photo', async () => {
  const app = await launchApp();
  await startRestore(app);
  await app.dispatch(deleteFind(createSampleFind().id));
  expect(await startRestore(app)).toMatchObject({ addedCount: 1 });
  await app.advance(60_000);
  expectWholeFinds(app, FIND_COUNT);
});

it('saves no file when a backup is cancelled, and one when it is started twice', async () => {
  const app = await launchApp();
  await app.capture();
  const cancelledBackup = app.dispatch(exportBackup());
  app.dispatch(cancelTransfer());
  expect(await cancelledBackup).toBeUndefined();
  expect(app.device.fileTransfer.savedFiles).toEqual([]);

  await Promise.all([app.dispatch(exportBackup()), app.dispatch(exportBackup())]);
  expect(app.device.fileTransfer.savedFiles).toHaveLength(1);
});
