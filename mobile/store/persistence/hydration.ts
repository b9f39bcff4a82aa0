import { profileDocument } from '../account/profile';
import { hydrationSucceeded } from '../activitySlice';
import { recordsChanged, type KeyedFindRecord } from '../finds/findsSlice';
import { gamesDocument } from '../games/gameProgress';
import type { AppDispatch, AppThunk } from '../types';
import { STORAGE_LOCK } from './encoding';
import { decodeFindRecord, parseFindKey } from './findRecord';

/** Returns the count of Finds that were skipped. Their stored values are left as they are. */
function loadValues(dispatch: AppDispatch, values: ReadonlyMap<string, string | null | undefined>): number {
  for (const { key, createLoadAction } of [profileDocument, gamesDocument]) {
    if (values.has(key)) dispatch(createLoadAction(values.get(key)));
  }
  const records: KeyedFindRecord[] = [];
  let unreadableFindCount = 0;
  for (const [key, text] of values) {
    const findId = parseFindKey(key);
    if (findId === undefined) continue;
    const record = decodeFindRecord(findId, text);
    if (record) records.push({ findId, ...record });
    else unreadableFindCount += 1;
  }
  dispatch(recordsChanged(records));
  return unreadableFindCount;
}

export function hydrateStore(): AppThunk {
  return (dispatch, _getState, { keyValueStorage, locks }) =>
    locks.runExclusive(STORAGE_LOCK, async () => {
      const unreadableFindCount = loadValues(dispatch, await keyValueStorage.readAll());
      dispatch(hydrationSucceeded({ unreadableFindCount }));
    });
}

export function reloadKeys(keys: readonly string[]): AppThunk {
  return (dispatch, _getState, { keyValueStorage, locks }) =>
    locks.runExclusive(STORAGE_LOCK, async () => {
      const texts = await keyValueStorage.read(keys);
      loadValues(dispatch, new Map(keys.map((key, index) => [key, texts[index]])));
    });
}
