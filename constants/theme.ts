import { moderateScale } from 'react-native-size-matters';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radius = { sm: 8, md: 12, card: 16, image: 20, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 60 } as const;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Large titles grow less than body text, as the system's do, so that a name stays unbroken. */
export const maxFontScales = { content: 2, title: 1.5, pinned: 1.35 } as const;

const FONT_SCALE_FACTOR = 0.2;

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTextMetrics(fontSize: number, lineHeight: number, weight: FontWeight): TextMetrics {
  return {
    fontFamily: fontFamilies[weight],
    fontSize: Math.round(moderateScale(fontSize, FONT_SCALE_FACTOR)),
    lineHeight: Math.round(moderateScale(lineHeight, FONT_SCALE_FACTOR)),
  };
}

export const typography = {
  display: createTextMetrics(24, 30, 'bold'),
  title: createTextMetrics(20, 26, 'bold'),
  heading: createTextMetrics(17, 22, 'bold'),
  label: createTextMetrics(15, 20, 'semibold'),
  body: createTextMetrics(15, 21, 'regular'),
  caption: createTextMetrics(13, 18, 'regular'),
  small: createTextMetrics(12, 16, 'regular'),
  tab: createTextMetrics(11, 14, 'semibold'),
};

export type TextVariant = keyof typeof typography;

/** Fills that carry white icons or text, identical in both colour schemes. */
export const accents = {
  blue: '#0A5BF0',
  green: '#0B8450',
  orange: '#D63F08',
  violet: '#6447E8',
  teal: '#0A84A8',
  pink: '#C93AAE',
  slate: '#5B6472',
} as const;

export type Accent = keyof typeof accents;

const lightColors = {
  page: '#FFFFFF',
  panel: '#F3F4F6',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#8A93A1',
  text: '#111827',
  textSecondary: '#5B6472',
  textDisabled: '#A3AAB6',
  /** Fill of buttons and selections. Text and icons use `link`, which keeps its contrast in dark mode. */
  primary: '#0A5BF0',
  primaryTint: '#EEF4FF',
  primarySoft: '#C3D6FF',
  onPrimary: '#FFFFFF',
  link: '#0A5BF0',
  success: '#0B7A4A',
  warning: '#9A5B00',
  danger: '#C2330A',
  heart: '#E11D3F',
  star: '#F5A400',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  skeleton: '#E9EBEF',
  backdrop: 'rgba(9, 13, 24, 0.55)',
  scrim: 'rgba(12, 10, 40, 0.85)',
  scrimClear: 'rgba(12, 10, 40, 0)',
  pageClear: 'rgba(255, 255, 255, 0)',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  page: '#0B1120',
  panel: '#1A2234',
  surface: '#131B2C',
  raised: '#313C54',
  border: '#283248',
  borderStrong: '#6B768C',
  text: '#F3F5F9',
  textSecondary: '#A3ADBF',
  textDisabled: '#566077',
  primary: '#1F66F2',
  primaryTint: '#14244A',
  primarySoft: '#2A4A8F',
  link: '#85B0FF',
  success: '#5FD6A0',
  warning: '#F5C261',
  danger: '#FF9B7D',
  heart: '#FF5C77',
  inverse: '#313C54',
  skeleton: '#1E273B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pageClear: 'rgba(11, 17, 32, 0)',
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** `text` is legible on `background`; white is legible on `solid`. */
interface ToneColors {
  text: string;
  background: string;
  solid: string;
}

const lightTones: Record<Tone, ToneColors> = {
  primary: { text: '#0A5BF0', background: '#EEF4FF', solid: '#0A5BF0' },
  success: { text: '#075E39', background: '#E4F6EC', solid: '#0B8450' },
  warning: { text: '#9A5B00', background: '#FFF3D6', solid: '#9A5B00' },
  danger: { text: '#C2330A', background: '#FFE9E1', solid: '#C2330A' },
  neutral: { text: '#4B5563', background: '#F0F2F5', solid: '#5B6472' },
};

const darkTones: Record<Tone, ToneColors> = {
  primary: { ...lightTones.primary, text: '#9DC0FF', background: '#14244A' },
  success: { ...lightTones.success, text: '#7BE3B3', background: '#0F3326' },
  warning: { ...lightTones.warning, text: '#F8CE7C', background: '#3A2B0C' },
  danger: { ...lightTones.danger, text: '#FFAB91', background: '#421B10' },
  neutral: { ...lightTones.neutral, text: '#C2C9D6', background: '#252E42' },
};

/** Values for the `boxShadow` style. */
const shadows = {
  raised: '0 1px 4px rgba(17, 24, 39, 0.14)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.16)',
  tabBar: '0 8px 20px rgba(10, 91, 240, 0.28)',
};

const sharedTokens = { spacing, radius, sizes, typography, accents, shadows };

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};
