import { getPhotoName } from '@leafmark/domain/finds';
import type { AppThunk } from '../types';
import { decodeFindRecord, getFindKey } from './findRecord';

function removePhotoIfOrphaned(findId: string): AppThunk {
  return async (_dispatch, _getState, { keyValueStorage, photoStorage }) => {
    const [text] = await keyValueStorage.read([getFindKey(findId)]);
    const record = decodeFindRecord(findId, text);
    // The photo of an undecodable record is kept with it.
    if (record && !record.find?.photoLocalUri) await photoStorage.remove(getPhotoName(findId));
  };
}

/**
 * Runs a `task` during which a Find's photo may exist without its record: a capture, a restore or an undo
 * window. No tab removes the photo meanwhile. Afterwards it is removed unless the stored record refers to it.
 */
export function runWithPhotoLock<T>(findId: string, task: () => Promise<T>): AppThunk<T> {
  return (dispatch, _getState, { locks, logError }) =>
    locks.runExclusive(`photo:${findId}`, () =>
      task().finally(() => dispatch(removePhotoIfOrphaned(findId)).catch(logError)),
    );
}

export function removeOrphanPhotos(): AppThunk {
  return async (dispatch, getState, { photoStorage }) => {
    const names = await photoStorage.listNames();
    const referencedNames = new Set(getState().finds.items.map((find) => find.photoLocalUri));
    for (const name of names.filter((storedName) => !referencedNames.has(storedName))) {
      await dispatch(runWithPhotoLock(name.replace(/\.jpg$/, ''), () => Promise.resolve()));
    }
  };
}
