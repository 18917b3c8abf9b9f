import { computeMacd, computeRsi, computeSma, findPriceLevels } from '@/lib/indicators';
import { buildDailyCandles, indicatorFixture } from '@tests/support/market';

const { reference, rsiLimits, levels } = indicatorFixture;

test('RSI agrees with TA-Lib', () => {
  expect(computeRsi(reference.closes).at(-1)).toBeCloseTo(reference.rsi, 4);
});

test('MACD and its signal line agree with TA-Lib', () => {
  const { macd, signal } = computeMacd(reference.closes);

  expect(macd.at(-1)).toBeCloseTo(reference.macd, 4);
  expect(signal.at(-1)).toBeCloseTo(reference.signal, 4);
});

test.each(reference.movingAverages)('MA$period agrees with TA-Lib', ({ period, value }) => {
  expect(computeSma(reference.closes, period).at(-1)).toBeCloseTo(value, 4);
});

test.each([
  ['RSI', 14, computeRsi(reference.closes)],
  ['the MACD signal', 33, computeMacd(reference.closes).signal],
  ['MA50', 49, computeSma(reference.closes, 50)],
])('%s starts at index %p, as in TA-Lib', (_name, expectedIndex, values) => {
  expect(values.findIndex((value) => value !== null)).toBe(expectedIndex);
});

test.each(rsiLimits)('RSI is $rsi: $name', ({ closes, rsi }) => {
  expect(computeRsi(closes).at(-1)).toBe(rsi);
});

test.each(levels)('levels: $name', ({ closes, support, resistance }) => {
  expect(findPriceLevels(buildDailyCandles(closes))).toEqual({ support, resistance });
});

test('levels come from lows and highs, not from closes', () => {
  const candles = [0, 0, 3, 0, 0].map((spread) => ({ c: 20, h: 20 + spread, l: 20 - spread }));

  expect(findPriceLevels(candles)).toEqual({ support: [17], resistance: [23] });
});
