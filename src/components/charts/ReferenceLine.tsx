import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme';

type ReferenceLineProps = { y: number; width: number; color: ColorName };

/** A dashed horizontal line across a plot. */
export function ReferenceLine({ y, width, color }: ReferenceLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors[color]}
      strokeOpacity={0.7}
      strokeDasharray="4 4"
    />
  );
}
