import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  // Seven touch targets fit on a 320-point screen only without the padding.
  const isDense = useWindowDimensions().width < (options.length + 1) * sizes.touchTarget;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isDense && styles.denseTrack]}>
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
              isDense && styles.denseSegment,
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
  denseTrack: { marginHorizontal: -2, padding: 0, borderRadius: radii.control },
  denseSegment: { paddingHorizontal: 0 },
  pressed: { backgroundColor: colors.border },
  selected: { backgroundColor: colors.trackActive },
});
