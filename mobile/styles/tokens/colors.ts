import { Platform } from 'react-native';

/** Android draws a shadow through a translucent surface, so glass is opaque there. */
function selectGlass(translucent: string, opaque: string): string {
  return Platform.OS === 'android' ? opaque : translucent;
}

export const colors = {
  primary: '#2E7D32',
  primaryDark: '#1B4D25',
  secondary: '#66BB6A',
  accent: '#A5D6A7',
  error: '#B3261E',
  warning: '#F9A825',

  text: '#1B1B1B',
  textMuted: '#4A4A4A',
  textPlaceholder: '#667066',
  heading: '#183221',
  eyebrow: '#55705B',
  onDark: '#FFFFFF',
  onDarkMuted: '#DDEEDD',

  background: '#F5F7F5',
  backgroundDark: '#10261A',
  surface: '#FFFFFF',
  panel: '#FCFEFB',
  sheet: '#F9FCF9',
  tint: '#EEF6EB',
  track: '#EAF3E6',
  trackActive: '#2F6A3E',
  switchOff: '#7C8B7E',
  /** The paper of the botanical plates. */
  paper: '#FBFAF4',
  transparent: 'transparent',

  border: '#D8E4D8',
  borderStrong: '#C9D8C9',
  chipBorder: 'rgba(46, 125, 50, 0.18)',

  destructive: '#A53333',
  destructiveSurface: '#FCEAEA',

  glassBar: selectGlass('rgba(255, 255, 255, 0.94)', '#FFFFFF'),
  glassCard: selectGlass('rgba(255, 255, 255, 0.88)', '#F1F5F0'),
  glassChip: selectGlass('rgba(255, 255, 255, 0.78)', '#FFFFFF'),
  glassBorder: 'rgba(255, 255, 255, 0.72)',
  glassHighlight: 'rgba(255, 255, 255, 0.98)',
  glassDark: selectGlass('rgba(18, 72, 32, 0.94)', '#1F522C'),
  glassDarkActive: selectGlass('rgba(8, 32, 14, 0.82)', '#0C2C14'),
  glassDarkBorder: 'rgba(255, 255, 255, 0.45)',
  scrim: 'rgba(8, 14, 10, 0.38)',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { fill: '#F1F4F1', border: '#C9D8C9', text: '#3F4F42' },
  success: { fill: '#EDF9EE', border: '#78C57D', text: '#206127' },
  warning: { fill: '#FFF8E1', border: '#E1C14C', text: '#7B5A00' },
  error: { fill: '#FFF0F0', border: '#E07A74', text: '#8F2520' },
} as const;

export type Tone = keyof typeof tones;

/** The bundled map. */
export const mapColors = {
  sea: '#CFE4E8',
  land: '#F1F5E6',
  otherLand: '#E6EAE3',
  coast: '#8FB1A2',
  grid: '#BBD3D2',
  gridText: '#3B626B',
  userPosition: '#1A66D1',
  builtUpArea: '#EFF0E5',
  grass: '#DFEDCB',
  woodland: '#C5E0B6',
  stream: '#A9CFD8',
  building: '#DDDCCD',
  casing: '#C6CBB8',
  road: '#FFFFFF',
  majorRoad: '#FBF0C9',
  path: '#8F7A52',
  railway: '#9AA39A',
} as const;

/** The tree key's diagrams. */
export const diagramColors = {
  ink: '#1F4A26',
  green: '#8CC063',
  darkGreen: '#2F6B3A',
  blueGreen: '#86AFAA',
  glaucous: '#BFDAD2',
  white: '#FFFFFF',
  grey: '#E8EAE4',
  rust: '#B9773D',
  twig: '#7A5A3C',
  stalk: '#5E8F3E',
  highlight: '#D1491F',
  red: '#C4372F',
  orange: '#EC8A2A',
  yellow: '#F0D04C',
  pink: '#F4BCD0',
  purple: '#9468B8',
  brown: '#94704A',
  tan: '#D6B27C',
  cream: '#F3EBC4',
  black: '#2A2630',
  bloom: '#93A2C8',
  barkGrey: '#A5A59C',
  card: '#DCE4EE',
  cardEdge: '#93A3B8',
} as const;
