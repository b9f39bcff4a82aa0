import { getSpecies, isPoisonous, isSpeciesId } from '@leafmark/domain/catalogue';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

interface PoisonMarkProps {
  speciesId: string | undefined;
  /** Omits the icon, so that the longer label fits a tile on one line. */
  compact?: boolean;
}

/** Goes beside a species' name. Renders nothing unless `speciesId` is a species that is poisonous to people. */
export function PoisonMark({ speciesId, compact }: PoisonMarkProps) {
  if (speciesId === undefined || !isSpeciesId(speciesId)) return null;
  const species = getSpecies(speciesId);
  if (!isPoisonous(species)) return null;

  return (
    <View style={styles.mark}>
      {!compact && <Icon name="skull-outline" size={14} color={colors.onDark} />}
      <Text variant="badge" color="onDark" style={styles.label}>
        {species.toxicity === 'deadly' ? 'Very poisonous' : 'Poisonous'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: tones.error.text,
  },
  label: { flexShrink: 1 },
});
