import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

/** The API's format of a wall-clock time in New York. */
const TIME_FORMAT = 'HH:mm';

/** A date on which no time zone changes its offset, so that every wall-clock time exists. */
const REFERENCE_DATE = new Date(2025, 0, 15);

export const SUGGESTED_SUMMARY_TIMES = [
  { time: '08:30', title: 'Before the open' },
  { time: '12:00', title: 'Midday' },
  { time: '16:30', title: 'After the close' },
];

/** Returns a Date whose local hours and minutes are those of `time`. */
export function parseSummaryTime(time: string): Date {
  return parse(time, TIME_FORMAT, REFERENCE_DATE);
}

export function serializeSummaryTime(date: Date): string {
  return format(date, TIME_FORMAT);
}

/** Formats "08:30" as "8:30 AM ET". */
export function formatSummaryTime(time: string): string {
  return `${format(parseSummaryTime(time), 'h:mm a')} ET`;
}
