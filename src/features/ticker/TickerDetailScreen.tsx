import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OfflineBar } from '@/components/OfflineBar';
import {
  Disclaimer,
  Divider,
  EmptyState,
  Screen,
  ScreenHeader,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { ExplanationSheet } from '@/features/chat/ExplanationSheet';
import { marketKeys, useChartPrefetch, useQuote, type QuoteResult } from '@/hooks/queries/market';
import { newsKeys } from '@/hooks/queries/news';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RootStackScreenProps } from '@/navigation/types';
import type { ExplanationTerm } from '@/services/api/assistant';
import type { ChartRange } from '@/services/api/market';

import { ChartSection } from './chart/ChartSection';
import { FundamentalsSection } from './fundamentals/FundamentalsSection';
import { IndicatorsSection } from './indicators/IndicatorsSection';
import { findListPosition, type ListPosition } from './listPosition';
import { NewsSection } from './news/NewsSection';
import { QuoteHeader } from './QuoteHeader';
import { TickerActionBar } from './TickerActionBar';
import { TickerHeader } from './TickerHeader';

/** The scroll offset at which the large price has left the screen. */
const PRICE_SCROLL_OFFSET = 48;

export function TickerDetailScreen({
  route,
  navigation,
}: RootStackScreenProps<'TickerDetail'>): ReactElement {
  const { symbol, symbols } = route.params;
  const position = findListPosition(symbol, symbols);
  const quote = useQuote(symbol);
  const [range, setRange] = useState<ChartRange>('1Y');
  useChartPrefetch(position?.nextSymbol, range);

  if (quote.isUnknownSymbol) return <UnknownSymbol symbol={symbol} />;
  return (
    <Screen edges={TOP_EDGES}>
      {/* The key discards the previous symbol's chart and scroll offset. `range` is kept. */}
      <TickerContent
        key={symbol}
        symbol={symbol}
        quote={quote}
        position={position}
        range={range}
        onRangeChange={setRange}
      />
      <TickerActionBar
        symbol={symbol}
        position={position}
        onStep={(adjacentSymbol) => navigation.setParams({ symbol: adjacentSymbol })}
      />
    </Screen>
  );
}

type TickerContentProps = {
  symbol: string;
  quote: QuoteResult;
  position: ListPosition | null;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
};

function TickerContent({
  symbol,
  quote,
  position,
  range,
  onRangeChange,
}: TickerContentProps): ReactElement {
  const refreshControl = usePullToRefresh([marketKeys.all, newsKeys.list(symbol)]);
  const [explainedTerm, setExplainedTerm] = useState<ExplanationTerm | null>(null);
  const [isPriceHidden, setIsPriceHidden] = useState(false);

  return (
    <>
      <TickerHeader
        symbol={symbol}
        quote={quote.data}
        position={position}
        chartRange={range}
        showsPrice={isPriceHidden}
      />
      <Stack style={{ opacity: isPriceHidden ? 1 : 0 }}>
        <Divider />
      </Stack>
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
          <ChartSection symbol={symbol} range={range} onRangeChange={onRangeChange} />
        </Stack>
        <Stack paddingX="lg" paddingY="sm" gap="xl">
          <IndicatorsSection symbol={symbol} range={range} onExplain={setExplainedTerm} />
          <FundamentalsSection symbol={symbol} onExplain={setExplainedTerm} />
          <NewsSection symbol={symbol} onExplain={setExplainedTerm} />
          <Disclaimer align="center" />
        </Stack>
      </ScrollView>
      <ExplanationSheet
        symbol={symbol}
        term={explainedTerm}
        onClose={() => setExplainedTerm(null)}
      />
    </>
  );
}

function UnknownSymbol({ symbol }: { symbol: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={symbol} onBack={() => navigation.goBack()} />
      <Stack paddingX="lg" paddingY="xxxl">
        <EmptyState
          icon="search"
          title="No U.S. stock found"
          message={`${symbol} may have changed its ticker or left the market.`}
          action={{ label: 'Search stocks', onPress: () => navigation.navigate('Search') }}
        />
      </Stack>
    </Screen>
  );
}
