import { memo, type ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { Card, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { useCandles } from '@/hooks/queries/market';
import type { ChartRange } from '@/services/api/market';

import type { ExplainTerm } from '../ExplainTerm';
import { SectionNotice } from '../SectionNotice';
import { LevelsCard } from './LevelsCard';
import { MacdCard } from './MacdCard';
import { MovingAveragesCard } from './MovingAveragesCard';
import { RsiCard } from './RsiCard';

const MIN_CANDLE_COUNT = 35;
/** The RSI gauge and the MACD chart. */
const SKELETON_GRAPHIC_HEIGHTS = [74, 118];

type IndicatorsSectionProps = { symbol: string; range: ChartRange; onExplain: ExplainTerm };

/** RSI and MACD are daily whatever the chart's `range`; support and resistance follow it. */
export const IndicatorsSection = memo(function IndicatorsSection({
  symbol,
  range,
  onExplain,
}: IndicatorsSectionProps): ReactElement {
  const dailySeries = useCandles({ symbol, range: '1Y' });
  const rangeSeries = useCandles({ symbol, range }).data;

  return (
    <Stack gap="md">
      <QueryContent
        query={dailySeries}
        skeleton={<IndicatorsSkeleton />}
        errorTitle="Couldn’t load the indicators"
        compact
      >
        {({ items }) => <MomentumCards closes={items.map(({ c }) => c)} onExplain={onExplain} />}
      </QueryContent>
      {rangeSeries && (
        <LevelsCard
          symbol={symbol}
          series={rangeSeries}
          onExplain={() => onExplain('supportResistance')}
        />
      )}
    </Stack>
  );
});

function MomentumCards({
  closes,
  onExplain,
}: {
  closes: number[];
  onExplain: ExplainTerm;
}): ReactElement {
  if (closes.length < MIN_CANDLE_COUNT) {
    return (
      <SectionNotice
        icon="hourglass-outline"
        title="Not enough history"
        message={`RSI and MACD need ${MIN_CANDLE_COUNT} trading days of prices. This stock has ${closes.length}.`}
      />
    );
  }
  return (
    <>
      <RsiCard closes={closes} onExplain={() => onExplain('rsi')} />
      <MacdCard closes={closes} onExplain={() => onExplain('macd')} />
      <MovingAveragesCard closes={closes} onExplain={() => onExplain('movingAverage')} />
    </>
  );
}

function IndicatorsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading indicators" gap="md">
      {SKELETON_GRAPHIC_HEIGHTS.map((height) => (
        <Card key={height} gap="lg">
          <Skeleton width="30%" height={14} />
          <Skeleton height={height} />
          <Skeleton height={14} />
          <Skeleton width="60%" height={14} />
          <Skeleton width="45%" height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
