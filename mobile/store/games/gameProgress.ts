import { bestScoresSchema } from '@leafmark/domain/bestScores';
import * as z from 'zod/mini';
import { defineDocument } from '../storage/document';

const gameProgressSchema = z.object({
  bestScores: bestScoresSchema,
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

export const selectBestScores = (state: GamesState) => state.games.bestScores;
export const selectBestScore = (state: GamesState, scoreKey: string) =>
  state.games.bestScores[scoreKey]?.best;
export const selectMissCounts = (state: GamesState) => state.games.missCounts;
