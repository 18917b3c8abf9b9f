import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OfflineBar } from '@/components/OfflineBar';
import {
  BottomBar,
  Button,
  Disclaimer,
  EmptyState,
  Screen,
  ScreenHeader,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { ExplanationSheet } from '@/features/chat/ExplanationSheet';
import { marketKeys, useQuote } from '@/hooks/queries/market';
import { newsKeys } from '@/hooks/queries/news';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RootStackScreenProps } from '@/navigation/types';
import type { ExplanationTerm } from '@/services/api/assistant';
import type { ChartRange } from '@/services/api/market';

import { ChartSection } from './chart/ChartSection';
import { FundamentalsSection } from './fundamentals/FundamentalsSection';
import { IndicatorsSection } from './indicators/IndicatorsSection';
import { NewsSection } from './news/NewsSection';
import { QuoteHeader } from './QuoteHeader';
import { TickerHeader } from './TickerHeader';

/** The scroll offset at which the large price has left the screen. */
const PRICE_SCROLL_OFFSET = 48;

export function TickerDetailScreen({ route }: RootStackScreenProps<'TickerDetail'>): ReactElement {
  // The key discards the previous symbol's chart when the route's params change.
  return <TickerDetail key={route.params.symbol} symbol={route.params.symbol} />;
}

function TickerDetail({ symbol }: { symbol: string }): ReactElement {
  const navigation = useNavigation();
  const quote = useQuote(symbol);
  const refreshControl = usePullToRefresh([marketKeys.all, newsKeys.list(symbol)]);
  const [range, setRange] = useState<ChartRange>('1Y');
  const [explainedTerm, setExplainedTerm] = useState<ExplanationTerm | null>(null);
  const [isPriceHidden, setIsPriceHidden] = useState(false);

  if (quote.isUnknownSymbol) return <UnknownSymbol symbol={symbol} />;
  return (
    <Screen edges={TOP_EDGES}>
      <TickerHeader symbol={symbol} quote={quote.data} showsPrice={isPriceHidden} />
      <OfflineBar updatedAt={quote.dataUpdatedAt} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPriceHidden(nativeEvent.contentOffset.y > PRICE_SCROLL_OFFSET)
        }
      >
        <Stack paddingX="lg" paddingY="xs" gap="xs">
          <QuoteHeader query={quote} />
          <ChartSection symbol={symbol} range={range} onRangeChange={setRange} />
        </Stack>
        <Stack paddingX="lg" paddingY="sm" gap="xl">
          <IndicatorsSection symbol={symbol} range={range} onExplain={setExplainedTerm} />
          <FundamentalsSection symbol={symbol} onExplain={setExplainedTerm} />
          <NewsSection symbol={symbol} onExplain={setExplainedTerm} />
          <Disclaimer align="center" />
        </Stack>
      </ScrollView>
      <BottomBar>
        <Button
          icon="sparkles"
          label="Ask about this"
          onPress={() => navigation.navigate('Thread', { symbol })}
        />
      </BottomBar>
      <ExplanationSheet
        symbol={symbol}
        term={explainedTerm}
        onClose={() => setExplainedTerm(null)}
      />
    </Screen>
  );
}

function UnknownSymbol({ symbol }: { symbol: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={symbol} onBack={() => navigation.goBack()} />
      <EmptyState
        icon="search"
        title="No U.S. stock found"
        message={`${symbol} may have changed its ticker or left the market.`}
        action={{ label: 'Search stocks', onPress: () => navigation.navigate('Search') }}
      />
    </Screen>
  );
}
