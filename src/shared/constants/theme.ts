import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0D1424',
  surface: '#16213E',
  surfaceRaised: '#1D2C52',
  surfaceSelected: '#112436',
  overlay: 'rgba(8,16,32,0.94)',
  scrim: 'rgba(3,7,16,0.72)',
  border: '#2A3A60',
  borderSubtle: '#1F2C4D',
  accent: '#4CC9FF',
  accentDeep: '#0A6DB3',
  accentHalo: 'rgba(76,201,255,0.22)',
  onAccent: '#04182B',
  routeCasing: '#06244A',
  text: '#FFFFFF',
  textSecondary: '#B4BEDC',
  success: '#6FE3B8',
  caution: '#FFC978',
  premium: '#FFD166',
  danger: '#FF8A8A',
  promptCaption: '#133544',
  exposureCard: '#1A386B',
  illustrationFoliage: '#3E9C88',
  signMotorway: '#0068B3',
  signPrimary: '#00703C',
  signPrimaryText: '#FFD200',
  signLimit: '#D4202C',
  signText: '#111111',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Icon colours that have a matching translucent background. */
export const tints = {
  accent: 'rgba(76,201,255,0.14)',
  success: 'rgba(111,227,184,0.14)',
  caution: 'rgba(255,201,120,0.14)',
  premium: 'rgba(255,209,102,0.16)',
  danger: 'rgba(255,138,138,0.14)',
  textSecondary: 'rgba(180,190,220,0.14)',
} as const;

export type Tone = keyof typeof tints;

export const mapColors = {
  night: {
    land: '#111A2E',
    water: '#12304A',
    green: '#15302E',
    building: '#1A2540',
    minorRoad: '#2B3A62',
    majorRoad: '#4A5B8C',
    motorway: '#4F74B8',
    label: '#B4BEDC',
    alternativeRoute: '#8794BD',
  },
  day: {
    land: '#E6EBF2',
    water: '#B5D8EE',
    green: '#CDE6D2',
    building: '#D8DEE9',
    minorRoad: '#FFFFFF',
    majorRoad: '#B4C0D8',
    motorway: '#8FB0E3',
    label: '#33415F',
    alternativeRoute: '#74819F',
  },
} as const;

export type MapTheme = keyof typeof mapColors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radii = { sm: 6, md: 12, lg: 20, xl: 24, full: 999 } as const;

export const touchTargets = { minimum: 44, large: 56 } as const;

/**
 * Caps on the system text size. `limited` is for titles, controls and pinned
 * text, which would otherwise push the content off a small screen.
 */
export const maxFontScales = { full: 2, limited: 1.5 } as const;

export const typography = {
  display: { fontSize: 38, lineHeight: 44, fontWeight: '700' },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
