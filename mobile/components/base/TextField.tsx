import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../styles/tokens';
import { Text } from './Text';

interface InputBoxProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function InputBox({ invalid, style, onFocus, onBlur, ...inputProps }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={invalid}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textPlaceholder}
      // iOS keeps a multiline field above the keyboard only if it grows instead of scrolling.
      scrollEnabled={inputProps.multiline ? false : undefined}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as "12/60". */
  counter?: string;
}

export function TextField({ label, error, hint, counter, ...inputProps }: TextFieldProps) {
  const invalid = error !== undefined;
  const captionColor = invalid ? 'error' : 'textMuted';
  const caption = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter !== undefined && (
          <Text variant="caption" color={captionColor}>
            {counter}
          </Text>
        )}
      </View>
      <InputBox aria-label={label} invalid={invalid} {...inputProps} />
      {caption !== undefined && (
        <Text role={invalid ? 'alert' : undefined} variant="caption" color={captionColor}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, paddingVertical: spacing.ms, textAlignVertical: 'top' },
  // The outline thickens the border without moving the text.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
