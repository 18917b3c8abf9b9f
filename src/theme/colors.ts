export const darkColors = {
  background: '#0a0a15',
  surface: '#121220',
  card: '#1a1a2e',
  pressed: '#252540',
  track: '#2e2e4a',
  skeleton: 'rgba(190, 190, 255, 0.16)',
  border: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevated: '#252540',
  shadow: 'rgba(0, 0, 0, 0.5)',
  text: '#e6e6f0',
  secondaryText: '#a0a0b0',
  mutedText: '#8d8da0',
  accent: '#b98af5',
  accentFill: '#8a2be2',
  accentTint: '#251a40',
  accentBorder: '#4b3480',
  onAccent: '#ffffff',
  gain: '#34d399',
  loss: '#ff6b78',
  warning: '#ff9e00',
  chartLine: '#a78bfa',
  chartBlue: '#38bdf8',
  chartPink: '#f472b6',
};

export type ColorName = keyof typeof darkColors;

export const lightColors: Record<ColorName, string> = {
  background: '#f8fafc',
  surface: '#ffffff',
  card: '#ffffff',
  pressed: '#f1f5f9',
  track: '#e2e8f0',
  skeleton: 'rgba(51, 65, 110, 0.13)',
  border: '#e2e8f0',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  elevated: '#ffffff',
  shadow: 'rgba(15, 23, 42, 0.18)',
  text: '#1e293b',
  secondaryText: '#55637a',
  mutedText: '#5f6d84',
  accent: '#4f52e0',
  accentFill: '#4f52e0',
  accentTint: '#eeefff',
  accentBorder: '#c3c5f7',
  onAccent: '#ffffff',
  gain: '#0a7a55',
  loss: '#cf1a1a',
  warning: '#966006',
  chartLine: '#7c3aed',
  chartBlue: '#0369a1',
  chartPink: '#be185d',
};

/** A tone pairs a text colour with the fill on which it keeps a contrast of 4.5:1. */
export type Tone = 'neutral' | 'accent' | 'gain' | 'loss' | 'warning';

type ToneColors = Record<Tone, { text: string; fill: string }>;

export const darkTones: ToneColors = {
  neutral: { text: darkColors.secondaryText, fill: darkColors.pressed },
  accent: { text: darkColors.accent, fill: '#2e2052' },
  gain: { text: '#6ee7b7', fill: '#0d3a30' },
  loss: { text: '#fca5a5', fill: '#4a1a24' },
  warning: { text: '#fcd34d', fill: '#4a2a0c' },
};

export const lightTones: ToneColors = {
  neutral: { text: lightColors.secondaryText, fill: '#e9eef5' },
  accent: { text: lightColors.accent, fill: '#e4e6ff' },
  gain: { text: '#065f46', fill: '#d1fae5' },
  loss: { text: '#991b1b', fill: '#fee2e2' },
  warning: { text: '#92400e', fill: '#fef3c7' },
};

/** Returns the text colour of a signed change. Zero and missing values are neutral. */
export function getChangeColor(change: number | null | undefined): ColorName {
  const tone = getChangeTone(change);
  return tone === 'neutral' ? 'secondaryText' : tone;
}

/** Returns the badge tone of a signed change. Zero and missing values are neutral. */
export function getChangeTone(change: number | null | undefined): 'gain' | 'loss' | 'neutral' {
  if (!change) return 'neutral';
  return change > 0 ? 'gain' : 'loss';
}
