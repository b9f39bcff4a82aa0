import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const TEXT_COLORS = {
  primary: 'onDark',
  secondary: 'primary',
  destructive: 'destructive',
  plain: 'primaryDark',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const textColor = TEXT_COLORS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, disabled && styles.disabled, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[textColor]} />
      )}
      <Text variant="button" color={textColor} centered style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: { paddingVertical: spacing.sm, paddingHorizontal: spacing.ms },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.destructiveSurface },
  plain: {},
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
