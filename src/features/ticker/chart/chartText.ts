import { differenceInCalendarDays, parseISO } from 'date-fns';

import { formatEasternClockTime, formatEasternDateTime, formatTradingDate } from '@/lib/formatDate';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Candle } from '@/services/api/market';

import { getRangeChangePercent, getTradingDate, type ChartData } from './chartData';
import { RANGE_NAMES } from './chartRanges';

const FULL_DATE_PATTERN = 'MMM d, yyyy';
const MAX_DAY_COUNT_FOR_DAY_LABELS = 200;

/** Formats the period of one candle for the crosshair. */
export function formatCandleTime({ t }: Candle, interval: ChartData['interval']): string {
  if (interval === '1d') return formatTradingDate(t, FULL_DATE_PATTERN);
  if (interval === '1wk') return `Week of ${formatTradingDate(t, FULL_DATE_PATTERN)}`;
  return formatEasternDateTime(t);
}

/** Labels the first, middle and last of `candles` with times, days or months, by their span. */
export function getTimeAxisLabels(candles: Candle[]): string[] {
  const lastIndex = candles.length - 1;
  const indexes = new Set([0, Math.floor(lastIndex / 2), lastIndex]);
  const labelledCandles = candles.filter((_, index) => indexes.has(index));
  const times = labelledCandles.map((candle) => parseISO(getTradingDate(candle)).getTime());
  const dayCount = differenceInCalendarDays(Math.max(...times), Math.min(...times));

  return labelledCandles.map((candle) => {
    const date = getTradingDate(candle);
    if (dayCount === 0 && date !== candle.t) return formatEasternClockTime(candle.t);
    return formatTradingDate(date, dayCount > MAX_DAY_COUNT_FOR_DAY_LABELS ? 'MMM yyyy' : 'MMM d');
  });
}

/** Names the period that the chart covers: "in 1 year", or "since …" for a shorter history. */
export function describePeriod({ candles, coversWholeRange, range }: ChartData): string {
  const [firstDate = ''] = candles.slice(0, 1).map(getTradingDate);
  if (range === '1D') return `on ${formatTradingDate(firstDate)}`;
  if (coversWholeRange) return `in ${RANGE_NAMES[range]}`;
  return `since ${formatTradingDate(firstDate, FULL_DATE_PATTERN)}`;
}

/** Describes the chart to screen readers in one sentence. */
export function describeChart(symbol: string, data: ChartData): string {
  const change = formatSignedPercent(getRangeChangePercent(data, data.endPrice));
  const prices = `from ${formatPrice(data.startPrice)} to ${formatPrice(data.endPrice)}`;
  return `${symbol} price chart: ${change} ${describePeriod(data)}, ${prices}.`;
}
