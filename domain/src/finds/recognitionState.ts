import * as z from 'zod/mini';
import { scoreSchema } from '../observation/index.ts';
import { normalizeCandidates, type Candidate } from '../recognition/index.ts';
import type { Find } from './find.ts';

const MAX_RECOGNITION_RETRIES = 3;

export const recognitionSchema = z.object({
  /** May hold ids from another release's catalogue. */
  candidates: z.array(z.object({ speciesId: z.string(), score: scoreSchema })),
  modelVersion: z.optional(z.string()),
  /** Present until the server has replied: the count of failed automatic retries. */
  retryCount: z.optional(z.int()),
});
export type Recognition = z.infer<typeof recognitionSchema>;

export const INITIAL_RECOGNITION: Recognition = { candidates: [], retryCount: 0 };

interface RecognitionRecord {
  find?: Find;
  recognition?: Recognition;
}

export function isAwaitingRecognition({ find, recognition }: RecognitionRecord): boolean {
  return find?.status === 'pending' && recognition?.retryCount !== undefined;
}

export function isReadyToReview({ find, recognition }: RecognitionRecord): boolean {
  return find?.status === 'pending' && Boolean(recognition?.candidates.length);
}

export function canRetryAutomatically(record: RecognitionRecord): boolean {
  return isAwaitingRecognition(record) && (record.recognition?.retryCount ?? 0) < MAX_RECOGNITION_RETRIES;
}

/** A reply that arrives after the user's own choice is ignored. */
export function applyRecognitionReply<T extends RecognitionRecord>(
  record: T,
  candidates: readonly Candidate[],
): T {
  if (!isAwaitingRecognition(record)) return record;
  return { ...record, recognition: { candidates: normalizeCandidates(candidates) } };
}

export function countFailedRetry<T extends RecognitionRecord>(record: T): T {
  const { recognition } = record;
  if (!recognition || !canRetryAutomatically(record)) return record;
  return { ...record, recognition: { ...recognition, retryCount: (recognition.retryCount ?? 0) + 1 } };
}
