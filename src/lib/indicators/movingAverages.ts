/** One value for each input value, in order. It is null during the indicator's warm-up. */
export type IndicatorSeries = (number | null)[];

/** Computes the simple moving average of `values` over `period`. */
export function computeSma(values: readonly number[], period: number): IndicatorSeries {
  let windowSum = 0;
  return values.map((value, index) => {
    windowSum += value;
    if (index >= period) windowSum -= values[index - period] ?? 0;
    return index + 1 >= period ? windowSum / period : null;
  });
}

/**
 * Computes an exponential moving average, seeded with the mean of the first `period` non-null
 * values. `weight` is the share of each new value; Wilder's smoothing uses 1 / `period`.
 */
export function computeEma(
  values: Readonly<IndicatorSeries>,
  period: number,
  weight = 2 / (period + 1),
): IndicatorSeries {
  let valueCount = 0;
  let average = 0;
  return values.map((value) => {
    if (value === null) return null;
    valueCount += 1;
    average += (value - average) * (valueCount <= period ? 1 / valueCount : weight);
    return valueCount >= period ? average : null;
  });
}

/** Applies `combine` at each index where both series have a value. */
export function combineSeries(
  firstSeries: IndicatorSeries,
  secondSeries: IndicatorSeries,
  combine: (first: number, second: number) => number,
): IndicatorSeries {
  return firstSeries.map((first, index) => {
    const second = secondSeries[index] ?? null;
    return first === null || second === null ? null : combine(first, second);
  });
}
