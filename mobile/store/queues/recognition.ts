import {
  applyRecognitionReply,
  canRetryAutomatically,
  countFailedRetry,
  getPhotoName,
  isAwaitingRecognition,
} from '@leafmark/domain/finds';
import { isRefusal } from '../../services/apiError';
import { recognitionEnded, recognitionStarted } from '../activitySlice';
import { getFind } from '../finds/findsSlice';
import { reloadRecord, updateFind } from '../persistence/updateFinds';
import type { AppThunk, RootState } from '../types';
import { runJob, type Job } from './jobQueue';

function getJobKey(findId: string): string {
  return `recognition:${findId}`;
}

function requestCandidates(findId: string): AppThunk {
  return async (dispatch, _getState, { api, photoStorage }) => {
    const photo = await photoStorage.read(getPhotoName(findId), 'full');
    if (!photo) throw new Error(`The photo of Find ${findId} is missing`);
    const candidates = await api.identify(photo).catch((error: unknown) => {
      if (isRefusal(error)) return [];
      throw error;
    });
    await dispatch(updateFind(findId, (find) => applyRecognitionReply(find, candidates)));
  };
}

function recognizeFind(findId: string, isAutomaticRetry: boolean): AppThunk {
  return (dispatch, _getState, { connectivity, locks }) =>
    locks.runExclusive(getJobKey(findId), async () => {
      // Another tab may have received the reply while this one waited for the lock.
      const { find } = await dispatch(reloadRecord(findId));
      if (!find || !(isAutomaticRetry ? canRetryAutomatically(find) : isAwaitingRecognition(find))) return;
      const isCounted = isAutomaticRetry && connectivity.isOnline();
      try {
        await dispatch(requestCandidates(findId));
      } catch (error) {
        if (isCounted && connectivity.isOnline()) await dispatch(updateFind(findId, countFailedRetry));
        throw error;
      }
    });
}

function retryAutomatically(findId: string): AppThunk {
  return (dispatch) => {
    dispatch(recognitionStarted(findId));
    return dispatch(recognizeFind(findId, true)).finally(() => dispatch(recognitionEnded(findId)));
  };
}

/** Sends at once, outside the queue and its retry limit. The caller has dispatched `recognitionStarted`. */
export function recognizeNow(findId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(runJob({ key: getJobKey(findId), task: recognizeFind(findId, false) }));
    dispatch(recognitionEnded(findId));
  };
}

/** Sends even if the device appears to be offline. Never rejects: the outcome is in the state. */
export function retryRecognition(findId: string): AppThunk {
  return async (dispatch, getState) => {
    const { activity, finds } = getState();
    const find = getFind(finds, findId);
    if (!find || !isAwaitingRecognition(find) || activity.recognizingFindIds.includes(findId)) return;
    dispatch(recognitionStarted(findId));
    await dispatch(recognizeNow(findId));
  };
}

export function* listRecognitionJobs({ activity, finds }: RootState): Generator<Job> {
  for (const find of finds.items) {
    if (canRetryAutomatically(find) && !activity.recognizingFindIds.includes(find.id)) {
      yield { key: getJobKey(find.id), task: retryAutomatically(find.id) };
    }
  }
}
