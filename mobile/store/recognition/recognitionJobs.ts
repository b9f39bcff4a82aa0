import type { IdentifyReply } from '@leafmark/domain/api';
import {
  applyRecognitionReply,
  canRetryAutomatically,
  compareNewestFirst,
  countFailedRetry,
  findUnscoredPhoto,
  getPhotoName,
  type PhotoId,
  type RecognitionSource,
} from '@leafmark/domain/finds';
import type { FindRecord } from '@leafmark/domain/sync';
import { ApiError, isRefusal, isServerReply } from '../../services/apiError';
import type { RecognizerStatus } from '../../services/recognizer/types';
import { runJob, type Job } from '../core/jobQueue';
import { getFind } from '../finds/findsSlice';
import { createFindIdsSelector } from '../finds/selectors';
import type { FindsContext } from '../finds/types';
import { reloadRecord, updateRecords } from '../finds/updateRecords';
import { reloadKeys } from '../storage/hydration';
import { recognitionSettingsDocument } from './recognitionSettings';
import {
  isRecognizing,
  recognitionEnded,
  recognitionStarted,
  type RecognitionState,
  type RecognitionThunk,
} from './recognitionSlice';

type RecognitionJob = Job<RecognitionState, FindsContext>;

/** A network can start to carry data without the radio reporting a change. */
const MAX_SERVER_DELAY_MS = 30_000;
const NO_MATCH: IdentifyReply = { candidates: [] };

const UNSCORED_IDS_SELECTORS = {
  device: createFindIdsSelector((record) => findUnscoredPhoto(record, 'device')),
  server: createFindIdsSelector(canRetryAutomatically),
};

function isRecognizerReady(status: RecognizerStatus): boolean {
  return status === 'ready' || status === 'readyOffline';
}

function getJobKey(findId: string, source: RecognitionSource): string {
  return `recognition:${source}:${findId}`;
}

/** Returns the ids of the Finds that `source` may score automatically, newest first. */
function listUnscoredIds(state: RecognitionState, source: RecognitionSource): string[] {
  const finds = UNSCORED_IDS_SELECTORS[source](state).map((findId) => getFind(state.finds, findId)!);
  return finds.sort(compareNewestFirst).map(({ id }) => id);
}

function identifyOnDevice(photo: Blob): RecognitionThunk<IdentifyReply> {
  return (_dispatch, _getState, { logError, recognizer }) =>
    recognizer.identify(photo).catch((error: unknown) => {
      // A runtime that is still ready has rejected the photo itself, and would do so again.
      if (!isRecognizerReady(recognizer.getStatus())) throw error;
      logError(error);
      return NO_MATCH;
    });
}

function identifyOnServer(findId: string, photo: Blob): RecognitionThunk<IdentifyReply> {
  return (dispatch, _getState, { api }) =>
    api.identify(photo).catch(async (error: unknown) => {
      if (!isRefusal(error)) throw error;
      // Storing the server's reply ends recognition, so the device answers first.
      await dispatch(recognizeNow(findId, 'device'));
      return NO_MATCH;
    });
}

function scorePhoto(findId: string, photoId: PhotoId, source: RecognitionSource): RecognitionThunk {
  return async (dispatch, _getState, { photoStorage }) => {
    const photo = await photoStorage.read(getPhotoName(findId, photoId), 'full');
    const reply = photo
      ? await dispatch(source === 'device' ? identifyOnDevice(photo) : identifyOnServer(findId, photo))
      : NO_MATCH;
    await dispatch(
      updateRecords([findId], (record) => applyRecognitionReply(record, photoId, reply, source)),
    );
  };
}

/** An attempt counts only if our server answered it. */
function recordServerFailure(findId: string, error: unknown, isAutomatic: boolean): RecognitionThunk {
  return async (dispatch, getState, { backoff }) => {
    if (error instanceof ApiError && !isServerReply(error)) {
      // The other uploads would fail too. Their shorter delay makes one of them the next attempt.
      for (const otherId of listUnscoredIds(getState(), 'server')) {
        if (otherId !== findId)
          backoff.recordFailure(getJobKey(otherId, 'server'), error, MAX_SERVER_DELAY_MS / 2);
      }
    } else if (isAutomatic) {
      await dispatch(updateRecords([findId], countFailedRetry));
    }
  };
}

function scorePhotos(findId: string, source: RecognitionSource, isAutomatic: boolean): RecognitionThunk {
  return async (dispatch, getState) => {
    const isAllowed = (record: FindRecord) =>
      source === 'device' ||
      (!getState().recognitionSettings.isDeviceOnly && (!isAutomatic || canRetryAutomatically(record)));
    for (;;) {
      // The state lacks the stored setting before hydration, and just after another tab has changed it.
      if (source === 'server') await dispatch(reloadKeys([recognitionSettingsDocument.key]));
      // Another tab may have stored a reply, or the user may have added a photo.
      const record = await dispatch(reloadRecord(findId));
      const photo = findUnscoredPhoto(record, source);
      if (!photo || !isAllowed(record)) return;
      try {
        await dispatch(scorePhoto(findId, photo.photoId, source));
      } catch (error) {
        if (source === 'server') await dispatch(recordServerFailure(findId, error, isAutomatic));
        throw error;
      }
    }
  };
}

/** While `task` runs, the Find shows as being recognized and the queue of `source` skips it. */
export function runAsRecognition(
  findId: string,
  source: RecognitionSource,
  task: () => Promise<void>,
): RecognitionThunk {
  return (dispatch) => {
    dispatch(recognitionStarted({ findId, source }));
    return task().finally(() => dispatch(recognitionEnded({ findId, source })));
  };
}

function createJob(findId: string, source: RecognitionSource, isAutomatic: boolean): RecognitionJob {
  const key = getJobKey(findId, source);
  const task: RecognitionThunk = (dispatch, _getState, { locks }) =>
    dispatch(
      runAsRecognition(findId, source, () =>
        locks.runExclusive(key, () => dispatch(scorePhotos(findId, source, isAutomatic))),
      ),
    );
  return { key, task, maxDelayMs: source === 'server' ? MAX_SERVER_DELAY_MS : undefined };
}

/** Runs outside the queue and its retry limit. Never rejects: the outcome is in the state. */
export function recognizeNow(findId: string, source: RecognitionSource): RecognitionThunk {
  // Also covers the recording of a failure, before which the queue would find the job due.
  return (dispatch) =>
    dispatch(runAsRecognition(findId, source, () => dispatch(runJob(createJob(findId, source, false)))));
}

/** Tries the device, and the server even if it appears to be unreachable. */
export function retryRecognition(findId: string): RecognitionThunk {
  return async (dispatch, getState) => {
    const idleSources = (['device', 'server'] as const).filter(
      (source) => !isRecognizing(getState(), findId, source),
    );
    await Promise.all(idleSources.map((source) => dispatch(recognizeNow(findId, source))));
  };
}

export function* listServerRecognitionJobs(state: RecognitionState): Generator<RecognitionJob> {
  if (state.recognitionSettings.isDeviceOnly) return;
  for (const findId of listUnscoredIds(state, 'server')) {
    if (!isRecognizing(state, findId, 'server')) yield createJob(findId, 'server', true);
  }
}

/** Takes the photos that have no answer yet, after a restart or once the runtime has recovered. */
export function* listDeviceRecognitionJobs(state: RecognitionState): Generator<RecognitionJob> {
  if (!isRecognizerReady(state.recognition.deviceStatus)) return;
  for (const findId of listUnscoredIds(state, 'device')) {
    if (!isRecognizing(state, findId, 'device')) yield createJob(findId, 'device', true);
  }
}
