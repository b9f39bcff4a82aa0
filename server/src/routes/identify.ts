import { type IdentifyReply, identifySpeciesSchema } from '@leafmark/domain/api';
import { normalizeCandidates } from '@leafmark/domain/recognition';
import { Router } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as z from 'zod';
import { ApiError } from '../apiError.ts';
import type { Dependencies } from '../dependencies.ts';
import { createDisconnectSignal } from '../middleware/disconnectSignal.ts';
import { enforceRateLimit, getClientKey } from '../middleware/rateLimit.ts';
import { parseInput } from '../middleware/validation.ts';
import { throwCorruptPhoto } from '../photos/jpeg.ts';
import { receivePhoto } from '../photos/upload.ts';
import { PhotoDecodeError, RecognizerBusyError } from '../recognition/recognizer.ts';

const BUSY_RETRY_AFTER_SECONDS = 5;

const textPartsSchema = z.object({
  species: z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('must be JSON');
        return z.NEVER;
      }
    })
    .pipe(identifySpeciesSchema),
});

export function createIdentifyRouter({ config, recognizer }: Dependencies): Router {
  // In memory: this route stores nothing, and the limit protects this instance's CPU.
  const limiter = new RateLimiterMemory({ points: config.identifyRateLimitPerMinute, duration: 60 });

  return Router().post('/identify', async (request, response) => {
    // The app reads a 4xx as "no match", so rate limiting answers 503.
    await enforceRateLimit(limiter, getClientKey(request), 'server_busy');
    const photo = await receivePhoto(request, response);
    const speciesIds = parseInput(textPartsSchema, request.body, 'body').species.map(({ id }) => id);
    const signal = createDisconnectSignal(response);
    try {
      const reply = await recognizer.identify(photo, speciesIds, signal);
      const candidates = normalizeCandidates(
        reply.candidates.filter(({ speciesId }) => speciesIds.includes(speciesId)),
      );
      response.json({ ...reply, candidates } satisfies IdentifyReply);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof PhotoDecodeError) throwCorruptPhoto(error);
      if (!(error instanceof RecognizerBusyError)) throw error;
      throw new ApiError('server_busy', 'inference queue is full', {
        retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
      });
    }
  });
}
