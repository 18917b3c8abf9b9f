import type { ReactElement, ReactNode } from 'react';

import { AppText, Row, Stack } from '@/components/ui';
import { LevelAlertButton } from '@/features/alerts/LevelAlertButton';
import { findPriceLevels, type PriceLevels } from '@/lib/indicators';
import type { CandleSeries } from '@/services/api/market';
import { spacing } from '@/theme';

import { IndicatorCard } from './IndicatorCard';
import { PriceDistanceRow } from './PriceDistanceRow';
import { LEVEL_STYLES } from '../chart/levelStyles';

const SIDES = {
  resistance: {
    alertType: 'priceAbove',
    emptyText: 'No resistance above the price in this range.',
  },
  support: {
    alertType: 'priceBelow',
    emptyText: 'No support below the price in this range.',
  },
} as const;

type LevelsCardProps = { symbol: string; series: CandleSeries; onExplain: () => void };

export function LevelsCard({ symbol, series, onExplain }: LevelsCardProps): ReactElement | null {
  const candles = series.items.slice(series.warmupCount);
  const price = candles.at(-1)?.c;
  if (price === undefined) return null;

  const { support, resistance } = findPriceLevels(candles);
  return (
    <IndicatorCard title={`Price levels (${series.range})`} onExplain={onExplain}>
      <LevelRows
        symbol={symbol}
        side="resistance"
        levels={[...resistance].reverse()}
        price={price}
      />
      <LevelRows symbol={symbol} side="support" levels={support} price={price} />
    </IndicatorCard>
  );
}

type LevelRowsProps = { symbol: string; side: keyof PriceLevels; levels: number[]; price: number };

function LevelRows({ symbol, side, levels, price }: LevelRowsProps): ReactNode {
  const { alertType, emptyText } = SIDES[side];
  if (levels.length === 0) return <AppText color="secondaryText">{emptyText}</AppText>;
  return levels.map((level) => (
    <Row key={level} align="start">
      <Stack flex>
        <PriceDistanceRow {...LEVEL_STYLES[side]} value={level} price={price} />
      </Stack>
      <Stack style={{ marginTop: -spacing.md, marginRight: -spacing.md }}>
        <LevelAlertButton symbol={symbol} type={alertType} level={level} />
      </Stack>
    </Row>
  ));
}
