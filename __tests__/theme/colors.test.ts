import { darkTheme, lightTheme } from '@/theme';

const MINIMUM_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'mutedText',
  'accent',
  'gain',
  'loss',
  'warning',
] as const;
const FILL_COLORS = ['background', 'surface', 'card', 'pressed', 'elevated', 'accentTint'] as const;

/** WCAG 2 relative luminance of a #rrggbb colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(TEXT_COLORS)('keeps %s readable on every fill', (textColor) => {
    const contrasts = FILL_COLORS.map((fill) => getContrast(colors[textColor], colors[fill]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test.each(Object.entries(tones))('keeps a %s badge readable', (_tone, { text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  test('keeps a primary button readable', () => {
    expect(getContrast(colors.onAccent, colors.accentFill)).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });
});
