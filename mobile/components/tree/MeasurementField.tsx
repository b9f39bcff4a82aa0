import type { ParsedMeasurement } from '@leafmark/domain/trees';
import { useState, type Ref } from 'react';
import { Platform, type TextInput } from 'react-native';
import { FilterChip } from '../base/FilterChip';
import { Row } from '../base/Row';
import { TextField } from '../base/TextField';

interface MeasurementFieldProps {
  label: string;
  placeholder: string;
  hint: string;
  text: string;
  parseText: (text: string) => ParsedMeasurement;
  formatValue: (value: number) => string;
  onChangeText: (text: string) => void;
  /** Shows an error even while the field has focus, when the text may only be unfinished. */
  isErrorForced: boolean;
  ref?: Ref<TextInput>;
}

export function MeasurementField({
  hint,
  text,
  parseText,
  formatValue,
  onChangeText,
  isErrorForced,
  ...fieldProps
}: MeasurementFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, error, options } = parseText(text);
  const reading = value ? `Recorded as ${formatValue(value)}` : undefined;
  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        hint={reading ?? (options ? error : hint)}
        error={isErrorForced || (!isFocused && !options) ? error : undefined}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Units need letters, which Android's numeric keypads lack.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {options && (
        <Row>
          {options.map((option) => (
            <FilterChip
              key={option}
              role="button"
              label={option}
              selected={false}
              onPress={() => onChangeText(option)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
