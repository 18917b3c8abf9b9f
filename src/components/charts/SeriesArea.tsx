import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { opacities, type ColorName } from '@/theme';

/** Fills a closed `path` with a gradient that fades downwards. */
export function SeriesArea({ path, color }: { path: string; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors[color]} stopOpacity={opacities.chartArea} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
