import { useState, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import {
  Banner,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { SummarySkeleton } from '@/features/summary/SummarySkeleton';
import { marketKeys, useMarketStatus, useQuotePolling } from '@/hooks/queries/market';
import { summaryKeys } from '@/hooks/queries/summary';
import { useWatchlist, watchlistKeys } from '@/hooks/queries/watchlist';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { TabScreenProps } from '@/navigation/types';
import type { WatchedStock } from '@/services/api/watchlist';

import { EmptyWatchlist } from './EmptyWatchlist';
import { MarketStatusLine } from './MarketStatusLine';
import { Watchlist } from './Watchlist';
import { WatchlistEditor } from './WatchlistEditor';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const watchlist = useWatchlist();
  const polling = useQuotePolling(watchlist.data?.map(({ symbol }) => symbol));
  const marketStatus = useMarketStatus();
  const isOnline = useIsOnline();

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader
        title="Watchlist"
        subtitle={<MarketStatusLine status={polling.isError ? undefined : marketStatus.data} />}
        actions={
          <>
            <IconButton
              icon="search"
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <OfflineBar updatedAt={marketStatus.dataUpdatedAt} />
      {isOnline && polling.isError && (
        <Banner
          fullWidth
          icon="alert-circle-outline"
          message="Couldn’t refresh prices"
          action={{ label: 'Retry', onPress: () => void polling.refetch() }}
        />
      )}
      <QueryContent
        query={watchlist}
        skeleton={<HomeSkeleton />}
        errorTitle="Couldn’t load your watchlist"
      >
        {(stocks) => <HomeContent stocks={stocks} hasRefreshFailed={polling.isError} />}
      </QueryContent>
    </Screen>
  );
}

type HomeContentProps = { stocks: WatchedStock[]; hasRefreshFailed: boolean };

function HomeContent({ stocks, hasRefreshFailed }: HomeContentProps): ReactElement {
  const refreshControl = usePullToRefresh([watchlistKeys.all, marketKeys.all, summaryKeys.all]);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && stocks.length === 0) setIsEditing(false);

  if (stocks.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <EmptyWatchlist />
      </ScreenScrollView>
    );
  }
  if (isEditing) return <WatchlistEditor stocks={stocks} onDone={() => setIsEditing(false)} />;
  return (
    <Watchlist
      stocks={stocks}
      hasRefreshFailed={hasRefreshFailed}
      refreshControl={refreshControl}
      onEdit={() => setIsEditing(true)}
    />
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <ScreenScrollView scrollEnabled={false}>
      <SummarySkeleton />
      <Stack gap="xs">
        <SectionHeader title="Your stocks" />
        <Skeleton width={180} height={18} />
      </Stack>
      <ListSkeleton label="Loading watchlist" />
    </ScreenScrollView>
  );
}
