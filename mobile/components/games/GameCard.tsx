import { getScoreKey, ROUND_COUNT, type GameId, type PoolId, type Subject } from '@leafmark/domain/games';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectBestScore } from '../../store';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { Row } from '../base/Row';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { GAME_LABELS } from './labels';
import { SubjectImage } from './SubjectImage';

const COVER_PICTURES: Record<GameId, [speciesId: string, subject: Subject][]> = {
  nameLeaf: [
    ['quercus-robur', 'foliage'],
    ['aesculus-hippocastanum', 'foliage'],
    ['ilex-aquifolium', 'foliage'],
  ],
  matchPart: [
    ['sorbus-aucuparia', 'fruit'],
    ['betula-pendula', 'bark'],
    ['pinus-sylvestris', 'fruit'],
  ],
};

interface GameCardProps {
  gameId: GameId;
  poolId: PoolId;
  disabled: boolean;
}

export function GameCard({ gameId, poolId, disabled }: GameCardProps) {
  const navigation = useNavigation();
  const bestScore = useAppSelector((state) => selectBestScore(state, getScoreKey(gameId, poolId)));
  const { title, summary } = GAME_LABELS[gameId];

  return (
    <GlassCard testID={`game-${gameId}`} style={styles.card}>
      <View style={styles.cover}>
        {COVER_PICTURES[gameId].map(([speciesId, subject]) => (
          <SubjectImage key={speciesId} speciesId={speciesId} subject={subject} style={styles.picture} />
        ))}
      </View>
      <View style={styles.description}>
        <Text role="heading" aria-level={2} variant="subtitle">
          {title}
        </Text>
        <Text variant="note">{summary}</Text>
      </View>
      <Row>
        <StatTile
          value={bestScore === undefined ? 'None yet' : `${bestScore} / ${ROUND_COUNT}`}
          label="Best score"
        />
        <Button
          label="Play"
          accessibilityLabel={`Play ${title}`}
          icon="play"
          disabled={disabled}
          onPress={() => navigation.navigate('Game', { gameId, poolId })}
          style={styles.playButton}
        />
      </Row>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  // Two cards share a row in a wide window.
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  description: { flexGrow: 1 },
  cover: { flexDirection: 'row', gap: spacing.sm },
  picture: { flex: 1, aspectRatio: 1.5 },
  playButton: { flexGrow: 2 },
});
