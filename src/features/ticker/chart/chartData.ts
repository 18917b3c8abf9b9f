import {
  computeSma,
  findPriceLevels,
  type IndicatorSeries,
  type PriceLevels,
} from '@/lib/indicators';
import type { Candle, CandleSeries } from '@/services/api/market';
import type { ColorName } from '@/theme';

export const MOVING_AVERAGES = [
  { name: 'ma20', label: 'MA20', period: 20, color: 'chartBlue' },
  { name: 'ma50', label: 'MA50', period: 50, color: 'warning' },
  { name: 'ma200', label: 'MA200', period: 200, color: 'chartPink' },
] as const;

type MovingAverageName = (typeof MOVING_AVERAGES)[number]['name'];

export type ChartPreferences = Record<MovingAverageName | 'levels' | 'candlesticks', boolean>;

/** What a price chart shows, in prices and not yet in coordinates. */
export type ChartData = Pick<CandleSeries, 'range' | 'interval'> & {
  /** The visible candles, without the warm-up. There is at least one. */
  candles: Candle[];
  /** The last close before the range, or the first open if the history starts inside the range. */
  startPrice: number;
  endPrice: number;
  coversWholeRange: boolean;
  showsCandlesticks: boolean;
  movingAverages: { label: string; color: ColorName; values: IndicatorSeries }[];
  levels: PriceLevels | null;
};

/** Returns null if `series` has no visible candle. Moving averages come from `dailyCandles`. */
export function buildChartData(
  series: CandleSeries,
  dailyCandles: Candle[],
  preferences: ChartPreferences,
): ChartData | null {
  const candles = series.items.slice(series.warmupCount);
  const firstCandle = candles[0];
  const lastCandle = candles.at(-1);
  if (!firstCandle || !lastCandle) return null;

  const dailyCloses = dailyCandles.map((candle) => candle.c);
  const dailyIndexes = findDailyIndexes(candles, dailyCandles);
  const enabledAverages = MOVING_AVERAGES.filter(({ name }) => preferences[name]);
  // A day's change starts at the previous daily close, which an intraday candle can miss.
  const firstDate = getTradingDate(firstCandle);
  const previousCandle =
    dailyCandles.findLast(({ t }) => t < firstDate) ?? series.items[series.warmupCount - 1];

  return {
    range: series.range,
    interval: series.interval,
    candles,
    startPrice: previousCandle?.c ?? firstCandle.o,
    endPrice: lastCandle.c,
    coversWholeRange: previousCandle !== undefined,
    showsCandlesticks: preferences.candlesticks,
    movingAverages: enabledAverages.map(({ label, color, period }) => {
      const dailyValues = computeSma(dailyCloses, period);
      return { label, color, values: dailyIndexes.map((index) => dailyValues[index] ?? null) };
    }),
    levels: preferences.levels ? findPriceLevels(candles) : null,
  };
}

/** Returns the change from the start of the range to `price`, in percent units. */
export function getRangeChangePercent({ startPrice }: ChartData, price: number): number {
  return (price / startPrice - 1) * 100;
}

/** For each of `candles`, finds the index of the last daily candle in its day or week, or -1. */
function findDailyIndexes(candles: Candle[], dailyCandles: Candle[]): number[] {
  let dailyIndex = -1;
  return candles.map((candle, index) => {
    const date = getTradingDate(candle);
    const nextCandle = candles[index + 1];
    const nextDate = nextCandle && getTradingDate(nextCandle);
    const isCovered = (dailyCandle?: Candle): boolean =>
      dailyCandle !== undefined && (!nextDate || dailyCandle.t <= date || dailyCandle.t < nextDate);

    while (isCovered(dailyCandles[dailyIndex + 1])) dailyIndex += 1;
    return dailyIndex;
  });
}

/** Regular hours never cross midnight UTC, so an intraday `t` also starts with its trading date. */
export function getTradingDate(candle: Candle): string {
  return candle.t.slice(0, 'YYYY-MM-DD'.length);
}
