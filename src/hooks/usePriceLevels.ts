import { useMemo } from 'react';

import { useCandles } from '@/hooks/queries/market';
import { findPriceLevels, type PriceLevels } from '@/lib/indicators';
import type { ChartRange } from '@/services/api/market';

/** Returns the support and resistance within `range`. Both are empty until its candles load. */
export function usePriceLevels(symbol: string, range: ChartRange): PriceLevels {
  const series = useCandles({ symbol, range }).data;
  return useMemo(() => findPriceLevels(series?.items.slice(series.warmupCount) ?? []), [series]);
}
