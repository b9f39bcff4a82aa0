import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { flushPromises } from '../../test/fakes/clock';
import { FAKE_SIGN_IN_CODE } from '../../test/fakes/sharingServer';
import { createFakeStoreServices } from '../../test/fakes/storeServices';
import { EMAIL, EXACT_POSITION, HOUR_MS, launchApp, OTHER_EMAIL } from '../../test/support/storeHarness';
import {
  restoreBackup,
  selectBestScore,
  selectMissCounts,
  selectAccount,
  selectAccountDeletionStatus,
  selectExposure,
  selectHiddenFindCount,
  selectSettings,
  updateSettings,
} from '.';
import { createProcessLocks } from '../services/processLocks';

// The fixtures were written by released code. Never edit them: add a file for each new version.
const readFixture = (name: string) => readFileSync(new URL(`../../test/fixtures/${name}`, import.meta.url));

const EXPECTED_FINDS = [
  { status: 'pending' },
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

const VERSION_1_VALUES = JSON.parse(readFixture('device-storage-v1.json').toString()) as Record<
  string,
  string
>;
const getFixtureId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const [SYNCED_ID, DELETED_ID, QUEUED_ID, , PENDING_ID] = [2, 3, 4, 5, 6].map(getFixtureId);

/** The fixture's device, offline, with its token, its photos and the records that it had uploaded. */
async function createVersion1Device() {
  const device = createFakeStoreServices();
  const { token, userId } = await device.api.verifyCode(EMAIL, FAKE_SIGN_IN_CODE);
  await device.sessionStorage.write({ token, userId });
  const { find } = JSON.parse(VERSION_1_VALUES[`find:${SYNCED_ID}`]);
  const record = {
    ...find,
    lat: 51.49,
    lng: -0.12,
    accuracyM: undefined,
    locationPrecision: 'km1',
    baseRevision: 0,
  };
  for (const findId of [SYNCED_ID, DELETED_ID]) await device.api.putFind(token, findId, record);
  for (const findId of [SYNCED_ID, PENDING_ID])
    await device.photoStorage.write(`${findId}.jpg`, { full: new Uint8Array(8) });
  const { values } = device.keyValueStorage;
  for (const [key, text] of Object.entries(VERSION_1_VALUES))
    values.set(key, text.replaceAll('user-1', userId));
  device.setOnline(false);
  const replaceText = (key: string, text: string | RegExp, replacement: string) =>
    values.set(key, values.get(key)!.replace(text, replacement));
  return { device, replaceText };
}

async function launchOnline(device) {
  const app = await launchApp(device);
  device.setOnline(true);
  await app.advance(HOUR_MS);
  return app;
}

it('opens version 1 of device storage', async () => {
  const app = await launchApp((await createVersion1Device()).device);

  expect(app.getFinds()).toMatchObject(EXPECTED_FINDS);
  expect(app.getFinds().map(({ id }) => app.getStatus(id))).toEqual([
    'private',
    'private',
    'queued',
    'synced',
  ]);
  expect(app.getRecord(SYNCED_ID)?.recognition?.candidates).toMatchObject([{ score: 0.82 }, { score: 0.11 }]);
  const state = app.getState();
  expect([selectAccount(state)?.displayLabel, selectExposure(state).withdrawalCount]).toEqual([EMAIL, 1]);
  expect(selectSettings(state).hasAcceptedSharingNotice).toBe(false);
  expect([selectBestScore(state, 'nameLeaf'), selectMissCounts(state)]).toEqual([
    7,
    { 'quercus-petraea': 1 },
  ]);
});

it('sends the upload, the edit, the deletion and the recognition that version 1 had queued', async () => {
  const { device, replaceText } = await createVersion1Device();
  replaceText(`find:${SYNCED_ID}`, '"synced"', '"queued"');
  replaceText(`find:${SYNCED_ID}`, 'Hollow', 'Split');
  const app = await launchOnline(device);
  expect(app.server.getFinds(EMAIL)).toMatchObject([
    { id: SYNCED_ID, notes: 'Split trunk.\nBy the gate.', lat: 51.49 },
    { id: QUEUED_ID, lat: 54.6 },
  ]);
  expect(app.getFind(SYNCED_ID)).toMatchObject(EXACT_POSITION);
  expect(app.getRecord(PENDING_ID)?.recognition?.candidates).toEqual(app.server.candidates);
});

it('finishes an account deletion that version 1 had queued', async () => {
  const { device, replaceText } = await createVersion1Device();
  replaceText('profile', '"isDeletionPending":false', '"isDeletionPending":true');
  const app = await launchOnline(device);
  expect([selectAccountDeletionStatus(app.getState()), app.server.hasAccount(EMAIL)]).toEqual([
    'confirmed',
    false,
  ]);
});

it("gives version 1's settings to the last account, not to the next", async () => {
  const { device, replaceText } = await createVersion1Device();
  replaceText('profile', /"activeUserId":"[^"]+",/, '');
  replaceText(
    'profile',
    '"defaultShare":false,"locationPrecision":"km1"',
    '"defaultShare":true,"locationPrecision":"exact"',
  );
  const app = await launchOnline(device);
  expect(app.getFinds()).toMatchObject(EXPECTED_FINDS);
  await app.signIn(OTHER_EMAIL);
  expect(selectSettings(app.getState())).toMatchObject({ defaultShare: false, locationPrecision: 'km1' });
  await app.signIn();
  expect(selectSettings(app.getState())).toMatchObject({ defaultShare: true, locationPrecision: 'exact' });
});

it('pauses version 1\'s "Share new finds" until the current notice is accepted', async () => {
  const { device, replaceText } = await createVersion1Device();
  replaceText('profile', '"defaultShare":false', '"defaultShare":true');
  const app = await launchOnline(device);
  const privateId = await app.capture();
  await app.dispatch(updateSettings({ hasAcceptedSharingNotice: true }));
  const findIds = [privateId, await app.capture()];
  expect(findIds.map(app.getStatus)).toEqual(['private', 'needsSpecies']);
});

it.each([0, 100, 250])('loses nothing if the migration is killed after %i values', async (valueCount) => {
  const device = createOfflineDevice();
  const { values, write } = device.keyValueStorage;
  for (let index = 0; index < 300; index++) {
    const findId = getFixtureId(1000 + index);
    values.set(`find:${findId}`, VERSION_1_VALUES[`find:${SYNCED_ID}`].replaceAll(SYNCED_ID, findId));
  }
  values.set('profile', VERSION_1_VALUES.profile);
  const countMigrated = () => [...values.values()].filter((text) => text?.includes('"records"')).length;
  device.keyValueStorage.write = async (entries) => {
    for (const entry of entries)
      await (countMigrated() < valueCount ? write(new Map([entry])) : new Promise(() => {}));
  };
  void launchApp(device);
  await flushPromises();
  expect(countMigrated()).toBe(valueCount);

  device.keyValueStorage.write = write;
  const app = await launchApp({ ...device, locks: createProcessLocks() });
  expect(app.getFinds()).toMatchObject(Array(300).fill(EXPECTED_FINDS[3]));
  expect(countMigrated()).toBe(300);
});

it('restores version 1 of the backup file', async () => {
  const app = await launchApp(createOfflineDevice());
  app.device.fileTransfer.pickedBytes = readFixture('backup-v1.zip');
  await app.dispatch(restoreBackup());

  expect(app.getFinds()).toMatchObject(EXPECTED_FINDS);
  expect(app.device.photoStorage.photos.size).toBe(3);
  expect(selectBestScore(app.getState(), 'nameLeaf')).toBe(7);
});

const EXPECTED_VERSION_2_FINDS = [
  { status: 'pending', isDateUnknown: true },
  {
    ...EXPECTED_FINDS[3],
    site: 'Mill Lane',
    girthCm: 240,
    heightM: 18,
    condition: 'healthy',
    stage: 'fruit',
    origin: 'planted',
    certainty: 'likely',
  },
];

it('opens version 2 of device storage', async () => {
  const device = createOfflineDevice();
  await device.sessionStorage.write({ userId: 'user-4', token: 'token' });
  device.keyValueStorage.values = new Map(
    Object.entries(JSON.parse(readFixture('device-storage-v2.json').toString())),
  );
  const app = await launchApp(device);

  expect(app.getFinds()).toMatchObject(EXPECTED_VERSION_2_FINDS);
  expect(app.getFinds().map(({ id }) => app.getStatus(id))).toEqual(['private', 'queued']);
  const state = app.getState();
  expect([selectAccount(state)?.displayLabel, selectSettings(state).recorderName]).toEqual([
    EMAIL,
    'Recorder',
  ]);
  expect([selectExposure(state).withdrawalCount, selectHiddenFindCount(state)]).toEqual([1, 1]);
});

it('restores version 2 of the backup file', async () => {
  const app = await launchApp(createOfflineDevice());
  app.device.fileTransfer.pickedBytes = readFixture('backup-v2.zip');
  await app.dispatch(restoreBackup());

  expect(app.getFinds()).toMatchObject(EXPECTED_VERSION_2_FINDS);
  expect([app.device.photoStorage.photos.size, selectBestScore(app.getState(), 'nameLeaf')]).toEqual([2, 7]);
});
