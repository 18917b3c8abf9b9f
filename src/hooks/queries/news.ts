import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchNewsPage, type NewsPage } from '@/services/api/news';

export const newsKeys = {
  list: (symbol: string) => ['news', symbol] as const,
};

export function useNews(symbol: string): UseInfiniteQueryResult<Omit<NewsPage, 'nextCursor'>> {
  return useInfiniteQuery({
    queryKey: newsKeys.list(symbol),
    queryFn: ({ pageParam, signal }) => fetchNewsPage(symbol, pageParam, signal),
    initialPageParam: null as NewsPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      aggregate: pages[0]?.aggregate ?? null,
    }),
  });
}
