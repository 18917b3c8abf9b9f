import type { ReactElement } from 'react';

import { DataTime } from '@/components/DataTime';
import { describeQuoteTime, getQuoteWarning } from '@/lib/describeQuote';
import type { Quote } from '@/services/api/market';

type QuoteTimeProps = {
  quote: Quote;
  /** The last refresh failed, so the cached `quote` is stale whatever it says. */
  hasRefreshFailed: boolean;
};

export function QuoteTime({ quote, hasRefreshFailed }: QuoteTimeProps): ReactElement {
  const labelledQuote = { ...quote, stale: quote.stale || hasRefreshFailed };
  return (
    <DataTime text={describeQuoteTime(labelledQuote)} warning={getQuoteWarning(labelledQuote)} />
  );
}
