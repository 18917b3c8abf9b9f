import type { IconName } from '@/components/ui';
import { formatEasternDate } from '@/lib/formatDate';
import { formatPercent, formatPrice } from '@/lib/formatNumber';
import type { Alert, AlertCondition, AlertType } from '@/services/api/alerts';

import { formatAlertValue } from './alertValue';

export type Hint = { text: string; isWarning?: boolean };

/** The fields of a quote that hints use. */
type CurrentPrice = { price: number; changePct?: number | null };

export const ALERT_ICONS: Record<AlertType, IconName> = {
  priceAbove: 'trending-up',
  priceBelow: 'trending-down',
  dayMovePct: 'swap-vertical',
  earnings: 'calendar-outline',
};

export function describeCondition({ type, value }: AlertCondition): string {
  if (type === 'earnings' || value === null) return 'Earnings report';
  if (type === 'dayMovePct') return `${formatAlertValue(type, value)} move in a day`;
  return `${type === 'priceAbove' ? 'Above' : 'Below'} ${formatPrice(value)}`;
}

export function describeStatus(alert: Alert, current: CurrentPrice | undefined): string {
  if (!alert.active) return 'Off';
  const progress = describeProgress(alert, current);
  return alert.lastFiredAt
    ? `Sent ${formatEasternDate(alert.lastFiredAt)} · ${progress}`
    : progress;
}

/** Like `getConditionHint`, for a view that already shows the alert's price. */
export function getProposalHint(condition: AlertCondition, current: CurrentPrice): Hint {
  const hint = getConditionHint(condition, current);
  if (hint.isWarning || condition.type === 'dayMovePct' || condition.value === null) return hint;
  const distance = formatDistance(condition.value, current.price);
  return { text: `${distance} away from ${formatPrice(current.price)}` };
}

/** Explains when an alert with `condition` would fire, and repeats its value as it was read. */
export function getConditionHint(condition: AlertCondition, current?: CurrentPrice): Hint {
  const { symbol, type, value } = condition;
  if (type === 'earnings' || value === null) {
    return {
      text: `You’ll hear as soon as ${symbol} reports, with its earnings per share against the estimate.`,
    };
  }
  if (type === 'dayMovePct') return getDayMoveHint(symbol, value, current?.changePct ?? 0);
  if (!current) return { text: `You’ll hear when ${symbol} reaches ${formatPrice(value)}` };
  return getPriceHint(symbol, value, current.price, type === 'priceAbove');
}

function getDayMoveHint(symbol: string, percent: number, currentPercent: number): Hint {
  const move = `${formatAlertValue('dayMovePct', percent)} or more`;
  if (Math.abs(currentPercent) < percent)
    return { text: `${move}, up or down, from the previous close` };
  return { text: `${symbol} has already moved ${move} on the day, so you may hear right away.` };
}

function getPriceHint(symbol: string, level: number, price: number, isAbove: boolean): Hint {
  const [side, otherSide] = isAbove ? ['above', 'below'] : ['below', 'above'];
  const isAtLevel = formatPrice(price) === formatPrice(level);
  const isBeyondLevel = isAbove ? price > level : price < level;
  if (isAtLevel || isBeyondLevel) {
    const position = `${isAtLevel ? 'at' : side} ${formatPrice(level)}`;
    return {
      text: `${symbol} is already ${position}. This alert waits until the price goes back ${otherSide} it and crosses again.`,
      isWarning: true,
    };
  }
  const distance = `${formatDistance(level, price)} ${side}`;
  return {
    text: `${formatPrice(level)} is ${distance} the current price of ${formatPrice(price)}`,
  };
}

function describeProgress(
  { type, value, armed }: Alert,
  current: CurrentPrice | undefined,
): string {
  if (type === 'earnings' || value === null) return 'Every quarter';
  if (type === 'dayMovePct') return 'Up or down';
  if (!armed) return 'Waiting to cross back';
  return current ? `${formatDistance(value, current.price)} away` : 'On';
}

function formatDistance(level: number, price: number): string {
  const percent = Math.abs(level / price - 1) * 100;
  return formatPercent(percent, percent < 0.1 ? 2 : 1);
}
