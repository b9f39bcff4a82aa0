import { createCapturedFind, createManualFind, getPhotoName } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import type { TemporaryPhoto } from '../../services/storeServices';
import { recognitionEnded, recognitionStarted } from '../activitySlice';
import { throwStorageError } from '../errors';
import { runWithPhotoLock } from '../persistence/photos';
import { replaceFinds } from '../persistence/updateFinds';
import { recognizeNow } from '../queues/recognition';
import type { AppThunk } from '../types';

export interface Capture {
  photo: TemporaryPhoto;
  /** ISO 8601. */
  capturedAt: string;
  /** Minutes east of UTC at `capturedAt`. */
  utcOffsetMinutes: number;
  position?: Position;
}

/** Saves a pending Find with its own copy of the photo, starts recognition and returns the Find's id. */
export function captureFind({ photo, capturedAt, utcOffsetMinutes, position }: Capture): AppThunk<string> {
  return async (dispatch, getState, { clock, createId, photoStorage }) => {
    const id = createId();
    const shared = getState().profile.defaultShare;
    const find = createCapturedFind(
      { id, createdAt: capturedAt, utcOffsetMinutes, position, shared },
      clock.getTimeMs(),
    );
    // Marked before the Find exists, so that the queue does not take it as a retry.
    dispatch(recognitionStarted(id));
    try {
      await dispatch(
        runWithPhotoLock(id, async () => {
          await photoStorage.copy(getPhotoName(id), photo).catch(throwStorageError);
          await dispatch(replaceFinds([id], () => find));
        }),
      );
    } catch (error) {
      dispatch(recognitionEnded(id));
      throw error;
    }
    void dispatch(recognizeNow(id));
    return id;
  };
}

/** Saves an identified Find with no photo and returns its id. */
export function addManualFind({
  speciesId,
  position,
}: {
  speciesId: string;
  position?: Position;
}): AppThunk<string> {
  return async (dispatch, getState, { clock, createId }) => {
    const nowMs = clock.getTimeMs();
    const fields = {
      id: createId(),
      createdAt: nowMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      position,
      shared: getState().profile.defaultShare,
    };
    await dispatch(replaceFinds([fields.id], () => createManualFind(fields, speciesId, nowMs)));
    return fields.id;
  };
}
