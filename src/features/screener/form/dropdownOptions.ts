import type { ScreenFilter } from '@/services/api/screener';
import type { Schemas } from '@/services/api/types';

export type DropdownOption<TValue> = { value: TValue; label: string; description?: string };

export const DEFAULT_TIMEFRAME = '1M';

export const TREND_OPTIONS: DropdownOption<Schemas['ScreenTrend'] | null>[] = [
  { value: null, label: 'Any trend' },
  { value: 'up', label: 'Uptrend', description: 'Clearly higher over the timeframe' },
  { value: 'down', label: 'Downtrend', description: 'Clearly lower over the timeframe' },
  { value: 'sideways', label: 'Sideways', description: 'About where it started' },
];

export const TIMEFRAME_OPTIONS: DropdownOption<Schemas['ScreenTimeframe']>[] = [
  { value: '1D', label: '1 day' },
  { value: '1W', label: '1 week' },
  { value: '1M', label: '1 month' },
  { value: '3M', label: '3 months' },
  { value: '1Y', label: '1 year' },
];

const SECTORS: Schemas['Sector'][] = [
  'Technology',
  'Health Care',
  'Financials',
  'Consumer Discretionary',
  'Consumer Staples',
  'Communication Services',
  'Industrials',
  'Energy',
  'Materials',
  'Utilities',
  'Real Estate',
];

export const SECTOR_OPTIONS: DropdownOption<Schemas['Sector'] | null>[] = [
  { value: null, label: 'Any sector' },
  ...SECTORS.map((sector) => ({ value: sector, label: sector })),
];

/** Returns the one trend or sector of `filter`, or undefined if no dropdown can show it. */
export function getDropdownValue({ metric, operator, value }: ScreenFilter): string | undefined {
  const isSingleChoice = operator === 'in' && Array.isArray(value) && value.length === 1;
  return isSingleChoice && (metric === 'trend' || metric === 'sector')
    ? String(value[0])
    : undefined;
}
