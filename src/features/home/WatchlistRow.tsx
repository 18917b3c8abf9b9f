import { memo, type ReactElement } from 'react';

import { Sparkline } from '@/components/charts';
import { PriceColumn } from '@/components/PriceColumn';
import { StockName } from '@/components/StockName';
import { AppText, Badge, PressableRow, Skeleton, Stack } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { getQuoteWarning } from '@/lib/describeQuote';
import { formatEasternDate } from '@/lib/formatDate';
import { MISSING_VALUE } from '@/lib/formatNumber';
import type { WatchedStock } from '@/services/api/watchlist';
import { breakpoints } from '@/theme';

const PRICE_COLUMN_WIDTH = 84;
const SPARKLINE_HEIGHT = 34;

type WatchlistRowProps = {
  stock: WatchedStock;
  /** The trading date that the list already labels as stale, so that its rows need no badge. */
  staleDate: string | null;
  hasRefreshFailed: boolean;
  onPress: (symbol: string) => void;
};

/** Subscribes to its own quote, so that a poll renders only the rows whose quote changed. */
export const WatchlistRow = memo(function WatchlistRow({
  stock,
  staleDate,
  hasRefreshFailed,
  onPress,
}: WatchlistRowProps): ReactElement {
  const sparklineWidth = useSparklineWidth();
  const quote = useCachedQuote(stock.symbol);
  const warning =
    quote && getQuoteWarning({ ...quote, stale: quote.stale && quote.tradingDate !== staleDate });

  return (
    <PressableRow testID="watchlist-row" onPress={() => onPress(stock.symbol)}>
      <StockName {...stock} />
      {warning ? (
        <Stack align="center">
          <Badge label={warning} tone="warning" />
          <AppText variant="footnote" color="secondaryText">
            {formatEasternDate(quote.asOf)}
          </AppText>
        </Stack>
      ) : (
        sparklineWidth > 0 && (
          <Sparkline values={stock.sparkline} width={sparklineWidth} height={SPARKLINE_HEIGHT} />
        )
      )}
      <Stack align="end" style={{ minWidth: PRICE_COLUMN_WIDTH }}>
        {quote ? <PriceColumn {...quote} /> : <MissingPrice isLoading={!hasRefreshFailed} />}
      </Stack>
    </PressableRow>
  );
});

function MissingPrice({ isLoading }: { isLoading: boolean }): ReactElement {
  if (isLoading) return <Skeleton width={64} height={16} />;
  return <AppText color="mutedText">{MISSING_VALUE}</AppText>;
}

/** The sparkline yields its space to the text on narrow screens and at large text sizes. */
function useSparklineWidth(): number {
  const width = useScaledWindowWidth();
  if (width < breakpoints.narrow) return 0;
  return width < breakpoints.compact ? 52 : 72;
}
