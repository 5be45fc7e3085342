import type { TextStyle } from 'react-native';

export type AccentName = 'green' | 'amber' | 'coral' | 'blue' | 'indigo';

/** `fill` is for shapes; `text` is readable on `tint`, on cards and on the background. */
export type Accent = { fill: string; text: string; tint: string };

const lightColors = {
  background: '#F6FAF6',
  card: '#FFFFFF',
  border: '#DEE9E0',
  borderStrong: '#7F9386',
  text: '#14211A',
  textMuted: '#586A5E',
  primary: '#146C3A',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F4E8',
  primarySoft: '#A9DDBB',
  danger: '#B3261E',
  dangerTint: '#FCECEA',
  backdrop: 'rgba(14, 21, 17, 0.45)',
  glowTop: '#CDEBD7',
  glowSide: '#F8EFD6',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  accents: Record<AccentName, Accent>;
  shadows: { card: string; raised: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  accents: {
    green: { fill: '#1FA653', text: '#14743A', tint: '#E6F6EB' },
    amber: { fill: '#F3A52B', text: '#8F5600', tint: '#FFF3DC' },
    coral: { fill: '#F2775A', text: '#B23F24', tint: '#FFEBE5' },
    blue: { fill: '#2E9BDA', text: '#14689B', tint: '#E6F4FC' },
    indigo: { fill: '#6473F2', text: '#4350C9', tint: '#ECEEFF' },
  },
  shadows: {
    card: '0 8px 22px rgba(20, 33, 26, 0.05)',
    raised: '0 2px 8px rgba(20, 33, 26, 0.1)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E1511',
    card: '#18221C',
    border: '#27352C',
    borderStrong: '#66796C',
    text: '#EAF2EC',
    textMuted: '#9DB0A3',
    primary: '#7FD9A0',
    onPrimary: '#0B2415',
    primaryTint: '#1C3526',
    primarySoft: '#2F5C40',
    danger: '#FFB4AB',
    dangerTint: '#3A1F1C',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    glowTop: '#12321F',
    glowSide: '#262312',
  },
  accents: {
    green: { fill: '#1FA653', text: '#7FD9A0', tint: '#183323' },
    amber: { fill: '#F3A52B', text: '#F7C573', tint: '#382C14' },
    coral: { fill: '#F2775A', text: '#FFA58F', tint: '#3B231C' },
    blue: { fill: '#2E9BDA', text: '#86CBF3', tint: '#152D3B' },
    indigo: { fill: '#6473F2', text: '#AEB7FF', tint: '#23274A' },
  },
  shadows: { card: '0 8px 22px rgba(0, 0, 0, 0.2)', raised: '0 2px 8px rgba(0, 0, 0, 0.35)' },
};

export const typography = {
  figure: {
    fontFamily: 'NunitoSans_800ExtraBold',
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1.4,
  },
  display: {
    fontFamily: 'NunitoSans_800ExtraBold',
    fontSize: 36,
    lineHeight: 43,
    letterSpacing: -1,
  },
  title: {
    fontFamily: 'NunitoSans_800ExtraBold',
    fontSize: 30,
    lineHeight: 37,
    letterSpacing: -0.8,
  },
  heading: {
    fontFamily: 'NunitoSans_800ExtraBold',
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  button: { fontFamily: 'NunitoSans_800ExtraBold', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'NunitoSans_700Bold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'NunitoSans_700Bold', fontSize: 14, lineHeight: 19 },
  body: { fontFamily: 'NunitoSans_500Medium', fontSize: 15, lineHeight: 21 },
  input: { fontFamily: 'NunitoSans_600SemiBold', fontSize: 16 },
  small: { fontFamily: 'NunitoSans_600SemiBold', fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: 'NunitoSans_800ExtraBold', fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: 'NunitoSans_800ExtraBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  reading: { fontFamily: 'NunitoSans_500Medium', fontSize: 17, lineHeight: 27 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radii = {
  mainCard: 28,
  card: 22,
  button: 20,
  field: 17,
  tile: 15,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, field: 52, button: 54 } as const;

export const MOTION_DURATION_MS = 200;

/** The largest scale for text that cannot scroll or wrap, such as in a bar or a table. */
export const COMPACT_FONT_SCALE = 1.3;
