import * as z from 'zod/mini';
import { identifyReplySchema } from '../api/identify.ts';
import { scoreSchema } from '../observation/index.ts';
import type { Find } from './find.ts';

const MAX_RECOGNITION_RETRIES = 3;

const sourceSchema = z.enum(['device', 'server']);
export type RecognitionSource = z.infer<typeof sourceSchema>;

const replyFields = {
  modelVersion: z.optional(z.string()),
  subject: identifyReplySchema.shape.subject,
  outsideScore: z.optional(scoreSchema),
};

const recognitionPhotoSchema = z.object({
  /** Absent for the photo that created the Find. */
  photoId: z.optional(z.guid()),
  result: z.optional(
    z.object({
      ...replyFields,
      source: sourceSchema,
      scores: z.record(z.string(), scoreSchema),
      otherScore: scoreSchema,
    }),
  ),
});
export type RecognitionPhoto = z.infer<typeof recognitionPhotoSchema>;

export const recognitionSchema = z.object({
  ...replyFields,
  /** From all photos, without key answers. May hold ids from another release's catalogue. */
  candidates: z.array(z.object({ speciesId: z.string(), score: scoreSchema })),
  /** Present until the server has replied for every photo: the count of automatic retries that it failed. */
  retryCount: z.optional(z.int()),
  /** Includes the Find's own photo. Removed, with the other photos' files, once the Find is not pending. */
  photos: z.optional(z.array(recognitionPhotoSchema)),
});
export type Recognition = z.infer<typeof recognitionSchema>;

export const INITIAL_RECOGNITION: Recognition = { candidates: [], retryCount: 0 };

export interface RecognitionRecord {
  find?: Find;
  recognition?: Recognition;
}

/** The device may have answered already. */
export function isAwaitingServer({ find, recognition }: RecognitionRecord): boolean {
  return find?.status === 'pending' && recognition?.retryCount !== undefined;
}

export function isReadyToReview({ find, recognition }: RecognitionRecord): boolean {
  return find?.status === 'pending' && Boolean(recognition?.candidates.length);
}

export function canRetryAutomatically(record: RecognitionRecord): boolean {
  return isAwaitingServer(record) && (record.recognition?.retryCount ?? 0) < MAX_RECOGNITION_RETRIES;
}

export function countFailedRetry<T extends RecognitionRecord>(record: T): T {
  const { recognition } = record;
  if (!recognition || !canRetryAutomatically(record)) return record;
  return { ...record, recognition: { ...recognition, retryCount: (recognition.retryCount ?? 0) + 1 } };
}
