import { useMemo } from 'react';

import { useCandles } from '@/hooks/queries/market';
import { findPriceLevels, type PriceLevels } from '@/lib/indicators';

/** Returns the support and resistance of the 1Y chart. Both are empty until its candles load. */
export function usePriceLevels(symbol: string): PriceLevels {
  const series = useCandles({ symbol, range: '1Y' }).data;
  return useMemo(() => findPriceLevels(series?.items.slice(series.warmupCount) ?? []), [series]);
}
