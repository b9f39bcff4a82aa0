import { GAME_IDS, getLastPoolId, type PoolId } from '@leafmark/domain/games';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../components/base/Row';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { GameCard } from '../components/games/GameCard';
import { PoolChooser } from '../components/games/PoolChooser';
import { useFoundSpeciesIds } from '../hooks/useFoundSpeciesIds';
import { useAppSelector } from '../hooks/useStore';
import { selectBestScores } from '../store';
import { sizes, spacing } from '../styles/tokens';

export function GamesScreen() {
  const lastPoolId = getLastPoolId(useAppSelector(selectBestScores));
  const [poolId = lastPoolId, setPoolId] = useState<PoolId>();
  const foundCount = useFoundSpeciesIds().size;

  return (
    <ScrollScreen title="Games" background="woodland" maxWidth={sizes.galleryWidth}>
      <PoolChooser poolId={poolId} foundCount={foundCount} onChange={setPoolId} />
      <Row style={styles.games}>
        {GAME_IDS.map((gameId) => (
          <GameCard
            key={gameId}
            gameId={gameId}
            poolId={poolId}
            disabled={poolId === 'mine' && foundCount === 0}
          />
        ))}
      </Row>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ games: { gap: spacing.md } });
