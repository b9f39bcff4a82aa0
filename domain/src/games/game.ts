export const GAME_IDS = ['nameLeaf', 'matchPart'] as const;
export type GameId = (typeof GAME_IDS)[number];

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
