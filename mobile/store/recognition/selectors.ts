import { canRetryAutomatically, isAwaitingRecognition, isReadyToReview } from '@leafmark/domain/finds';
import { normalizeCandidates } from '@leafmark/domain/recognition';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord } from '../finds/selectors';
import type { RecognitionState } from './recognitionSlice';

export type RecognitionStatus = 'recognizing' | 'ready' | 'offline' | 'retrying' | 'failed';

export const selectRecognition = (state: RecognitionState, findId: string) =>
  selectRecord(state, findId)?.recognition;

/** Leaves out the species that this catalogue lacks. */
export const selectCandidates = createSelector([selectRecognition], (recognition) =>
  normalizeCandidates(recognition?.candidates ?? []),
);

export const selectIsReadyToReview = (state: RecognitionState, findId: string) =>
  isReadyToReview(selectRecord(state, findId) ?? {});

export function selectRecognitionStatus(
  state: RecognitionState,
  findId: string,
): RecognitionStatus | undefined {
  const record = selectRecord(state, findId);
  if (!record?.find) return undefined;
  if (!isAwaitingRecognition(record)) return 'ready';
  if (state.recognizingFindIds.includes(findId)) return 'recognizing';
  if (!canRetryAutomatically(record)) return 'failed';
  return state.isOnline ? 'retrying' : 'offline';
}
