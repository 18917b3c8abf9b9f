import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { findPriceLevels, type PriceLevels } from '@/lib/indicators';
import type { CandleSeries } from '@/services/api/market';

import { IndicatorCard } from './IndicatorCard';
import { PriceDistanceRow } from './PriceDistanceRow';

const SIDES = {
  resistance: {
    label: 'Resistance',
    color: 'loss',
    emptyText: 'No resistance above the price in this range.',
  },
  support: {
    label: 'Support',
    color: 'gain',
    emptyText: 'No support below the price in this range.',
  },
} as const;

type LevelsCardProps = { series: CandleSeries; onExplain: () => void };

export function LevelsCard({ series, onExplain }: LevelsCardProps): ReactElement | null {
  const candles = series.items.slice(series.warmupCount);
  const price = candles.at(-1)?.c;
  if (price === undefined) return null;

  const { support, resistance } = findPriceLevels(candles);
  return (
    <IndicatorCard title={`Price levels (${series.range})`} onExplain={onExplain}>
      <LevelRows side="resistance" levels={[...resistance].reverse()} price={price} />
      <LevelRows side="support" levels={support} price={price} />
    </IndicatorCard>
  );
}

type LevelRowsProps = { side: keyof PriceLevels; levels: number[]; price: number };

function LevelRows({ side, levels, price }: LevelRowsProps): ReactNode {
  const { label, color, emptyText } = SIDES[side];
  if (levels.length === 0) return <AppText color="secondaryText">{emptyText}</AppText>;
  return levels.map((level) => (
    <PriceDistanceRow key={level} label={label} color={color} value={level} price={price} />
  ));
}
