import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { ChartFrame, ChartLegend, SeriesLine } from '@/components/charts';
import { buildBarsPath, buildLinePath } from '@/components/charts/paths';
import { createIndexScale, createLinearScale, getExtent } from '@/components/charts/scales';
import { formatNumber } from '@/lib/formatNumber';
import { computeMacd, type IndicatorSeries, type MacdSeries } from '@/lib/indicators';

import { IndicatorCard } from './IndicatorCard';
import { getMacdReading } from './readings';

const CHART_HEIGHT = 84;
const CHART_INSET = 2;
const VISIBLE_DAY_COUNT = 63;

type MacdCardProps = { closes: number[]; onExplain: () => void };

export function MacdCard({ closes, onExplain }: MacdCardProps): ReactElement {
  const series = computeMacd(closes);
  const reading = getMacdReading(series.histogram.at(-2) ?? 0, series.histogram.at(-1) ?? 0);
  const macd = formatLatestValue(series.macd);
  const signal = formatLatestValue(series.signal);

  return (
    <IndicatorCard title="MACD (12, 26, 9)" reading={reading} onExplain={onExplain}>
      <ChartFrame
        label={`MACD is ${macd}, and its signal line is ${signal}.`}
        height={CHART_HEIGHT}
      >
        {(width) => <MacdPlot series={series} width={width} />}
      </ChartFrame>
      <ChartLegend
        entries={[
          { name: 'MACD', value: macd, color: 'chartLine' },
          { name: 'Signal', value: signal, color: 'warning' },
        ]}
      />
    </IndicatorCard>
  );
}

function formatLatestValue(values: IndicatorSeries): string {
  const value = values.at(-1);
  return formatNumber(value, value && Math.abs(value) < 1 ? 4 : 2);
}

function MacdPlot({ series, width }: { series: MacdSeries; width: number }): ReactElement {
  const { colors } = useTheme();
  const macd = series.macd.slice(-VISIBLE_DAY_COUNT);
  const signal = series.signal.slice(-VISIBLE_DAY_COUNT);
  const histogram = series.histogram.slice(-VISIBLE_DAY_COUNT);

  const extent = getExtent([macd, signal, histogram, [0]]);
  const scaleX = createIndexScale(macd.length, CHART_INSET, width - CHART_INSET);
  const scaleY = createLinearScale(extent, CHART_HEIGHT - CHART_INSET, CHART_INSET);
  const positiveBars = histogram.map((value) => Math.max(value ?? 0, 0));
  const negativeBars = histogram.map((value) => Math.min(value ?? 0, 0));
  const barProps = { strokeWidth: (width / VISIBLE_DAY_COUNT) * 0.7, strokeOpacity: 0.6 };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={buildBarsPath(positiveBars, scaleX, scaleY)} stroke={colors.gain} {...barProps} />
      <Path d={buildBarsPath(negativeBars, scaleX, scaleY)} stroke={colors.loss} {...barProps} />
      <SeriesLine path={buildLinePath(signal, scaleX, scaleY)} color="warning" />
      <SeriesLine path={buildLinePath(macd, scaleX, scaleY)} color="chartLine" />
    </Svg>
  );
}
