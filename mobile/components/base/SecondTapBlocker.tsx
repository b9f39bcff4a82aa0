import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createObservable } from '../../services/createObservable';

const BLOCK_DURATION_MS = 400;
const BLOCK_SIZE = 48;

type TapPoint = { pageX: number; pageY: number };

const blockedPoint = createObservable<TapPoint | undefined>(undefined);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Stops the second tap of a double tap from acting on whatever the first has put under the finger. */
export function blockSecondTap({ pageX, pageY }: Partial<TapPoint> = {}): void {
  // A press by keyboard or screen reader has no position.
  if (!pageX || !pageY) return;
  clearTimeout(timer);
  timer = setTimeout(() => blockedPoint.setValue(undefined), BLOCK_DURATION_MS);
  blockedPoint.setValue({ pageX, pageY });
}

/** Must be the last child of the app's root and of each Modal, which is a separate layer. */
export function SecondTapBlocker() {
  const point = useSyncExternalStore(blockedPoint.subscribe, blockedPoint.getValue);
  return (
    point && <View collapsable={false} style={[styles.blocker, { left: point.pageX, top: point.pageY }]} />
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    zIndex: 10_000,
    width: BLOCK_SIZE,
    height: BLOCK_SIZE,
    margin: -BLOCK_SIZE / 2,
    // A double click would otherwise select the next screen's text.
    userSelect: 'none',
  },
});
