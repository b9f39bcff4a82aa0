import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SpringPressable({ style, ...pressableProps }: SpringPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const animateScale = (toValue: number) =>
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 6,
      useNativeDriver: Platform.OS !== 'web',
    }).start();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, { transform: [{ scale }] }]}
    />
  );
}
