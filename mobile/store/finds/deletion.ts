import { applyDeletion, applyUndo, type FindRecord } from '@leafmark/domain/sync';
import { StoreError } from '../core/errors';
import { getFind } from './findsSlice';
import { runWithPhotoLock } from './photos';
import type { FindsThunk, UndoWindow } from './types';
import { changeRecords, updateRecords } from './updateRecords';

export const UNDO_WINDOW_MS = 5000;
/** Accepts a tap on "Undo" while the toast, which appeared after the window opened, is still leaving. */
const UNDO_GRACE_PERIOD_MS = 1000;

function removeFind(findId: string): FindsThunk<FindRecord | undefined> {
  return async (dispatch) => {
    let removed: FindRecord | undefined;
    await dispatch(updateRecords([findId], (record) => applyDeletion((removed = record))));
    return removed?.find && removed;
  };
}

/** Resolves once the deletion is persisted. The photo is kept until the undo window closes. */
export function deleteFind(findId: string): FindsThunk {
  return async (dispatch, _getState, { clock, undoWindows }) => {
    const openWindow = undoWindows.get(findId);
    if (openWindow) return void (await openWindow.deletion);

    let cancelTimer: (() => void) | undefined;
    let releasePhoto: () => void;
    const closed = new Promise<void>((resolve) => (releasePhoto = resolve));
    const undoWindow: UndoWindow = {
      deletion: new Promise((resolve, reject) => {
        const removeAndWait = async () => {
          resolve(await dispatch(removeFind(findId)));
          await closed;
        };
        dispatch(runWithPhotoLock(findId, removeAndWait)).catch(reject);
      }),
      restartTimer() {
        cancelTimer?.();
        cancelTimer = clock.setTimer(() => undoWindow.close(), UNDO_WINDOW_MS + UNDO_GRACE_PERIOD_MS);
      },
      stopTimer: () => cancelTimer?.(),
      close() {
        cancelTimer?.();
        if (undoWindows.get(findId) === undoWindow) undoWindows.delete(findId);
        releasePhoto();
      },
    };
    undoWindows.set(findId, undoWindow);

    try {
      await undoWindow.deletion;
      undoWindow.restartTimer();
    } catch (error) {
      undoWindow.close();
      throw error;
    }
  };
}

/** Rejects if the undo window has closed. After a failed write the window starts again. */
export function undoDeletion(findId: string): FindsThunk {
  return async (dispatch, getState, { undoWindows }) => {
    const undoWindow = undoWindows.get(findId);
    const deleted = await undoWindow?.deletion;
    if (!undoWindow || !deleted) {
      if (getFind(getState().finds, findId)) return;
      throw new StoreError('findMissing');
    }

    undoWindow.stopTimer();
    try {
      await dispatch(changeRecords([findId], (record) => applyUndo(record, deleted)));
      undoWindow.close();
    } catch (error) {
      undoWindow.restartTimer();
      throw error;
    }
  };
}

/** Deletes a Find and its photo, with no undo. */
export function discardCapture(findId: string): FindsThunk {
  return async (dispatch) => {
    await dispatch(runWithPhotoLock(findId, () => dispatch(removeFind(findId))));
  };
}

/** Call it before the Finds on display change hands. */
export function closeUndoWindows(): FindsThunk {
  return (_dispatch, _getState, { undoWindows }) =>
    Promise.resolve(undoWindows.forEach((undoWindow) => undoWindow.close()));
}
