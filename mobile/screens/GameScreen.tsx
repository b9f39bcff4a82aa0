import { isGameId, type GameId } from '@leafmark/domain/games';
import { NotFoundScreen } from '../components/base/NotFoundScreen';
import { GameSummary } from '../components/games/GameSummary';
import { GAME_LABELS } from '../components/games/labels';
import { RoundView } from '../components/games/RoundView';
import { useGame } from '../hooks/useGame';
import type { StackScreenProps } from '../navigation/routes';

function GameSession({ gameId }: { gameId: GameId }) {
  const { game, isNewBest, chooseOption, showNextRound, restartGame } = useGame(gameId);
  const round = game.rounds[game.roundIndex];
  if (!round)
    return <GameSummary gameId={gameId} game={game} isNewBest={isNewBest} onRestart={restartGame} />;
  return (
    <RoundView
      title={GAME_LABELS[gameId].title}
      game={game}
      round={round}
      onChoose={chooseOption}
      onContinue={showNextRound}
    />
  );
}

export function GameScreen({ route }: StackScreenProps<'Game'>) {
  const { gameId } = route.params;
  if (!isGameId(gameId))
    return (
      <NotFoundScreen
        title="There’s no such game"
        message="Check the link, or choose a game from the Games tab."
      />
    );
  return <GameSession key={gameId} gameId={gameId} />;
}
