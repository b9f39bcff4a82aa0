import { toTimestamp } from '@leafmark/domain/finds';
import { hasErrorCode, isUnauthorized } from '../../services/apiError';
import type { Session } from '../../services/storeServices';
import { getActiveAccount, type Profile } from '../account/profile';
import { updateProfile } from '../account/profileUpdates';
import { endSession, removeDeletedAccount } from '../account/session';
import { findRemoteDeletion, removeRemoteDeletion } from '../persistence/findRecord';
import { reloadRecord, updateRecords } from '../persistence/updateFinds';
import type { AppThunk, RootState } from '../types';
import { downloadNextPage } from './download';
import type { Job } from './jobQueue';
import { getUploadJobKey, uploadFind } from './upload';

type SyncTask = (session: Session, profile: Profile) => AppThunk;

/** One sync job runs at a time across tabs, so that a deletion cannot overtake the upload that it reverses. */
function createSyncJob(userId: string, key: string, createTask: SyncTask): Job {
  const task: AppThunk = (dispatch, _getState, { locks, sessionStorage }) =>
    locks.runExclusive('sync', async () => {
      const profile = await dispatch(updateProfile((stored) => stored));
      if (profile.activeUserId !== userId) return;
      const session = await sessionStorage.read();
      if (session?.userId !== userId) return dispatch(endSession(userId, 'expired'));
      try {
        await dispatch(createTask(session, profile));
      } catch (error) {
        // A 401 for a token that a new sign-in has replaced must not end the new session.
        if (!isUnauthorized(error) || (await sessionStorage.read())?.token !== session.token) throw error;
        await dispatch(endSession(userId, 'expired'));
      }
    });
  return { key, task };
}

function deleteRemoteFind({ userId, token }: Session, findId: string): AppThunk {
  return async (dispatch, _getState, { api, clock }) => {
    const nowMs = clock.getTimeMs();
    const deletion = findRemoteDeletion(await dispatch(reloadRecord(findId)), userId);
    if (!deletion) return;
    // Covers another device's edits so far, but not a version that is shared after this request was sent.
    const version = toTimestamp(Math.max(nowMs, Date.parse(deletion.updatedAt)));
    await api.deleteFind(token, findId, version);
    await dispatch(updateRecords([findId], (record) => removeRemoteDeletion(record, userId)));
  };
}

function deleteRemoteAccount({ userId, token }: Session): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.deleteAccount(token).catch((error: unknown) => {
      // The server no longer knows the token: an earlier request succeeded and its reply was lost.
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    });
    await dispatch(removeDeletedAccount(userId));
  };
}

export function* listSyncJobs({ finds, profile }: RootState): Generator<Job> {
  const account = getActiveAccount(profile);
  if (!account) return;
  const { userId } = account;
  if (account.isDeletionPending) {
    yield createSyncJob(userId, `deleteAccount:${userId}`, deleteRemoteAccount);
    return;
  }
  for (const { findId, ownerId } of finds.remoteDeletions) {
    if (ownerId !== userId) continue;
    yield createSyncJob(userId, `delete:${userId}:${findId}`, (session) => deleteRemoteFind(session, findId));
  }
  for (const find of finds.items) {
    if (find.syncState !== 'queued' || find.ownerId !== userId) continue;
    yield createSyncJob(userId, getUploadJobKey(find.id), (session, { locationPrecision }) =>
      uploadFind(session, find.id, locationPrecision),
    );
  }
  if (account.download) yield createSyncJob(userId, `download:${userId}`, downloadNextPage);
}
