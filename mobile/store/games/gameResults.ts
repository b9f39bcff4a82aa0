import { toTimestamp } from '@leafmark/domain/finds';
import { updateDocument } from '../storage/document';
import type { StorageThunk } from '../storage/storageLock';
import { gamesDocument } from './gameProgress';

/** Returns whether `score` beats the previous best. */
export function recordGameScore(gameId: string, score: number): StorageThunk<boolean> {
  return async (dispatch, _getState, { clock }) => {
    let previousBest = 0;
    await dispatch(
      updateDocument(gamesDocument, (games) => {
        previousBest = games.bestScores[gameId]?.best ?? 0;
        const entry = { best: Math.max(previousBest, score), playedAt: toTimestamp(clock.getTimeMs()) };
        return { ...games, bestScores: { ...games.bestScores, [gameId]: entry } };
      }),
    );
    return score > previousBest;
  };
}

/** A wrong answer adds one to the species' miss count, and a right answer subtracts one. */
export function recordGameAnswer(speciesId: string, isCorrect: boolean): StorageThunk {
  return async (dispatch) => {
    await dispatch(
      updateDocument(gamesDocument, (games) => {
        const { [speciesId]: previousCount = 0, ...missCounts } = games.missCounts;
        const missCount = previousCount + (isCorrect ? -1 : 1);
        if (missCount < 0) return games;
        return {
          ...games,
          missCounts: missCount === 0 ? missCounts : { ...missCounts, [speciesId]: missCount },
        };
      }),
    );
  };
}
