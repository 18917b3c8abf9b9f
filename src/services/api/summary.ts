import { apiClient } from './client';
import type { Schemas } from './types';

export type WatchlistSummary = Schemas['WatchlistSummary'];
export type SummaryMover = Schemas['SummaryMover'];

/** Resolves to null for an empty watchlist. */
export async function fetchSummary(signal: AbortSignal): Promise<WatchlistSummary | null> {
  const { data } = await apiClient.get<Schemas['SummaryResponse']>('/summary', { signal });
  return data.summary;
}
