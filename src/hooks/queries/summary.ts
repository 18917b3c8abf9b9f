import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSummary, type WatchlistSummary } from '@/services/api/summary';

import { useMarketStatus } from './market';

const SUMMARY_REFRESH_INTERVAL_MS = 60_000;

export const summaryKeys = { all: ['summary'] as const };

export function useSummary(): UseQueryResult<WatchlistSummary | null> {
  const marketState = useMarketStatus().data?.state;
  // Closing prices arrive after the market has closed.
  const canChange = marketState === 'open' || marketState === 'post';
  return useQuery({
    queryKey: summaryKeys.all,
    queryFn: ({ signal }) => fetchSummary(signal),
    enabled: useIsFocused(),
    refetchInterval: canChange && SUMMARY_REFRESH_INTERVAL_MS,
    meta: { persistence: 'essential' },
  });
}
