import {
  advanceRound,
  answerRound,
  createGame,
  getScore,
  getScoreKey,
  ROUND_COUNT,
  type Game,
  type GameId,
  type PoolId,
} from '@leafmark/domain/games';
import { useRef, useState } from 'react';
import { recordGameAnswer, recordGameScore, selectMissCounts } from '../store';
import { showSaveError } from './showToast';
import { useFoundSpeciesIds } from './useFoundSpeciesIds';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export function useGame(gameId: GameId, poolId: PoolId) {
  const dispatch = useAppDispatch();
  const { playAnswerHaptic } = useServices();
  const missCounts = useAppSelector(selectMissCounts);
  const foundIds = useFoundSpeciesIds();
  const createRandomGame = () =>
    createGame({ gameId, poolId, foundIds: [...foundIds], missCounts }, Math.random);
  const [game, setGame] = useState(createRandomGame);
  const [isNewBest, setIsNewBest] = useState(false);
  // A second tap can arrive before a state update has rendered.
  const gameRef = useRef(game);

  function updateGame(nextGame: Game): void {
    gameRef.current = nextGame;
    setGame(nextGame);
  }

  function chooseOption(choiceId: string): void {
    const nextGame = answerRound(gameRef.current, choiceId);
    const round = nextGame.rounds[nextGame.roundIndex];
    if (!round || nextGame === gameRef.current) return;
    updateGame(nextGame);
    const isCorrect = choiceId === round.speciesId;
    playAnswerHaptic(isCorrect);
    dispatch(recordGameAnswer(round.speciesId, isCorrect)).catch(showSaveError);
    // Saved with the last answer, in case the player leaves before the summary.
    if (nextGame.choiceIds.length === ROUND_COUNT)
      dispatch(recordGameScore(getScoreKey(gameId, poolId), getScore(nextGame))).then(
        setIsNewBest,
        showSaveError,
      );
  }

  function restartGame(): void {
    setIsNewBest(false);
    updateGame(createRandomGame());
  }

  return {
    game,
    isNewBest,
    chooseOption,
    restartGame,
    showNextRound: () => updateGame(advanceRound(gameRef.current)),
  };
}
