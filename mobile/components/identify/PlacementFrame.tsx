import type { Size } from '@leafmark/domain/photo';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Text } from '../base/Text';
import { OfflineReadyBadge } from './OfflineReadyBadge';

const SCRIM_WIDTH = 1600;
const TOP_EDGE = { top: -2, borderTopWidth: 4 };
const RIGHT_EDGE = { right: -2, borderRightWidth: 4 };
const BOTTOM_EDGE = { bottom: -2, borderBottomWidth: 4 };
const LEFT_EDGE = { left: -2, borderLeftWidth: 4 };
// Not one rotated shape: Chromium paints the scrim twice behind a corner that is rotated by 180°.
const CORNER_STYLES = [
  { ...TOP_EDGE, ...LEFT_EDGE, borderTopLeftRadius: radii.panel },
  { ...TOP_EDGE, ...RIGHT_EDGE, borderTopRightRadius: radii.panel },
  { ...BOTTOM_EDGE, ...RIGHT_EDGE, borderBottomRightRadius: radii.panel },
  { ...BOTTOM_EDGE, ...LEFT_EDGE, borderBottomLeftRadius: radii.panel },
];

/** Dims the preview around a centred frame of `size`. */
export function PlacementFrame({ size, hint }: { size: Size; hint: string }) {
  return (
    <View style={styles.overlay}>
      <View testID="placement-frame" style={[styles.frame, size]}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
        <OfflineReadyBadge />
      </View>
      <View aria-live="polite" style={[styles.hint, { marginBottom: size.height / 2 + spacing.ms }]}>
        <Text variant="label" color="onDark" centered maxFontSizeMultiplier={1.3}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.glassDarkBorder,
    // iOS draws a rounded outline into a bitmap, which at this width takes hundreds of megabytes.
    ...(Platform.OS === 'ios'
      ? { boxShadow: `0 0 0 ${SCRIM_WIDTH}px ${colors.scrim}` }
      : { outlineStyle: 'solid', outlineWidth: SCRIM_WIDTH, outlineColor: colors.scrim }),
  },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderColor: colors.onDark,
  },
  hint: {
    ...surfaces.glassDark,
    position: 'absolute',
    bottom: '50%',
    maxWidth: 280,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
