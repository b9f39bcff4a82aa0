import { reconcileSharing, type Find } from '@leafmark/domain/finds';
import { getSharingContext, profileDocument, type Profile } from '../account/profile';
import { throwStorageError } from '../errors';
import { recordsChanged } from '../finds/findsSlice';
import type { AppThunk } from '../types';
import { decodeValue, getCorruptCopyKey, STORAGE_LOCK } from './encoding';
import {
  decodeFindRecord,
  EMPTY_RECORD,
  encodeFindRecord,
  getFindKey,
  replaceFind,
  type FindRecord,
} from './findRecord';

/** The lock is released between batches, so that a bulk update does not delay the user's own saves. */
const UPDATE_BATCH_SIZE = 200;

type RecordUpdate = (record: FindRecord, profile: Profile) => FindRecord;
type FindUpdate = (find: Find | undefined, record: FindRecord, profile: Profile) => Find | undefined;

function updateBatch(findIds: readonly string[], update: RecordUpdate): AppThunk<FindRecord[]> {
  return (dispatch, _getState, { keyValueStorage, locks }) =>
    locks.runExclusive(STORAGE_LOCK, async () => {
      const keys = [profileDocument.key, ...findIds.map(getFindKey)];
      const [profileText, ...texts] = await keyValueStorage.read(keys).catch(throwStorageError);
      const profile = decodeValue(profileText, profileDocument.schema) ?? profileDocument.defaultValue;

      const entries = new Map<string, string | undefined>();
      const records = findIds.map((findId, index) => {
        const stored = decodeFindRecord(findId, texts[index]);
        const current = stored ?? EMPTY_RECORD;
        const next = update(current, profile);
        if (next !== current) {
          if (!stored) entries.set(getCorruptCopyKey(getFindKey(findId)), texts[index]);
          entries.set(getFindKey(findId), encodeFindRecord(next));
        }
        return { findId, ...next };
      });
      if (entries.size > 0) await keyValueStorage.write(entries).catch(throwStorageError);
      dispatch(recordsChanged(records));
      return records;
    });
}

/** Applies `update` to each stored record, and changes the state only after the write has succeeded. */
export function updateRecords(findIds: readonly string[], update: RecordUpdate): AppThunk<FindRecord[]> {
  return async (dispatch) => {
    const records: FindRecord[] = [];
    for (let start = 0; start < findIds.length; start += UPDATE_BATCH_SIZE) {
      records.push(...(await dispatch(updateBatch(findIds.slice(start, start + UPDATE_BATCH_SIZE), update))));
    }
    return records;
  };
}

/** Creates, changes or deletes Finds, and applies the sharing rules to each result. */
export function replaceFinds(findIds: readonly string[], update: FindUpdate): AppThunk<FindRecord[]> {
  return updateRecords(findIds, (record, profile) => {
    const find = update(record.find, record, profile);
    return replaceFind(replaceFind(record, find), find && reconcileSharing(find, getSharingContext(profile)));
  });
}

/** Changes a Find if it still exists, and returns the result. */
export function updateFind(findId: string, update: (find: Find) => Find): AppThunk<Find | undefined> {
  return async (dispatch) => {
    const [record] = await dispatch(replaceFinds([findId], (find) => find && update(find)));
    return record?.find;
  };
}

/** Reads from storage, which can be ahead of the state when another tab has just written. */
export function reloadRecord(findId: string): AppThunk<FindRecord> {
  return async (dispatch) => (await dispatch(updateRecords([findId], (record) => record)))[0] ?? EMPTY_RECORD;
}

/** Applies the sharing rules to every Find that breaks them, after the account or the precision has changed. */
export function reconcileAllFinds(): AppThunk {
  return async (dispatch, getState) => {
    const { finds, profile } = getState();
    const sharing = getSharingContext(profile);
    const findIds = finds.items
      .filter((find) => reconcileSharing(find, sharing) !== find)
      .map(({ id }) => id);
    await dispatch(replaceFinds(findIds, (find) => find));
  };
}
