import { getChangeColor, type ColorName } from '@/theme';

import type { Series } from './scales';

/** Returns the colour of the change from `baseline` to the last of `values`. */
export function getTrendColor(values: Series, baseline = values[0]): ColorName {
  return getChangeColor((values.at(-1) ?? 0) - (baseline ?? 0));
}
