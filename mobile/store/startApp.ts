import { hydrationFailed } from './activitySlice';
import { hydrateStore } from './persistence/hydration';
import { removeOrphanPhotos } from './persistence/photos';
import { reconcileAllFinds } from './persistence/updateFinds';
import { retryUnreachableUploads } from './queues/upload';
import type { AppThunk } from './types';

/** Loads the stored data, then finishes work that was interrupted. Never rejects; dispatch it again to retry. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { logError }) => {
    try {
      await dispatch(hydrateStore());
    } catch (error) {
      logError(error);
      dispatch(hydrationFailed());
      return;
    }
    await dispatch(reconcileAllFinds()).catch(logError);
    await dispatch(retryUnreachableUploads()).catch(logError);
    // Not awaited: it can wait on another tab's undo window.
    dispatch(removeOrphanPhotos()).catch(logError);
  };
}
