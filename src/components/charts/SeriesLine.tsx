import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme';

type SeriesLineProps = { path: string; color: ColorName; strokeWidth?: number; testID?: string };

export function SeriesLine({
  path,
  color,
  strokeWidth = 1.5,
  testID,
}: SeriesLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      testID={testID}
    />
  );
}
