import { useMemo } from 'react';

import { showToast } from '@/components/ui';
import { useWatchlist, watchlistResource } from '@/hooks/queries/watchlist';
import { useRequestPushPermission } from '@/hooks/usePushPermission';
import { playSelectionHaptic, playSuccessHaptic } from '@/lib/haptics';
import { MAX_WATCHLIST_SIZE, type WatchedStock } from '@/services/api/watchlist';
import { enqueueEdit } from '@/services/offline/editQueue';

type Stock = Pick<WatchedStock, 'symbol' | 'name'>;

type WatchlistActions = {
  isWatched: (symbol: string) => boolean;
  /** Adds `stock`, or removes it if it is watched. */
  toggleStock: (stock: Stock) => void;
  getToggleLabel: (symbol: string) => string;
  removeStock: (symbol: string) => void;
  moveStock: (stock: WatchedStock, position: number) => void;
};

/** The watchlist's edits with their feedback. They show at once, and are queued while offline. */
export function useWatchlistActions(): WatchlistActions {
  const stocks = useWatchlist().data;
  const requestPushPermission = useRequestPushPermission();
  return useMemo(
    () => createActions(stocks ?? [], requestPushPermission),
    [stocks, requestPushPermission],
  );
}

function createActions(
  stocks: WatchedStock[],
  requestPushPermission: () => void,
): WatchlistActions {
  function isWatched(symbol: string): boolean {
    return stocks.some((stock) => stock.symbol === symbol);
  }

  function addStock({ symbol, name }: Stock): void {
    if (stocks.length >= MAX_WATCHLIST_SIZE) {
      const message = `Your watchlist is full at ${MAX_WATCHLIST_SIZE} stocks. Remove one to add ${symbol}.`;
      showToast({ message, tone: 'error' });
      return;
    }
    const stock = { symbol, name, sparkline: [] };
    if (!enqueueEdit(watchlistResource, { type: 'put', stock })) return;
    playSuccessHaptic();
    showToast({ message: `${symbol} added to your watchlist` });
    requestPushPermission();
  }

  function removeStock(symbol: string): void {
    const position = stocks.findIndex((stock) => stock.symbol === symbol);
    const stock = stocks[position];
    if (!stock) return;
    if (!enqueueEdit(watchlistResource, { type: 'delete', stock })) return;
    playSelectionHaptic();
    showToast({
      message: `${symbol} removed`,
      action: { label: 'Undo', onPress: () => moveStock(stock, position) },
    });
  }

  function toggleStock(stock: Stock): void {
    if (isWatched(stock.symbol)) removeStock(stock.symbol);
    else addStock(stock);
  }

  function getToggleLabel(symbol: string): string {
    return isWatched(symbol) ? `Remove ${symbol} from watchlist` : `Add ${symbol} to watchlist`;
  }

  return { isWatched, toggleStock, getToggleLabel, removeStock, moveStock };
}

function moveStock(stock: WatchedStock, position: number): void {
  if (enqueueEdit(watchlistResource, { type: 'put', stock, position })) playSelectionHaptic();
}
