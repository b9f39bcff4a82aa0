import {
  canAddPhoto,
  canRetryAutomatically,
  findUnscoredPhoto,
  isReadyToReview,
  listRecognitionPhotos,
  type Recognition,
} from '@leafmark/domain/finds';
import {
  normalizeCandidates,
  rankSpecies,
  type Candidate,
  type CombinedScores,
} from '@leafmark/domain/recognition';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord } from '../finds/selectors';
import { isRecognizing, type RecognitionState } from './recognitionSlice';

/** `ready` once every photo has an answer, from the device or the server. */
export type RecognitionStatus = 'recognizing' | 'ready' | 'offline' | 'retrying' | 'failed';

export interface RecognitionResult extends CombinedScores, Pick<Recognition, 'modelVersion'> {
  /** The scored species that follow `candidates`. */
  remainingCandidates: Candidate[];
  scoredPhotoCount: number;
  /** The server has not scored every one of those photos. */
  isFromDevice: boolean;
}

export const selectDeviceRecognizerStatus = (state: RecognitionState) => state.recognition.deviceStatus;
export const selectIsDeviceOnly = (state: RecognitionState) => state.recognitionSettings.isDeviceOnly;
export const selectPositionRequestStatus = (state: RecognitionState, findId: string) =>
  state.recognition.positionRequests[findId];

export const selectRecognition = (state: RecognitionState, findId: string) =>
  selectRecord(state, findId)?.recognition;

/** Leaves out the species that this catalogue lacks. */
export const selectCandidates = createSelector([selectRecognition], (recognition) =>
  normalizeCandidates(recognition?.candidates ?? []),
);

export const selectRecognitionPhotos = createSelector([selectRecord], (record) =>
  listRecognitionPhotos(record ?? {}),
);

/** Gives `undefined` while the first answer is awaited. */
export const selectRecognitionResult = createSelector(
  [selectRecord, selectCandidates, selectRecognitionPhotos],
  (record, candidates, photos): RecognitionResult | undefined => {
    const results = photos.flatMap(({ result }) => result ?? []);
    if (!record?.find || (results.length === 0 && findUnscoredPhoto(record, 'device'))) return undefined;
    const { modelVersion, subject, outsideScore } = record.recognition ?? {};
    const isFromDevice = results.some(({ source }) => source === 'device');
    return {
      candidates,
      remainingCandidates: rankSpecies(results).filter(({ speciesId }) =>
        candidates.every((candidate) => candidate.speciesId !== speciesId),
      ),
      modelVersion,
      subject,
      outsideScore,
      scoredPhotoCount: results.length,
      isFromDevice,
    };
  },
);

export const selectIsReadyToReview = (state: RecognitionState, findId: string) =>
  isReadyToReview(selectRecord(state, findId) ?? {});

export const selectCanAddPhoto = (state: RecognitionState, findId: string) =>
  canAddPhoto(selectRecord(state, findId) ?? {});

/** The progress of the server's answer, whether or not the device has given one. */
export function selectServerRecognitionStatus(
  state: RecognitionState,
  findId: string,
): RecognitionStatus | 'disabled' {
  const record = selectRecord(state, findId) ?? {};
  if (state.recognitionSettings.isDeviceOnly) return 'disabled';
  if (!findUnscoredPhoto(record, 'server')) return 'ready';
  if (isRecognizing(state, findId, 'server')) return 'recognizing';
  if (!canRetryAutomatically(record)) return 'failed';
  return state.isOnline ? 'retrying' : 'offline';
}

export function selectRecognitionStatus(
  state: RecognitionState,
  findId: string,
): RecognitionStatus | undefined {
  const record = selectRecord(state, findId);
  if (!record?.find) return undefined;
  if (!findUnscoredPhoto(record, 'device')) return 'ready';
  if (state.recognition.activeTasks.some((task) => task.findId === findId)) return 'recognizing';
  const serverStatus = selectServerRecognitionStatus(state, findId);
  if (serverStatus !== 'disabled') return serverStatus;
  const { deviceStatus } = state.recognition;
  if (deviceStatus === 'loading') return 'recognizing';
  return deviceStatus === 'unavailable' ? 'failed' : 'retrying';
}
