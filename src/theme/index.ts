export { AppThemeProvider } from './AppThemeProvider';
export { getChangeColor, getChangeTone, type ColorName, type Tone } from './colors';
export { breakpoints, motion, opacities, radii, sizes, spacing, type Spacing } from './dimensions';
export { darkTheme, lightTheme, type Theme } from './themes';
export { fontAssets, MAX_FONT_SCALE, type FontWeight, type TextVariant } from './typography';
