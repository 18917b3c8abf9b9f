import type { ReactElement } from 'react';

import { AppText, Badge, Row } from '@/components/ui';
import { useMarketStatus } from '@/hooks/queries/market';
import { describeQuoteTime, getQuoteWarning } from '@/lib/describeQuote';
import type { Quote } from '@/services/api/market';
import { spacing } from '@/theme';

type QuoteTimeProps = {
  quote: Quote;
  /** The last refresh failed, so the cached `quote` is stale whatever it says. */
  hasRefreshFailed: boolean;
};

/** The time of a price, with its warning and the server's notice, such as "Simulated prices". */
export function QuoteTime({ quote, hasRefreshFailed }: QuoteTimeProps): ReactElement {
  const dataLabel = useMarketStatus().data?.dataLabel;
  const labelledQuote = { ...quote, stale: quote.stale || hasRefreshFailed };
  const warning = getQuoteWarning(labelledQuote);

  return (
    <Row wrap style={{ flexShrink: 1, columnGap: spacing.sm, rowGap: spacing.xs }}>
      {warning !== null && <Badge label={warning} tone="warning" />}
      <AppText variant="caption" color="secondaryText">
        {describeQuoteTime(labelledQuote)}
      </AppText>
      {dataLabel ? <Badge label={dataLabel} /> : null}
    </Row>
  );
}
