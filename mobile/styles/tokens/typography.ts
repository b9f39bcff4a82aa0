import type { TextStyle } from 'react-native';
import { colors } from './colors';

export const fonts = {
  display: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  icons: 'MaterialDesignIcons',
} as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34, color: colors.heading },
  panelTitle: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30, color: colors.heading },
  subtitle: { fontFamily: fonts.display, fontSize: 20, lineHeight: 28, color: colors.heading },
  rowTitle: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22, color: colors.heading },
  button: { fontFamily: fonts.display, fontSize: 15, lineHeight: 20, color: colors.primary },
  chip: { fontFamily: fonts.display, fontSize: 12, lineHeight: 18, color: colors.primary },
  badge: { fontFamily: fonts.display, fontSize: 11, lineHeight: 16, color: colors.heading },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24, color: colors.text },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24, color: colors.text },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, color: colors.heading },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.text },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.textMuted },
  scientific: { fontFamily: fonts.italic, fontSize: 14, lineHeight: 20, color: colors.textMuted },
  eyebrow: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.eyebrow,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
