import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const MINUTES_PER_HALF_YEAR = 26 * MINUTES_PER_WEEK;

function createEasternFormatter(options: Intl.DateTimeFormatOptions): (instant: string) => string {
  const formatter = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'America/New_York' });
  // Recent ICU versions put U+202F before AM and PM, older ones a space.
  return (instant) => formatter.format(parseISO(instant)).replace('\u202f', ' ');
}

/** Formats an ISO instant as its date in New York: "Dec 31". */
export const formatEasternDate = createEasternFormatter({ month: 'short', day: 'numeric' });

/** Formats an ISO instant as its date and year in New York: "Feb 3, 2022". */
export const formatEasternFullDate = createEasternFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Formats an ISO instant as its weekday in New York: "Mon". */
export const formatEasternWeekday = createEasternFormatter({ weekday: 'short' });

/** Formats an ISO instant as its time in New York, without the zone: "4:00 PM". */
export const formatEasternClockTime = createEasternFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats an ISO instant as "4:00 PM ET". */
export function formatEasternTime(instant: string): string {
  return `${formatEasternClockTime(instant)} ET`;
}

/** Formats an ISO instant as "Dec 31, 4:00 PM ET". */
export function formatEasternDateTime(instant: string): string {
  return `${formatEasternDate(instant)}, ${formatEasternTime(instant)}`;
}

/**
 * Formats a YYYY-MM-DD `date` with a date-fns `pattern`. The date is parsed and formatted in the
 * same zone, so the result does not depend on the device's zone.
 */
export function formatTradingDate(date: string, pattern = 'MMM d'): string {
  return format(parseISO(date), pattern);
}

/** Formats the time since an ISO instant as "2h ago", or as its date after a week. */
export function formatAge(instant: string, now = Date.now()): string {
  const date = parseISO(instant);
  const minutes = Math.floor((now - date.getTime()) / MILLISECONDS_PER_MINUTE);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes}m ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h ago`;
  if (minutes < MINUTES_PER_WEEK) return `${Math.floor(minutes / MINUTES_PER_DAY)}d ago`;
  return minutes < MINUTES_PER_HALF_YEAR ? formatEasternDate(instant) : format(date, 'MMM yyyy');
}
