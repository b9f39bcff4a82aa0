import { throwStorageError } from '../errors';
import type { AppThunk } from '../types';
import type { StoredDocument } from './document';
import { decodeValue, encodeValue, getCorruptCopyKey, STORAGE_LOCK } from './encoding';

/** Applies `update` to the stored value, and changes the state only after the write has succeeded. */
export function updateDocument<T extends object>(
  { key, schema, defaultValue, createLoadAction }: StoredDocument<T>,
  update: (value: T) => T,
): AppThunk<T> {
  return (dispatch, _getState, { keyValueStorage, locks }) =>
    locks.runExclusive(STORAGE_LOCK, async () => {
      const [storedText] = await keyValueStorage.read([key]).catch(throwStorageError);
      const stored = decodeValue(storedText, schema);
      const current = stored ?? defaultValue;
      const next = update(current);
      const text = encodeValue(next, schema);
      if (next !== current) {
        const entries = new Map([[key, text]]);
        if (storedText && !stored) entries.set(getCorruptCopyKey(key), storedText);
        await keyValueStorage.write(entries).catch(throwStorageError);
      }
      dispatch(createLoadAction(text));
      return next;
    });
}
