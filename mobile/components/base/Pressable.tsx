import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';
import { pauseBackgroundBatches } from '../../hooks/useBackgroundBatches';
import { blockSecondTap } from './SecondTapBlocker';

export interface PressableProps extends NativePressableProps {
  /** Quick taps are each meant, as on a zoom button. */
  isRepeatable?: boolean;
}

/** Every control uses this, so that a double tap acts once and background work pauses. */
export function Pressable({ isRepeatable, onPress, onPressIn, ...props }: PressableProps) {
  return (
    <NativePressable
      {...props}
      onPressIn={(event) => {
        pauseBackgroundBatches();
        onPressIn?.(event);
      }}
      onPress={(event) => {
        if (!isRepeatable) blockSecondTap(event?.nativeEvent);
        onPress?.(event);
      }}
    />
  );
}
