import type { UnknownAction } from '@reduxjs/toolkit';
import { throwStorageError } from '../core/errors';
import { decodeValue, encodeValue, getCorruptCopyKey, type StoredFormat } from './encoding';
import { valuesLoaded } from './hydration';
import { runWithStorage, type StorageThunk } from './storageLock';

/** Starts the key of a setting that says nothing about the user, and that "Delete all my data" keeps. */
export const DEVICE_KEY_PREFIX = 'device:';

/** A small state slice that is stored whole under one key. */
interface StoredDocument<T> extends StoredFormat<T> {
  key: string;
  defaultValue: T;
  /** Stands for stored text that cannot be read or decoded, where `defaultValue` would be unsafe. */
  unreadableValue?: T;
}

export function defineDocument<T>(document: StoredDocument<T>) {
  const decodeText = (text: string | null | undefined): T =>
    text === undefined
      ? document.defaultValue
      : (decodeValue(text, document) ?? document.unreadableValue ?? document.defaultValue);
  const reducer = (state = document.defaultValue, action: UnknownAction): T => {
    if (!valuesLoaded.match(action) || !action.payload.has(document.key)) return state;
    const value = decodeText(action.payload.get(document.key));
    // An unchanged value keeps its identity, so that reloading it renders nothing.
    return JSON.stringify(value) === JSON.stringify(state) ? state : value;
  };
  return { ...document, decodeText, reducer };
}

/** Applies `update` to the stored value, and changes the state only after the write has succeeded. */
export function updateDocument<T extends object>(
  document: StoredDocument<T>,
  update: (value: T) => T,
  writeMethod: 'write' | 'writeErasure' = 'write',
): StorageThunk<T> {
  const { key } = document;
  return (dispatch) =>
    dispatch(
      runWithStorage(async (storage) => {
        const [storedText] = await storage.read([key]).catch(throwStorageError);
        const stored = decodeValue(storedText, document);
        const current = stored ?? document.defaultValue;
        const next = update(current);
        const text = encodeValue(next, document);
        if (next !== current && text !== storedText) {
          const entries = new Map([[key, text]]);
          if (storedText && !stored) entries.set(getCorruptCopyKey(key), storedText);
          await storage[writeMethod](entries).catch(throwStorageError);
        }
        dispatch(valuesLoaded(new Map([[key, text]])));
        return next;
      }),
    );
}
