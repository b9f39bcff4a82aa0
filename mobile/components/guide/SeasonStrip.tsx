import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { Text } from '../base/Text';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => dayjs(new Date(2000, index)).format('MMMM'));

const listMonths = (months: readonly number[]) => months.map((month) => MONTH_NAMES[month - 1]).join(', ');

interface SeasonStripProps {
  label: string;
  /** Numbered from 1. */
  months: readonly number[];
  /** Shown paler, with `label` as their legend. */
  secondary?: { label: string; months: readonly number[] };
}

export function SeasonStrip({ label, months, secondary }: SeasonStripProps) {
  const secondaryText = secondary ? `. ${secondary.label}: ${listMonths(secondary.months)}` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${listMonths(months)}${secondaryText}`}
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
            style={[
              styles.month,
              secondary?.months.includes(index + 1) && styles.secondaryMonth,
              months.includes(index + 1) && styles.activeMonth,
            ]}
          >
            {name[0]}
          </Text>
        ))}
      </View>
      {secondary && (
        <View style={styles.legend}>
          <View style={styles.swatch} />
          <Text variant="caption" style={styles.legendText}>
            {secondary.label}
          </Text>
        </View>
      )}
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
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
  swatch: { width: 14, height: 14, borderRadius: spacing.xs, backgroundColor: colors.accent },
  secondaryMonth: { color: colors.heading, backgroundColor: colors.accent },
  activeMonth: { color: colors.onDark, backgroundColor: colors.primary },
});
