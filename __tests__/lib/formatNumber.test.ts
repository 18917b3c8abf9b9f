import {
  formatCompactDollars,
  formatCompactNumber,
  formatCount,
  formatDollars,
  formatNumber,
  formatPercent,
  formatPrice,
  formatPriceChange,
  formatSignedPercent,
} from '@/lib/formatNumber';

test.each([
  [337.32998657, '$337.33'],
  [700000, '$700,000.00'],
  [1, '$1.00'],
  [0.0449, '$0.0449'],
  [0.04, '$0.0400'],
])('formatPrice(%p) is %p', (price, expected) => {
  expect(formatPrice(price)).toBe(expected);
});

test.each([
  [-2.65, 337.33, '−$2.65'],
  [0.35, 337.33, '+$0.35'],
  [0.0049, 0.0449, '+$0.0049'],
  [0, 50, '$0.00'],
])('formatPriceChange(%p, %p) is %p', (change, price, expected) => {
  expect(formatPriceChange(change, price)).toBe(expected);
});

test.each([
  [12.25, '+12.25%'],
  [-0.779, '−0.78%'],
  [1234.5, '+1,234.50%'],
])('formatSignedPercent(%p) is %p', (percent, expected) => {
  expect(formatSignedPercent(percent)).toBe(expected);
});

test.each([0, -0.004, 0.004])('a change of %p rounds to zero and has no sign', (percent) => {
  expect(formatSignedPercent(percent)).toBe('0.00%');
});

test('a negative EPS keeps two decimals, with the sign before the dollar', () => {
  expect(formatDollars(-0.1)).toBe('−$0.10');
});

test.each([
  [0, '0'],
  [950, '950'],
  [1234, '1.23K'],
  [52_340_000, '52.3M'],
  [999_999, '1.00M'],
  [-412_600_000_000, '−413B'],
])('formatCompactNumber(%p) is %p', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test('formatCompactDollars abbreviates a market cap', () => {
  expect(formatCompactDollars(5.0612e12)).toBe('$5.06T');
});

test.each([
  [1, '1 match'],
  [1200, '1,200 matches'],
])('formatCount(%p) is %p', (count, expected) => {
  expect(formatCount(count, 'match', 'matches')).toBe(expected);
});

describe.each([formatPrice, formatPercent, formatNumber, formatCompactDollars])('%p', (format) => {
  test.each([null, undefined, NaN, Infinity])('shows %p as a dash', (value) => {
    expect(format(value)).toBe('—');
  });
});
