import type { ReactElement } from 'react';

import { LivePrice } from '@/components/LivePrice';
import { QueryContent } from '@/components/QueryContent';
import { QuoteTime } from '@/components/QuoteTime';
import { AppText, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import type { QuoteResult } from '@/hooks/queries/market';
import { formatEasternTime } from '@/lib/formatDate';
import {
  formatPrice,
  formatPriceChange,
  formatSignedPercent,
  MISSING_VALUE,
} from '@/lib/formatNumber';
import type { Quote } from '@/services/api/market';
import { getChangeColor, spacing } from '@/theme';

export function QuoteHeader({ query }: { query: QuoteResult }): ReactElement {
  return (
    <QueryContent
      query={query}
      skeleton={<QuoteSkeleton />}
      errorTitle="Couldn’t load the price"
      compact
    >
      {(quote) => (
        <Stack gap="xs">
          <Row wrap align="baseline" style={{ columnGap: spacing.sm }}>
            <LivePrice price={quote.price} variant="price" />
            <PriceChange {...quote} />
          </Row>
          <QuoteTime quote={quote} hasRefreshFailed={query.error !== null} />
          {quote.extendedHours && <ExtendedHoursLine {...quote.extendedHours} />}
        </Stack>
      )}
    </QueryContent>
  );
}

function PriceChange({ price, change, changePct }: Quote): ReactElement {
  const text = `${formatPriceChange(change, price)} (${formatSignedPercent(changePct)})`;
  return (
    <AppText weight="semibold" color={getChangeColor(change)} tabular>
      {change === null ? MISSING_VALUE : text}
    </AppText>
  );
}

function ExtendedHoursLine(quote: NonNullable<Quote['extendedHours']>): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText">
      {quote.session === 'pre' ? 'Pre-market' : 'After hours'}{' '}
      <AppText weight="semibold" color="text" tabular>
        {formatPrice(quote.price)}
      </AppText>{' '}
      <AppText weight="semibold" color={getChangeColor(quote.changePct)} tabular>
        {formatSignedPercent(quote.changePct)}
      </AppText>{' '}
      · {formatEasternTime(quote.asOf)}
    </AppText>
  );
}

function QuoteSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading price" gap="sm">
      <Skeleton width={260} height={41} />
      <Skeleton width={180} height={18} />
    </SkeletonGroup>
  );
}
