import { apiClient } from './client';
import type { Schemas } from './types';

export const MAX_WATCHLIST_SIZE = 100;

/** The part of a watchlist item that the app can create while offline. */
export type WatchedStock = Pick<Schemas['WatchlistItemResponse'], 'symbol' | 'name' | 'sparkline'>;

export async function fetchWatchlist(signal: AbortSignal): Promise<WatchedStock[]> {
  const { data } = await apiClient.get<Schemas['WatchlistResponse']>('/watchlist', { signal });
  return data.items;
}

/** Adds or moves `symbol`. Without `position`, a new stock goes last and a watched one stays. */
export async function putWatchlistItem(symbol: string, position?: number): Promise<void> {
  await apiClient.put(getItemPath(symbol), undefined, { params: { position } });
}

export async function deleteWatchlistItem(symbol: string): Promise<void> {
  await apiClient.delete(getItemPath(symbol));
}

function getItemPath(symbol: string): string {
  return `/watchlist/${encodeURIComponent(symbol)}`;
}
