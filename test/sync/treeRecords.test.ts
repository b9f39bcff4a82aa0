import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import {
  addManualFind,
  addSimilarTree,
  addVisit,
  attachPosition,
  confirmSpecies,
  deleteFind,
  deleteFinds,
  editFind,
  editFinds,
  exportFinds,
  markUnidentified,
  undoDeletion,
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
  restartApp,
  type TestApp,
} from '../support/storeHarness.ts';

const DETAILS = {
  girthCm: 239,
  heightM: 18.29,
  condition: 'declining',
  stage: 'autumnColor',
  origin: 'planted',
  certainty: 'likely',
  site: '=Tŷ Mawr, "top"',
} as const;

async function exportText(app: TestApp, format: 'csv' | 'geojson', findId: string) {
  await app.dispatch(exportFinds(format, [app.getFind(findId)!]));
  return new TextDecoder().decode(app.device.fileTransfer.savedFiles.at(-1)!.bytes);
}

async function exportRows(app: TestApp, findId: string) {
  return Papa.parse(await exportText(app, 'csv', findId), { header: true, skipEmptyLines: true }).data;
}

async function runDoubtChecks(app: TestApp) {
  await app.advance(0);
  await vi.dynamicImportSettled();
  await app.advance(0);
}

it('syncs, backs up and exports every tree detail', async () => {
  const app = await launchSignedInApp();
  await app.runAndSync(updateSettings({ recorderName: 'A. Walker', isRecorderNameShared: true }));
  const treeId = await app.dispatch(addManualFind({ speciesId: 'chamaecyparis-lawsoniana' }));
  const findId = await app.dispatch(addVisit(treeId));
  await app.runAndSync(editFind(findId, { ...DETAILS, shared: true }));

  const synced = await launchSignedInApp(createFakeStoreServices(app.server));
  const restored = await launchApp();
  await restoreBytes(restored, await createBackup(app));
  for (const copy of [synced, restored]) expect(copy.getFind(findId)).toMatchObject({ ...DETAILS, treeId });

  expect(await exportRows(synced, findId)).toMatchObject([
    {
      'Species or taxon name': 'Cupressus lawsoniana',
      'Scientific name in Leafmark': 'Chamaecyparis lawsoniana',
      'Site name': `'${DETAILS.site}`,
      Recorder: 'A. Walker',
      'Tree ID': treeId,
      'Girth (cm)': '239',
      'Height (m)': '18.29',
      Condition: 'Declining',
      Stage: 'Autumn colour',
      'Planted or wild': 'Planted',
      Certainty: 'Likely',
    },
  ]);
  expect(await exportRows(app, treeId)).toMatchObject([{ 'Tree ID': treeId }]);
  expect(JSON.parse(await exportText(synced, 'geojson', findId)).features).toMatchObject([
    { properties: { ...DETAILS, treeId, recorder: 'A. Walker' } },
  ]);
});

it('backs up and exports a typed name, and never shares it', async () => {
  const app = await launchSignedInApp();
  const findId = await app.shareFind();
  await app.runAndSync(markUnidentified(findId, ' Wollemi pine '));
  expect(app.server.getFinds(EMAIL)).toEqual([]);

  const restored = await launchApp();
  await restoreBytes(restored, await createBackup(app));
  expect(await exportRows(restored, findId)).toMatchObject([
    { 'Species or taxon name': 'Wollemi pine', 'Taxon Version Key': '' },
  ]);
});

it('copies no measurement, score or photo to a visit, and no position to a similar tree', async () => {
  const app = await launchApp();
  const treeId = await app.shareFind();
  await app.dispatch(editFind(treeId, { ...DETAILS, label: 'Gate', notes: 'Hollow' }));
  const visit = app.getFind(await app.dispatch(addVisit(await app.dispatch(addVisit(treeId)))))!;
  const similar = app.getFind(await app.dispatch(addSimilarTree(treeId)))!;

  expect(visit).toMatchObject({ ...EXACT_POSITION, treeId, label: 'Gate', origin: 'planted' });
  expect(similar.lat ?? similar.label).toBeUndefined();
  expect(similar.treeId).not.toBe(treeId);
  for (const find of [visit, similar]) {
    expect(find).toMatchObject({ speciesId: 'quercus-robur', site: DETAILS.site });
    expect(find.girthCm ?? find.stage ?? find.notes ?? find.confidence ?? find.photoLocalUri).toBeUndefined();
  }
});

