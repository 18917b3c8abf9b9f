import { differenceInMonths } from 'date-fns/differenceInMonths';

import { formatEasternDateTime } from '@/lib/formatDate';

const RECENT_MONTH_COUNT = 6;
const NO_BREAK_SPACE = '\u00a0';

const dateWithYearFormatter = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  timeZone: 'America/New_York',
});

/** Formats a recent ISO instant as "Dec 28, 10:12 AM ET", and an older one as "Feb 3, 2022". */
export function formatTimestamp(instant: string, now = Date.now()): string {
  const text =
    differenceInMonths(now, instant) < RECENT_MONTH_COUNT
      ? formatEasternDateTime(instant)
      : dateWithYearFormatter.format(new Date(instant));
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
