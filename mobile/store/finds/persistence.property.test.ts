import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS, launchApp, restartApp } from '../../../test/support/storeHarness';
import { deleteFind, editFind, undoDeletion } from '..';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'create',
    'edit',
    'delete',
    'delete',
    'undo',
    'undo',
    'wait',
    'restart',
    'crash',
  ),
  tabIndex: fc.nat(1),
  index: fc.nat(60),
  failingStorage: fc.constantFrom(undefined, undefined, undefined, 'keyValueStorage', 'photoStorage'),
});

it('loses no Find and leaves no orphan photo through edits, failed writes and restarts in two tabs', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const tabs = [await launchApp()];
      const { device } = tabs[0];
      tabs.push(await launchApp(device));
      const expectedLabels = new Map<string, string | undefined>();
      const undoableByTab: [string, string | undefined][][] = [[], []];
      const isFulfilled = (promise: Promise<unknown>) =>
        promise.then(
          () => true,
          () => false,
        );

      for (const [stepIndex, { type, tabIndex, index, failingStorage }] of steps.entries()) {
        const tab = tabs[tabIndex];
        const undoable = undoableByTab[tabIndex];
        const findId = [...expectedLabels.keys()][index % expectedLabels.size];
        const canWrite = failingStorage !== 'keyValueStorage';
        if (failingStorage) device[failingStorage].isWriteFailing = true;

        if (type === 'create') {
          const createdId = await tab.capture().catch(() => undefined);
          expect(createdId === undefined).toBe(failingStorage !== undefined);
          if (createdId) expectedLabels.set(createdId, undefined);
        } else if (type === 'edit' && findId) {
          const label = `Step ${stepIndex}`;
          expect(await isFulfilled(tab.dispatch(editFind(findId, { label })))).toBe(canWrite);
          if (canWrite) expectedLabels.set(findId, label);
        } else if (type === 'delete' && findId) {
          expect(await isFulfilled(tab.dispatch(deleteFind(findId)))).toBe(canWrite);
          if (canWrite) {
            undoable.push([findId, expectedLabels.get(findId)]);
            expectedLabels.delete(findId);
          }
        } else if (type === 'undo' && undoable.length > 0) {
          const undoIndex = index % undoable.length;
          expect(await isFulfilled(tab.dispatch(undoDeletion(undoable[undoIndex][0])))).toBe(canWrite);
          if (canWrite) expectedLabels.set(...undoable.splice(undoIndex, 1)[0]);
        } else if (type === 'wait') {
          await tab.advance(10_000);
          undoableByTab.forEach((deletions) => deletions.splice(0));
        } else if (type === 'restart' || type === 'crash') {
          if (type === 'crash') {
            // The process dies `index` microtasks into a capture, which must be all or nothing.
            void isFulfilled(tab.capture());
            for (let tick = 0; tick < index; tick++) await Promise.resolve();
          }
          tabs[tabIndex] = await restartApp(tab);
          undoable.splice(0);
          const [newest] = tabs[tabIndex].getFinds();
          if (type === 'crash' && newest && !expectedLabels.has(newest.id))
            expectedLabels.set(newest.id, undefined);
        }
        if (failingStorage) device[failingStorage].isWriteFailing = false;
      }

      await device.clock.advance(HOUR_MS);
      const expectedPhotoNames = [...expectedLabels.keys()].map((id) => `${id}.jpg`);
      expect(new Set(device.photoStorage.photos.keys())).toEqual(new Set(expectedPhotoNames));
      for (const tab of [...tabs, await launchApp(device)]) {
        expect(new Map(tab.getFinds().map(({ id, label }) => [id, label]))).toEqual(expectedLabels);
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});
