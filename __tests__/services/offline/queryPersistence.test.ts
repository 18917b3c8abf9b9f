import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/services/offline/queryPersistence';
import { MAX_CACHE_AGE_MS, MAX_CACHE_BYTES } from '@/services/offline/querySerialization';

/** Two of these exceed the size limit. */
const LARGE_DATA = 'x'.repeat(MAX_CACHE_BYTES * 0.6);

let cache: QueryClient;

beforeEach(() => {
  cache = new QueryClient();
});

async function saveAndRestoreCache(restoringUserId = 'ada') {
  const restoredCache = new QueryClient();
  await persistQueryClientSave({ ...createPersistOptions('ada'), queryClient: cache });
  await persistQueryClientRestore({
    ...createPersistOptions(restoringUserId),
    queryClient: restoredCache,
  });
  return restoredCache;
}

function listQueryKeys(queryClient: QueryClient) {
  return queryClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

describe('the stored query cache', () => {
  test('is not restored for another user', async () => {
    cache.setQueryData(['watchlist'], ['AAPL']);

    expect(listQueryKeys(await saveAndRestoreCache('grace'))).toEqual([]);
  });

  test('keeps the data of a query whose refetch failed', async () => {
    cache.setQueryData(['watchlist'], ['AAPL']);
    await cache.prefetchQuery({
      queryKey: ['watchlist'],
      queryFn: () => Promise.reject(new Error('Network Error')),
    });

    const restoredCache = await saveAndRestoreCache();

    expect(restoredCache.getQueryState(['watchlist'])).toMatchObject({
      data: ['AAPL'],
      error: null,
    });
  });

  test('omits a query that opts out', async () => {
    cache.setQueryDefaults(['search'], { meta: { persistence: 'none' } });
    cache.setQueryData(['search'], ['AAPL']);

    expect(listQueryKeys(await saveAndRestoreCache())).toEqual([]);
  });

  test('omits a query that is older than the age limit', async () => {
    cache.setQueryData(['chart'], [], { updatedAt: Date.now() - MAX_CACHE_AGE_MS - 1 });

    expect(listQueryKeys(await saveAndRestoreCache())).toEqual([]);
  });

  test('drops the oldest query at the size limit', async () => {
    cache.setQueryData(['oldChart'], LARGE_DATA, { updatedAt: Date.now() - 1000 });
    cache.setQueryData(['newChart'], LARGE_DATA);

    expect(listQueryKeys(await saveAndRestoreCache())).toEqual(['newChart']);
  });

  test('prefers an essential query to a newer one at the size limit', async () => {
    cache.setQueryDefaults(['watchlist'], { meta: { persistence: 'essential' } });
    cache.setQueryData(['chart'], LARGE_DATA);
    cache.setQueryData(['watchlist'], LARGE_DATA, { updatedAt: Date.now() - 1000 });

    expect(listQueryKeys(await saveAndRestoreCache())).toEqual(['watchlist']);
  });

  test('measures the size limit in bytes', async () => {
    cache.setQueryData(['messages'], '株'.repeat(MAX_CACHE_BYTES / 2));

    expect(listQueryKeys(await saveAndRestoreCache())).toEqual([]);
  });

  test('serializes unchanged data only once', async () => {
    const toJSON = jest.fn(() => []);
    cache.setQueryData(['chart'], { toJSON });
    await saveAndRestoreCache();

    cache.setQueryData(['quote'], { price: 198 });
    await saveAndRestoreCache();

    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  test('keeps the first two pages of an infinite query', async () => {
    cache.setQueryData(['messages'], { pages: ['a', 'b', 'c'], pageParams: [null, 60, 30] });

    const restoredCache = await saveAndRestoreCache();

    expect(restoredCache.getQueryData(['messages'])).toEqual({
      pages: ['a', 'b'],
      pageParams: [null, 60],
    });
  });
});
