import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createFakeStoreServices } from '../../../test/fakes/storeServices';
import { EMAIL, EXACT_POSITION, launchApp } from '../../../test/support/storeHarness';
import {
  restoreBackup,
  selectBestScore,
  selectMissCounts,
  selectOutstandingDeletions,
  selectSettings,
} from '..';

// The fixtures were written by released code. Never edit them: add a file for each new version.
const readFixture = (name: string) =>
  readFileSync(new URL(`../../../test/fixtures/${name}`, import.meta.url));

const EXPECTED_FINDS = [
  { status: 'pending', recognitionRetryCount: 0 },
  { status: 'unidentified' },
  { speciesId: 'fagus-sylvatica', lat: 54.597, lng: -5.93 },
  {
    speciesId: 'quercus-robur',
    label: 'Tŷ Mawr oak 🌳',
    notes: 'Hollow trunk.\nBy the gate.',
    utcOffsetMinutes: 60,
    ...EXACT_POSITION,
  },
];

function createOfflineDevice() {
  const device = createFakeStoreServices();
  device.setOnline(false);
  return device;
}

it('opens version 1 of device storage', async () => {
  const device = createOfflineDevice();
  const values = JSON.parse(readFixture('device-storage-v1.json').toString()) as Record<string, string>;
  device.keyValueStorage.values = new Map(Object.entries(values));
  const app = await launchApp(device);

  expect(app.getFinds()).toMatchObject(EXPECTED_FINDS);
  expect(app.getFinds().map(({ syncState }) => syncState)).toEqual(['local', 'local', 'queued', 'synced']);
  const state = app.getState();
  expect(selectOutstandingDeletions(state)).toMatchObject([
    { account: { displayLabel: EMAIL }, findCount: 1 },
  ]);
  expect(selectSettings(state).hasAcceptedSharingNotice).toBe(true);
  expect([selectBestScore(state, 'nameLeaf'), selectMissCounts(state)]).toEqual([
    7,
    { 'quercus-petraea': 1 },
  ]);
});

it('restores version 1 of the backup file', async () => {
  const app = await launchApp(createOfflineDevice());
  app.device.fileTransfer.pickedBytes = readFixture('backup-v1.zip');
  await app.dispatch(restoreBackup());

  expect(app.getFinds()).toMatchObject(EXPECTED_FINDS);
  expect(app.device.photoStorage.photos.size).toBe(3);
  expect(selectBestScore(app.getState(), 'nameLeaf')).toBe(7);
});
