import { applyFindEdit, applyPositionFix, type FindEdit } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { StoreError } from '../errors';
import { updateFind } from '../persistence/updateFinds';
import type { AppThunk } from '../types';

/** Saves the fields that are present in `edit` and leaves the others as stored. */
export function editFind(findId: string, edit: FindEdit): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const saved = await dispatch(updateFind(findId, (find) => applyFindEdit(find, edit, clock.getTimeMs())));
    if (!saved) throw new StoreError('findMissing');
  };
}

export function confirmSpecies(findId: string, speciesId: string): AppThunk {
  return editFind(findId, { speciesId });
}

export function markUnidentified(findId: string): AppThunk {
  return editFind(findId, { speciesId: null });
}

/** Does nothing if the Find is gone, has a position, or had its pin removed by the user. */
export function attachPosition(findId: string, position: Position): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    await dispatch(updateFind(findId, (find) => applyPositionFix(find, position, clock.getTimeMs())));
  };
}
