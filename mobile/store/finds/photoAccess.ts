import type { PhotoHandle, PhotoSize } from '../../services/storeServices';
import type { AppThunk } from '../types';

/** Gives `undefined` if the photo is missing or unreadable. The caller must release the handle. */
export function openPhoto(photoLocalUri: string, size: PhotoSize): AppThunk<PhotoHandle | undefined> {
  return async (_dispatch, _getState, { photoStorage, logError }) => {
    try {
      return await photoStorage.open(photoLocalUri, size);
    } catch (error) {
      logError(error);
      return undefined;
    }
  };
}
