export const GAME_IDS = ['nameLeaf', 'matchPart'] as const;
export type GameId = (typeof GAME_IDS)[number];

/** The species that a game asks about. */
export const POOL_IDS = ['common', 'mine', 'all'] as const;
export type PoolId = (typeof POOL_IDS)[number];

export const ROUND_COUNT = 10;
export const OPTION_COUNT = 4;

/** `foliage` is a leaf or needles, and `fruit` includes cones. */
export type Subject = 'foliage' | 'fruit' | 'bark';

export interface Round {
  /** The correct option. */
  speciesId: string;
  /** What the question's picture shows. */
  subject: Subject;
  optionIds: string[];
}

export interface Game {
  rounds: Round[];
  roundIndex: number;
  /** The option chosen in each round so far. */
  choiceIds: string[];
}

export function isGameId(value: string): value is GameId {
  return GAME_IDS.some((gameId) => gameId === value);
}

export function isPoolId(value: string): value is PoolId {
  return POOL_IDS.some((poolId) => poolId === value);
}

/** The key of a best score. Version 1.0.0 played all trees and stored scores under the bare `gameId`. */
export function getScoreKey(gameId: GameId, poolId: PoolId): string {
  return poolId === 'all' ? gameId : `${gameId}:${poolId}`;
}

/** Returns the pool of the latest finished game, or the common trees for a new player. */
export function getLastPoolId(bestScores: Readonly<Record<string, { playedAt: string }>>): PoolId {
  const [lastGame] = POOL_IDS.flatMap((poolId) =>
    GAME_IDS.map((gameId) => ({ poolId, playedAt: bestScores[getScoreKey(gameId, poolId)]?.playedAt ?? '' })),
  ).sort((first, second) => second.playedAt.localeCompare(first.playedAt));
  return lastGame?.playedAt ? lastGame.poolId : 'common';
}

/** Returns `game` itself if the current round already has an answer. */
export function answerRound(game: Game, choiceId: string): Game {
  return game.choiceIds.length > game.roundIndex
    ? game
    : { ...game, choiceIds: [...game.choiceIds, choiceId] };
}

/** Moves to the first unanswered round. After the last, `roundIndex` equals the round count. */
export function advanceRound(game: Game): Game {
  return { ...game, roundIndex: game.choiceIds.length };
}

/** Returns whether each answered round was correct. */
export function getRoundResults({ rounds, choiceIds }: Game): boolean[] {
  return choiceIds.map((choiceId, index) => choiceId === rounds[index]?.speciesId);
}

export function getScore(game: Game): number {
  return getRoundResults(game).filter(Boolean).length;
}

export function getMissedSpeciesIds(game: Game): string[] {
  const results = getRoundResults(game);
  return game.rounds.filter((_, index) => results[index] === false).map(({ speciesId }) => speciesId);
}
