import { isGameId, isPoolId, ROUND_COUNT, type GameId, type PoolId } from '@leafmark/domain/games';
import { ConfirmSheet } from '../components/base/ConfirmSheet';
import { NotFoundScreen } from '../components/base/NotFoundScreen';
import { GameSummary } from '../components/games/GameSummary';
import { GAME_LABELS } from '../components/games/labels';
import { RoundView } from '../components/games/RoundView';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useGame } from '../hooks/useGame';
import type { StackScreenProps } from '../navigation/routes';

function GameSession({ gameId, poolId }: { gameId: GameId; poolId: PoolId }) {
  const { game, isNewBest, chooseOption, showNextRound, restartGame } = useGame(gameId, poolId);
  const answerCount = game.choiceIds.length;
  const discardPrompt = useDiscardPrompt(answerCount > 0 && answerCount < ROUND_COUNT);
  const round = game.rounds[game.roundIndex];
  if (!round)
    return (
      <GameSummary
        gameId={gameId}
        poolId={poolId}
        game={game}
        isNewBest={isNewBest}
        onRestart={restartGame}
      />
    );
  return (
    <>
      <RoundView
        title={GAME_LABELS[gameId].title}
        game={game}
        round={round}
        onChoose={chooseOption}
        onContinue={showNextRound}
      />
      {discardPrompt.isOpen && (
        <ConfirmSheet
          title="Leave this game?"
          message={`You’ve played ${answerCount} of ${ROUND_COUNT} rounds. Your score counts only if you finish.`}
          confirmLabel="Leave game"
          cancelLabel="Keep playing"
          onConfirm={discardPrompt.discardEdits}
          onCancel={discardPrompt.keepEditing}
        />
      )}
    </>
  );
}

export function GameScreen({ route }: StackScreenProps<'Game'>) {
  const { gameId, poolId = 'all' } = route.params;
  if (!isGameId(gameId) || !isPoolId(poolId))
    return (
      <NotFoundScreen
        title="There’s no such game"
        message="Check the link, or choose a game from the Games tab."
      />
    );
  return <GameSession key={`${gameId}/${poolId}`} gameId={gameId} poolId={poolId} />;
}
