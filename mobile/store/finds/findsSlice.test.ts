import { compareNewestFirst, type Find } from '@leafmark/domain/finds';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds';
import { launchSignedInApp } from '../../../test/support/storeHarness';
import { reloadKeys, valuesLoaded } from '../storage/hydration';
import { findsReducer, getFind, type FindsSlice } from './findsSlice';
import { createFindIdsSelector } from './selectors';
import { encodeRecords, getFindKey } from './storedRecords';
import { reloadRecord } from './updateRecords';

function loadFinds(state: FindsSlice | undefined, findsById: Iterable<[string, Find | undefined]>) {
  const values = Array.from(findsById, ([findId, find]) => [
    getFindKey(findId),
    find && encodeRecords([{ find, sync: { shared: false } }]),
  ]);
  return findsReducer(state, valuesLoaded(new Map(values)));
}

const changeArbitrary = fc.record({
  index: fc.nat(200),
  day: fc.nat(3),
  label: fc.constantFrom('Gate', 'Lane'),
  isDeleted: fc.boolean(),
});

it('keeps the order, the lookup and selected ids right through additions, edits and deletions', () => {
  const selectGateIds = createFindIdsSelector(({ find }) => find?.label === 'Gate');
  const batchesArbitrary = fc.array(fc.array(changeArbitrary, { maxLength: 80, size: 'max' }));
  const property = fc.property(batchesArbitrary, (batches) => {
    let state: FindsSlice | undefined;
    const expectedById = new Map<string, Find | undefined>();
    for (const batch of batches) {
      const changes = batch.map(({ index, day, label, isDeleted }) => {
        const find = createSampleFind({ label, createdAt: `2026-06-1${day}T10:00:00.000Z` }, index);
        expectedById.set(find.id, isDeleted ? undefined : find);
        return [find.id, isDeleted ? undefined : find];
      });
      state = loadFinds(state, changes);
      const expected = [...expectedById.values()].filter(Boolean).sort(compareNewestFirst);
      expect(state.items).toEqual(expected);
      expect([...expectedById.keys()].map((findId) => getFind(state, findId))).toEqual([
        ...expectedById.values(),
      ]);
      const gateIds = expected.filter(({ label }) => label === 'Gate').map(({ id }) => id);
      expect(selectGateIds({ finds: state }).toSorted()).toEqual(gateIds.sort());
    }
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

it('rescans few records after an edit to one of many', () => {
  const finds = Array.from({ length: 1000 }, (_, index) => createSampleFind({}, index));
  const state = loadFinds(
    undefined,
    finds.map((find) => [find.id, find]),
  );
  const hasLabel = vi.fn(({ find }) => find.label);
  const selectLabeledIds = createFindIdsSelector(hasLabel);
  selectLabeledIds({ finds: state });
  hasLabel.mockClear();
  const edited = { ...finds[500], label: 'Gate' };
  expect(selectLabeledIds({ finds: loadFinds(state, [[edited.id, edited]]) })).toEqual([edited.id]);
  expect(hasLabel.mock.calls.length).toBeLessThan(100);
});

it('keeps the state when a reload changes nothing', async () => {
  const app = await launchSignedInApp();
  const findId = await app.shareFind();
  const state = app.getState();
  await app.dispatch(reloadRecord(findId));
  await app.dispatch(reloadKeys(['profile', getFindKey(findId), getFindKey('absent')]));
  expect(app.getState()).toBe(state);
});
