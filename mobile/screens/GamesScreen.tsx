import { GAME_IDS } from '@leafmark/domain/games';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { GameCard } from '../components/games/GameCard';
import { sizes } from '../styles/tokens';

export function GamesScreen() {
  return (
    <ScrollScreen title="Games" background="woodland" maxWidth={sizes.sheetWidth}>
      {GAME_IDS.map((gameId) => (
        <GameCard key={gameId} gameId={gameId} />
      ))}
    </ScrollScreen>
  );
}
