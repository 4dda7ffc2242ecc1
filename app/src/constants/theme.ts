import type { TextStyle } from 'react-native';

/** Colors of the logo, equal in both color schemes. */
export const LOGO_COLORS = { navy: '#0B1E3F', orange: '#FF6B00', white: '#FFFFFF' };

const LIGHT_COLORS = {
  background: '#FAF9F6',
  surface: '#FFFFFF',
  surfaceInset: '#F1F5F9',
  border: '#E2E8F0',
  divider: '#E2E8F0',
  controlBorder: '#8190A5',
  textHeading: '#0B1E3F',
  textPrimary: '#1E293B',
  textSecondary: '#64748B',
  /** Replaces `textSecondary` on `surfaceInset` and on tints, where its contrast is below 4.5:1. */
  textSupporting: '#475569',
  hero: '#0B1E3F',
  heroInset: '#18335C',
  onHero: '#FFFFFF',
  heroSecondary: '#B8C6DC',
  heroAccent: '#FF9A4D',
  accent: LOGO_COLORS.orange,
  onAccent: LOGO_COLORS.navy,
  accentText: '#C2410C',
  accentTint: '#FFEFEB',
  selected: '#0B1E3F',
  onSelected: '#FFFFFF',
  success: '#065F46',
  successTint: '#ECFDF5',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#991B1B',
  dangerTint: '#FEE2E2',
  progressFill: '#059669',
  progressTrack: '#CBD5E1',
  illustrationFill: '#FFFFFF',
  scrim: '#0B1E3F99',
  shadow: '#0B1E3F38',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceInset: '#273449',
  border: '#334155',
  divider: '#334155',
  controlBorder: '#7C8BA1',
  textHeading: '#F8FAFC',
  textPrimary: '#F1F5F9',
  textSecondary: '#94A3B8',
  textSupporting: '#CBD5E1',
  hero: '#18335C',
  heroInset: '#0B1E3F',
  accentText: '#FDA45C',
  accentTint: '#3D2A1E',
  selected: '#CBD5E1',
  onSelected: '#0B1E3F',
  success: '#6EE7B7',
  successTint: '#0F3D33',
  info: '#7DD3FC',
  infoTint: '#12395A',
  warning: '#FCD34D',
  warningTint: '#433212',
  danger: '#FCA5A5',
  dangerTint: '#4C1D24',
  progressFill: '#34D399',
  progressTrack: '#475569',
  illustrationFill: '#1E293B',
  scrim: '#020617B8',
  shadow: '#00000080',
};

/** Colors of the outline map. Adjacent counties take different `areas`; `outside` is sea or foreign land. */
export const MAP_COLORS = {
  light: {
    land: '#EEF1EA',
    areas: ['#EEF1EA', '#E4ECDF', '#F1EEE3', '#E8EBE6', '#E9EFDD', '#EDE9E0'],
    outside: '#DDE1E6',
    countyLine: '#FFFFFF',
    stateLine: '#94A3B8',
    areaLabel: '#556274',
    position: '#0369A1',
  },
  dark: {
    land: '#1B2638',
    areas: ['#1B2638', '#1C2C3A', '#222C40', '#192233', '#1E2F3D', '#242F42'],
    outside: '#0A1222',
    countyLine: '#334155',
    stateLine: '#7C8BA1',
    areaLabel: '#9DABBF',
    position: '#38BDF8',
  },
} as const;

/** `highlight` is solid orange; every other tone is a tint. */
export type Tone = 'neutral' | 'accent' | 'highlight' | 'success' | 'info' | 'warning' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSupporting', background: 'surfaceInset' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  highlight: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { inner: 8, card: 12, sheet: 24, full: 999 } as const;
export const BORDER_WIDTH = { thin: 1, regular: 1.5, focused: 2 } as const;
export const CONTROL_HEIGHT = { small: 48, medium: 56, large: 72 } as const;
export type ControlSize = keyof typeof CONTROL_HEIGHT;

/** Minimum window widths. */
export const BREAKPOINTS = { tablet: 600, split: 840, desktop: 1024 } as const;
export const MAX_WIDTH = { form: 560, content: 760, wide: 1200 } as const;

/** Android selects the weight of a custom font by family name, so no style sets `fontWeight`. */
export const FONT_FAMILY = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  figure: { fontFamily: FONT_FAMILY.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20 },
  bodySmall: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const TABULAR_TEXT: TextStyle = { fontVariant: ['tabular-nums'], letterSpacing: 0.2 };

export type ColorScheme = 'light' | 'dark';
/** `hero` is the navy background of hero headers and hero cards. */
export type ThemeSurface = 'page' | 'hero';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The `boxShadow` of floating elements. */
  floatingShadow: string;
}

function createThemes(scheme: ColorScheme, colors: Colors): Record<ThemeSurface, Theme> {
  const page = { scheme, colors, floatingShadow: `0 4px 12px ${colors.shadow}` };
  const heroColors: Colors = {
    ...DARK_COLORS,
    hero: colors.hero,
    heroInset: colors.heroInset,
    background: colors.hero,
    surface: colors.heroInset,
    surfaceInset: colors.heroInset,
    border: colors.heroInset,
    divider: '#FFFFFF29',
    controlBorder: colors.heroSecondary,
    textHeading: colors.onHero,
    textPrimary: colors.onHero,
    textSecondary: colors.heroSecondary,
    textSupporting: colors.heroSecondary,
    accentText: colors.heroAccent,
    illustrationFill: colors.heroInset,
  };
  return { page, hero: { ...page, colors: heroColors } };
}

export const THEMES: Record<ColorScheme, Record<ThemeSurface, Theme>> = {
  light: createThemes('light', LIGHT_COLORS),
  dark: createThemes('dark', DARK_COLORS),
};

/** Headers, footers and toasts do not scroll, so larger text in them would leave no height for the body. */
export const MAX_BAR_FONT_SCALE = 1.35;
