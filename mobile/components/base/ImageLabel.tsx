import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** The pill in the corner of a hero image that opens full screen. */
export function ImageLabel({ label }: { label: string }) {
  return (
    <View style={styles.pill}>
      <Icon name="magnify-plus-outline" size={16} color={colors.heading} />
      <Text variant="badge">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.ms,
    left: spacing.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glassCard,
    pointerEvents: 'none',
  },
});
