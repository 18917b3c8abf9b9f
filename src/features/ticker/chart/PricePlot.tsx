import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { ReferenceLine, SeriesArea, SeriesLine } from '@/components/charts';
import { AppText } from '@/components/ui';
import type { ColorName } from '@/theme';

import { PLOT_HEIGHT, type ChartGeometry } from './chartGeometry';
import { LEVEL_STYLES } from './levelStyles';
import type { AxisMark } from './priceAxis';

const MARK_COLORS: Record<AxisMark['kind'], { line: ColorName; label: ColorName }> = {
  tick: { line: 'border', label: 'mutedText' },
  support: { line: LEVEL_STYLES.support.color, label: LEVEL_STYLES.support.color },
  resistance: { line: LEVEL_STYLES.resistance.color, label: LEVEL_STYLES.resistance.color },
};

/** The static layers of the price chart. It renders again only when `geometry` changes. */
export const PricePlot = memo(function PricePlot({
  geometry,
}: {
  geometry: ChartGeometry;
}): ReactElement {
  const { colors } = useTheme();
  const { plotWidth, barWidth, labelHeight, axisMarks } = geometry;

  return (
    <>
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        <SeriesArea path={geometry.areaPath} color="chartLine" />
        {axisMarks.map(({ kind, lineY, labelY }) => (
          <ReferenceLine key={labelY} y={lineY} width={plotWidth} color={MARK_COLORS[kind].line} />
        ))}
        <Path
          d={geometry.volumePath}
          stroke={colors.mutedText}
          strokeOpacity={0.45}
          strokeWidth={barWidth}
        />
        {geometry.movingAverages.map(({ label, color, path }) => (
          <SeriesLine key={label} path={path} color={color} testID={`${label}-line`} />
        ))}
        <SeriesLine
          path={geometry.linePath}
          color="chartLine"
          strokeWidth={2}
          testID="price-line"
        />
        {geometry.candlesticks.map(({ color, wicks, bodies }) => (
          <Fragment key={color}>
            <Path d={wicks} stroke={colors[color]} strokeWidth={Math.min(barWidth / 2, 1)} />
            <Path
              d={bodies}
              stroke={colors[color]}
              strokeWidth={barWidth}
              testID={`${color}-candlesticks`}
            />
          </Fragment>
        ))}
      </Svg>
      {axisMarks.map(({ kind, text, labelY }) => (
        <AxisLabel
          key={labelY}
          variant="footnote"
          weight={kind === 'tick' ? 'regular' : 'semibold'}
          color={MARK_COLORS[kind].label}
          tabular
          style={{ top: labelY - labelHeight / 2 }}
        >
          {text}
        </AxisLabel>
      ))}
    </>
  );
});

const AxisLabel = styled(AppText)`
  position: absolute;
  right: 0;
`;
