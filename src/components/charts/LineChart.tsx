import { Fragment, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { AppText, Row, Stack } from '@/components/ui';
import type { ColorName } from '@/theme';

import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { getTrendColor } from './getTrendColor';
import { buildAreaPath, buildLinePath } from './paths';
import { ReferenceLine } from './ReferenceLine';
import { createIndexScale, createLinearScale, getExtent, type Series } from './scales';
import { SeriesArea } from './SeriesArea';
import { SeriesLine } from './SeriesLine';

const STROKE_INSET = 2;
const SERIES_COLORS: ColorName[] = ['chartLine', 'warning', 'chartBlue', 'chartPink', 'gain'];

type NamedSeries = {
  name: string;
  values: Series;
  color?: ColorName;
  /** A formatted figure for the legend. */
  value?: string;
};

type LineChartProps = {
  /** One sentence that describes the chart to screen readers. */
  label: string;
  series: readonly NamedSeries[];
  height?: number;
  /** A value to mark with a dashed line, such as the previous close. */
  baseline?: number | null;
  startLabel?: string;
  endLabel?: string;
};

/** A small chart on one scale: an area for one series, or lines and a legend for several. */
export function LineChart({
  label,
  series,
  height = 96,
  baseline = null,
  startLabel,
  endLabel,
}: LineChartProps): ReactElement {
  const lines = series.map(({ name, values, color, value }, index) => {
    const defaultColor =
      series.length === 1 ? getTrendColor(values, baseline ?? undefined) : SERIES_COLORS[index];
    return { name, values, value, color: color ?? defaultColor ?? 'secondaryText' };
  });

  return (
    <Stack gap="xs">
      <ChartFrame label={label} height={height}>
        {(width) => <Plot lines={lines} baseline={baseline} width={width} height={height} />}
      </ChartFrame>
      {Boolean(startLabel ?? endLabel) && (
        <Row justify="between">
          <AppText variant="footnote" color="mutedText">
            {startLabel}
          </AppText>
          <AppText variant="footnote" color="mutedText">
            {endLabel}
          </AppText>
        </Row>
      )}
      {lines.length > 1 && <ChartLegend entries={lines} />}
    </Stack>
  );
}

type PlotProps = {
  lines: (NamedSeries & { color: ColorName })[];
  baseline: number | null;
  width: number;
  height: number;
};

function Plot({ lines, baseline, width, height }: PlotProps): ReactElement {
  const extent = getExtent([...lines.map((line) => line.values), [baseline]]);
  const scaleY = createLinearScale(extent, height - STROKE_INSET, STROKE_INSET);

  return (
    <Svg width={width} height={height}>
      {baseline !== null && <ReferenceLine y={scaleY(baseline)} width={width} color="track" />}
      {lines.map(({ name, values, color }) => {
        const scaleX = createIndexScale(values.length, STROKE_INSET, width - STROKE_INSET);
        const linePath = buildLinePath(values, scaleX, scaleY);
        return (
          <Fragment key={name}>
            {lines.length === 1 && (
              <SeriesArea path={buildAreaPath(linePath, scaleX(0), height)} color={color} />
            )}
            <SeriesLine path={linePath} color={color} />
          </Fragment>
        );
      })}
    </Svg>
  );
}
