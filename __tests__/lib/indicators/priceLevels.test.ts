import { findPriceLevels } from '@/lib/indicators';
import { buildDailyCandles } from '@tests/support/market';

function findLevels(closes: number[]) {
  return findPriceLevels(buildDailyCandles(closes));
}

test('support is the two nearest pivot lows below the price, nearest first', () => {
  expect(findLevels([20, 19, 10, 19, 20, 14, 19, 20, 12, 19, 20]).support).toEqual([14, 12]);
});

test('resistance is the two nearest pivot highs above the price, nearest first', () => {
  expect(findLevels([10, 11, 30, 11, 10, 22, 11, 10, 25, 11, 10]).resistance).toEqual([22, 25]);
});

test('a pivot at the price is support', () => {
  expect(findLevels([20, 19, 15, 19, 20, 17, 15]).support).toEqual([15]);
});

test('a price below every pivot low has no support', () => {
  expect(findLevels([20, 19, 15, 19, 20, 12, 9]).support).toEqual([]);
});

test('a low needs two later bars to be a pivot', () => {
  expect(findLevels([20, 19, 15, 19]).support).toEqual([]);
});

test('a repeated pivot price is one level', () => {
  expect(findLevels([20, 19, 15, 19, 20, 15, 19, 20]).support).toEqual([15]);
});
