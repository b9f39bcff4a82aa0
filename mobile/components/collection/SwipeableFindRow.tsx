import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDeleteFinds } from '../../hooks/useDeleteFinds';
import { colors, radii, spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { getFindName } from '../find/labels';
import { FindRow, type FindRowProps } from './FindRow';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
/** A flick counts as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;
const TIMING = { duration: 160 };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Swiping left deletes the Find. One gesture mounts much faster than the library's Swipeable. */
export const SwipeableFindRow = memo(function SwipeableFindRow(rowProps: FindRowProps) {
  const { find, isSelected } = rowProps;
  const deleteFinds = useDeleteFinds();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function finishSwipe(shouldDelete: boolean): Promise<void> {
    if (shouldDelete) {
      offset.set(withTiming(-width, TIMING));
      await deleteFinds([find.id], `“${getFindName(find)}”`);
    }
    // A deleted row has unmounted by now, unless its screen was hidden meanwhile.
    offset.set(withTiming(0, TIMING, (isFinished) => isFinished && scheduleOnRN(setIsSwiping, false)));
  }

  const swipe = Gesture.Pan()
    .enabled(isSelected === undefined)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) =>
      scheduleOnRN(finishSwipe, isCompleted && translationX + velocityX * FLICK_SECONDS < -DELETE_DISTANCE),
    );

  return (
    <View>
      {isSwiping && (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color={colors.onDark} />
          <Text variant="button" color="onDark">
            Delete
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          <FindRow
            {...rowProps}
            // A mouse drag ends in a click.
            disabled={isSwiping}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => void finishSwipe(nativeEvent.actionName === 'delete')}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.destructive,
  },
});
