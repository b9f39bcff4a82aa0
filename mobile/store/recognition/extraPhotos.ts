import {
  applyAddedPhoto,
  applyKeptPhoto,
  applyRemovedPhoto,
  dropObsoletePhotos,
  getPhotoName,
  hasObsoletePhotos,
  type PhotoId,
} from '@leafmark/domain/finds';
import { applyLocalChange, type FindRecord } from '@leafmark/domain/sync';
import type { TemporaryPhoto } from '../../services/storeServices';
import { StoreError, throwStorageError } from '../core/errors';
import type { Job } from '../core/jobQueue';
import { runWithPhotoLock } from '../finds/photos';
import { createFindIdsSelector } from '../finds/selectors';
import type { FindsContext } from '../finds/types';
import { changeRecords, updateRecords } from '../finds/updateRecords';
import { recognizeNow, runAsRecognition } from './recognitionJobs';
import type { RecognitionState, RecognitionThunk } from './recognitionSlice';

const selectCleanupIds = createFindIdsSelector(hasObsoletePhotos);

function changePhotos(
  findId: string,
  change: (record: FindRecord, nowMs: number) => FindRecord,
): RecognitionThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      changeRecords([findId], (record) => {
        const { find, recognition } = change(record, clock.getTimeMs());
        if (!find) throw new StoreError('findMissing');
        return applyLocalChange({ ...record, recognition }, find);
      }),
    );
}

/** Adds a photo to a pending Find and recognizes it. One beyond the limit is dropped. */
export function addRecognitionPhoto(findId: string, photo: TemporaryPhoto): RecognitionThunk {
  return (dispatch, _getState, { createId, photoStorage }) => {
    const photoId = createId();
    const name = getPhotoName(findId, photoId);
    const savePhoto = async () => {
      await photoStorage.move(name, photo).catch(throwStorageError);
      await dispatch(changePhotos(findId, (record) => applyAddedPhoto(record, photoId)));
    };
    return dispatch(
      runAsRecognition(findId, 'server', async () => {
        await dispatch(runWithPhotoLock(findId, savePhoto, name));
        void dispatch(recognizeNow(findId, 'device'));
        void dispatch(recognizeNow(findId, 'server'));
      }),
    );
  };
}

export function keepRecognitionPhoto(findId: string, photoId: PhotoId): RecognitionThunk {
  return changePhotos(findId, (record, nowMs) => applyKeptPhoto(record, photoId, nowMs));
}

export function removeRecognitionPhoto(findId: string, photoId: PhotoId): RecognitionThunk {
  const removal = changePhotos(findId, (record, nowMs) => applyRemovedPhoto(record, photoId, nowMs));
  return (dispatch) => dispatch(runWithPhotoLock(findId, () => dispatch(removal)));
}

/** A job, so that it follows every way of naming a Find and survives a kill. */
export function listPhotoCleanupJobs(state: RecognitionState): Job<RecognitionState, FindsContext>[] {
  return selectCleanupIds(state).map((findId) => ({
    key: `recognition:cleanup:${findId}`,
    task: (dispatch) =>
      dispatch(runWithPhotoLock(findId, () => dispatch(updateRecords([findId], dropObsoletePhotos)))),
  }));
}
