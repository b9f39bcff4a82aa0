import type { ChangePage } from '@leafmark/domain/api';
import { getPhotoName } from '@leafmark/domain/finds';
import {
  applyAbsence,
  applyRemoteChange,
  applyRemoteSettings,
  needsPhotoDownload,
} from '@leafmark/domain/sync';
import { getSettings, setSettings, type Profile } from '../account/profile';
import { getRecord, listFindIds } from '../finds/findsSlice';
import { removeOrphanPhotos, runWithPhotoLock } from '../finds/photos';
import { pullCompleted, type SharingThunk } from './sharingSlice';
import {
  readSessionRecord,
  updateSessionProfile,
  updateSessionRecords,
  type SyncSession,
} from './syncSession';

function mergeChanges(session: SyncSession, { changes }: ChangePage): SharingThunk {
  return async (dispatch, getState, { logError }) => {
    const { finds } = getState();
    const unseen = changes.filter(({ id, revision }) => getRecord(finds, id)?.sync.revision !== revision);
    const changesById = new Map(unseen.map((change) => [change.id, change]));
    await dispatch(
      updateSessionRecords(session, [...changesById.keys()], (record, findId) =>
        applyRemoteChange(record, changesById.get(findId)!),
      ),
    );
    const hasDeletion = unseen.some(
      ({ id }) => getRecord(finds, id)?.find && !getRecord(getState().finds, id)?.find,
    );
    // Not awaited: it can wait on an undo window.
    if (hasDeletion) dispatch(removeOrphanPhotos()).catch(logError);
  };
}

function setCursor(profile: Profile, cursor: number | undefined): Profile {
  return { ...profile, session: profile.session && { ...profile.session, cursor } };
}

/** Merges what other devices have changed. After a sign-in or a restore it reads the whole feed. */
export function pullChanges(session: SyncSession, profile: Profile): SharingThunk {
  return async (dispatch, getState, { api }) => {
    const { finds, sharing } = getState();
    const hasUnverified = listFindIds(finds, ({ sync }) => sync.unverified).length > 0;
    let since = hasUnverified ? 0 : (profile.session?.cursor ?? 0);
    const absentIds = new Set(
      since === 0 ? listFindIds(finds, ({ sync }) => sync.unverified ?? sync.confirmed ?? sync.revision) : [],
    );

    let page: ChangePage;
    do {
      page = await api.listChanges(session.token, since);
      // The server's database has been restored from an older dump, so the next pull starts again.
      if (page.revision < since)
        return void (await dispatch(
          updateSessionProfile(session, (current) => setCursor(current, undefined)),
        ));
      await dispatch(mergeChanges(session, page));
      for (const { id } of page.changes) absentIds.delete(id);
      since = page.revision;
    } while (page.hasMore);

    await dispatch(updateSessionRecords(session, [...absentIds], applyAbsence));
    const { settings } = page;
    await dispatch(
      updateSessionProfile(session, (current) =>
        setSettings(setCursor(current, since), applyRemoteSettings(getSettings(current), settings)),
      ),
    );
    dispatch(pullCompleted(sharing.requestCount));
  };
}

export function downloadPhoto(session: SyncSession, findId: string): SharingThunk {
  return async (dispatch, _getState, { api, photoStorage }) => {
    const stored = await dispatch(readSessionRecord(session, findId));
    if (!stored?.find || !needsPhotoDownload(stored)) return;
    const { photoId } = stored.find;
    const photoLocalUri = getPhotoName(findId, photoId);
    const full = await api.downloadPhoto(session.token, findId);
    const savePhoto = async () => {
      await photoStorage.write(photoLocalUri, { full });
      await dispatch(
        updateSessionRecords(session, [findId], (record) =>
          record.find && record.find.photoId === photoId
            ? { ...record, find: { ...record.find, photoLocalUri } }
            : record,
        ),
      );
    };
    await dispatch(runWithPhotoLock(findId, savePhoto, photoLocalUri));
  };
}
