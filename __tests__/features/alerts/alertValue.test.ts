import { parseAlertValue } from '@/features/alerts/alertValue';

test.each([
  ['200', 200],
  ['0,50', 0.5],
  ['0,500', 0.5],
  ['.5', 0.5],
  ['$1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1,250', 1250],
  [' 12, ', 12],
])('reads the price "%s" as %d', (text, expectedValue) => {
  expect(parseAlertValue('priceAbove', text)).toEqual({ value: expectedValue });
});

test.each([
  ['priceAbove', '337.329', 337.33],
  ['priceBelow', '0.04494', 0.0449],
  ['dayMovePct', '2.504%', 2.5],
  ['dayMovePct', '100', 100],
] as const)('rounds a %s value of "%s" to %d', (type, text, expectedValue) => {
  expect(parseAlertValue(type, text)).toEqual({ value: expectedValue });
});

test.each([
  ['', 'Enter a price, like $12.50.'],
  ['1,2,3', 'Enter a price, like $12.50.'],
  ['1e3', 'Enter a price, like $12.50.'],
  ['5%', 'Enter a price, like $12.50.'],
  ['0', 'Enter a price of at least $0.0001.'],
  ['-1', 'Enter a price of at least $0.0001.'],
  ['10000001', 'Enter a price of at most $10,000,000.00.'],
])('rejects the price "%s"', (text, expectedError) => {
  expect(parseAlertValue('priceAbove', text)).toEqual({ error: expectedError });
});
