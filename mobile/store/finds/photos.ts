import { listRecordPhotoNames, parsePhotoName } from '@leafmark/domain/finds';
import type { PhotoHandle, PhotoSize } from '../../services/storeServices';
import { flushUnsavedValues } from '../storage/storageLock';
import { getEntry, listEntries } from './findsSlice';
import { decodeRecords, getFindKey, type StoredRecords } from './storedRecords';
import type { FindsThunk } from './types';

/** Thousands of Web Locks take many seconds to acquire. */
const MAX_HELD_LOCK_COUNT = 200;
const ORPHAN_REMOVAL_LOCK = 'orphanRemoval';

function listPhotoNames(records: StoredRecords = []): string[] {
  return records.flatMap(listRecordPhotoNames);
}

function removeUnusedPhotos(namesByFindId: readonly (readonly [string, string[]])[]): FindsThunk {
  return async (dispatch, _getState, { storage, photoStorage }) => {
    if (namesByFindId.length === 0) return;
    const texts = await storage.read(namesByFindId.map(([findId]) => getFindKey(findId)));
    const unusedNames = namesByFindId.flatMap(([findId, names], index) => {
      const records = decodeRecords(findId, texts[index]);
      // The photos of an undecodable record are kept with it.
      return records ? names.filter((name) => !listPhotoNames(records).includes(name)) : [];
    });
    for (const name of unusedNames) await photoStorage.remove(name);
    if (unusedNames.length > 0) await dispatch(flushUnsavedValues());
  };
}

/**
 * Runs a `task` during which photos may exist without their records: a capture, a restore or an undo window.
 * `addedNames` maps each Find's id to the photo that `task` may add. No tab removes those Finds' photos
 * meanwhile. Afterwards the added and the earlier photos are removed unless a stored record refers to them.
 */
export function runWithPhotoLocks<T>(
  addedNames: ReadonlyMap<string, string | undefined>,
  task: () => Promise<T>,
): FindsThunk<T> {
  return (dispatch, getState, { locks, logError }) => {
    // Sorted, so that two callers cannot deadlock.
    const findIds = [...addedNames.keys()].sort();
    const listNames = (findId: string) =>
      listPhotoNames(getEntry(getState().finds, findId)?.records).concat(addedNames.get(findId) ?? []);
    const acquireLocks = (index: number): Promise<T> => {
      if (index < findIds.length)
        return locks.runExclusive(`photo:${findIds[index]}`, () => acquireLocks(index + 1));
      const namesByFindId = findIds.map((findId) => [findId, listNames(findId)] as const);
      return task().finally(() => dispatch(removeUnusedPhotos(namesByFindId)).catch(logError));
    };
    return acquireLocks(0);
  };
}

/** `runWithPhotoLocks` for one Find. */
export function runWithPhotoLock<T>(
  findId: string,
  task: () => Promise<T>,
  addedName?: string,
): FindsThunk<T> {
  return runWithPhotoLocks(new Map([[findId, addedName]]), task);
}

export function removeOrphanPhotos(): FindsThunk {
  return async (dispatch, getState, { locks, photoStorage }) => {
    const unusedNames = new Set(await photoStorage.listNames());
    for (const { records } of listEntries(getState().finds))
      records?.forEach((record) => listRecordPhotoNames(record).forEach((name) => unusedNames.delete(name)));
    for (const name of unusedNames) {
      const findId = parsePhotoName(name);
      if (findId === undefined) continue;
      await locks.runExclusive(ORPHAN_REMOVAL_LOCK, () =>
        dispatch(runWithPhotoLock(findId, () => Promise.resolve(), name)),
      );
    }
  };
}

/** Keeps the photos of `findIds` while `task` runs, even if it deletes their records. Then removes the unused ones. */
export function runWithRetainedPhotos(findIds: readonly string[], task: () => Promise<void>): FindsThunk {
  if (findIds.length <= MAX_HELD_LOCK_COUNT)
    return runWithPhotoLocks(new Map(findIds.map((findId) => [findId, undefined])), task);
  return (dispatch, _getState, { locks, logError }) =>
    locks
      .runExclusive(ORPHAN_REMOVAL_LOCK, task)
      .finally(() => void dispatch(removeOrphanPhotos()).catch(logError));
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
