import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../styles/tokens';

/** Decorative: text beside it must state the value. `fraction` is in [0, 1]. */
export function ProgressBar({ fraction, color = 'primary' }: { fraction: number; color?: ColorName }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
