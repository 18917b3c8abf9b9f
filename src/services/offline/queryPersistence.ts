import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { appConfig } from '@/config';

import { deserializeQueryCache, MAX_CACHE_AGE_MS, serializeQueryCache } from './querySerialization';

declare module '@tanstack/react-query' {
  interface Register {
    /** An `essential` query is stored before all others; one marked `none` is never stored. */
    queryMeta: { persistence?: 'essential' | 'none' };
  }
}

export const QUERY_CACHE_KEY = 'tickerlight.queryCache';
/** Increment when the shape of any cached response changes. */
const CACHE_FORMAT_VERSION = 1;

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: serializeQueryCache,
  deserialize: deserializeQueryCache,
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
