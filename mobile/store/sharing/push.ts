import { getPhotoName, type Find } from '@leafmark/domain/finds';
import {
  applyAbsence,
  applyRemoteChange,
  confirmPhoto,
  confirmSettings,
  confirmUpload,
  confirmWithdrawal,
  createUpload,
  isShareable,
  markSent,
  needsRecordUpload,
  needsUpload,
  setRefusal,
  type FindRecord,
  type Sync,
} from '@leafmark/domain/sync';
import { ApiError, ConflictError, hasErrorCode, isRefusal, isUnauthorized } from '../../services/apiError';
import { getSettings, setSettings, type Profile } from '../account/profile';
import { syncRequested } from '../account/profileUpdates';
import { waitForRemotePhotoUndo } from '../finds/deletion';
import { selectRecord } from '../finds/selectors';
import { downloadPhoto } from './pull';
import type { SharingThunk } from './sharingSlice';
import {
  readSessionRecord,
  updateSessionProfile,
  updateSessionRecords,
  type SyncSession,
} from './syncSession';

type Outcome = (record: FindRecord) => FindRecord;

/** After a conflict the job is still listed, and writes again from the merged record. */
function mergeConflict(error: unknown): Outcome {
  if (!(error instanceof ConflictError)) throw error;
  const { current } = error;
  return (record) => (current ? applyRemoteChange(record, current) : applyAbsence(record));
}

function sendRecord({ token }: SyncSession, find: Find, sync: Sync): SharingThunk<Outcome> {
  return async (_dispatch, getState, { api }) => {
    const settings = getSettings(getState().profile);
    const remote = await api.putFind(token, find.id, createUpload(find, sync, settings));
    return (record) => confirmUpload(record, find, remote);
  };
}

function sendPhoto(
  { token }: SyncSession,
  { id, photoId }: Find,
  { revision = 0 }: Sync,
): SharingThunk<Outcome> {
  return async (_dispatch, _getState, { api, photoStorage }) => {
    const name = getPhotoName(id, photoId);
    const photo = await photoStorage.read(name, 'full');
    if (!photo) {
      return (record) =>
        record.find?.photoLocalUri === name
          ? { ...record, find: { ...record.find, photoLocalUri: undefined } }
          : record;
    }
    const reply = await api.uploadPhoto(token, id, photo, revision);
    return (record) => confirmPhoto(record, reply);
  };
}

/** Gives the record to upload, or `undefined` if it is no longer queued for the session's account. */
function markUploadSent(session: SyncSession, findId: string): SharingThunk<FindRecord | undefined> {
  return async (dispatch) => {
    let marked: FindRecord | undefined;
    await dispatch(
      updateSessionRecords(session, [findId], (record) => {
        if (record.sync.ownerId === session.userId && needsUpload(record)) marked = markSent(record);
        return marked ?? record;
      }),
    );
    return marked;
  };
}

/** Sends the record, or its photo if the server has the record. */
export function uploadFind(session: SyncSession, findId: string): SharingThunk {
  return async (dispatch) => {
    const stored = await dispatch(markUploadSent(session, findId));
    if (!stored?.find) return;
    const { find, sync } = stored;
    const send = needsRecordUpload(stored) ? sendRecord : sendPhoto;
    const outcome = await dispatch(send(session, find, sync)).catch((error: unknown): Outcome => {
      if (error instanceof ConflictError || !isRefusal(error) || isUnauthorized(error))
        return mergeConflict(error);
      const refusal = hasErrorCode(error, 'quota_exceeded') ? 'quotaExceeded' : 'refused';
      // The refusal says nothing about a version that the user has saved since.
      return (record) => (record.find?.updatedAt === find.updatedAt ? setRefusal(record, refusal) : record);
    });
    await dispatch(updateSessionRecords(session, [findId], outcome));
  };
}

/** A withdrawal deletes the server's photo, which may be the only copy. */
function preserveRemotePhoto(session: SyncSession, findId: string): SharingThunk {
  return async (dispatch, getState) => {
    await dispatch(waitForRemotePhotoUndo());
    try {
      await dispatch(downloadPhoto(session, findId));
    } catch (error) {
      // A failure may delay the withdrawal only if the Find is about to be shared again.
      const record = selectRecord(getState(), findId);
      if (record && isShareable(record) && error instanceof ApiError && !isRefusal(error)) throw error;
    }
  };
}

export function withdrawFind(session: SyncSession, findId: string): SharingThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(preserveRemotePhoto(session, findId));
    const sync = (await dispatch(readSessionRecord(session, findId)))?.sync;
    if (!sync?.withdrawal) return;
    const outcome = await api.withdrawFind(session.token, findId, sync.withdrawal, sync.revision ?? 0).then(
      (tombstone): Outcome =>
        (record) =>
          confirmWithdrawal(record, tombstone),
      mergeConflict,
    );
    await dispatch(updateSessionRecords(session, [findId], outcome));
  };
}

export function sendSettings(session: SyncSession, profile: Profile): SharingThunk {
  return async (dispatch, _getState, { api }) => {
    const { unsent, precisionRevision } = getSettings(profile);
    if (!unsent) return;
    const remote = await api.updateSettings(session.token, { ...unsent, baseRevision: precisionRevision });
    await dispatch(
      updateSessionProfile(session, (current) =>
        setSettings(current, confirmSettings(getSettings(current), unsent, remote)),
      ),
    );
    // Rounding has given the records new revisions.
    dispatch(syncRequested());
  };
}
