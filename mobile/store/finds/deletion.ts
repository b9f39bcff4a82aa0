import { getRemoteOwnerId, markEdited, type Find } from '@leafmark/domain/finds';
import { StoreError } from '../errors';
import { runWithPhotoLock } from '../persistence/photos';
import { replaceFinds } from '../persistence/updateFinds';
import type { AppThunk } from '../types';
import { getFind } from './findsSlice';

export const UNDO_WINDOW_MS = 5000;
/** Accepts a tap on "Undo" while the toast, which appeared after the window opened, is still leaving. */
const UNDO_GRACE_PERIOD_MS = 1000;

export interface UndoWindow {
  /** Resolves to the deleted Find once the deletion is persisted. */
  deletion: Promise<Find | undefined>;
  restartTimer(): void;
  stopTimer(): void;
  close(): void;
}

function removeFind(findId: string): AppThunk<Find | undefined> {
  return async (dispatch) => {
    let removed: Find | undefined;
    await dispatch(replaceFinds([findId], (find) => void (removed = find)));
    return removed;
  };
}

/** Resolves once the deletion is persisted. The photo is kept until the undo window closes. */
export function deleteFind(findId: string): AppThunk {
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
export function undoDeletion(findId: string): AppThunk {
  return async (dispatch, getState, { clock, undoWindows }) => {
    const undoWindow = undoWindows.get(findId);
    const deleted = await undoWindow?.deletion;
    if (!undoWindow || !deleted) {
      if (getFind(getState().finds, findId)) return;
      throw new StoreError('findMissing');
    }

    undoWindow.stopTimer();
    // The server may have deleted its copy already, and accepts only a newer version.
    const restored = getRemoteOwnerId(deleted) ? markEdited(deleted, clock.getTimeMs()) : deleted;
    try {
      await dispatch(replaceFinds([findId], (find) => find ?? restored));
      undoWindow.close();
    } catch (error) {
      undoWindow.restartTimer();
      throw error;
    }
  };
}

/** Deletes a Find and its photo, with no undo. */
export function discardCapture(findId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(runWithPhotoLock(findId, () => dispatch(removeFind(findId))));
  };
}
