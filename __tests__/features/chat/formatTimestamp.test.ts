import { formatTimestamp } from '@/features/chat/formatTimestamp';

const NOW = Date.parse('2027-01-12T16:00:00Z');

test.each([
  ['2026-12-28T15:12:00Z', 'Dec 28, 10:12 AM ET'],
  ['2022-02-04T01:00:00Z', 'Feb 3, 2022'],
])('%s is "%s"', (instant, expectedText) => {
  expect(formatTimestamp(instant, NOW)).toBe(expectedText.replaceAll(' ', '\u00a0'));
});
