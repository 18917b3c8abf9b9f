import { QueryClient } from '@tanstack/react-query';

import { MAX_CACHE_AGE_MS } from './querySerialization';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        // apiClient is the only layer that retries.
        retry: false,
        // Offline, a query without cached data fails with a message instead of loading forever.
        networkMode: 'offlineFirst',
        refetchOnReconnect: 'always',
      },
      // Offline, a mutation fails at once. Edits that wait for a connection use the edit queue.
      mutations: { networkMode: 'always' },
    },
  });
}
