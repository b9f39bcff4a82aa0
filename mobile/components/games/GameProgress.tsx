import { getRoundResults, type Game } from '@leafmark/domain/games';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { Icon } from '../base/Icon';

/** One mark for each round. Decorative: text beside it must state the score. */
export function GameProgress({ game }: { game: Game }) {
  const results = getRoundResults(game);
  return (
    <View aria-hidden style={styles.track}>
      {game.rounds.map(({ speciesId }, index) => {
        const isCorrect = results[index];
        if (isCorrect === undefined)
          return <View key={speciesId} style={[styles.mark, index === game.roundIndex && styles.current]} />;
        return (
          <View key={speciesId} style={[styles.mark, isCorrect ? styles.correct : styles.wrong]}>
            <Icon
              name={isCorrect ? 'check-bold' : 'close-thick'}
              size={12}
              color={isCorrect ? colors.onDark : tones.error.text}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  mark: {
    flex: 1,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  current: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  correct: { backgroundColor: colors.primary },
  wrong: { borderWidth: 1, borderColor: tones.error.border, backgroundColor: tones.error.fill },
});
