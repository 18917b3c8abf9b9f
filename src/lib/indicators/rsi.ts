import { combineSeries, computeEma, type IndicatorSeries } from './movingAverages';

const PERIOD = 14;
const NEUTRAL_RSI = 50;

/** Computes RSI(14) with Wilder's smoothing. A constant price gives 50, where TA-Lib gives 0. */
export function computeRsi(closes: readonly number[]): IndicatorSeries {
  const changes = closes.map((close, index) => {
    const previousClose = closes[index - 1];
    return previousClose === undefined ? null : close - previousClose;
  });
  const gains = changes.map((change) => (change === null ? null : Math.max(change, 0)));
  const losses = changes.map((change) => (change === null ? null : Math.max(-change, 0)));

  return combineSeries(
    computeEma(gains, PERIOD, 1 / PERIOD),
    computeEma(losses, PERIOD, 1 / PERIOD),
    (gain, loss) => (gain + loss === 0 ? NEUTRAL_RSI : (100 * gain) / (gain + loss)),
  );
}