it('shares a visit by default only if the earlier one is shared', async () => {
  const app = await launchSignedInApp();
  const privateId = await app.dispatch(
    addManualFind({ speciesId: 'taxus-baccata', position: EXACT_POSITION }),
  );
  const sharedId = await app.shareFind();
  await app.dispatch(updateSettings({ defaultShare: true, hasAcceptedSharingNotice: true }));
  const visitIds = [await app.dispatch(addVisit(privateId)), await app.dispatch(addVisit(sharedId))];
  await runDoubtChecks(app);
  expect(visitIds.map(app.getStatus)).toEqual(['private', 'synced']);
});

it('edits, deletes and restores hundreds of Finds in batches, with one undo', async () => {
  const app = await launchApp();
  const findIds = [await app.capture()];
  while (findIds.length < 250)
    findIds.push(await app.dispatch(addManualFind({ speciesId: 'quercus-robur' })));
  await app.advance(HOUR_MS);
  const write = vi.spyOn(app.device.keyValueStorage, 'write');

  await app.dispatch(editFinds(findIds, () => ({ site: 'Mill Lane' })));
  await app.dispatch(deleteFinds(findIds));
  expect(app.getFinds()).toEqual([]);
  // Another tab removes orphan photos at start-up.
  await launchApp(app.device);
  await app.dispatch(undoDeletion(findIds[0]));
  await app.advance(HOUR_MS);
  expect(app.getFinds().filter(({ site }) => site === 'Mill Lane')).toHaveLength(250);
  expect([write.mock.calls.length, app.device.photoStorage.photos.size]).toEqual([6, 1]);

  await app.dispatch(deleteFinds(findIds));
  await app.advance(HOUR_MS);
  expect(app.device.photoStorage.photos.size).toBe(0);
});

describe('a doubtful Find', () => {
  it.each([
    ['quercus-cerris', undefined, ['noPosition', 'unsupportedByPhoto']],
    ['quercus-robur', { lat: 55, lng: 1 }, ['atSea']],
    ['quercus-robur', { lat: 48.86, lng: 2.35 }, ['outsideRegion']],
  ])('is not shared by default as %s at %j until the user confirms', async (speciesId, position, doubts) => {
    const first = await launchSignedInApp();
    await first.dispatch(updateSettings({ defaultShare: true, hasAcceptedSharingNotice: true }));
    const findId = await first.capture(position);
    await first.advance(0);
    await first.dispatch(confirmSpecies(findId, speciesId));
    const app = await restartApp(first);
    await app.dispatch(editFind(findId, { label: 'Gate' }));
    await runDoubtChecks(app);
    expect([app.getStatus(findId), app.getRecord(findId)?.sync.heldDoubts]).toEqual(['needsCheck', doubts]);
    expect(app.server.countRequests('putFind')).toBe(0);

    await app.runAndSync(editFind(findId, { shared: true }));
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ speciesId }]);
  });

  it('is shared without a question once its fix arrives', async () => {
    const app = await launchSignedInApp();
    await app.dispatch(updateSettings({ defaultShare: true, hasAcceptedSharingNotice: true }));
    const findId = await app.dispatch(addManualFind({ speciesId: 'fagus-sylvatica' }));
    await runDoubtChecks(app);
    expect(app.server.getFinds(EMAIL)).toEqual([]);
    await app.dispatch(attachPosition(findId, EXACT_POSITION));
    await runDoubtChecks(app);
    expect(app.server.getFinds(EMAIL)).toMatchObject([{ id: findId, lat: 51.49 }]);
  });

  it('stays shared if it is selected for sharing again, and stays held through deletion and undo', async () => {
    const app = await launchSignedInApp();
    const findId = await app.shareFind();
    await app.runAndSync(editFind(findId, { position: null, shared: 'unlessDoubtful' }));
    expect(app.getStatus(findId)).toBe('synced');

    await app.runAndSync(editFind(findId, { shared: false }));
    await app.runAndSync(editFind(findId, { shared: 'unlessDoubtful' }));
    await app.runAndSync(deleteFind(findId));
    await app.dispatch(undoDeletion(findId));
    await runDoubtChecks(app);
    expect([app.getStatus(findId), app.server.getFinds(EMAIL)]).toEqual(['needsCheck', []]);
  });
});
