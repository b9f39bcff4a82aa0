import { applyDoubtCheck, needsDoubtCheck } from '@leafmark/domain/sync';
import { createSelector } from '@reduxjs/toolkit';
import type { Job } from '../core/jobQueue';
import { listFindIds } from '../finds/findsSlice';
import type { FindsContext, FindsState, FindsThunk } from '../finds/types';
import { changeRecords } from '../finds/updateRecords';

const selectUncheckedIds = createSelector([(state: FindsState) => state.finds], (finds) =>
  listFindIds(finds, needsDoubtCheck),
);

/** Releases the held Finds that have no doubts, and stores the doubts of the others. */
export function checkHeldFinds(): FindsThunk {
  return async (dispatch, getState) => {
    // The app's only import of the land mask: a static one would put it in the first screen's bundle.
    const { listDoubts } = await import('@leafmark/domain/quality');
    await dispatch(
      changeRecords(selectUncheckedIds(getState()), (record) => applyDoubtCheck(record, listDoubts)),
    );
  };
}

export function listDoubtCheckJobs(state: FindsState): Job<FindsState, FindsContext>[] {
  return selectUncheckedIds(state).length > 0 ? [{ key: 'checkDoubts', task: checkHeldFinds() }] : [];
}
