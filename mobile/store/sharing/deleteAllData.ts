import { DEFAULT_SETTINGS, isEmptyRecord, removeLocalCopy } from '@leafmark/domain/sync';
import { isUnauthorized } from '../../services/apiError';
import { getActiveSession, profileDocument, type Account, type Profile } from '../account/profile';
import { eraseFromProfile, reloadProfile } from '../account/profileUpdates';
import { throwStorageError } from '../core/errors';
import { closeUndoWindows } from '../finds/deletion';
import { removeOrphanPhotos } from '../finds/photos';
import { selectFindById } from '../finds/selectors';
import { decodeRecords, parseFindKey, type StoredRecords } from '../finds/storedRecords';
import { updateAllStoredRecords, updateStoredRecords } from '../finds/updateRecords';
import { DEVICE_KEY_PREFIX } from '../storage/document';
import { valuesLoaded } from '../storage/hydration';
import { flushUnsavedValues, runWithStorage } from '../storage/storageLock';
import { accountDeleted, type SharingThunk } from './sharingSlice';
import { SESSION_LOCK } from './syncSession';

/** Keeps only a choice of 1 km that the server has not heard yet. */
function forgetAccount({ userId, settings }: Account): Account[] {
  if (!settings.unsent?.roundExisting) return [];
  const unsent = { locationPrecision: 'km1', roundExisting: true } as const;
  return [{ userId, addressChecksum: 0, settings: { ...DEFAULT_SETTINGS, unsent } }];
}

function eraseProfile({ accounts, accountDeletion }: Profile, userId: string | undefined): Profile {
  const { defaultValue } = profileDocument;
  if (userId === undefined)
    return { ...defaultValue, accounts: accounts.flatMap(forgetAccount), accountDeletion };
  return {
    ...defaultValue,
    accounts: accounts.filter((account) => account.userId !== userId),
    accountDeletion: { userId, status: 'pending' },
  };
}

function eraseRecords(records: StoredRecords, userId: string | undefined): StoredRecords {
  if (userId === undefined) return records.map(removeLocalCopy).filter((record) => !isEmptyRecord(record));
  const others = records.filter(({ sync }) => sync.ownerId !== undefined && sync.ownerId !== userId);
  return others.length === records.length ? records : others;
}

/** Removes every value except the profile, device settings and readable Finds, and returns the ids of those. */
function removeOtherValues(): SharingThunk<string[]> {
  return (dispatch) =>
    dispatch(
      runWithStorage(async (storage) => {
        const findIds: string[] = [];
        const removals = new Map<string, undefined>();
        for (const [key, text] of await storage.readAll()) {
          const findId = parseFindKey(key);
          if (findId !== undefined && decodeRecords(findId, text)) findIds.push(findId);
          else if (key !== profileDocument.key && !key.startsWith(DEVICE_KEY_PREFIX))
            removals.set(key, undefined);
        }
        await storage.write(removals);
        dispatch(valuesLoaded(removals));
        return findIds;
      }),
    );
}

function eraseValues(userId: string | undefined): SharingThunk {
  return async (dispatch, getState) => {
    const findIds = await dispatch(removeOtherValues()).catch(throwStorageError);
    const isDisplayed = (findId: string) => Number(selectFindById(getState(), findId) !== undefined);
    // The Finds on display go last, so that an interrupted deletion does not look finished.
    findIds.sort((first, second) => isDisplayed(first) - isDisplayed(second));
    await dispatch(updateStoredRecords(findIds, (records) => eraseRecords(records, userId)));
  };
}

/**
 * Signed in, erases that account from the device, signs out and queues its deletion; other accounts' Finds stay.
 * Signed out, erases the whole device and asks the server for nothing. Resolves once the device's part is done.
 */
export function deleteAllData(): SharingThunk {
  return async (dispatch, getState, { deleteAllTemporaryFiles, locks }) => {
    const userId = getActiveSession(getState().profile)?.userId;
    await dispatch(closeUndoWindows());
    await locks.runExclusive(SESSION_LOCK, async () => {
      const steps: SharingThunk<unknown>[] = [
        eraseFromProfile((profile) => eraseProfile(profile, userId)),
        eraseValues(userId),
      ];
      // Signed in, the profile's pending deletion resumes after a kill. Signed out nothing does, and erasing the
      // profile first would only hide the remaining Finds.
      for (const step of userId === undefined ? steps.reverse() : steps) await dispatch(step);
    });
    await dispatch(removeOrphanPhotos()).catch(throwStorageError);
    await deleteAllTemporaryFiles();
    await dispatch(flushUnsavedValues());
  };
}

/** Removes the records that a kill during `deleteAllData` left behind. */
function removeLeftoverRecords(userId: string): SharingThunk {
  const isOwned = ({ sync }: StoredRecords[number]) => sync.ownerId === userId;
  return updateAllStoredRecords(
    (records) => records.filter((record) => !isOwned(record)),
    ({ records }) => records?.some(isOwned),
  );
}

/** Sends a pending account deletion. Only the server's own success counts as one. */
export function finishAccountDeletion(): SharingThunk {
  return (dispatch, _getState, { api, locks, sessionStorage }) =>
    locks.runExclusive(SESSION_LOCK, async () => {
      const { accountDeletion } = await dispatch(reloadProfile());
      if (accountDeletion?.status !== 'pending') return;
      const { userId } = accountDeletion;
      await dispatch(removeLeftoverRecords(userId));

      const session = await sessionStorage.read();
      let isConfirmed = false;
      try {
        if (session?.userId === userId) isConfirmed = await api.deleteAccount(session.token).then(() => true);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
      await dispatch(
        eraseFromProfile((profile) => ({
          ...profile,
          accountDeletion: isConfirmed ? undefined : { userId, status: 'unconfirmed' },
        })),
      );
      await sessionStorage.clear();
      if (isConfirmed) dispatch(accountDeleted(userId));
    });
}

export function dismissUnconfirmedDeletion(): SharingThunk<unknown> {
  return eraseFromProfile((profile) =>
    profile.accountDeletion?.status === 'unconfirmed' ? { ...profile, accountDeletion: undefined } : profile,
  );
}
