import type { ChartRange } from '@/services/api/market';

export const RANGE_NAMES: Record<ChartRange, string> = {
  '1D': '1 day',
  '1W': '1 week',
  '1M': '1 month',
  '3M': '3 months',
  '6M': '6 months',
  '1Y': '1 year',
  '5Y': '5 years',
};

export const RANGE_OPTIONS = (Object.keys(RANGE_NAMES) as ChartRange[]).map((range) => ({
  value: range,
  label: range,
  accessibilityLabel: RANGE_NAMES[range],
}));
