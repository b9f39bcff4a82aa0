import {
  claimUnownedRecord,
  createEmptyRecord,
  getSyncState,
  getVisibleRecord,
  setChosenPrecision,
  setRecord,
  type FindRecord,
} from '@leafmark/domain/sync';
import { getSettings, getVisibleOwnerId, profileDocument, type Profile } from '../account/profile';
import { syncRequested } from '../account/profileUpdates';
import { throwStorageError } from '../core/errors';
import { getCorruptCopyKey } from '../storage/encoding';
import { runWithStorage } from '../storage/storageLock';
import { getRecord, listEntries, recordsLoaded, type StoredFind } from './findsSlice';
import {
  decodeRecords,
  encodeRecords,
  getFindKey,
  needsMigration,
  type StoredRecords,
} from './storedRecords';
import type { FindsThunk } from './types';

/** The lock is released between batches, so that a bulk update does not delay the user's own saves. */
const UPDATE_BATCH_SIZE = 200;

type Update<T> = (value: T, profile: Profile, findId: string) => T;

function updateBatch(findIds: readonly string[], update: Update<StoredRecords>): FindsThunk {
  return (dispatch) =>
    dispatch(
      runWithStorage(async (storage) => {
        const keys = [profileDocument.key, ...findIds.map(getFindKey)];
        const [profileText, ...texts] = await storage.read(keys).catch(throwStorageError);
        const profile = profileDocument.decodeText(profileText);

        const entries = new Map<string, string | undefined>();
        const storedFinds: StoredFind[] = [];
        const withdrawnKeys: string[] = [];
        let isErasure = true;
        for (const [index, findId] of findIds.entries()) {
          const storedText = texts[index];
          const stored = decodeRecords(findId, storedText);
          const current = stored ?? [];
          const claimed = profile.session ? claimUnownedRecord(current, profile.session.userId) : current;
          const next = update(claimed, profile, findId);
          if (next === current && !(stored && needsMigration(storedText))) {
            storedFinds.push({ findId, text: storedText, records: stored });
            continue;
          }
          const text = encodeRecords(next);
          storedFinds.push({ findId, text, records: next });
          if (!stored) entries.set(getCorruptCopyKey(getFindKey(findId)), storedText);
          entries.set(getFindKey(findId), text);
          if (!stored || next.some(({ find }) => find)) isErasure = false;
          if (next.some(({ sync }) => sync.withdrawal && sync.ownerId === profile.session?.userId))
            withdrawnKeys.push(getFindKey(findId));
        }
        if (entries.size > 0) {
          // Removing the key of an unsent withdrawal would leave its Find published and out of sight after a kill.
          const write = isErasure ? storage.writeErasure(entries, withdrawnKeys) : storage.write(entries);
          await write.catch(throwStorageError);
        }
        dispatch(recordsLoaded(storedFinds));
      }),
    );
}

/** Applies `update` to all accounts' records of each id, and changes the state only after the write has succeeded. */
export function updateStoredRecords(findIds: readonly string[], update: Update<StoredRecords>): FindsThunk {
  return async (dispatch) => {
    const uniqueIds = [...new Set(findIds)];
    for (let start = 0; start < uniqueIds.length; start += UPDATE_BATCH_SIZE) {
      await dispatch(updateBatch(uniqueIds.slice(start, start + UPDATE_BATCH_SIZE), update));
    }
  };
}

/** `updateStoredRecords` for every readable id, or for those whose entry `isIncluded` accepts. */
export function updateAllStoredRecords(
  update: Update<StoredRecords>,
  isIncluded: (stored: StoredFind) => unknown = ({ records }) => records,
): FindsThunk {
  return (dispatch, getState) => {
    const findIds = listEntries(getState().finds)
      .filter(isIncluded)
      .map(({ findId }) => findId);
    return dispatch(updateStoredRecords(findIds, update));
  };
}

/** Applies `update` to the visible record of each id. An id that has none gets an empty record. */
export function updateRecords(findIds: readonly string[], update: Update<FindRecord>): FindsThunk {
  return updateStoredRecords(findIds, (records, profile, findId) => {
    const record =
      getVisibleRecord(records, getVisibleOwnerId(profile)) ?? createEmptyRecord(profile.session?.userId);
    const next = update(record, profile, findId);
    return next === record ? records : setRecord(records, next);
  });
}

/** Like `updateRecords`, for a change that the user made, which the sync loop pulls before it uploads. */
export function changeRecords(findIds: readonly string[], update: Update<FindRecord>): FindsThunk {
  return async (dispatch, getState) => {
    await dispatch(
      updateRecords(findIds, (record, profile, findId) => {
        const next = update(record, profile, findId);
        return next === record ? record : setChosenPrecision(next, getSettings(profile).locationPrecision);
      }),
    );
    const records = findIds.flatMap((findId) => getRecord(getState().finds, findId) ?? []);
    if (records.some((record) => getSyncState(record) === 'queued')) dispatch(syncRequested());
  };
}

/** Reads from storage, which can be ahead of the state when another tab has just written. */
export function reloadRecord(findId: string): FindsThunk<FindRecord> {
  return async (dispatch) => {
    let stored = createEmptyRecord(undefined);
    await dispatch(updateRecords([findId], (record) => (stored = record)));
    return stored;
  };
}

/** Writes migrated records back, and gives the signed-in account the Finds that were made while signed out. */
export function settleRecords(): FindsThunk {
  return (dispatch, getState) => {
    const { session } = getState().profile;
    const isClaimable = ({ sync }: FindRecord) => session && sync.ownerId === undefined;
    const isUnsettled = ({ text, records }: StoredFind) =>
      records && (needsMigration(text) || records.some(isClaimable));
    return dispatch(updateAllStoredRecords((records) => records, isUnsettled));
  };
}
