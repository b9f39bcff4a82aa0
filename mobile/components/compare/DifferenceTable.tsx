import { getSpecies } from '@leafmark/domain/catalogue';
import type { Difference, Pair } from '@leafmark/domain/compare';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/tokens';
import { Text } from '../base/Text';
import { Columns } from './Columns';

function describeOtherValues({ otherValues }: Difference, index: number): string | undefined {
  const labels = otherValues?.[index] ?? [];
  return labels.length === 0 ? undefined : `Sometimes ${labels.join(', or ').toLowerCase()}`;
}

interface DifferenceTableProps {
  speciesIds: Pair<string>;
  differences: Difference[];
}

export function DifferenceTable({ speciesIds, differences }: DifferenceTableProps) {
  const describeValues = (difference: Difference) =>
    speciesIds
      .map((speciesId, index) => {
        const forms = [difference.values[index], describeOtherValues(difference, index)].filter(Boolean);
        return `${getSpecies(speciesId).commonName}: ${forms.join('. ')}.`;
      })
      .join(' ');

  return (
    <View style={styles.table}>
      {differences.map((difference) => (
        <View
          key={difference.topic}
          accessible
          role="group"
          aria-label={`${difference.topic}. ${describeValues(difference)}`}
        >
          <Text variant="eyebrow" centered style={styles.topic}>
            {difference.topic}
          </Text>
          <Columns
            renderColumn={(index) => {
              const otherValues = describeOtherValues(difference, index);
              return (
                <View>
                  <Text variant="label" centered>
                    {difference.values[index]}
                  </Text>
                  {otherValues !== undefined && (
                    <Text variant="caption" centered>
                      {otherValues}
                    </Text>
                  )}
                </View>
              );
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.ms,
    padding: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.fill,
  },
  topic: { color: tones.warning.text },
});
