import { combineSeries, computeEma, type IndicatorSeries } from './movingAverages';

const FAST_PERIOD = 12;
const SLOW_PERIOD = 26;
const SIGNAL_PERIOD = 9;

export type MacdSeries = {
  macd: IndicatorSeries;
  signal: IndicatorSeries;
  histogram: IndicatorSeries;
};

/** Computes MACD(12, 26, 9). */
export function computeMacd(closes: readonly number[]): MacdSeries {
  // As in TA-Lib, the fast average skips the first closes so that both start at the same index.
  const fastInput = closes.map((close, index) =>
    index < SLOW_PERIOD - FAST_PERIOD ? null : close,
  );
  const macd = subtractSeries(computeEma(fastInput, FAST_PERIOD), computeEma(closes, SLOW_PERIOD));
  const signal = computeEma(macd, SIGNAL_PERIOD);
  return { macd, signal, histogram: subtractSeries(macd, signal) };
}

function subtractSeries(minuends: IndicatorSeries, subtrahends: IndicatorSeries): IndicatorSeries {
  return combineSeries(minuends, subtrahends, (minuend, subtrahend) => minuend - subtrahend);
}
