import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedTabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="chip" color={isSelected ? 'onDark' : 'heading'} centered>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.track,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.border },
  selected: { backgroundColor: colors.trackActive },
});
