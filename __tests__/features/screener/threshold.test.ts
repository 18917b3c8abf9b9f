import { formatThreshold, parseThreshold } from '@/features/screener/form/threshold';
import type { ScreenFilter } from '@/services/api/screener';

import { RSI_FILTER } from './screenerFixtures';

const MARKET_CAP_FILTER: ScreenFilter = {
  ...RSI_FILTER,
  metric: 'marketCap',
  unit: 'dollars',
  value: 2.5e9,
};

test.each([
  ['35', 35],
  ['-10', -10],
  ['0,5', 0.5],
  ['', null],
  ['low', null],
])('"%s" is parsed as %s', (text, expected) => {
  expect(parseThreshold(RSI_FILTER, text)).toBe(expected);
});

test('a market cap is edited in billions', () => {
  expect(formatThreshold(MARKET_CAP_FILTER)).toBe('2.5');
  expect(parseThreshold(MARKET_CAP_FILTER, '10')).toBe(1e10);
});

test('a threshold beyond the limit of the API is invalid', () => {
  expect(parseThreshold(MARKET_CAP_FILTER, '999999999')).toBeNull();
});
