import { formatCandleTime, getTimeAxisLabels } from '@/features/ticker/chart/chartText';
import { buildCandle } from '@tests/support/market';

test.each([
  [
    ['2027-01-11T14:30:00Z', '2027-01-11T17:45:00Z', '2027-01-11T20:59:00Z'],
    ['9:30 AM', '12:45 PM', '3:59 PM'],
  ],
  [
    ['2027-01-07T14:30:00Z', '2027-01-08T17:45:00Z', '2027-01-11T20:55:00Z'],
    ['Jan 7', 'Jan 8', 'Jan 11'],
  ],
  [
    ['2026-01-12', '2026-07-13', '2027-01-11'],
    ['Jan 2026', 'Jul 2026', 'Jan 2027'],
  ],
  [['2027-01-11'], ['Jan 11']],
])('the time axis of %p reads %p', (times, expected) => {
  expect(getTimeAxisLabels(times.map((time) => buildCandle(time, 100)))).toEqual(expected);
});

test.each([
  ['1m', '2027-01-11T14:31:00Z', 'Jan 11, 9:31 AM ET'],
  ['1d', '2027-01-11', 'Jan 11, 2027'],
  ['1wk', '2027-01-11', 'Week of Jan 11, 2027'],
] as const)('the crosshair names the period of a %s candle', (interval, time, expected) => {
  expect(formatCandleTime(buildCandle(time, 100), interval)).toBe(expected);
});
