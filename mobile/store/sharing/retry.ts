import { setRefusal } from '@leafmark/domain/sync';
import { syncRequested } from '../account/profileUpdates';
import { listFindIds } from '../finds/findsSlice';
import { updateRecords } from '../finds/updateRecords';
import { pullChanges } from './pull';
import { jobsRetried, type SharingThunk } from './sharingSlice';
import { runInSession } from './syncSession';

/** Sends every failed or queued change again, without waiting for its backoff. */
export function retrySharing(): SharingThunk {
  return (dispatch, getState, { backoff }) => {
    backoff.resetAll();
    dispatch(jobsRetried());
    dispatch(syncRequested());
    const refusedIds = listFindIds(getState().finds, ({ sync }) => sync.refusal);
    return dispatch(updateRecords(refusedIds, (record) => setRefusal(record, undefined)));
  };
}

/** Resolves once other devices' changes have been merged. Rejects if the server cannot be reached. */
export function refreshFinds(): SharingThunk {
  return async (dispatch, _getState, { backoff }) => {
    await dispatch(runInSession(pullChanges));
    backoff.resetAll();
    dispatch(jobsRetried());
  };
}
