import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { appConfig } from '@/config';

declare module '@tanstack/react-query' {
  interface Register {
    /** An `essential` query is stored before all others; one marked `none` is never stored. */
    queryMeta: { persistence?: 'essential' | 'none' };
  }
}

type StoredQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'tickerlight.queryCache';
/** Increment when the shape of any cached response changes. */
const CACHE_FORMAT_VERSION = 1;
/** Android cannot read an AsyncStorage value of more than 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
export const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_PAGE_COUNT = 2;

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: serializeQueryCache,
});

/** A stored cache is discarded unless its format, app version and `userId` all match. */
export function createPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: queryPersister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: `${CACHE_FORMAT_VERSION}:${appConfig.version}:${userId}`,
    dehydrateOptions: {
      // The default would drop the last good data of a query whose refetch failed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persistence !== 'none',
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Serializes the essential queries, then the most recent ones, up to `MAX_CACHE_BYTES`. */
function serializeQueryCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt <= MAX_CACHE_AGE_MS)
    .map(compactQuery)
    .sort(compareByPriority);

  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Drops the last error of `query`, and all but the first pages of an infinite query. */
function compactQuery(query: StoredQuery): StoredQuery {
  const data = isInfiniteData(query.state.data) ? limitPages(query.state.data) : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriority(query: StoredQuery): number {
  return query.meta?.persistence === 'essential' ? 1 : 0;
}
