import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { radii, sizes, spacing } from './dimensions';
import { fonts, typography } from './typography';

const sharedTokens = { spacing, radii, sizes, fonts, typography };

export const darkTheme = { ...sharedTokens, isDark: true, colors: darkColors, tones: darkTones };

export type Theme = typeof darkTheme;

export const lightTheme: Theme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};
