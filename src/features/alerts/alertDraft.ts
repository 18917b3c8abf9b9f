import { uuid } from 'expo-modules-core';

import type { Alert, AlertType } from '@/services/api/alerts';

import { formatAlertValue } from './alertValue';

/** An alert in the editor. Each type keeps its own text, so switching types loses nothing. */
export type AlertDraft = Pick<Alert, 'id' | 'symbol' | 'type'> & {
  textByType: Partial<Record<AlertType, string>>;
  /** Whether the user has finished typing the current text, so that its error can show. */
  isSubmitted?: boolean;
};

export function createEmptyDraft(symbol: string): AlertDraft {
  return { id: uuid.v4(), symbol, type: 'priceAbove', textByType: {} };
}

export function createDraftFromAlert({ id, symbol, type, value }: Alert): AlertDraft {
  const hasValue = type !== 'earnings' && value !== null;
  return {
    id,
    symbol,
    type,
    textByType: hasValue ? { [type]: formatAlertValue(type, value) } : {},
  };
}
