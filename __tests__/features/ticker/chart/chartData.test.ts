import { buildChartData } from '@/features/ticker/chart/chartData';
import type { Candle, CandleSeries } from '@/services/api/market';
import { buildCandle, buildDailyCandles } from '@tests/support/market';

const MA20_ONLY = { ma20: true, ma50: false, ma200: false, levels: false, candlesticks: false };
/** The closes 1 to 40, ending on Monday 2027-01-11. MA20 is always 9.5 below the close. */
const DAILY_CANDLES = buildDailyCandles(Array.from({ length: 40 }, (_, index) => index + 1));

function buildData(interval: CandleSeries['interval'], items: Candle[], warmupCount = 0) {
  return buildChartData({ range: '1M', interval, items, warmupCount }, DAILY_CANDLES, MA20_ONLY);
}

test('warm-up candles feed the moving average but are not shown', () => {
  const data = buildData('1d', DAILY_CANDLES, 38);

  expect(data?.candles.map(({ c }) => c)).toEqual([39, 40]);
  expect(data?.movingAverages[0]?.values).toEqual([29.5, 30.5]);
});

test('a weekly candle gets the daily average of its last day', () => {
  const weeks = [buildCandle('2027-01-04', 39), buildCandle('2027-01-11', 40)];

  expect(buildData('1wk', weeks)?.movingAverages[0]?.values).toEqual([29.5, 30.5]);
});

test('an intraday candle gets the daily average of its day', () => {
  const times = ['2027-01-08T20:50:00Z', '2027-01-08T20:55:00Z', '2027-01-11T14:30:00Z'];
  const candles = times.map((time) => buildCandle(time, 39));

  expect(buildData('5m', candles)?.movingAverages[0]?.values).toEqual([29.5, 29.5, 30.5]);
});

test('a day starts at the previous daily close, not at the last intraday price', () => {
  const candles = [
    buildCandle('2027-01-08T19:00:00Z', 37),
    buildCandle('2027-01-11T14:30:00Z', 41),
  ];

  expect(buildData('1m', candles, 1)?.startPrice).toBe(39);
});

test('a history that begins inside the range starts at its first open', () => {
  expect(buildData('1d', DAILY_CANDLES)).toMatchObject({ startPrice: 1, coversWholeRange: false });
});

test('a range without candles has no data', () => {
  expect(buildData('1m', [])).toBeNull();
});
