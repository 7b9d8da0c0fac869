export const lightColors = {
  background: '#F6F9FE',
  surface: '#FFFFFF',
  surfaceVariant: '#ECF1F8',
  outlineVariant: '#DFE6F0',
  outline: '#7F8DA3',
  onSurface: '#121B2B',
  onSurfaceVariant: '#465368',
  onSurfaceSubtle: '#5C697E',
  primary: '#1763D8',
  onPrimary: '#FFFFFF',
  onPrimarySubtle: '#E6EFFE',
  accent: '#145AC6',
  primaryContainer: '#E6EFFE',
  primaryOutline: '#C4D9FA',
  success: '#14713A',
  successContainer: '#E3F5EA',
  warning: '#94480A',
  warningContainer: '#FFEFDC',
  error: '#B92420',
  errorContainer: '#FDEBE9',
  teal: '#0A6A75',
  tealContainer: '#DFF4F6',
  noteContainer: '#FFF7D1',
  noteOutline: '#EFDC8C',
  onNoteContainer: '#6B5200',
  positiveFill: '#17833F',
  negativeFill: '#D1302A',
  neutralFill: '#5C697E',
  backdrop: '#0A132280',
};

export type ColorTokens = typeof lightColors;
export type ColorToken = keyof ColorTokens;

export const darkColors: ColorTokens = {
  background: '#0A1322',
  surface: '#121D30',
  surfaceVariant: '#1C2A42',
  outlineVariant: '#27364F',
  outline: '#6A7C99',
  onSurface: '#F2F6FC',
  onSurfaceVariant: '#C2CDDE',
  onSurfaceSubtle: '#98A7BE',
  primary: '#2A6BE0',
  onPrimary: '#FFFFFF',
  onPrimarySubtle: '#F4F8FF',
  accent: '#8FB8FB',
  primaryContainer: '#162F56',
  primaryOutline: '#29497C',
  success: '#6FD69A',
  successContainer: '#11332A',
  warning: '#FDBA74',
  warningContainer: '#3A2914',
  error: '#FF9C94',
  errorContainer: '#3E1C24',
  teal: '#6ED5DE',
  tealContainer: '#0F333E',
  noteContainer: '#332C10',
  noteOutline: '#66561C',
  onNoteContainer: '#F7DC7A',
  positiveFill: '#17833F',
  negativeFill: '#D1302A',
  neutralFill: '#5C697E',
  backdrop: '#00000099',
};

/** Pairs of a text colour and the container on which it has a contrast ratio of at least 4.5. */
export const tones = {
  primary: { foreground: 'accent', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  teal: { foreground: 'teal', container: 'tealContainer' },
  note: { foreground: 'onNoteContainer', container: 'noteContainer' },
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
} satisfies Record<string, { foreground: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  displaySmall: {
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  headlineSmall: {
    fontFamily: fontFamilies.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  titleLarge: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  titleMedium: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  labelMedium: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  labelSmall: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof typography;

/** Text follows the system size up to this factor, which WCAG 1.4.4 requires. */
export const MAX_FONT_SCALE = 2;
/** The limit for chips, badges and tab labels, which share a row and cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const spacing = {
  xxsmall: 2,
  xsmall: 4,
  compact: 6,
  small: 8,
  regular: 10,
  medium: 12,
  large: 16,
  xlarge: 20,
  xxlarge: 24,
};

export const radii = { small: 8, control: 10, medium: 12, large: 16, full: 999 };

export const sizes = { touchTarget: 44, button: 48, header: 56 };

/** Animation durations in milliseconds. */
export const durations = { selection: 150, list: 200, exit: 200, enter: 250, skeletonPulse: 1200 };

export const shadows = {
  floating: { boxShadow: '0 4px 16px #0A132224' },
  raised: { boxShadow: '0 1px 3px #0A132224' },
};
