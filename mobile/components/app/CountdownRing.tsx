import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { Text } from '../base/Text';

const DIAMETER = 36;

/** A half ring that turns out of the right half of its frame. Views keep SVG out of the first screen. */
function Arc({ progress, inputRange }: { progress: Animated.Value; inputRange: [number, number] }) {
  const rotate = progress.interpolate({ inputRange, outputRange: ['0deg', '180deg'], extrapolate: 'clamp' });
  return (
    <View style={styles.rightHalf}>
      <Animated.View style={[styles.frame, { transform: [{ rotate }] }]}>
        <View style={styles.rightHalf}>
          <View style={[styles.frame, styles.ring]} />
        </View>
      </Animated.View>
    </View>
  );
}

/** Counts down from when it is mounted. */
export function CountdownRing({ durationMs }: { durationMs: number }) {
  const [progress] = useState(() => new Animated.Value(0));
  const [remainingSeconds, setRemainingSeconds] = useState(Math.ceil(durationMs / 1000));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    const interval = setInterval(() => setRemainingSeconds((seconds) => Math.max(1, seconds - 1)), 1000);
    return () => {
      animation.stop();
      clearInterval(interval);
    };
  }, [progress, durationMs]);

  return (
    <View aria-hidden style={styles.countdown}>
      <View style={[styles.frame, styles.ring, styles.track]} />
      <Arc progress={progress} inputRange={[0, 0.5]} />
      <View style={[styles.frame, styles.halfTurn]}>
        <Arc progress={progress} inputRange={[0.5, 1]} />
      </View>
      <Text variant="label" allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', top: 0, right: 0, width: DIAMETER, height: DIAMETER },
  rightHalf: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: DIAMETER / 2,
    height: DIAMETER,
    overflow: 'hidden',
  },
  halfTurn: { transform: [{ rotate: '180deg' }] },
  ring: { borderWidth: 3, borderRadius: radii.pill, borderColor: colors.primary },
  track: { borderColor: colors.border },
});
