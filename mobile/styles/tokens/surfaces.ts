import { Platform, type ViewStyle } from 'react-native';
import { colors } from './colors';

function createShadow(offsetY: number, blurRadius: number, opacity: number): ViewStyle {
  return Platform.OS === 'android'
    ? {}
    : { boxShadow: `0 ${offsetY}px ${blurRadius}px rgba(13, 22, 16, ${opacity})` };
}

// Keeps text that scrolls under a bar from showing through it.
const backdropBlur = Platform.OS === 'web' ? { backdropFilter: 'blur(8px)' } : {};

const glassEdge = { borderWidth: 1, borderColor: colors.glassBorder, borderTopColor: colors.glassHighlight };

export const surfaces = {
  glassBar: { ...glassEdge, ...backdropBlur, backgroundColor: colors.glassBar, ...createShadow(8, 18, 0.16) },
  glassCard: { ...glassEdge, backgroundColor: colors.glassCard, ...createShadow(6, 16, 0.14) },
  glassDark: {
    ...backdropBlur,
    borderWidth: 1.5,
    borderColor: colors.glassDarkBorder,
    backgroundColor: colors.glassDark,
    ...createShadow(8, 18, 0.22),
  },
  raised: createShadow(8, 18, 0.22),
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tinted: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.tint },
} satisfies Record<string, ViewStyle>;
