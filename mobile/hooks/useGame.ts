import {
  advanceRound,
  answerRound,
  createGame,
  getScore,
  ROUND_COUNT,
  type Game,
  type GameId,
} from '@leafmark/domain/games';
import { useRef, useState } from 'react';
import { recordGameAnswer, recordGameScore, selectMissCounts } from '../store';
import { showSaveError } from './showToast';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export function useGame(gameId: GameId) {
  const dispatch = useAppDispatch();
  const { playAnswerHaptic } = useServices();
  const missCounts = useAppSelector(selectMissCounts);
  const [game, setGame] = useState(() => createGame(gameId, missCounts, Math.random));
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
      dispatch(recordGameScore(gameId, getScore(nextGame))).then(setIsNewBest, showSaveError);
  }

  function restartGame(): void {
    setIsNewBest(false);
    updateGame(createGame(gameId, missCounts, Math.random));
  }

  return {
    game,
    isNewBest,
    chooseOption,
    restartGame,
    showNextRound: () => updateGame(advanceRound(gameRef.current)),
  };
}
