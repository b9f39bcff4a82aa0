import type { RemoteFind } from '@leafmark/domain/api';
import { isSpeciesId } from '@leafmark/domain/catalogue';
import { getPhotoName, mergeRemoteFind } from '@leafmark/domain/finds';
import { hasErrorCode } from '../../services/apiError';
import type { Session } from '../../services/storeServices';
import { getActiveAccount, type Profile } from '../account/profile';
import { updateAccount } from '../account/profileUpdates';
import { findRemoteDeletion, type FindRecord } from '../persistence/findRecord';
import { runWithPhotoLock } from '../persistence/photos';
import { reloadRecord, replaceFinds } from '../persistence/updateFinds';
import type { AppThunk } from '../types';

function downloadFind({ userId, token }: Session, remote: RemoteFind): AppThunk {
  return async (dispatch, _getState, { api, photoStorage }) => {
    const isMergeable = (record: FindRecord) =>
      !findRemoteDeletion(record, userId) && (record.find?.ownerId ?? userId) === userId;

    const saveFind = (photoLocalUri?: string) =>
      dispatch(
        replaceFinds([remote.id], (local, record, profile) => {
          // A sign-out or "Delete all my data" may have happened during the download.
          if (!isDownloading(profile, userId) || !isMergeable(record)) return local;
          const merged = mergeRemoteFind(local, remote, userId);
          return photoLocalUri ? { ...merged, photoLocalUri } : merged;
        }),
      );

    const stored = await dispatch(reloadRecord(remote.id));
    if (!isMergeable(stored)) return;
    const full =
      remote.photoRemoteKey && !stored.find?.photoLocalUri
        ? await api.downloadPhoto(token, remote.id).catch((error: unknown) => {
            if (hasErrorCode(error, 'not_found')) return undefined;
            throw error;
          })
        : undefined;
    if (!full) {
      await saveFind();
      return;
    }
    await dispatch(
      runWithPhotoLock(remote.id, async () => {
        await photoStorage.write(getPhotoName(remote.id), { full });
        await saveFind(getPhotoName(remote.id));
      }),
    );
  };
}

function isDownloading(profile: Profile, userId: string): boolean {
  const account = getActiveAccount(profile);
  return account?.userId === userId && !account.isDeletionPending;
}

/** Brings back one page of the account's shared Finds, and persists the cursor of the next. */
export function downloadNextPage(session: Session, profile: Profile): AppThunk {
  return async (dispatch, getState, { api }) => {
    const download = getActiveAccount(profile)?.download;
    if (!download) return;
    const { finds, nextCursor } = await api.listFinds(session.token, download.cursor);
    // A species from a newer catalogue cannot be shown. Its record stays on the server.
    for (const remote of finds.filter(({ speciesId }) => isSpeciesId(speciesId))) {
      if (!isDownloading(getState().profile, session.userId)) return;
      await dispatch(downloadFind(session, remote));
    }
    await dispatch(
      updateAccount(session.userId, (account) =>
        account.download?.id === download.id
          ? { download: nextCursor === null ? undefined : { id: download.id, cursor: nextCursor } }
          : {},
      ),
    );
  };
}
