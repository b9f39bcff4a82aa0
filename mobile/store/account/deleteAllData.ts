import { throwStorageError } from '../errors';
import { gamesDocument } from '../games/gameProgress';
import { isCorruptCopyKey, STORAGE_LOCK } from '../persistence/encoding';
import { decodeFindRecord, parseFindKey } from '../persistence/findRecord';
import { hydrateStore } from '../persistence/hydration';
import { removeOrphanPhotos } from '../persistence/photos';
import { replaceFinds } from '../persistence/updateFinds';
import type { AppThunk } from '../types';
import { profileDocument } from './profile';
import { updateAccount, updateProfile } from './profileUpdates';

/** Removes game progress and undecodable values, and returns the ids of the stored Finds. */
function removeOtherValues(): AppThunk<string[]> {
  return (dispatch, _getState, { keyValueStorage, locks }) =>
    locks.runExclusive(STORAGE_LOCK, async () => {
      const findIds: string[] = [];
      const removals = new Map([[gamesDocument.key, undefined]]);
      for (const [key, text] of await keyValueStorage.readAll()) {
        const findId = parseFindKey(key);
        if (findId !== undefined && decodeFindRecord(findId, text)) findIds.push(findId);
        else if (findId !== undefined || isCorruptCopyKey(key)) removals.set(key, undefined);
      }
      await keyValueStorage.write(removals);
      dispatch(gamesDocument.createLoadAction(undefined));
      return findIds;
    });
}

/**
 * Resolves once the device's data is gone. The sync queue then deletes the signed-in account and signs out.
 * Finds that were shared under a signed-out account are deleted remotely when it next signs in.
 */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState, { deleteAllTemporaryFiles, undoWindows }) => {
    const { activeUserId } = getState().profile;
    if (activeUserId !== undefined)
      await dispatch(updateAccount(activeUserId, () => ({ isDeletionPending: true })));

    undoWindows.forEach((undoWindow) => undoWindow.close());
    const findIds = await dispatch(removeOtherValues()).catch(throwStorageError);
    const records = await dispatch(replaceFinds(findIds, () => undefined));

    const ownerIds = new Set(
      records.flatMap((record) => record.remoteDeletions.map(({ ownerId }) => ownerId)),
    );
    await dispatch(
      updateProfile((profile) => ({
        ...profileDocument.defaultValue,
        activeUserId: profile.activeUserId,
        accounts: profile.accounts.filter(
          ({ userId, isDeletionPending }) =>
            isDeletionPending || ownerIds.has(userId) || userId === profile.activeUserId,
        ),
      })),
    );
    await dispatch(hydrateStore()).catch(throwStorageError);
    await dispatch(removeOrphanPhotos()).catch(throwStorageError);
    deleteAllTemporaryFiles();
  };
}
