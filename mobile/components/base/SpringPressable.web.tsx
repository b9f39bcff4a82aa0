import { StyleSheet } from 'react-native';
import { Pressable } from './Pressable';
import { PRESSED_SCALE, type SpringPressableProps } from './springPressableProps';

/** On web, Animated would render through React on every frame; a CSS transition runs on the compositor. */
export function SpringPressable({ style, ...pressableProps }: SpringPressableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.spring, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: '160ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
  },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
