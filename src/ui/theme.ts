import type { TextStyle } from 'react-native';

export const lightColors = {
  ground: '#F8F5EE',
  surface: '#FFFEFB',
  mutedSurface: '#ECE7DC',
  outline: '#8F8B7F',
  text: '#1E2E2C',
  softText: '#586764',
  brand: '#1F5F5B',
  onBrand: '#FFFEFB',
  brandMid: '#93C2B9',
  brandTint: '#E1EEEA',
  accent: '#B0532A',
  accentTint: '#FCF1E7',
  danger: '#A3302B',
  scrim: '#0E1A19A6',
} as const;

export type ColorRole = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorRole, `#${string}`>>;

export const darkColors: Colors = {
  ground: '#111A19',
  surface: '#1B2726',
  mutedSurface: '#2B3A38',
  outline: '#71827E',
  text: '#EEF1EA',
  softText: '#A5B4B0',
  brand: '#86CDC1',
  onBrand: '#0E2422',
  brandMid: '#38706A',
  brandTint: '#213B38',
  accent: '#F2A679',
  accentTint: '#35281F',
  danger: '#F5A39B',
  scrim: '#000000B3',
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 10, md: 14, lg: 22, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const textVariants = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 38,
    lineHeight: 44,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 19, lineHeight: 26 },
  label: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
