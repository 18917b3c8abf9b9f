import { differenceInMonths } from 'date-fns/differenceInMonths';

import { formatEasternDateTime, formatEasternFullDate } from '@/lib/formatDate';

const RECENT_MONTH_COUNT = 6;
const NO_BREAK_SPACE = '\u00a0';

/** Formats a recent ISO instant as "Dec 28, 10:12 AM ET", and an older one as "Feb 3, 2022". */
export function formatTimestamp(instant: string, now = Date.now()): string {
  const text =
    differenceInMonths(now, instant) < RECENT_MONTH_COUNT
      ? formatEasternDateTime(instant)
      : formatEasternFullDate(instant);
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
