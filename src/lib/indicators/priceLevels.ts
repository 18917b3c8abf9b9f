const PIVOT_SIDE_BAR_COUNT = 2;
const LEVELS_PER_SIDE = 2;

/** Each list holds up to two prices, nearest first. */
export type PriceLevels = { support: number[]; resistance: number[] };

/** Finds the nearest 5-bar pivot lows at or below the last close, and the highs at or above. */
export function findPriceLevels(
  candles: readonly { h: number; l: number; c: number }[],
): PriceLevels {
  const price = candles.at(-1)?.c;
  if (price === undefined) return { support: [], resistance: [] };

  const lows = candles.map((candle) => candle.l);
  // Negation turns pivot highs into pivot lows.
  const negatedHighs = candles.map((candle) => -candle.h);
  return {
    support: findNearestPivotLows(lows, price),
    resistance: findNearestPivotLows(negatedHighs, -price).map((level) => -level),
  };
}

function findNearestPivotLows(lows: number[], price: number): number[] {
  const pivots = lows.filter((low, index) => low <= price && isPivotLow(low, index, lows));
  return [...new Set(pivots)].sort((first, second) => second - first).slice(0, LEVELS_PER_SIDE);
}

/** Of equal adjacent lows, only the first is a pivot. */
function isPivotLow(low: number, index: number, lows: number[]): boolean {
  for (let offset = 1; offset <= PIVOT_SIDE_BAR_COUNT; offset += 1) {
    const earlierLow = lows[index - offset] ?? -Infinity;
    const laterLow = lows[index + offset] ?? -Infinity;
    if (low >= earlierLow || low > laterLow) return false;
  }
  return true;
}
