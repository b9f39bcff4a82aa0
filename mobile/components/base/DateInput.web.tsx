import type { CSSProperties } from 'react';
import { colors, fonts, radii, sizes, spacing } from '../../styles/tokens';
import type { DateInputProps } from './dateInputProps';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.input,
  paddingInline: spacing.md,
  borderRadius: radii.row,
  borderWidth: 1,
  borderStyle: 'solid',
  backgroundColor: colors.surface,
  color: colors.text,
  outlineColor: colors.primary,
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function DateInput({ label, day, minDay, maxDay, isInvalid, onChange }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={isInvalid}
      value={day}
      min={minDay}
      max={maxDay}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...INPUT_STYLE, borderColor: isInvalid ? colors.error : colors.borderStrong }}
    />
  );
}
