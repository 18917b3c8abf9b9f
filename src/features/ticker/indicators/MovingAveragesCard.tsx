import type { ReactElement } from 'react';

import { computeSma } from '@/lib/indicators';

import { IndicatorCard } from './IndicatorCard';
import { PriceDistanceRow } from './PriceDistanceRow';
import { MOVING_AVERAGES } from '../chart/chartData';

type MovingAveragesCardProps = { closes: number[]; onExplain: () => void };

export function MovingAveragesCard({
  closes,
  onExplain,
}: MovingAveragesCardProps): ReactElement | null {
  const price = closes.at(-1);
  if (price === undefined) return null;

  return (
    <IndicatorCard title="Moving averages" onExplain={onExplain}>
      {MOVING_AVERAGES.map(({ period, color }) => (
        <PriceDistanceRow
          key={period}
          label={`${period}-day average`}
          color={color}
          value={computeSma(closes, period).at(-1) ?? null}
          price={price}
        />
      ))}
    </IndicatorCard>
  );
}
