import { useState, type ReactElement } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { styled } from 'styled-components/native';

import { AppText } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { formatCompactNumber, formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Candle } from '@/services/api/market';
import { getChangeColor } from '@/theme';

import { getRangeChangePercent, type ChartData } from './chartData';
import type { ChartPoint } from './chartGeometry';
import { formatCandleTime } from './chartText';

type CrosshairTooltipProps = {
  data: ChartData;
  chartWidth: number;
  activeIndex: SharedValue<number | null>;
  activePoint: SharedValue<ChartPoint | undefined>;
};

/** Follows the crosshair on the UI thread. Its text renders only when the candle changes. */
export function CrosshairTooltip({
  data,
  chartWidth,
  activeIndex,
  activePoint,
}: CrosshairTooltipProps): ReactElement {
  const [candleIndex, setCandleIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => activeIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setCandleIndex, index);
    },
  );

  const width = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => {
    const left = (activePoint.get()?.x ?? 0) - width.get() / 2;
    return {
      opacity: activePoint.get() && width.get() > 0 ? 1 : 0,
      transform: [{ translateX: clamp(left, 0, chartWidth - width.get()) }],
    };
  });

  const candle = candleIndex === null ? undefined : data.candles[candleIndex];
  return (
    <Animated.View
      style={[{ position: 'absolute', maxWidth: chartWidth, pointerEvents: 'none' }, positionStyle]}
      onLayout={(event) => width.set(event.nativeEvent.layout.width)}
    >
      {candle && <CandleDetails data={data} candle={candle} />}
    </Animated.View>
  );
}

function CandleDetails({ data, candle }: { data: ChartData; candle: Candle }): ReactElement {
  const changePercent = getRangeChangePercent(data, candle.c);
  return (
    <Container>
      <Line>
        <AppText variant="caption" weight="bold" tabular>
          {formatPrice(candle.c)}
        </AppText>
        <AppText variant="caption" weight="semibold" color={getChangeColor(changePercent)} tabular>
          {formatSignedPercent(changePercent)}
        </AppText>
        <AppText variant="caption" color="secondaryText" tabular>
          {formatCandleTime(candle, data.interval)}
        </AppText>
      </Line>
      {data.showsCandlesticks && (
        <Line>
          {listCandleFigures(candle).map((figure) => (
            <AppText key={figure} variant="footnote" color="secondaryText" tabular>
              {figure}
            </AppText>
          ))}
        </Line>
      )}
    </Container>
  );
}

function listCandleFigures({ o, h, l, v }: Candle): string[] {
  return [
    `O ${formatPrice(o)}`,
    `H ${formatPrice(h)}`,
    `L ${formatPrice(l)}`,
    `Vol ${formatCompactNumber(v)}`,
  ];
}

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;

const Container = styled.View`
  align-items: center;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.sm}px`};
  border-radius: ${({ theme }) => theme.radii.small}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.elevated};
`;
