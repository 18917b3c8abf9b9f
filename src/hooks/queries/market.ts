import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryState,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  fetchCandles,
  fetchFundamentals,
  fetchMarketStatus,
  fetchQuotes,
  searchSymbols,
  type CandleParams,
  type CandleSeries,
  type ChartRange,
  type Fundamentals,
  type MarketStatus,
  type Quote,
  type SymbolMatch,
} from '@/services/api/market';

const QUOTE_REFRESH_INTERVAL_MS = 15_000;
const CANDLE_REFRESH_INTERVAL_MS = 60_000;

export const marketKeys = {
  all: ['market'] as const,
  status: ['market', 'status'] as const,
  quote: (symbol: string) => ['market', 'quote', symbol] as const,
  quoteBatches: ['market', 'quoteBatch'] as const,
  quoteBatch: (symbols: string[]) => ['market', 'quoteBatch', [...symbols].sort()] as const,
  search: (query: string) => ['market', 'search', query] as const,
  candles: (params: CandleParams) => ['market', 'candles', params] as const,
  fundamentals: (symbol: string) => ['market', 'fundamentals', symbol] as const,
};

/**
 * Keeps the market status and the quotes of `symbols` current while the screen is focused.
 *
 * One request fills a cache entry per symbol, so a changed quote renders only its own readers, and
 * the last quotes stay available offline when `symbols` changes.
 */
export function useQuotePolling(symbols: string[] | undefined): UseQueryResult<MarketStatus> {
  return useQuery({
    ...getQuoteBatchOptions(symbols ?? []),
    enabled: useIsFocused() && symbols !== undefined,
    refetchInterval: ({ state }) => getPollingDelay(state),
  });
}

function getQuoteBatchOptions(symbols: string[]) {
  return queryOptions({
    queryKey: marketKeys.quoteBatch(symbols),
    queryFn: ({ client, signal }) => refreshQuotes(client, symbols, signal),
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}

async function refreshQuotes(
  client: QueryClient,
  symbols: string[],
  signal: AbortSignal,
): Promise<MarketStatus> {
  const { items, market } =
    symbols.length > 0
      ? await fetchQuotes(symbols, signal)
      : { items: [], market: await fetchMarketStatus(signal) };
  items.forEach((quote) => client.setQueryData(marketKeys.quote(quote.symbol), quote));
  client.setQueryData(marketKeys.status, market);

  // The server omits a symbol that it no longer knows, whose old quote must not pass for current.
  symbols
    .filter((symbol) => !items.some((quote) => quote.symbol === symbol))
    .forEach((symbol) => void client.resetQueries({ queryKey: marketKeys.quote(symbol) }));
  return market;
}

/** Outside regular hours, the next request waits until the market's state has changed. */
function getPollingDelay({ data: market, error }: QueryState<MarketStatus>): number {
  if (!market || error || market.state === 'open') return QUOTE_REFRESH_INTERVAL_MS;
  return (market.secondsUntilChange + 1) * 1000;
}

function getCachedQuoteOptions(symbol: string) {
  return queryOptions<Quote>({
    queryKey: marketKeys.quote(symbol),
    queryFn: skipToken,
    meta: { persistence: 'essential' },
  });
}

/** Reads the quote that `useQuotePolling` last stored. */
export function useCachedQuote(symbol: string): Quote | undefined {
  return useQuery(getCachedQuoteOptions(symbol)).data;
}

/** Reads the most recent of the stored quotes of `symbols`. */
export function useNewestQuote(symbols: string[]): Quote | undefined {
  return useQueries({
    queries: symbols.map(getCachedQuoteOptions),
    combine: (results) =>
      results
        .flatMap(({ data }) => data ?? [])
        .sort((first, second) => Date.parse(second.asOf) - Date.parse(first.asOf))[0],
  });
}

/** Reads the market status that `useQuotePolling` last stored. */
export function useMarketStatus(): UseQueryResult<MarketStatus> {
  return useQuery<MarketStatus>({
    queryKey: marketKeys.status,
    queryFn: skipToken,
    meta: { persistence: 'essential' },
  });
}

export type QuoteResult = Pick<UseQueryResult<Quote>, 'data' | 'dataUpdatedAt' | 'error'> & {
  isUnknownSymbol: boolean;
  refetch: () => Promise<unknown>;
};

/** Polls and reads the quote of one symbol. */
export function useQuote(symbol: string): QuoteResult {
  const { error, isSuccess, refetch } = useQuotePolling([symbol]);
  const { data, dataUpdatedAt } = useQuery(getCachedQuoteOptions(symbol));
  return { data, dataUpdatedAt, error, refetch, isUnknownSymbol: isSuccess && !data };
}

/** Keeps the previous matches while the next load. An empty `query` gives popular stocks. */
export function useSymbolSearch(query: string): UseQueryResult<SymbolMatch[]> {
  return useQuery({
    queryKey: marketKeys.search(query),
    queryFn: ({ signal }) => searchSymbols(query, signal),
    placeholderData: keepPreviousData,
    meta: query === '' ? undefined : { persistence: 'none' },
  });
}

function getCandleOptions(params: CandleParams) {
  return queryOptions({
    queryKey: marketKeys.candles(params),
    queryFn: ({ signal }) => fetchCandles(params, signal),
  });
}

/** Keeps the previous range's candles while the next load. */
export function useCandles(params: CandleParams): UseQueryResult<CandleSeries> {
  const isFocused = useIsFocused();
  const isMarketOpen = useMarketStatus().data?.state === 'open';
  const interval = params.range === '1D' ? QUOTE_REFRESH_INTERVAL_MS : CANDLE_REFRESH_INTERVAL_MS;
  return useQuery({
    ...getCandleOptions(params),
    placeholderData: keepPreviousData,
    refetchInterval: isFocused && isMarketOpen && interval,
  });
}

/** Prefetches the quote of `symbol` and its candles for `range`. */
export function useChartPrefetch(symbol: string | undefined, range: ChartRange): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (symbol === undefined) return;
    void queryClient.prefetchQuery(getQuoteBatchOptions([symbol]));
    void queryClient.prefetchQuery(getCandleOptions({ symbol, range }));
  }, [queryClient, symbol, range]);
}

export function useFundamentals(symbol: string): UseQueryResult<Fundamentals> {
  return useQuery({
    queryKey: marketKeys.fundamentals(symbol),
    queryFn: ({ signal }) => fetchFundamentals(symbol, signal),
  });
}
