import { hasOutdatedPosition, removeLocalCopy, setRecord } from '@leafmark/domain/sync';
import { eraseFromProfile } from '../account/profileUpdates';
import { closeUndoWindows } from '../finds/deletion';
import { removeOrphanPhotos } from '../finds/photos';
import { settleRecords, updateAllStoredRecords } from '../finds/updateRecords';
import type { SharingThunk } from './sharingSlice';
import { SESSION_LOCK } from './syncSession';

/** Deletes nothing on the server. Unsent withdrawals and settings wait for the account's next sign-in. */
export function signOut({ keepFinds }: { keepFinds: boolean }): SharingThunk {
  return async (dispatch, getState, { api, locks, sessionStorage }) => {
    const userId = getState().profile.session?.userId;
    if (userId === undefined) return;
    await dispatch(closeUndoWindows());
    await dispatch(settleRecords());
    await locks.runExclusive(SESSION_LOCK, async () => {
      await dispatch(
        eraseFromProfile((profile) => ({
          ...profile,
          session: undefined,
          keptUserId: keepFinds ? userId : undefined,
        })),
      );
      const session = await sessionStorage.read();
      await sessionStorage.clear();
      // Signing out works offline: a token that is not revoked has no copy left, and expires.
      if (session) api.logOut(session.token).catch(() => {});
    });
    if (keepFinds) return;

    await dispatch(
      updateAllStoredRecords((records) => {
        const owned = records.find(({ sync }) => sync.ownerId === userId);
        // A changed pin can only be sent with its Find, which stays hidden until then.
        return owned && !hasOutdatedPosition(owned) ? setRecord(records, removeLocalCopy(owned)) : records;
      }),
    );
    await dispatch(removeOrphanPhotos());
  };
}
