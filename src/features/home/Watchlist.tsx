import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import type { RefreshControlProps, ViewStyle } from 'react-native';

import { QuoteTime } from '@/components/QuoteTime';
import {
  AppText,
  Disclaimer,
  ListCardItem,
  Row,
  SectionHeader,
  Stack,
  TextLink,
} from '@/components/ui';
import { DailySummaryCard } from '@/features/summary/DailySummaryCard';
import { useNewestQuote } from '@/hooks/queries/market';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import type { WatchedStock } from '@/services/api/watchlist';
import { sizes, spacing } from '@/theme';

import { SwipeToRemove } from './SwipeToRemove';
import { WatchlistRow } from './WatchlistRow';

const CONTENT_STYLE: ViewStyle = { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm };

type WatchlistProps = {
  stocks: WatchedStock[];
  hasRefreshFailed: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onEdit: () => void;
};

export function Watchlist({
  stocks,
  hasRefreshFailed,
  refreshControl,
  onEdit,
}: WatchlistProps): ReactElement {
  const { removeStock } = useWatchlistActions();
  const newestQuote = useNewestQuote(stocks.map(getSymbol));
  const staleDate = newestQuote?.stale ? newestQuote.tradingDate : null;

  const renderRow = useCallback(
    ({ item: stock, index }: ListRenderItemInfo<WatchedStock>) => (
      <ListCardItem isFirst={index === 0} isLast={index === stocks.length - 1}>
        {/* The key keeps a recycled cell from inheriting the swipe offset of a removed row. */}
        <SwipeToRemove key={stock.symbol} onRemove={() => removeStock(stock.symbol)}>
          <WatchlistRow stock={stock} staleDate={staleDate} />
        </SwipeToRemove>
      </ListCardItem>
    ),
    [removeStock, staleDate, stocks.length],
  );

  return (
    <FlashList
      data={stocks}
      keyExtractor={getSymbol}
      renderItem={renderRow}
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <DailySummaryCard />
          <Row paddingY="sm" gap="sm">
            <Stack flex gap="xs">
              <SectionHeader title="Your stocks" />
              {newestQuote && (
                <QuoteTime
                  quote={{ ...newestQuote, tradingStatus: 'active' }}
                  hasRefreshFailed={hasRefreshFailed}
                />
              )}
            </Stack>
            <TextLink label="Edit" accessibilityLabel="Edit watchlist" onPress={onEdit} />
          </Row>
        </>
      }
      ListFooterComponent={Footer}
    />
  );
}

function getSymbol({ symbol }: WatchedStock): string {
  return symbol;
}

function Footer(): ReactElement {
  return (
    <Stack gap="xs" paddingY="lg">
      <AppText variant="footnote" color="secondaryText" align="center">
        Lines show 30 trading days. Percentages show the day’s change.
      </AppText>
      <Disclaimer align="center" />
    </Stack>
  );
}
