import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The argument of `useFonts`. */
export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fonts;

/** The largest system text scale at which every layout holds. */
export const MAX_FONT_SCALE = 1.5;

type TextToken = { size: number; lineHeight: number; weight: FontWeight; letterSpacing: number };

export const typography = {
  price: { size: 34, lineHeight: 41, weight: 'bold', letterSpacing: -0.6 },
  title: { size: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.5 },
  heading: { size: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.2 },
  rowTitle: { size: 16, lineHeight: 22, weight: 'bold', letterSpacing: 0 },
  input: { size: 16, lineHeight: 22, weight: 'regular', letterSpacing: 0 },
  body: { size: 15, lineHeight: 22, weight: 'regular', letterSpacing: 0 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', letterSpacing: 0 },
  footnote: { size: 12, lineHeight: 16, weight: 'regular', letterSpacing: 0 },
  label: { size: 12, lineHeight: 16, weight: 'semibold', letterSpacing: 0.6 },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof typography;
