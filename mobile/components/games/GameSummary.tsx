import { getSpecies } from '@leafmark/domain/catalogue';
import {
  getMissedSpeciesIds,
  getScore,
  getScoreKey,
  ROUND_COUNT,
  type Game,
  type GameId,
  type PoolId,
} from '@leafmark/domain/games';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectBestScore } from '../../store';
import { sizes } from '../../styles/tokens';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { IconBadge } from '../base/IconBadge';
import { Row } from '../base/Row';
import { ScrollScreen } from '../base/ScrollScreen';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { SpeciesRow } from '../guide/SpeciesRow';
import { GameProgress } from './GameProgress';
import { GAME_LABELS, POOL_LABELS } from './labels';

function describeScore(score: number): string {
  if (score === ROUND_COUNT) return 'Every one right!';
  if (score >= 7) return 'You know your trees';
  return score >= 4 ? 'You’re getting there' : 'Plenty still to meet';
}

interface GameSummaryProps {
  gameId: GameId;
  poolId: PoolId;
  game: Game;
  isNewBest: boolean;
  onRestart: () => void;
}

export function GameSummary({ gameId, poolId, game, isNewBest, onRestart }: GameSummaryProps) {
  const navigation = useNavigation();
  const bestScore = useAppSelector((state) => selectBestScore(state, getScoreKey(gameId, poolId)));
  const score = getScore(game);
  const missedIds = getMissedSpeciesIds(game);
  const heading = isNewBest ? 'New best score!' : describeScore(score);
  useAnnouncement(`You scored ${score} out of ${ROUND_COUNT}. ${heading}`);

  return (
    <ScrollScreen title={GAME_LABELS[gameId].title} background="woodland" maxWidth={sizes.sheetWidth}>
      <GlassCard testID="game-summary">
        <IconBadge name={isNewBest || score === ROUND_COUNT ? 'trophy' : 'leaf'} />
        <Text role="heading" aria-level={2} variant="panelTitle" centered>
          {heading}
        </Text>
        <Text variant="label" centered>
          {POOL_LABELS[poolId]}
        </Text>
        <GameProgress game={game} />
        <Row>
          <StatTile value={`${score} / ${ROUND_COUNT}`} label="Your score" />
          {bestScore !== undefined && <StatTile value={`${bestScore} / ${ROUND_COUNT}`} label="Best score" />}
        </Row>
        <Row>
          <Button
            label="All games"
            variant="secondary"
            compact
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Games' }))}
            style={styles.action}
          />
          <Button label="Play again" icon="replay" compact onPress={onRestart} style={styles.action} />
        </Row>
      </GlassCard>
      {missedIds.length > 0 && (
        <GlassCard>
          <Text role="heading" aria-level={2} variant="subtitle">
            Worth another look
          </Text>
          <Text variant="note">
            These will come up more often until you get them right. Tap one to read about it.
          </Text>
          {missedIds.map((speciesId) => (
            <SpeciesRow
              key={speciesId}
              species={getSpecies(speciesId)}
              onSelect={() => navigation.navigate('SpeciesDetail', { speciesId })}
            />
          ))}
        </GlassCard>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
