import { parseDecimal } from '@/lib/parseDecimal';
import type { ScreenFilter } from '@/services/api/screener';

const MAX_THRESHOLD = 1e15;

type InputUnit = { label: string; factor: number };

const INPUT_UNITS: Record<NonNullable<ScreenFilter['unit']>, InputUnit> = {
  days: { label: 'Days', factor: 1 },
  dollars: { label: 'Dollars', factor: 1 },
  multiple: { label: 'Times the usual volume', factor: 1 },
  number: { label: 'Value', factor: 1 },
  percent: { label: 'Percent', factor: 1 },
  ratio: { label: 'Ratio', factor: 1 },
  shares: { label: 'Millions of shares', factor: 1e6 },
};

export function getInputUnit({ metric, unit }: ScreenFilter): InputUnit {
  if (metric === 'marketCap') return { label: 'Billions of dollars', factor: 1e9 };
  return INPUT_UNITS[unit ?? 'number'];
}

export function formatThreshold(filter: ScreenFilter): string {
  return String(Number(filter.value) / getInputUnit(filter).factor);
}

/** Returns the threshold that `text` gives in the input unit of `filter`, or null if invalid. */
export function parseThreshold(filter: ScreenFilter, text: string): number | null {
  const number = parseDecimal(text.trim());
  if (number === null) return null;
  const threshold = number * getInputUnit(filter).factor;
  return Math.abs(threshold) <= MAX_THRESHOLD ? threshold : null;
}
