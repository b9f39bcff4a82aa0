import { parsePhotoName } from '@leafmark/domain/finds';
import type { PhotoHandle, PhotoSize } from '../../services/storeServices';
import { flushUnsavedValues } from '../storage/storageLock';
import { decodeRecords, getFindKey, type StoredRecords } from './storedRecords';
import type { FindsThunk } from './types';

function listPhotoNames(records: StoredRecords = []): string[] {
  return records.flatMap(({ find }) => find?.photoLocalUri ?? []);
}

function removeUnusedPhotos(findId: string, names: readonly string[]): FindsThunk {
  return async (dispatch, _getState, { storage, photoStorage }) => {
    const [text] = await storage.read([getFindKey(findId)]);
    const records = decodeRecords(findId, text);
    // The photos of an undecodable record are kept with it.
    const unusedNames = records ? names.filter((name) => !listPhotoNames(records).includes(name)) : [];
    for (const name of unusedNames) await photoStorage.remove(name);
    if (unusedNames.length > 0) await dispatch(flushUnsavedValues());
  };
}

/**
 * Runs a `task` during which a Find's photo may exist without its record: a capture, a restore or an undo
 * window. No tab removes its photos meanwhile. Afterwards those that it had, and `addedName`, are removed
 * unless a stored record refers to them.
 */
export function runWithPhotoLock<T>(
  findId: string,
  task: () => Promise<T>,
  addedName?: string,
): FindsThunk<T> {
  return (dispatch, getState, { locks, logError }) =>
    locks.runExclusive(`photo:${findId}`, () => {
      const names = listPhotoNames(getState().finds.storedRecords.get(findId)).concat(addedName ?? []);
      return task().finally(() => dispatch(removeUnusedPhotos(findId, names)).catch(logError));
    });
}

export function removeOrphanPhotos(): FindsThunk {
  return async (dispatch, getState, { photoStorage }) => {
    const names = await photoStorage.listNames();
    const usedNames = new Set(
      [...getState().finds.storedRecords.values()].flatMap((records) => listPhotoNames(records)),
    );
    for (const name of names) {
      const findId = usedNames.has(name) ? undefined : parsePhotoName(name);
      if (findId !== undefined) await dispatch(runWithPhotoLock(findId, () => Promise.resolve(), name));
    }
  };
}

/** Gives `undefined` if the photo is missing or unreadable. The caller must release the handle. */
export function openPhoto(photoLocalUri: string, size: PhotoSize): FindsThunk<PhotoHandle | undefined> {
  return async (_dispatch, _getState, { photoStorage, logError }) => {
    try {
      return await photoStorage.open(photoLocalUri, size);
    } catch (error) {
      logError(error);
      return undefined;
    }
  };
}
