import { createCapturedFind, getPhotoName, INITIAL_RECOGNITION } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import type { TemporaryPhoto } from '../../services/storeServices';
import { throwStorageError } from '../core/errors';
import { addFind } from '../finds/creation';
import { runWithPhotoLock } from '../finds/photos';
import { recognizeNow, runAsRecognition } from './recognitionJobs';
import type { RecognitionThunk } from './recognitionSlice';

interface CapturedPhoto {
  photo: TemporaryPhoto;
  /** ISO 8601. Absent if the photo has no date. */
  capturedAt?: string;
  /** Minutes east of UTC at `capturedAt`. */
  utcOffsetMinutes?: number;
  position?: Position;
  /** Leaves the upload to the queue, which sends the photos of a batch one at a time. */
  isInBatch?: boolean;
}

/** Saves a pending Find with its own copy of the photo, starts recognition and returns the Find's id. */
export function captureFind({
  photo,
  capturedAt,
  utcOffsetMinutes = 0,
  position,
  isInBatch,
}: CapturedPhoto): RecognitionThunk<string> {
  return async (dispatch, _getState, { clock, createId, photoStorage }) => {
    const id = createId();
    const find = createCapturedFind(
      { id, createdAt: capturedAt, utcOffsetMinutes, position },
      clock.getTimeMs(),
    );
    const saveCapture = async () => {
      await photoStorage.move(getPhotoName(id), photo).catch(throwStorageError);
      await dispatch(addFind(find, INITIAL_RECOGNITION));
    };
    // Marked before the Find exists, so that the queue does not take it as a retry.
    await dispatch(
      runAsRecognition(id, 'server', async () => {
        await dispatch(runWithPhotoLock(id, saveCapture, getPhotoName(id)));
        void dispatch(recognizeNow(id, 'device'));
        if (!isInBatch) void dispatch(recognizeNow(id, 'server'));
      }),
    );
    return id;
  };
}
