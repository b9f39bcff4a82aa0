import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `button` for a chip that opens a picker instead of toggling. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function FilterChip({ label, selected, onPress, icon, role = 'checkbox' }: FilterChipProps) {
  const textColor = selected ? 'onDark' : 'primary';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} size={16} color={colors[textColor]} />}
      <Text variant="chip" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.glassChip,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
