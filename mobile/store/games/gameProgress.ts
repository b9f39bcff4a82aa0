import * as z from 'zod/mini';
import { defineDocument } from '../storage/document';

const gameProgressSchema = z.object({
  /** By gameId. */
  bestScores: z.record(z.string(), z.object({ best: z.int(), playedAt: z.string() })),
  /** By speciesId: wrong answers that right ones have not yet cancelled. */
  missCounts: z.record(z.string(), z.int()),
});

export const gamesDocument = defineDocument({
  key: 'games',
  schema: gameProgressSchema,
  migrations: [],
  defaultValue: { bestScores: {}, missCounts: {} },
});

export interface GamesState {
  games: z.infer<typeof gameProgressSchema>;
}

export const selectBestScore = (state: GamesState, gameId: string) => state.games.bestScores[gameId]?.best;
export const selectMissCounts = (state: GamesState) => state.games.missCounts;
