const palette = {
  white: '#FFFFFF',
  navy: '#01304A',
  navyRaised: '#0A3A57',
  blue100: '#DBEAFE',
  blue200: '#BFDBFE',
  blue300: '#93C5FD',
  blue700: '#1D4ED8',
  green200: '#BBF7D0',
  green300: '#86EFAC',
  green700: '#15733A',
  green900: '#14532D',
  amber100: '#FEF3C7',
  amber200: '#FDE68A',
  amber900: '#78350F',
  red100: '#FEE2E2',
  red200: '#FECACA',
  red300: '#FCA5A5',
  red400: '#F87171',
  red700: '#B91C1C',
  slate900: '#0F172A',
} as const;

/** The navy block and its content look the same in both schemes. */
const heroContentColors = {
  onHero: palette.white,
  onHeroMuted: '#C3D5E2',
  heroFill: '#FFFFFF29',
  heroAccent: '#7DD3FC',
  heroDanger: palette.red300,
  heroDangerBar: palette.red400,
  onHeroButton: palette.navy,
  workingFill: palette.green200,
  onWorkingFill: palette.green900,
  breakFill: palette.amber200,
  onBreakFill: palette.amber900,
  onSwatch: palette.slate900,
};

export const lightColors = {
  ...heroContentColors,
  background: '#E9EEF4',
  card: palette.white as string,
  fill: '#F1F5F9',
  border: '#D5DDE7',
  controlBorder: '#7C8BA1',
  text: palette.slate900 as string,
  textSecondary: '#475569',
  textMuted: '#56657A',
  hero: palette.navy as string,
  primary: palette.navy as string,
  onPrimary: palette.white as string,
  link: palette.blue700 as string,
  selected: palette.blue100 as string,
  success: palette.green700 as string,
  warning: palette.amber900 as string,
  warningFill: palette.amber100 as string,
  warningBorder: palette.amber200 as string,
  danger: palette.red700 as string,
  dangerFill: palette.red100 as string,
  dangerBorder: palette.red200 as string,
  toast: palette.slate900 as string,
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...heroContentColors,
  background: '#0B131C',
  card: '#141F2B',
  fill: '#1C2938',
  border: '#283748',
  controlBorder: '#6B7C92',
  text: '#EAF0F7',
  textSecondary: '#A7B3C2',
  textMuted: '#93A1B3',
  hero: palette.navyRaised,
  primary: palette.blue200,
  onPrimary: palette.navy,
  link: palette.blue300,
  selected: '#17344F',
  success: palette.green300,
  warning: palette.amber200,
  warningFill: '#33270C',
  warningBorder: '#5A4512',
  danger: palette.red300,
  dangerFill: '#3A1719',
  dangerBorder: '#612327',
  toast: '#2B3C50',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

/** One font file per weight, because Android does not derive weights from a single family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** `maxScale` limits the system text size for styles that are already large or sit in a grid. */
export const textStyles = {
  timer: { fontSize: 60, lineHeight: 68, letterSpacing: -2, weight: 'bold', maxScale: 1.1 },
  figure: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: 'bold', maxScale: 1.3 },
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold', maxScale: 1.5 },
  title: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold', maxScale: 1.6 },
  label: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold', maxScale: 2 },
  compactLabel: {
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.1,
    weight: 'semibold',
    maxScale: 1.3,
  },
  body: { fontSize: 16, lineHeight: 23, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  eyebrow: { fontSize: 11, lineHeight: 14, letterSpacing: 1.6, weight: 'bold', maxScale: 1.6 },
  numeral: { fontSize: 14, lineHeight: 18, letterSpacing: 0, weight: 'semibold', maxScale: 1.2 },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'medium', maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { small: 8, control: 12, card: 16, hero: 24, full: 999 } as const;
export const size = {
  touch: 44,
  control: 52,
  row: 56,
  iconTile: 32,
  icon: 20,
  smallIcon: 16,
} as const;
export const floatingShadow = '0 8px 24px rgba(15, 23, 42, 0.24)';
export const PRESSED_OPACITY = 0.65;
export const MOTION_DURATION_MS = 220;
