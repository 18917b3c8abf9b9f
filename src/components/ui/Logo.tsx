import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible accessibilityRole="image" accessibilityLabel="Tickerlight">
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={20} fill={colors.accentFill} />
        <Circle cx={52} cy={26} r={11} fill={colors.onAccent} opacity={0.28} />
        <Circle cx={52} cy={26} r={5.5} fill={colors.onAccent} />
        <Path
          d="M16 50L30 36L38 44L52 26"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
