import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { moveItem } from '@/lib/moveItem';
import {
  deleteWatchlistItem,
  fetchWatchlist,
  putWatchlistItem,
  type WatchedStock,
} from '@/services/api/watchlist';
import { usePendingEdits, type EditableResource } from '@/services/offline/editQueue';

import { summaryKeys } from './summary';
import { threadKeys } from './threads';

/** A `put` adds the stock, or moves it to `position` if it is already watched. */
type WatchlistEdit = { type: 'put' | 'delete'; stock: WatchedStock; position?: number };

export const watchlistKeys = {
  all: ['watchlist'] as const,
};

export const watchlistResource: EditableResource<WatchedStock[], WatchlistEdit> = {
  name: 'watchlist',
  queryKey: watchlistKeys.all,
  dependentQueryKeys: [threadKeys.all, summaryKeys.all],
  applyEdit: (stocks, { type, stock, position }) => {
    const watchedStock = stocks.find(({ symbol }) => symbol === stock.symbol);
    if (type === 'delete') return stocks.filter((other) => other !== watchedStock);
    if (watchedStock && position === undefined) return stocks;
    return moveItem(stocks, watchedStock ?? stock, position ?? stocks.length);
  },
  sendEdit: ({ type, stock, position }) =>
    type === 'put' ? putWatchlistItem(stock.symbol, position) : deleteWatchlistItem(stock.symbol),
  describeRefusal: ({ type, stock }) =>
    `Couldn’t ${type === 'put' ? 'save' : 'remove'} ${stock.symbol}.`,
};

export function useWatchlist(): UseQueryResult<WatchedStock[]> {
  return useQuery({
    queryKey: watchlistKeys.all,
    queryFn: ({ signal }) => fetchWatchlist(signal),
    select: usePendingEdits(watchlistResource),
    meta: { persistence: 'essential' },
  });
}
