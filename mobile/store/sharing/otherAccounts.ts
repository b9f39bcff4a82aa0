import { getHiddenRecord, moveHiddenRecord } from '@leafmark/domain/sync';
import { updateProfile } from '../account/profileUpdates';
import { updateAllStoredRecords } from '../finds/updateRecords';
import type { SharingThunk } from './sharingSlice';

/** Gives the signed-in account, as private Finds, those that other accounts have kept on this device. */
export function moveHiddenFinds(): SharingThunk {
  return updateAllStoredRecords((records, { session }) =>
    session ? moveHiddenRecord(records, session.userId) : records,
  );
}

/** Gives `userId` the Finds of its address's earlier account, as private Finds, and drops that account's work. */
export function inheritDeletedAccount(deletedUserId: string, userId: string): SharingThunk {
  return async (dispatch) => {
    await dispatch(
      updateAllStoredRecords((records) => {
        if (records.every(({ sync }) => sync.ownerId !== deletedUserId)) return records;
        const isInherited = getHiddenRecord(records, userId)?.sync.ownerId === deletedUserId;
        const moved = isInherited ? moveHiddenRecord(records, userId) : records;
        return moved.filter(({ sync }) => sync.ownerId !== deletedUserId);
      }),
    );
    await dispatch(
      updateProfile((profile) => ({
        ...profile,
        accounts: profile.accounts.filter((account) => account.userId !== deletedUserId),
      })),
    );
  };
}
