import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { Text } from '../base/Text';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => dayjs(new Date(2000, index)).format('MMMM'));

/** `months` are numbered from 1. */
export function SeasonStrip({ label, months }: { label: string; months: readonly number[] }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${months.map((month) => MONTH_NAMES[month - 1]).join(', ')}`}
      style={styles.strip}
    >
      <Text variant="label">{label}</Text>
      <View style={styles.months}>
        {MONTH_NAMES.map((name, index) => (
          <Text
            key={name}
            variant="badge"
            centered
            maxFontSizeMultiplier={1.4}
            style={[styles.month, months.includes(index + 1) && styles.activeMonth]}
          >
            {name[0]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  months: { flexDirection: 'row', gap: 2 },
  month: {
    flex: 1,
    paddingVertical: 6,
    borderRadius: radii.sm,
    overflow: 'hidden',
    color: colors.eyebrow,
    backgroundColor: colors.surface,
  },
  activeMonth: { color: colors.onDark, backgroundColor: colors.primary },
});
