import { useCachedQuote, useFundamentals } from '@/hooks/queries/market';
import { usePriceLevels } from '@/hooks/usePriceLevels';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { AlertType } from '@/services/api/alerts';
import type { ChartRange } from '@/services/api/market';

import { formatAlertValue } from './alertValue';

const PRICE_STEP_PERCENT = 5;
const DAY_MOVE_PERCENTS = [3, 5, 10];

export type QuickPick = { label: string; text: string };

/** Suggests values for an alert. Levels that the price has already reached are left out. */
export function useQuickPicks(symbol: string, type: AlertType, range: ChartRange): QuickPick[] {
  const price = useCachedQuote(symbol)?.price;
  const { support, resistance } = usePriceLevels(symbol, range);
  const fundamentals = useFundamentals(symbol).data;

  if (type === 'dayMovePct') {
    const texts = DAY_MOVE_PERCENTS.map((percent) => formatAlertValue(type, percent));
    return texts.map((text) => ({ label: text, text }));
  }
  if (type === 'earnings' || price === undefined) return [];

  const isAbove = type === 'priceAbove';
  const stepPercent = isAbove ? PRICE_STEP_PERCENT : -PRICE_STEP_PERCENT;
  const step = {
    label: formatSignedPercent(stepPercent, 0),
    level: price * (1 + stepPercent / 100),
  };
  const candidates = isAbove
    ? [
        { label: 'Resistance', level: resistance[0] },
        step,
        { label: '52-week high', level: fundamentals?.high52Week },
      ]
    : [
        { label: 'Support', level: support[0] },
        step,
        { label: '52-week low', level: fundamentals?.low52Week },
      ];

  return candidates
    .filter(({ level }) => level && (isAbove ? level > price : level < price))
    .map(({ label, level }) => ({ label, text: formatPrice(level) }));
}
