import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, surfaces } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `glass` floats over a map or picture, `dark` over the camera. */
  variant?: 'tinted' | 'plain' | 'glass' | 'dark';
  disabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  disabled,
  isRepeatable,
  style,
}: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={variant === 'dark' ? colors.onDark : colors.primaryDark} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  tinted: surfaces.tinted,
  plain: {},
  glass: surfaces.glassBar,
  dark: { ...surfaces.glassDark, width: 52, height: 52, borderRadius: radii.pill },
  disabled: { opacity: 0.5 },
});
