import type { Tone } from '@/theme';

export const OVERSOLD_RSI = 30;
export const OVERBOUGHT_RSI = 70;

/** An indicator's value in everyday words. */
export type Reading = { label: string; tone: Tone; sentence: string };

const RSI_READINGS = {
  oversold: {
    label: 'Oversold',
    tone: 'accent',
    sentence: 'The price has fallen unusually fast over the last few weeks.',
  },
  neutral: {
    label: 'Neutral',
    tone: 'neutral',
    sentence: 'The price hasn’t run unusually far in either direction lately.',
  },
  overbought: {
    label: 'Overbought',
    tone: 'warning',
    sentence: 'The price has risen unusually fast over the last few weeks.',
  },
} satisfies Record<string, Reading>;

const MACD_READINGS = {
  building: {
    label: 'Momentum building',
    tone: 'gain',
    sentence: 'Momentum is stronger than its recent average, and the gap is widening.',
  },
  fading: {
    label: 'Momentum fading',
    tone: 'warning',
    sentence: 'Momentum is still stronger than its recent average, but the gap is closing.',
  },
  weakening: {
    label: 'Momentum weak',
    tone: 'loss',
    sentence: 'Momentum is weaker than its recent average, and the gap is widening.',
  },
  recovering: {
    label: 'Recovering',
    tone: 'accent',
    sentence: 'Momentum is still weaker than its recent average, but the gap is closing.',
  },
  steady: {
    label: 'Steady',
    tone: 'neutral',
    sentence: 'Momentum is in line with its recent average.',
  },
} satisfies Record<string, Reading>;

export function getRsiReading(rsi: number): Reading {
  if (rsi < OVERSOLD_RSI) return RSI_READINGS.oversold;
  return rsi > OVERBOUGHT_RSI ? RSI_READINGS.overbought : RSI_READINGS.neutral;
}

/** Reads the last two values of the MACD histogram. */
export function getMacdReading(previous: number, latest: number): Reading {
  if (latest > 0) return latest > previous ? MACD_READINGS.building : MACD_READINGS.fading;
  if (latest < 0) return latest < previous ? MACD_READINGS.weakening : MACD_READINGS.recovering;
  return MACD_READINGS.steady;
}
