import { getSpecies } from '@leafmark/domain/catalogue';
import type { Difference, Pair } from '@leafmark/domain/compare';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/tokens';
import { Text } from '../base/Text';
import { Columns } from './Columns';

interface DifferenceTableProps {
  speciesIds: Pair<string>;
  differences: Difference[];
}

export function DifferenceTable({ speciesIds, differences }: DifferenceTableProps) {
  const describeValues = (values: Pair<string>) =>
    speciesIds.map((speciesId, index) => `${getSpecies(speciesId).commonName}: ${values[index]}.`).join(' ');

  return (
    <View style={styles.table}>
      {differences.map(({ topic, values }) => (
        <View key={topic} accessible role="group" aria-label={`${topic}. ${describeValues(values)}`}>
          <Text variant="eyebrow" centered style={styles.topic}>
            {topic}
          </Text>
          <Columns
            renderColumn={(index) => (
              <Text variant="label" centered>
                {values[index]}
              </Text>
            )}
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
