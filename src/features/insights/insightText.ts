import { formatEasternDate } from '@/lib/formatDate';
import { formatPercent, formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Insight } from '@/services/api/insights';

import { INSIGHT_STATES } from './insightStates';

/** Formats `price` with its move since the call: "$104.00 (+4.0%)". */
export function formatPriceWithMove(price: number | null, movePct: number | null): string {
  return `${formatPrice(price)} (${formatSignedPercent(movePct, 1)})`;
}

export function formatStatus({ state, trackingPct }: Insight): string {
  const { label } = INSIGHT_STATES[state];
  return state === 'open' ? `${label} · tracking ${formatSignedPercent(trackingPct, 1)}` : label;
}

export function formatBaseRate({ symbol, baseRate }: Insight): string {
  return `${symbol} made a move like this ${formatPercent(baseRate, 0)} of the time`;
}

/** Returns what the card's figures leave unsaid about the window, if anything. */
export function formatWindowNote(insight: Insight): string | null {
  const endDate = formatEasternDate(insight.windowEnd);
  if (insight.voidReason === 'halted') return 'Trading was halted · not counted';
  if (insight.voidReason === 'delisted') return 'The stock was delisted · not counted';
  if (insight.state !== 'open') return `Window closed ${endDate}`;
  if (insight.awaitingClose) return `Waiting for the ${endDate} closing price`;
  return insight.stale ? 'Tracking the last known price' : null;
}
