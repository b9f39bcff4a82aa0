import { removeOrphanPhotos } from './finds/photos';
import type { FindsThunk } from './finds/types';
import { settleRecords } from './finds/updateRecords';
import { hydrateStore } from './storage/hydration';

/** Loads the stored data, then finishes work that was interrupted. Never rejects; dispatch it again to retry. */
export function startApp(): FindsThunk {
  return async (dispatch, _getState, { logError }) => {
    try {
      await dispatch(hydrateStore());
      // Not awaited: it can wait on another tab's undo window.
      dispatch(removeOrphanPhotos()).catch(logError);
      await dispatch(settleRecords());
    } catch (error) {
      logError(error);
    }
  };
}
