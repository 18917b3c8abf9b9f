import type { Quote } from '@/services/api/market';

import { formatEasternDateTime, formatEasternTime } from './formatDate';

/** Says when the price was set: "At close · Dec 31, 4:00 PM ET" or "As of 10:12 AM ET". */
export function describeQuoteTime({ asOf, isClose, stale, marketState }: Quote): string {
  if (isClose) return `At close · ${formatEasternDateTime(asOf)}`;
  const isLive = marketState === 'open' && !stale;
  return `As of ${isLive ? formatEasternTime(asOf) : formatEasternDateTime(asOf)}`;
}

/** Returns the label of the warning badge that belongs beside the price, if any. */
export function getQuoteWarning({ tradingStatus, stale }: Quote): string | null {
  if (tradingStatus === 'halted') return 'Halted';
  if (tradingStatus === 'delisted') return 'Delisted';
  return stale ? 'Stale' : null;
}
