// Separate from games/ and backup/, which must stay out of the first download.
import * as z from 'zod/mini';

/** By the result of `getScoreKey`. */
export const bestScoresSchema = z.record(z.string(), z.object({ best: z.int(), playedAt: z.string() }));
export type BestScores = z.infer<typeof bestScoresSchema>;
