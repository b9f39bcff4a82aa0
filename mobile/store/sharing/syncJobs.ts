import { hasOutdatedPosition, needsPhotoDownload, needsUpload } from '@leafmark/domain/sync';
import { getActiveSession, getSettings } from '../account/profile';
import { syncRequested } from '../account/profileUpdates';
import type { Job } from '../core/jobQueue';
import { getRecord } from '../finds/findsSlice';
import { createFindIdsSelector } from '../finds/selectors';
import type { FindsContext } from '../finds/types';
import { finishAccountDeletion } from './deleteAllData';
import { downloadPhoto, pullChanges } from './pull';
import { sendSettings, uploadFind, withdrawFind } from './push';
import {
  getUploadJobKey,
  isPullDue,
  jobStalled,
  jobSucceeded,
  PULL_JOB_KEY,
  type SharingState,
  type SharingThunk,
} from './sharingSlice';
import { runInSession, type SyncSession } from './syncSession';

type SyncJob = Job<SharingState, FindsContext>;

const STALL_FAILURE_COUNT = 3;
/** The longest wait of a job that takes something off the server. */
const WITHDRAWAL_DELAY_MS = 10_000;
const PULL_DELAY_MS = 30_000;
/** Downloads share one backoff. Otherwise a full device would request every photo again every few minutes. */
const DOWNLOAD_JOB_KEY = 'download';

const selectWithdrawalIds = createFindIdsSelector(({ sync }) => sync.withdrawal);
const selectUploadIds = createFindIdsSelector(needsUpload);
const selectDownloadIds = createFindIdsSelector(needsPhotoDownload);

function createSyncJob(
  key: string,
  createTask: Parameters<typeof runInSession>[0],
  maxDelayMs?: number,
): SyncJob {
  const task: SharingThunk = async (dispatch, _getState, { backoff, connectivity }) => {
    try {
      await dispatch(runInSession(createTask));
      dispatch(jobSucceeded(key));
    } catch (error) {
      // The other jobs wait behind a pull, which finds out with one request whether the server answers.
      dispatch(syncRequested());
      if (connectivity.isOnline() && backoff.getFailureCount(key) + 1 >= STALL_FAILURE_COUNT)
        dispatch(jobStalled(key));
      throw error;
    }
  };
  return { key, task, maxDelayMs };
}

/** An upload follows a pull, which brings the account's precision and any tombstone. */
function uploadAfterPull(session: SyncSession, findId: string): SharingThunk {
  return async (dispatch, getState) => {
    if (getRecord(getState().finds, findId)?.sync.unverified) dispatch(syncRequested());
    if (!isPullDue(getState())) await dispatch(uploadFind(session, findId));
  };
}

/** Takes another photo after each failure, so that one that always fails does not block the others. */
function downloadNextPhoto(session: SyncSession, findIds: readonly string[]): SharingThunk {
  return (dispatch, _getState, { backoff }) =>
    dispatch(downloadPhoto(session, findIds[backoff.getFailureCount(DOWNLOAD_JOB_KEY) % findIds.length]!));
}

/** The sync loop, in order: what makes data more private, then the pull, uploads and photo downloads. */
export function* listSyncJobs(state: SharingState): Generator<SyncJob> {
  const { finds, profile } = state;
  if (profile.accountDeletion?.status === 'pending')
    yield { key: 'deleteAccount', task: finishAccountDeletion(), maxDelayMs: WITHDRAWAL_DELAY_MS };
  if (!getActiveSession(profile)) return;

  const withdrawalIds = selectWithdrawalIds(state);
  const uploadIds = selectUploadIds(state);
  const isUrgent = (findId: string) => hasOutdatedPosition(getRecord(finds, findId)!);
  if (getSettings(profile).unsent) yield createSyncJob('settings', sendSettings, WITHDRAWAL_DELAY_MS);
  for (const findId of isPullDue(state) ? withdrawalIds.slice(0, 1) : withdrawalIds)
    yield createSyncJob(
      `withdraw:${findId}`,
      (session) => withdrawFind(session, findId),
      WITHDRAWAL_DELAY_MS,
    );
  if (isPullDue(state)) {
    yield createSyncJob(
      PULL_JOB_KEY,
      pullChanges,
      uploadIds.some(isUrgent) ? WITHDRAWAL_DELAY_MS : PULL_DELAY_MS,
    );
    return;
  }
  for (const findId of uploadIds) {
    const maxDelayMs = isUrgent(findId) ? WITHDRAWAL_DELAY_MS : undefined;
    yield createSyncJob(getUploadJobKey(findId), (session) => uploadAfterPull(session, findId), maxDelayMs);
  }
  const downloadIds = selectDownloadIds(state);
  if (downloadIds.length > 0)
    yield createSyncJob(DOWNLOAD_JOB_KEY, (session) => downloadNextPhoto(session, downloadIds));
}
