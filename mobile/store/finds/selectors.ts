import { filterFinds, type FindFilter } from '@leafmark/domain/collection';
import { countFindsBySpecies } from '@leafmark/domain/finds';
import type { FindRecord } from '@leafmark/domain/sync';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { filterFindIds, getFind, getRecord, listEntries, type FindEntry } from './findsSlice';
import { joinPages, type PagedArray } from './pagedArray';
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

/** Returns a `listFindIds` for use after every action: it rescans only the pages that have changed. */
export function createFindIdsSelector(isIncluded: (record: FindRecord) => unknown) {
  const idsByPage = new WeakMap<readonly FindEntry[], string[]>();
  function listPageIds(page: readonly FindEntry[]): string[] {
    let findIds = idsByPage.get(page);
    if (!findIds) idsByPage.set(page, (findIds = filterFindIds(page, isIncluded)));
    return findIds;
  }
  const listIds = lruMemoize((pages: PagedArray<FindEntry>) => joinPages(pages.map(listPageIds)));
  return (state: FindsState): readonly string[] => listIds(state.finds.entryPages);
}
