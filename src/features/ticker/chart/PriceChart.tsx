import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { ChartFrame } from '@/components/charts';
import { AppText, Row } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { formatSignedPercent } from '@/lib/formatNumber';
import type { PriceLevels } from '@/lib/indicators';
import { getChangeColor } from '@/theme';

import { getRangeChangePercent, type ChartData } from './chartData';
import { buildChartGeometry, PLOT_HEIGHT } from './chartGeometry';
import { describeChart, describePeriod, getTimeAxisLabels } from './chartText';
import { Crosshair } from './Crosshair';
import { CrosshairTooltip } from './CrosshairTooltip';
import { LEVEL_STYLES } from './levelStyles';
import { PricePlot } from './PricePlot';
import { useCrosshairGesture } from './useCrosshairGesture';

const MIN_WIDTH_WITH_LEGEND = 280;
const TEXT_ROW_HEIGHT = 28;
export const CHART_HEIGHT = PLOT_HEIGHT + 2 * TEXT_ROW_HEIGHT;

export function PriceChart({ symbol, data }: { symbol: string; data: ChartData }): ReactElement {
  return (
    <ChartFrame label={describeChart(symbol, data)} height={CHART_HEIGHT}>
      {(width) => <MeasuredChart data={data} width={width} />}
    </ChartFrame>
  );
}

function MeasuredChart({ data, width }: { data: ChartData; width: number }): ReactElement {
  const fontScale = useFontScale();
  const geometry = useMemo(
    () => buildChartGeometry(data, width, fontScale),
    [data, width, fontScale],
  );
  const { points, plotWidth } = geometry;

  const { gesture, activeIndex } = useCrosshairGesture(points.length, plotWidth);
  const activePoint = useDerivedValue(() => points[activeIndex.get() ?? -1]);
  const summaryStyle = useAnimatedStyle(() => ({ opacity: activePoint.get() ? 0 : 1 }));

  return (
    <>
      <Animated.View style={[{ height: TEXT_ROW_HEIGHT, justifyContent: 'center' }, summaryStyle]}>
        <Row gap="sm">
          <RangeSummary data={data} />
          {data.levels && width / fontScale >= MIN_WIDTH_WITH_LEGEND && (
            <LevelLegend levels={data.levels} />
          )}
        </Row>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <PricePlot geometry={geometry} />
          <Crosshair activePoint={activePoint} />
        </View>
      </GestureDetector>
      <Row justify="between" style={{ width: plotWidth, height: TEXT_ROW_HEIGHT }}>
        {getTimeAxisLabels(data.candles).map((label, index) => (
          <AppText
            key={index}
            variant="footnote"
            color="mutedText"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        ))}
      </Row>
      <CrosshairTooltip
        data={data}
        chartWidth={width}
        activeIndex={activeIndex}
        activePoint={activePoint}
      />
    </>
  );
}

function RangeSummary({ data }: { data: ChartData }): ReactElement {
  const changePercent = getRangeChangePercent(data, data.endPrice);
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={1} flex>
      <AppText weight="semibold" color={getChangeColor(changePercent)} tabular>
        {formatSignedPercent(changePercent)}
      </AppText>{' '}
      {describePeriod(data)}
    </AppText>
  );
}

function LevelLegend({ levels }: { levels: PriceLevels }): ReactNode {
  const drawnSides = (['support', 'resistance'] as const).filter((side) => levels[side].length > 0);
  return drawnSides.map((side) => (
    <AppText key={side} variant="footnote" weight="semibold" color={LEVEL_STYLES[side].color}>
      {LEVEL_STYLES[side].label}
    </AppText>
  ));
}
