import { useMemo, type ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { EmptyState, SegmentedControl, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { useCandles } from '@/hooks/queries/market';
import type { CandleSeries, ChartRange } from '@/services/api/market';
import { opacities } from '@/theme';

import { buildChartData, MOVING_AVERAGES } from './chartData';
import { PLOT_HEIGHT } from './chartGeometry';
import { useChartPreferencesStore } from './chartPreferencesStore';
import { RANGE_OPTIONS } from './chartRanges';
import { ChartToggles } from './ChartToggles';
import { CHART_HEIGHT, PriceChart } from './PriceChart';

type ChartSectionProps = {
  symbol: string;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
};

export function ChartSection({ symbol, range, onRangeChange }: ChartSectionProps): ReactElement {
  const candles = useCandles({ symbol, range });
  const opacity = candles.isPlaceholderData ? opacities.pending : 1;

  return (
    <Stack gap="sm">
      <Stack justify="center" style={{ minHeight: CHART_HEIGHT, opacity }}>
        <QueryContent
          query={candles}
          skeleton={<ChartSkeleton />}
          errorTitle="Couldn’t load the chart"
        >
          {(series) => <SeriesChart symbol={symbol} series={series} />}
        </QueryContent>
      </Stack>
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
      <ChartToggles />
    </Stack>
  );
}

function SeriesChart({ symbol, series }: { symbol: string; series: CandleSeries }): ReactElement {
  const preferences = useChartPreferencesStore();
  // The 1Y candles, which the indicator cards also use, cover the averages of every shorter range.
  const needsFullHistory =
    series.range === '5Y' && MOVING_AVERAGES.some(({ name }) => preferences[name]);
  const dailyCandles = useCandles(
    needsFullHistory ? { symbol, range: '5Y', interval: '1d' } : { symbol, range: '1Y' },
  ).data?.items;
  const data = useMemo(
    () => buildChartData(series, dailyCandles ?? [], preferences),
    [series, dailyCandles, preferences],
  );

  if (data) return <PriceChart symbol={symbol} data={data} />;
  if (series.interval === '1m' || series.interval === '5m') {
    return (
      <EmptyState
        icon="time-outline"
        title="No intraday prices"
        message={`${symbol} has only daily prices for now. Choose 1M or a longer range.`}
      />
    );
  }
  return (
    <EmptyState
      icon="analytics-outline"
      title="No price history"
      message={`${symbol} has no prices in this range yet.`}
    />
  );
}

function ChartSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading chart" gap="md">
      <Skeleton width={120} height={14} />
      <Skeleton height={PLOT_HEIGHT} radius="card" />
    </SkeletonGroup>
  );
}
