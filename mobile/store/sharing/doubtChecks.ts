import type { Find } from '@leafmark/domain/finds';
import type { Doubt } from '@leafmark/domain/observation';
import { applyDoubtCheck, needsDoubtCheck } from '@leafmark/domain/sync';
import { createSelector } from '@reduxjs/toolkit';
import type { Job } from '../core/jobQueue';
import { getRecord, listFindIds } from '../finds/findsSlice';
import type { FindsContext, FindsState, FindsThunk } from '../finds/types';
import { changeRecords } from '../finds/updateRecords';

// A static import would put the land mask in the first screen's bundle.
const loadDoubtRules = () => import('@leafmark/domain/quality');

const selectUncheckedIds = createSelector([(state: FindsState) => state.finds], (finds) =>
  listFindIds(finds, needsDoubtCheck),
);

/** Releases the held Finds that have no doubts, and stores the doubts of the others. */
export function checkHeldFinds(): FindsThunk {
  return async (dispatch, getState) => {
    const { listDoubts } = await loadDoubtRules();
    await dispatch(
      changeRecords(selectUncheckedIds(getState()), (record) => applyDoubtCheck(record, listDoubts)),
    );
  };
}

/** The doubts that saving `edited` would add to a released Find. Removing a pin is for privacy, and adds none. */
export function listAddedDoubts(edited: Find): FindsThunk<Doubt[]> {
  return async (_dispatch, getState, { logError }) => {
    const { find, sync } = getRecord(getState().finds, edited.id) ?? {};
    if (!find || !sync?.shared || sync.heldDoubts || edited.status !== 'identified') return [];
    try {
      const { listDoubts } = await loadDoubtRules();
      return listDoubts(edited).filter(
        (doubt) => doubt !== 'noPosition' && !listDoubts(find).includes(doubt),
      );
    } catch (error) {
      // A failed download must not prevent the save.
      logError(error);
      return [];
    }
  };
}

export function listDoubtCheckJobs(state: FindsState): Job<FindsState, FindsContext>[] {
  return selectUncheckedIds(state).length > 0 ? [{ key: 'checkDoubts', task: checkHeldFinds() }] : [];
}
