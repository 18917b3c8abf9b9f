import { apiClient } from './client';
import type { Schemas } from './types';

export type NewsItem = Schemas['NewsItem'];
export type NewsPage = Schemas['NewsPage'];

export async function fetchNewsPage(
  symbol: string,
  cursor: number | null,
  signal: AbortSignal,
): Promise<NewsPage> {
  const params = { symbol, cursor, order: 'relevance' };
  const { data } = await apiClient.get<NewsPage>('/news', { params, signal });
  return data;
}
