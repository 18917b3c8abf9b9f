import type { ColorName } from '@/theme';

type ScoreBand = { min: number; max: number; color: ColorName; title: string; description: string };

export const SCORE_BANDS: ScoreBand[] = [
  {
    min: 75,
    max: 100,
    color: 'gain',
    title: 'Strong fit',
    description: 'Clears every criterion easily.',
  },
  {
    min: 50,
    max: 74,
    color: 'warning',
    title: 'Fits',
    description: 'Meets them all, but by less.',
  },
  {
    min: 0,
    max: 49,
    color: 'mutedText',
    title: 'Close match',
    description: 'Misses something, and says what.',
  },
];

export function getScoreColor(score: number): ColorName | undefined {
  return SCORE_BANDS.find((band) => score >= band.min)?.color;
}
