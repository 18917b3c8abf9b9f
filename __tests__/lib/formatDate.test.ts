import { execFileSync } from 'node:child_process';

import { formatAge, formatEasternDateTime } from '@/lib/formatDate';

// A process reads TZ once, so each zone needs its own process.
test.each(['America/Los_Angeles', 'America/New_York', 'Asia/Tokyo'])(
  'the candle of 2027-01-11 is labelled Jan 11 on a device in %s',
  (timeZone) => {
    const expression = "require('./src/lib/formatDate').formatTradingDate('2027-01-11')";

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', expression], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('Jan 11');
  },
);

test.each([
  ['2026-12-31T21:00:00Z', 'Dec 31, 4:00 PM ET'],
  ['2027-07-01T20:00:00Z', 'Jul 1, 4:00 PM ET'],
  ['2027-01-01T00:30:00Z', 'Dec 31, 7:30 PM ET'],
])('formatEasternDateTime(%p) is %p', (instant, expected) => {
  expect(formatEasternDateTime(instant)).toBe(expected);
});

test.each([
  ['2027-01-11T15:00:30Z', 'Just now'],
  ['2027-01-11T14:59:30Z', 'Just now'],
  ['2027-01-11T14:01:00Z', '59m ago'],
  ['2027-01-11T12:30:00Z', '2h ago'],
  ['2027-01-08T15:00:00Z', '3d ago'],
  ['2026-12-31T15:00:00Z', 'Dec 31'],
  ['2026-01-15T15:00:00Z', 'Jan 2026'],
])('at 15:00Z on 2027-01-11, the age of %p is %p', (instant, expected) => {
  expect(formatAge(instant, Date.parse('2027-01-11T15:00:00Z'))).toBe(expected);
});
