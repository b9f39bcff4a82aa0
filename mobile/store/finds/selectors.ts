import { filterFinds, type FindFilter } from '@leafmark/domain/collection';
import { countFindsBySpecies } from '@leafmark/domain/finds';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  getFind,
  getRecord,
  listEntries,
  listFindIds,
  type FindsSlice,
  type RecordPredicate,
} from './findsSlice';
import type { FindsState } from './types';

/** Newest first. */
export const selectFinds = (state: FindsState) => state.finds.items;
export const selectFilteredFinds = createSelector(
  [(state: FindsState) => state.finds, (_state: FindsState, filter: FindFilter) => filter],
  (finds, filter) => filterFinds(finds.items, filter, (findId) => getRecord(finds, findId)),
);
export const selectFindById = (state: FindsState, findId: string) => getFind(state.finds, findId);
export const selectRecord = (state: FindsState, findId: string) => getRecord(state.finds, findId);
export const selectFindCountsBySpecies = createSelector([selectFinds], countFindsBySpecies);
export const selectUnreadableFindCount = createSelector(
  [(state: FindsState) => state.finds],
  (finds) => listEntries(finds).filter(({ records }) => !records).length,
);

/** Returns a `listFindIds` that is cheap enough to call after every action. */
export function createFindIdsSelector(isIncluded: RecordPredicate) {
  const listIds = lruMemoize((finds: FindsSlice) => listFindIds(finds, isIncluded));
  return (state: FindsState): readonly string[] => listIds(state.finds);
}
