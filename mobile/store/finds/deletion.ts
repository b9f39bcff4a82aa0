import { UNDO_WINDOW_MS } from '@leafmark/domain/limits';
import { applyDeletion, applyUndo, needsPhotoDownload, type FindRecord } from '@leafmark/domain/sync';
import { syncRequested } from '../account/profileUpdates';
import { StoreError } from '../core/errors';
import { getFind, getRecord } from './findsSlice';
import { runWithPhotoLock, runWithRetainedPhotos } from './photos';
import type { FindsThunk, UndoWindow } from './types';
import { updateRecords } from './updateRecords';

/** Accepts a tap on "Undo" while the toast, which appeared after the window opened, is still leaving. */
const UNDO_GRACE_PERIOD_MS = 1000;
/** Held during the undo window of a Find whose only photo is the server's. */
const REMOTE_PHOTO_LOCK = 'remotePhoto';

function removeFinds(findIds: readonly string[]): FindsThunk<Map<string, FindRecord>> {
  return async (dispatch) => {
    const removed = new Map<string, FindRecord>();
    await dispatch(
      updateRecords(findIds, (record, _profile, findId) => {
        if (record.find) removed.set(findId, record);
        return applyDeletion(record);
      }),
    );
    return removed;
  };
}

/** Resolves once the deletions are persisted. The photos are kept until their one undo window closes. */
export function deleteFinds(requestedIds: readonly string[]): FindsThunk {
  return async (dispatch, getState, { clock, locks, logError, undoWindows }) => {
    const findIds = requestedIds.filter((findId) => !undoWindows.has(findId));
    if (findIds.length === 0)
      return void (await Promise.all(requestedIds.map((findId) => undoWindows.get(findId)!.deletion)));

    let cancelTimer: (() => void) | undefined;
    let releasePhotos: () => void;
    const closed = new Promise<void>((resolve) => (releasePhotos = resolve));
    const records = findIds.flatMap((findId) => getRecord(getState().finds, findId) ?? []);
    // Not awaited: locks are granted in order, so a request made before the write precedes every withdrawal's.
    if (records.some(needsPhotoDownload)) locks.runExclusive(REMOTE_PHOTO_LOCK, () => closed).catch(logError);
    const undoWindow: UndoWindow = {
      deletion: new Promise((resolve, reject) => {
        const removeAndWait = async () => {
          resolve(await dispatch(removeFinds(findIds)));
          await closed;
        };
        dispatch(runWithRetainedPhotos(findIds, removeAndWait)).catch(reject);
      }),
      restartTimer() {
        cancelTimer?.();
        cancelTimer = clock.setTimer(() => undoWindow.close(), UNDO_WINDOW_MS + UNDO_GRACE_PERIOD_MS);
      },
      stopTimer: () => cancelTimer?.(),
      close() {
        cancelTimer?.();
        for (const findId of findIds) if (undoWindows.get(findId) === undoWindow) undoWindows.delete(findId);
        releasePhotos();
      },
    };
    for (const findId of findIds) undoWindows.set(findId, undoWindow);

    try {
      await undoWindow.deletion;
      undoWindow.restartTimer();
    } catch (error) {
      undoWindow.close();
      throw error;
    }
  };
}

export function deleteFind(findId: string): FindsThunk {
  return deleteFinds([findId]);
}

/**
 * Restores `findId` and the Finds that were deleted with it. Rejects if the undo window has closed. After a failed
 * write the window starts again.
 */
export function undoDeletion(findId: string): FindsThunk {
  return async (dispatch, getState, { undoWindows }) => {
    const undoWindow = undoWindows.get(findId);
    const deleted = await undoWindow?.deletion;
    if (!undoWindow || !deleted?.size) {
      if (getFind(getState().finds, findId)) return;
      throw new StoreError('findMissing');
    }

    undoWindow.stopTimer();
    try {
      // Not `changeRecords`, which would give the Finds the current precision.
      await dispatch(
        updateRecords([...deleted.keys()], (record, _profile, id) => applyUndo(record, deleted.get(id)!)),
      );
      dispatch(syncRequested());
      undoWindow.close();
    } catch (error) {
      undoWindow.restartTimer();
      throw error;
    }
  };
}

/** Resolves once no tab can undo the deletion of a Find whose photo has not been downloaded. */
export function waitForRemotePhotoUndo(): FindsThunk {
  return (_dispatch, _getState, { locks }) => locks.runExclusive(REMOTE_PHOTO_LOCK, () => Promise.resolve());
}

/** Deletes a Find and its photo, with no undo. */
export function discardCapture(findId: string): FindsThunk {
  return async (dispatch) => {
    await dispatch(runWithPhotoLock(findId, () => dispatch(removeFinds([findId]))));
  };
}

/** Call it before the Finds on display change hands. */
export function closeUndoWindows(): FindsThunk {
  return (_dispatch, _getState, { undoWindows }) =>
    Promise.resolve(undoWindows.forEach((undoWindow) => undoWindow.close()));
}
