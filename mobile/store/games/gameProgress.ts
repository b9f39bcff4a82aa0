import * as z from 'zod/mini';
import { defineDocument } from '../persistence/document';

const gameProgressSchema = z.object({
  /** By gameId. */
  bestScores: z.record(z.string(), z.object({ best: z.int(), playedAt: z.string() })),
  /** By speciesId: wrong answers that right ones have not yet cancelled. */
  missCounts: z.record(z.string(), z.int()),
});

export const gamesDocument = defineDocument('games', gameProgressSchema, { bestScores: {}, missCounts: {} });
