import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchThreadInsights, type ThreadInsights } from '@/services/api/insights';

import { useMarketStatus } from './market';

const TRACKING_REFRESH_INTERVAL_MS = 15_000;

export const insightKeys = {
  all: ['insights'] as const,
  thread: (threadId: string) => ['insights', threadId] as const,
};

/** Reads a thread's calls, and keeps an open call's tracking current during market hours. */
export function useThreadInsights(threadId: string): UseQueryResult<ThreadInsights> {
  const isFocused = useIsFocused();
  const isMarketOpen = useMarketStatus().data?.state === 'open';
  return useQuery({
    queryKey: insightKeys.thread(threadId),
    queryFn: ({ signal }) => fetchThreadInsights(threadId, signal),
    refetchInterval: ({ state }) => {
      const hasOpenCall = Boolean(state.data?.statistics.openCount);
      return isFocused && isMarketOpen && hasOpenCall && TRACKING_REFRESH_INTERVAL_MS;
    },
  });
}
