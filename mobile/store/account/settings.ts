import { reconcileAllFinds } from '../persistence/updateFinds';
import { retryFailedUploads } from '../queues/upload';
import type { AppThunk } from '../types';
import type { Settings } from './profile';
import { updateProfile } from './profileUpdates';

/** Switching to `km1` uploads shared Finds again, rounded. Switching to `exact` affects later uploads only. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateProfile((profile) => ({
        ...profile,
        ...changes,
        ...(changes.locationPrecision && { hasChosenPrecision: true }),
      })),
    );
    if (changes.locationPrecision === 'km1') {
      await dispatch(reconcileAllFinds());
      // A failed upload may have left an exact position on the server.
      await dispatch(retryFailedUploads());
    }
  };
}
