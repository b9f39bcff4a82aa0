import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles[variant], color && colorStyles[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
// On web a registered style is a cached class, whereas an inline one is compiled on every render.
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
