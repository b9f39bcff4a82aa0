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
      style={[styles[variant], color && { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
