import { useState } from 'react';
import { Animated } from 'react-native';
import { Pressable } from './Pressable';
import { PRESSED_SCALE, type SpringPressableProps } from './springPressableProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function SpringPressable({ style, ...pressableProps }: SpringPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const animateScale = (toValue: number) =>
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 6,
      useNativeDriver: true,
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
