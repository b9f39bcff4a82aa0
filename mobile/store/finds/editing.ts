import {
  applyFindEdit,
  applyPositionFix,
  getPhotoName,
  type Find,
  type FindEdit,
  type Recognition,
} from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { applyLocalChange, applyPhotoReplacement, type FindRecord } from '@leafmark/domain/sync';
import type { TemporaryPhoto } from '../../services/storeServices';
import { StoreError, throwStorageError } from '../core/errors';
import { runWithPhotoLock } from './photos';
import type { FindsThunk } from './types';
import { changeRecords } from './updateRecords';

/** Resolves to whether the Find still exists. */
function reviseFind(
  findId: string,
  revise: (find: Find, nowMs: number, record: FindRecord) => Find,
  shared?: FindEdit['shared'],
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

/** Like `editFind`, in batches. Skips the Finds that are gone. */
export function editFinds(findIds: readonly string[], getEdit: (findId: string) => FindEdit): FindsThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      changeRecords(findIds, (record, _profile, findId) => {
        if (!record.find) return record;
        const edit = getEdit(findId);
        const find = applyFindEdit(record.find, edit, clock.getTimeMs(), record.recognition);
        return applyLocalChange(record, find, edit.shared);
      }),
    );
}

/** `otherName` names a tree outside the guide. */
export function markUnidentified(findId: string, otherName?: string): FindsThunk {
  return editFind(findId, { speciesId: null, otherName });
}

/** Makes a Find a tree of its own. Its own id would not do, because other visits may have that as their `treeId`. */
export function separateTree(findId: string): FindsThunk {
  return (dispatch, _getState, { createId }) => dispatch(editFind(findId, { treeId: createId() }));
}

/** Does nothing if the Find is gone, has a position, or had its pin removed by the user. */
export function attachPosition(findId: string, position: Position): FindsThunk<unknown> {
  return reviseFind(findId, (find, nowMs) => applyPositionFix(find, position, nowMs));
}

/** Gives a Find a photo, in place of any that it has. */
export function replacePhoto(findId: string, photo: TemporaryPhoto): FindsThunk {
  return (dispatch, _getState, { clock, createId, photoStorage }) => {
    const photoId = createId();
    const name = getPhotoName(findId, photoId);
    const savePhoto = async () => {
      await photoStorage.move(name, photo).catch(throwStorageError);
      await dispatch(
        changeRecords([findId], (record) => {
          if (!record.find) throw new StoreError('findMissing');
          return applyPhotoReplacement(record, photoId, clock.getTimeMs());
        }),
      );
    };
    return dispatch(runWithPhotoLock(findId, savePhoto, name));
  };
}
