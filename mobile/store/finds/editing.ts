import {
  applyFindEdit,
  applyNewPhoto,
  applyPositionFix,
  getPhotoName,
  type Find,
  type FindEdit,
  type Recognition,
} from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { applyLocalChange, type FindRecord } from '@leafmark/domain/sync';
import type { TemporaryPhoto } from '../../services/storeServices';
import { StoreError, throwStorageError } from '../core/errors';
import { runWithPhotoLock } from './photos';
import type { FindsThunk } from './types';
import { changeRecords } from './updateRecords';

/** Resolves to whether the Find still exists. */
function reviseFind(
  findId: string,
  revise: (find: Find, nowMs: number, record: FindRecord) => Find,
  shared?: boolean,
): FindsThunk<boolean> {
  return async (dispatch, _getState, { clock }) => {
    let isFound = false;
    await dispatch(
      changeRecords([findId], (record) => {
        isFound = record.find !== undefined;
        return record.find
          ? applyLocalChange(record, revise(record.find, clock.getTimeMs(), record), shared)
          : record;
      }),
    );
    return isFound;
  };
}

/**
 * Saves the fields that are present in `edit` and leaves the others as stored. A new species takes its score from
 * `displayed`, or else from the stored recognition.
 */
export function editFind(findId: string, edit: FindEdit, displayed?: Recognition): FindsThunk {
  return async (dispatch) => {
    const isFound = await dispatch(
      reviseFind(
        findId,
        (find, nowMs, { recognition }) => applyFindEdit(find, edit, nowMs, displayed ?? recognition),
        edit.shared,
      ),
    );
    if (!isFound) throw new StoreError('findMissing');
  };
}

export function markUnidentified(findId: string): FindsThunk {
  return editFind(findId, { speciesId: null });
}

/** Does nothing if the Find is gone, has a position, or had its pin removed by the user. */
export function attachPosition(findId: string, position: Position): FindsThunk<unknown> {
  return reviseFind(findId, (find, nowMs) => applyPositionFix(find, position, nowMs));
}

/** Gives a Find a photo, in place of any that it has. */
export function replacePhoto(findId: string, photo: TemporaryPhoto): FindsThunk {
  return (dispatch, _getState, { createId, photoStorage }) => {
    const photoId = createId();
    const name = getPhotoName(findId, photoId);
    const savePhoto = async () => {
      await photoStorage.move(name, photo).catch(throwStorageError);
      const isFound = await dispatch(
        reviseFind(findId, (find, nowMs) => applyNewPhoto(find, photoId, nowMs)),
      );
      if (!isFound) throw new StoreError('findMissing');
    };
    return dispatch(runWithPhotoLock(findId, savePhoto, name));
  };
}
