import { normalizeCandidates, type Candidate } from '../recognition/index.ts';
import type { Find } from './find.ts';

const MAX_RECOGNITION_RETRIES = 3;

export function isAwaitingRecognition(find: Find): boolean {
  return find.status === 'pending' && find.recognitionRetryCount !== undefined;
}

export function isReadyToReview(find: Find): boolean {
  return find.status === 'pending' && find.candidates.length > 0;
}

export function canRetryAutomatically(find: Find): boolean {
  return isAwaitingRecognition(find) && (find.recognitionRetryCount ?? 0) < MAX_RECOGNITION_RETRIES;
}

/** A reply that arrives after the user's own choice is ignored. */
export function applyRecognitionReply(find: Find, candidates: readonly Candidate[]): Find {
  if (!isAwaitingRecognition(find)) return find;
  return { ...find, candidates: normalizeCandidates(candidates), recognitionRetryCount: undefined };
}

export function countFailedRetry(find: Find): Find {
  if (!canRetryAutomatically(find)) return find;
  return { ...find, recognitionRetryCount: (find.recognitionRetryCount ?? 0) + 1 };
}
