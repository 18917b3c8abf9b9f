import { formatNumber, formatPrice } from '@/lib/formatNumber';
import { parseDecimal } from '@/lib/parseDecimal';
import type { AlertType } from '@/services/api/alerts';

export type ValueAlertType = Exclude<AlertType, 'earnings'>;

/** `value` is null for an earnings alert, which has none. */
type ParsedValue = { value: number | null; error?: never } | { value?: never; error: string };

const PRICE_RULES = {
  noun: 'price',
  unit: '$',
  min: 0.0001,
  max: 10_000_000,
  format: formatPrice,
};

const PERCENT_RULES = {
  noun: 'percentage',
  unit: '%',
  min: 0.01,
  max: 1000,
  format: (percent: number) => `${formatNumber(percent, 2).replace(/\.?0+$/, '')}%`,
};

const RULES_BY_TYPE = {
  priceAbove: PRICE_RULES,
  priceBelow: PRICE_RULES,
  dayMovePct: PERCENT_RULES,
};

/** Parses what a user typed, and rounds it to the digits that are displayed. */
export function parseAlertValue(type: AlertType, text: string): ParsedValue {
  if (type === 'earnings') return { value: null };
  const { noun, unit, min, max, format } = RULES_BY_TYPE[type];
  const value = parseDecimal(text.replace(unit, '').trim());
  if (value === null) return { error: `Enter a ${noun}, like ${format(12.5)}.` };
  if (value < min) return { error: `Enter a ${noun} of at least ${format(min)}.` };
  if (value > max) return { error: `Enter a ${noun} of at most ${format(max)}.` };
  return { value: parseDecimal(format(value).replace(unit, '')) };
}

export function formatAlertValue(type: ValueAlertType, value: number): string {
  return RULES_BY_TYPE[type].format(value);
}
