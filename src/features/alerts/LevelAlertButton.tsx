import { uuid } from 'expo-modules-core';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useAlerts } from '@/hooks/queries/alerts';
import { formatPrice } from '@/lib/formatNumber';

import { describeCondition } from './alertText';
import { parseAlertValue } from './alertValue';
import { hasCondition, useAlertActions } from './useAlertActions';

type LevelAlertButtonProps = { symbol: string; type: 'priceAbove' | 'priceBelow'; level: number };

/** Sets or deletes, in one tap, an alert at `level` as it is displayed. */
export function LevelAlertButton({
  symbol,
  type,
  level,
}: LevelAlertButtonProps): ReactElement | null {
  const alerts = useAlerts().data ?? [];
  const { saveAlert, removeAlert } = useAlertActions();
  const { value } = parseAlertValue(type, formatPrice(level));
  if (value === undefined) return null;

  const condition = { symbol, type, value };
  const activeAlert = alerts.find((alert) => alert.active && hasCondition(alert, condition));
  return (
    <IconButton
      variant="plain"
      icon={activeAlert ? 'notifications' : 'notifications-outline'}
      color={activeAlert && 'accent'}
      label={`${activeAlert ? 'Delete' : 'Set'} alert: ${describeCondition(condition)}`}
      onPress={() => (activeAlert ? removeAlert(activeAlert) : saveAlert(uuid.v4(), condition))}
    />
  );
}
