import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { FilterChip } from './FilterChip';
import { Row } from './Row';
import { Text } from './Text';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value | undefined;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
}

/** At most one choice among a few. */
export function ChoiceChips<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label}>
        {(Object.keys(labelsByValue) as Value[]).map((option) => (
          <FilterChip
            key={option}
            role="radio"
            label={labelsByValue[option]}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
