import {
  applyRecognitionReply,
  canRetryAutomatically,
  countFailedRetry,
  isAwaitingRecognition,
} from '@leafmark/domain/finds';
import { isRefusal } from '../../services/apiError';
import { runJob, type Job } from '../core/jobQueue';
import { getRecord } from '../finds/findsSlice';
import type { FindsContext } from '../finds/types';
import { reloadRecord, updateRecords } from '../finds/updateRecords';
import {
  recognitionEnded,
  recognitionStarted,
  type RecognitionState,
  type RecognitionThunk,
} from './recognitionSlice';

function getJobKey(findId: string): string {
  return `recognition:${findId}`;
}

function requestCandidates(findId: string, photoName: string | undefined): RecognitionThunk {
  return async (dispatch, _getState, { api, photoStorage }) => {
    const photo = photoName !== undefined && (await photoStorage.read(photoName, 'full'));
    if (!photo) throw new Error(`The photo of Find ${findId} is missing`);
    const candidates = await api.identify(photo).catch((error: unknown) => {
      if (isRefusal(error)) return [];
      throw error;
    });
    await dispatch(updateRecords([findId], (record) => applyRecognitionReply(record, candidates)));
  };
}

function recognizeFind(findId: string, isAutomaticRetry: boolean): RecognitionThunk {
  return (dispatch, _getState, { connectivity, locks }) =>
    locks.runExclusive(getJobKey(findId), async () => {
      // Another tab may have received the reply while this one waited for the lock.
      const record = await dispatch(reloadRecord(findId));
      if (!(isAutomaticRetry ? canRetryAutomatically(record) : isAwaitingRecognition(record))) return;
      const isCounted = isAutomaticRetry && connectivity.isOnline();
      try {
        await dispatch(requestCandidates(findId, record.find?.photoLocalUri));
      } catch (error) {
        if (isCounted && connectivity.isOnline()) await dispatch(updateRecords([findId], countFailedRetry));
        throw error;
      }
    });
}

function retryAutomatically(findId: string): RecognitionThunk {
  return (dispatch) => {
    dispatch(recognitionStarted(findId));
    return dispatch(recognizeFind(findId, true)).finally(() => dispatch(recognitionEnded(findId)));
  };
}

/** Sends at once, outside the queue and its retry limit. The caller has dispatched `recognitionStarted`. */
export function recognizeNow(findId: string): RecognitionThunk {
  return async (dispatch) => {
    await dispatch(runJob({ key: getJobKey(findId), task: recognizeFind(findId, false) }));
    dispatch(recognitionEnded(findId));
  };
}

/** Sends even if the device appears to be offline. Never rejects: the outcome is in the state. */
export function retryRecognition(findId: string): RecognitionThunk {
  return async (dispatch, getState) => {
    const { recognizingFindIds, finds } = getState();
    const record = getRecord(finds, findId);
    if (!record || !isAwaitingRecognition(record) || recognizingFindIds.includes(findId)) return;
    dispatch(recognitionStarted(findId));
    await dispatch(recognizeNow(findId));
  };
}

export function* listRecognitionJobs({
  recognizingFindIds,
  finds,
}: RecognitionState): Generator<Job<RecognitionState, FindsContext>> {
  for (const find of finds.items) {
    if (
      find.status === 'pending' &&
      canRetryAutomatically(getRecord(finds, find.id) ?? {}) &&
      !recognizingFindIds.includes(find.id)
    ) {
      yield { key: getJobKey(find.id), task: retryAutomatically(find.id) };
    }
  }
}
