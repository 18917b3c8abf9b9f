import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { moveItem } from '@/lib/moveItem';
import { onSessionEnd } from '@/store/authStore';

const MAX_RECENT_SEARCH_COUNT = 8;

/** The symbols that the user last chose from search results, newest first. */
export const useRecentSearchesStore = create<{ symbols: string[] }>()(
  persist((): { symbols: string[] } => ({ symbols: [] }), {
    name: 'tickerlight.recentSearches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function recordRecentSearch(symbol: string): void {
  useRecentSearchesStore.setState(({ symbols }) => ({
    symbols: moveItem(symbols, symbol, 0).slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ symbols: [] });
}

onSessionEnd(clearRecentSearches);
