import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from '@/store/authStore';

import type { ChartPreferences } from './chartData';

/** The chart's toggles, kept across stocks and launches. */
export const useChartPreferencesStore = create<ChartPreferences>()(
  persist(
    (): ChartPreferences => ({
      ma20: false,
      ma50: false,
      ma200: false,
      levels: true,
      candlesticks: false,
    }),
    { name: 'tickerlight.chartPreferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function toggleChartPreference(name: keyof ChartPreferences): void {
  useChartPreferencesStore.setState((preferences) => ({ [name]: !preferences[name] }));
}

onSessionEnd(() => useChartPreferencesStore.setState(useChartPreferencesStore.getInitialState()));
