export const colors = {
  accent: '#274DD3',
  accentTint: '#EEF1FB',
  accentSoft: '#DFE5FA',
  accentOnDark: '#8FA6FF',
  ink: '#1A1A1A',
  secondary: '#666666',
  page: '#F5F5F5',
  card: '#FFFFFF',
  line: '#ECECEC',
  outline: '#D6D6D6',
  white: '#FFFFFF',
  dark: '#191B20',
  darkDeep: '#111216',
  darkRaised: '#2A2D35',
  mapCanvas: '#12262C',
  onDarkSecondary: '#A9ADB8',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  scrim: 'rgba(17, 18, 22, 0.55)',
  transparent: 'transparent',
};

const hues = {
  orange: '#FC5200',
  purple: '#8B5CF6',
  cyan: '#06A6C7',
  pink: '#DB2777',
  grey: '#8A909E',
};

/** Fills for bars and dots. Text takes its colour from the surface. */
export const toneColors = {
  neutral: hues.grey,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
};

const defineFinish = (highlight, light, base, shade, engraving) => ({
  highlight,
  light,
  base,
  shade,
  engraving,
});

/** One metal finish per medal level, and a matt one for a medal not yet earned. */
export const medalColors = {
  bronze: defineFinish('#FFE3C7', '#EDAA74', '#C2733B', '#8C4820', '#4F250C'),
  silver: defineFinish('#FFFFFF', '#DDE0E4', '#9FA5AD', '#6E747D', '#363A41'),
  gold: defineFinish('#FFF8D1', '#FBDA6B', '#E0A519', '#A86F06', '#5C3A00'),
  platinum: defineFinish('#FFFFFF', '#D9F1FB', '#7FB5DC', '#557FB8', '#22396B'),
  unearned: defineFinish('#F5F5F5', '#EFEFEF', '#E2E2E2', '#D0D0D0', '#666666'),
};

export const ribbonColors = {
  band: colors.accent,
  shade: '#16308F',
  stripe: colors.white,
};

export const kindColors = {
  ride: colors.accent,
  lunge: hues.cyan,
  care: colors.warning,
  lesson: colors.success,
  outing: hues.orange,
  note: hues.purple,
  show: hues.pink,
  booking: colors.ink,
  invoice: hues.grey,
  medal: medalColors.gold.base,
};

export const arenaColors = {
  sand: '#F6EEDF',
  fence: '#D9C9A8',
  pole: colors.ink,
  jump: '#C2410C',
  path: colors.accent,
};

export const reinColors = { left: hues.cyan, right: colors.warning };

export const chartColors = {
  speed: colors.success,
  tempo: hues.purple,
  stride: colors.warning,
  elevation: hues.grey,
  gait: colors.accentOnDark,
};

export const gaitColors = {
  halt: hues.grey,
  walk: colors.accentOnDark,
  trot: colors.success,
  canter: colors.warning,
  gallop: colors.danger,
};

export const seriesColors = [
  colors.accent,
  colors.success,
  colors.warning,
  hues.purple,
  hues.cyan,
  hues.orange,
  hues.pink,
  hues.grey,
];

const lightSurface = {
  isDark: false,
  control: colors.line,
  line: colors.line,
  outline: colors.outline,
  text: {
    primary: colors.ink,
    secondary: colors.secondary,
    inverse: colors.white,
    neutral: '#4D4D4D',
    accent: colors.accent,
    success: '#04704F',
    warning: '#9A4A06',
    danger: '#B91C1C',
  },
  tint: {
    neutral: 'rgba(26, 26, 26, 0.06)',
    accent: 'rgba(39, 77, 211, 0.08)',
    success: '#DCF5EA',
    warning: '#FEEFD0',
    danger: '#FDE6E6',
  },
};

const darkSurface = {
  isDark: true,
  control: colors.darkRaised,
  line: colors.darkRaised,
  outline: '#454955',
  text: {
    primary: colors.white,
    secondary: colors.onDarkSecondary,
    inverse: colors.ink,
    neutral: '#D5D7DD',
    // The accent has too little contrast for text on a dark surface.
    accent: colors.white,
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#FCA5A5',
  },
  tint: {
    neutral: 'rgba(255, 255, 255, 0.1)',
    accent: 'rgba(39, 77, 211, 0.35)',
    success: 'rgba(16, 185, 129, 0.16)',
    warning: 'rgba(245, 158, 11, 0.16)',
    danger: 'rgba(239, 68, 68, 0.2)',
  },
};

/** `fill` is the background of a card, row or field placed on the surface. */
export const surfaces = {
  page: {
    ...lightSurface,
    background: colors.page,
    fill: colors.card,
    control: '#E8E8E8',
  },
  card: { ...lightSurface, background: colors.card, fill: colors.page },
  dark: { ...darkSurface, background: colors.darkDeep, fill: colors.dark },
  darkCard: {
    ...darkSurface,
    background: colors.dark,
    fill: colors.darkRaised,
  },
};

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  page: 16,
};

export const radii = {
  row: 8,
  tile: 12,
  card: 16,
  sheet: 28,
  hero: 40,
  pill: 999,
};

export const sizes = {
  icon: 20,
  target: 44,
  iconButton: 48,
  control: 56,
  glove: 64,
  splashMark: 128,
};

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const shadows = {
  glow: '0 6px 18px rgba(39, 77, 211, 0.3)',
  raised: '0 8px 28px rgba(17, 18, 22, 0.22)',
};

/** PostScript names. Each file is one weight, so styles never set fontWeight. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const createTextStyle = (
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const typography = {
  display: {
    ...createTextStyle(fonts.extraBold, 64, 72, -2),
    fontVariant: ['tabular-nums'],
  },
  title: createTextStyle(fonts.extraBold, 32, 38, -0.8),
  heading: createTextStyle(fonts.extraBold, 24, 30, -0.5),
  section: createTextStyle(fonts.extraBold, 20, 26, -0.4),
  cardTitle: createTextStyle(fonts.extraBold, 18, 23, -0.3),
  button: createTextStyle(fonts.bold, 16, 20, -0.1),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21, -0.1),
  row: createTextStyle(fonts.bold, 14, 19),
  detail: createTextStyle(fonts.regular, 13, 18),
  caption: createTextStyle(fonts.medium, 12, 16),
  badge: createTextStyle(fonts.bold, 12, 16),
  label: {
    ...createTextStyle(fonts.bold, 12, 16, 0.6),
    textTransform: 'uppercase',
  },
  figure: {
    ...createTextStyle(fonts.extraBold, 34, 40, -1.2),
    fontVariant: ['tabular-nums'],
  },
  figureSmall: createTextStyle(fonts.extraBold, 24, 30, -0.7),
  // No lineHeight: iOS misaligns single-line TextInput text that has one.
  input: { fontFamily: fonts.medium, fontSize: 16 },
};
