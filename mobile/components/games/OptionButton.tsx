import { getSpecies } from '@leafmark/domain/catalogue';
import { describePicture } from '@leafmark/domain/games';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { SpeciesImage } from '../guide/SpeciesImage';

const VERDICTS = {
  correct: { tone: tones.success, icon: 'check-bold', label: 'the right answer' },
  wrong: { tone: tones.error, icon: 'close-thick', label: 'your answer, wrong' },
} as const;

interface OptionButtonProps {
  speciesId: string;
  /** Shows the foliage, and the name only after the answer. */
  isPicture: boolean;
  isAnswered: boolean;
  verdict?: keyof typeof VERDICTS;
  onPress: () => void;
}

export function OptionButton({ speciesId, isPicture, isAnswered, verdict, onPress }: OptionButtonProps) {
  const { commonName } = getSpecies(speciesId);
  const mark = verdict && VERDICTS[verdict];
  const label = !isPicture || isAnswered ? commonName : describePicture(speciesId, 'foliage');

  return (
    <SpringPressable
      testID="game-option"
      aria-label={mark ? `${label}, ${mark.label}` : label}
      disabled={isAnswered}
      onPress={onPress}
      style={[
        styles.option,
        mark && { borderColor: mark.tone.text, backgroundColor: mark.tone.fill },
        isPicture && styles.pictureOption,
      ]}
    >
      {!isPicture ? (
        <Text variant="button" color={isAnswered && !mark ? 'textPlaceholder' : 'heading'} centered>
          {commonName}
        </Text>
      ) : (
        <>
          <SpeciesImage speciesId={speciesId} style={styles.picture} />
          {isAnswered && (
            <View style={[styles.caption, mark && { backgroundColor: mark.tone.text }]}>
              <Text variant="chip" color={mark ? 'onDark' : 'heading'} centered>
                {commonName}
              </Text>
            </View>
          )}
        </>
      )}
      {mark && (
        <View style={[styles.badge, { backgroundColor: mark.tone.text }]}>
          <Icon name={mark.icon} size={16} color={colors.onDark} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  pictureOption: { padding: 0, backgroundColor: colors.paper },
  picture: { flexGrow: 1 },
  caption: {
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderBottomLeftRadius: radii.button,
    borderBottomRightRadius: radii.button,
    backgroundColor: colors.track,
  },
  badge: {
    position: 'absolute',
    top: -7,
    right: -5,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
