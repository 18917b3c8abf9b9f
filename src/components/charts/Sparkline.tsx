import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { ColorName } from '@/theme';

import { getTrendColor } from './getTrendColor';
import { buildAreaPath, buildLinePath } from './paths';
import { createIndexScale, createLinearScale, getExtent, type Series } from './scales';
import { SeriesArea } from './SeriesArea';
import { SeriesLine } from './SeriesLine';

const STROKE_INSET = 2;

type SparklineProps = { values: Series; width: number; height: number; color?: ColorName };

/** A decorative trend line without axes. */
export function Sparkline({
  values,
  width,
  height,
  color = getTrendColor(values),
}: SparklineProps): ReactElement {
  const scaleX = createIndexScale(values.length, STROKE_INSET, width - STROKE_INSET);
  const scaleY = createLinearScale(getExtent([values]), height - STROKE_INSET, STROKE_INSET);
  const linePath = buildLinePath(values, scaleX, scaleY);

  return (
    <Svg width={width} height={height}>
      <SeriesArea path={buildAreaPath(linePath, scaleX(0), height)} color={color} />
      <SeriesLine path={linePath} color={color} />
    </Svg>
  );
}
