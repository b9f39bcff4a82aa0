import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../styles/tokens';
import { Text } from './Text';

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  const { fill, border, text } = tones[tone];
  return (
    <Text variant="badge" style={[styles.chip, { backgroundColor: fill, borderColor: border, color: text }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
