import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import type { RefreshControlProps, ViewStyle } from 'react-native';

import { QuoteTime } from '@/components/QuoteTime';
import {
  AppText,
  Button,
  Disclaimer,
  ListCardItem,
  Row,
  SectionHeader,
  Skeleton,
  Stack,
  TextLink,
} from '@/components/ui';
import { PopularStocks } from '@/features/search/PopularStocks';
import { DailySummaryCard } from '@/features/summary/DailySummaryCard';
import { useNewestQuote } from '@/hooks/queries/market';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import type { Quote } from '@/services/api/market';
import type { WatchedStock } from '@/services/api/watchlist';
import { sizes, spacing } from '@/theme';

import { SwipeToRemove } from './SwipeToRemove';
import { WatchlistRow } from './WatchlistRow';

const MAX_SIZE_WITH_SUGGESTIONS = 2;
const CONTENT_STYLE: ViewStyle = { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm };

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
  const navigation = useNavigation();
  const { removeStock } = useWatchlistActions();
  const newestQuote = useNewestQuote(stocks.map(getSymbol));
  const staleDate = newestQuote?.stale ? newestQuote.tradingDate : null;
  const listRef = useRef<FlashListRef<WatchedStock>>(null);
  useScrollToTop(listRef);

  const openStock = useCallback(
    (symbol: string) =>
      navigation.navigate('TickerDetail', { symbol, symbols: stocks.map(getSymbol) }),
    [navigation, stocks],
  );

  const renderRow = useCallback(
    ({ item: stock, index }: ListRenderItemInfo<WatchedStock>) => (
      <ListCardItem isFirst={index === 0} isLast={index === stocks.length - 1}>
        {/* The key keeps a recycled cell from inheriting the swipe offset of a removed row. */}
        <SwipeToRemove key={stock.symbol} onRemove={() => removeStock(stock.symbol)}>
          <WatchlistRow
            stock={stock}
            staleDate={staleDate}
            hasRefreshFailed={hasRefreshFailed}
            onPress={openStock}
          />
        </SwipeToRemove>
      </ListCardItem>
    ),
    [hasRefreshFailed, openStock, removeStock, staleDate, stocks.length],
  );

  return (
    <FlashList
      ref={listRef}
      data={stocks}
      keyExtractor={getSymbol}
      renderItem={renderRow}
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Header newestQuote={newestQuote} hasRefreshFailed={hasRefreshFailed} onEdit={onEdit} />
      }
      ListFooterComponent={<Footer suggestsStocks={stocks.length <= MAX_SIZE_WITH_SUGGESTIONS} />}
    />
  );
}

function getSymbol({ symbol }: WatchedStock): string {
  return symbol;
}

type HeaderProps = Pick<WatchlistProps, 'hasRefreshFailed' | 'onEdit'> & { newestQuote?: Quote };

function Header({ newestQuote, hasRefreshFailed, onEdit }: HeaderProps): ReactElement {
  // A halt or a delisting concerns one stock, so only its row shows it.
  const listQuote: Quote | undefined = newestQuote && { ...newestQuote, tradingStatus: 'active' };
  return (
    <>
      <DailySummaryCard />
      <Row paddingY="md" gap="sm" style={{ marginTop: spacing.sm }}>
        <Stack flex gap="xs">
          <SectionHeader title="Your stocks" />
          {listQuote && <QuoteTime quote={listQuote} hasRefreshFailed={hasRefreshFailed} />}
          {!listQuote && !hasRefreshFailed && <Skeleton width={180} height={18} />}
        </Stack>
        <TextLink alignsEnd label="Edit" accessibilityLabel="Edit watchlist" onPress={onEdit} />
      </Row>
    </>
  );
}

function Footer({ suggestsStocks }: { suggestsStocks: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack gap="sm" paddingY="sm">
      <Button
        variant="plain"
        icon="add"
        label="Add a stock"
        onPress={() => navigation.navigate('Search')}
      />
      <AppText variant="footnote" color="secondaryText" align="center">
        The small charts show the last 30 trading days.
      </AppText>
      {suggestsStocks && (
        <Stack paddingY="md">
          <PopularStocks onOpen={(symbol) => navigation.navigate('TickerDetail', { symbol })} />
        </Stack>
      )}
      <Disclaimer align="center" />
    </Stack>
  );
}
