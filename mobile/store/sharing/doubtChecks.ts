import type { Find } from '@leafmark/domain/finds';
import type { Doubt } from '@leafmark/domain/observation';
import { listDoubts } from '@leafmark/domain/quality';
import { applyDoubtCheck, needsDoubtCheck } from '@leafmark/domain/sync';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Job } from '../core/jobQueue';
import { getRecord } from '../finds/findsSlice';
import { createFindIdsSelector } from '../finds/selectors';
import type { FindsContext, FindsState, FindsThunk } from '../finds/types';
import { changeRecords } from '../finds/updateRecords';

const selectUncheckedIds = createFindIdsSelector(needsDoubtCheck);

/** Releases the held Finds that have no doubts, and stores the doubts of the others. */
export function checkHeldFinds(): FindsThunk {
  return async (dispatch, getState) => {
    await dispatch(changeRecords(selectUncheckedIds(getState()), applyDoubtCheck));
  };
}

/** The doubts that saving `edited` would add to a released Find. Removing a pin is for privacy, and adds none. */
export function listAddedDoubts(edited: Find): ThunkAction<Doubt[], FindsState, FindsContext, UnknownAction> {
  return (_dispatch, getState) => {
    const { find, sync } = getRecord(getState().finds, edited.id) ?? {};
    if (!find || !sync?.shared || sync.heldDoubts || edited.status !== 'identified') return [];
    return listDoubts(edited).filter((doubt) => doubt !== 'noPosition' && !listDoubts(find).includes(doubt));
  };
}

export function listDoubtCheckJobs(state: FindsState): Job<FindsState, FindsContext>[] {
  return selectUncheckedIds(state).length > 0 ? [{ key: 'checkDoubts', task: checkHeldFinds() }] : [];
}
