import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { opacities } from '@/theme';

import { PLOT_HEIGHT, type ChartPoint } from './chartGeometry';

const MARKER_RADIUS = 10;
const MARKER_SIZE = 2 * MARKER_RADIUS;

type CrosshairProps = { activePoint: SharedValue<ChartPoint | undefined> };

/** The vertical line and the marker. Both move by transforms, without a React render. */
export function Crosshair({ activePoint }: CrosshairProps): ReactElement {
  const { colors } = useTheme();
  const lineStyle = useAnimatedStyle(() => ({
    opacity: activePoint.get() ? 1 : 0,
    transform: [{ translateX: (activePoint.get()?.x ?? 0) - MARKER_RADIUS }],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (activePoint.get()?.y ?? 0) - MARKER_RADIUS }],
  }));
  const center = { cx: MARKER_RADIUS, cy: MARKER_RADIUS };

  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, lineStyle]}>
      <Svg width={MARKER_SIZE} height={PLOT_HEIGHT}>
        <Line
          x1={MARKER_RADIUS}
          x2={MARKER_RADIUS}
          y2={PLOT_HEIGHT}
          stroke={colors.secondaryText}
          strokeDasharray="3 3"
        />
      </Svg>
      <Animated.View style={[{ position: 'absolute' }, markerStyle]}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Circle
            {...center}
            r={MARKER_RADIUS}
            fill={colors.chartLine}
            opacity={opacities.chartArea}
          />
          <Circle
            {...center}
            r={4.5}
            fill={colors.onAccent}
            stroke={colors.accentFill}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}
