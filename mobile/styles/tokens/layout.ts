export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const radii = {
  sm: 6,
  button: 10,
  row: 12,
  control: 14,
  lg: 16,
  track: 18,
  card: 20,
  panel: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 54,
  header: 56,
  tabBar: 64,
  sheetWidth: 440,
  readingWidth: 680,
  galleryWidth: 800,
  contentWidth: 1160,
} as const;

/** Window widths, except `tall`, which is a height. */
export const breakpoints = { regular: 380, medium: 680, wide: 900, tall: 640 } as const;
