import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';
import { blockSecondTap } from './SecondTapBlocker';

export interface PressableProps extends NativePressableProps {
  /** Quick taps are each meant, as on a zoom button. */
  isRepeatable?: boolean;
}

/** Every control uses this, so that a double tap acts once. */
export function Pressable({ isRepeatable, onPress, ...props }: PressableProps) {
  return (
    <NativePressable
      {...props}
      onPress={(event) => {
        if (!isRepeatable) blockSecondTap(event?.nativeEvent);
        onPress?.(event);
      }}
    />
  );
}
