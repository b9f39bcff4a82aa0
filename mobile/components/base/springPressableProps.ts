import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PressableProps } from './Pressable';

export const PRESSED_SCALE = 0.96;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
