import type { FindRecord } from '@leafmark/domain/sync';
import type { Session } from '../../services/storeServices';
import { getActiveSession, type Profile } from '../account/profile';
import { reloadProfile, updateProfile } from '../account/profileUpdates';
import { reloadRecord, updateRecords } from '../finds/updateRecords';
import { isUnauthorized } from '../../services/apiError';
import type { SharingThunk } from './sharingSlice';

/** Held while the stored token and the profile are read or changed together. */
export const SESSION_LOCK = 'session';

export interface SyncSession extends Session {
  id: string;
}

/** Like `updateProfile`, but does nothing once `session` has ended. */
export function updateSessionProfile(
  session: Pick<SyncSession, 'id'>,
  update: (profile: Profile) => Profile,
): SharingThunk<unknown> {
  return updateProfile((profile) => (profile.session?.id === session.id ? update(profile) : profile));
}

/** Like `updateRecords`, but does nothing once `session` has ended. */
export function updateSessionRecords(
  session: SyncSession,
  findIds: readonly string[],
  update: (record: FindRecord, findId: string) => FindRecord,
): SharingThunk {
  return updateRecords(findIds, (record, profile, findId) =>
    profile.session?.id === session.id ? update(record, findId) : record,
  );
}

/** Gives `undefined` for a record that is not the session's account's, so that it cannot be sent there. */
export function readSessionRecord(
  session: SyncSession,
  findId: string,
): SharingThunk<FindRecord | undefined> {
  return async (dispatch) => {
    const record = await dispatch(reloadRecord(findId));
    return record.sync.ownerId === session.userId ? record : undefined;
  };
}

/**
 * Runs a task for the signed-in account, one at a time across tabs, so that a deletion cannot overtake the
 * upload that it reverses. A 401 ends the session and keeps its queued work.
 */
export function runInSession(
  createTask: (session: SyncSession, profile: Profile) => SharingThunk,
): SharingThunk {
  return (dispatch, _getState, { locks, sessionStorage }) =>
    locks.runExclusive('sync', async () => {
      const [profile, stored] = await locks.runExclusive(SESSION_LOCK, () =>
        Promise.all([dispatch(reloadProfile()), sessionStorage.read()]),
      );
      const session = getActiveSession(profile);
      if (!session) return;
      try {
        if (stored?.userId === session.userId)
          return await dispatch(createTask({ ...stored, id: session.id }, profile));
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
      await dispatch(
        updateSessionProfile(session, (current) => ({
          ...current,
          session: { ...session, isExpired: true },
        })),
      );
    });
}
