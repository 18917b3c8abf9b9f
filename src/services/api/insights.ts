import { apiClient } from './client';
import type { Schemas } from './types';

export type Insight = Schemas['InsightResponse'];
export type InsightStatistics = Schemas['InsightStatistics'];
export type ThreadInsights = Schemas['ThreadInsights'];

export async function fetchThreadInsights(
  threadId: string,
  signal: AbortSignal,
): Promise<ThreadInsights> {
  const { data } = await apiClient.get<ThreadInsights>(`/threads/${threadId}/insights`, { signal });
  return data;
}
