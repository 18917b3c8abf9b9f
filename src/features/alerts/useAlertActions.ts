import { useNavigation } from '@react-navigation/native';

import { showToast, waitForSheetsToClose } from '@/components/ui';
import { alertsResource, useAlerts } from '@/hooks/queries/alerts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestPushPermission } from '@/hooks/usePushPermission';
import { playSelectionHaptic, playSuccessHaptic } from '@/lib/haptics';
import type { Alert, AlertCondition, AlertInput } from '@/services/api/alerts';
import { enqueueEdit } from '@/services/offline/editQueue';

import { useAlertQuota } from './useAlertQuota';

type AlertActions = {
  /** Returns the alert with `alertId`, or else one that already has `condition`. */
  findAlert: (alertId: string, condition: AlertCondition) => Alert | undefined;
  /** Saves the alert, switched on. */
  saveAlert: (alertId: string, condition: AlertCondition) => void;
  setAlertActive: (alert: Alert, active: boolean) => void;
  removeAlert: (alert: Alert) => void;
};

/** Alert edits with their feedback. They show at once, and are queued while offline. */
export function useAlertActions(): AlertActions {
  const navigation = useNavigation();
  const alerts = useAlerts().data ?? [];
  const quota = useAlertQuota();
  const isOnline = useIsOnline();
  const requestPushPermission = useRequestPushPermission();

  function findAlert(alertId: string, condition: AlertCondition): Alert | undefined {
    return (
      alerts.find(({ id }) => id === alertId) ??
      alerts.find((alert) => hasCondition(alert, condition))
    );
  }

  function openPaywall(): void {
    void waitForSheetsToClose().then(() => navigation.navigate('Paywall', { quota: 'alerts' }));
  }

  function saveAlert(alertId: string, condition: AlertCondition): void {
    const storedAlert = findAlert(alertId, condition);
    if (quota?.isFull && !storedAlert?.active) return openPaywall();

    enqueuePut({ ...condition, id: storedAlert?.id ?? alertId, active: true });
    playSuccessHaptic();
    showToast({
      message: isOnline
        ? `${condition.symbol} alert saved`
        : 'Alert saved. It starts once you’re back online.',
    });
    requestPushPermission();
  }

  function setAlertActive(alert: Alert, active: boolean): void {
    if (active && quota?.isFull) openPaywall();
    else enqueuePut({ ...alert, active });
  }

  return { findAlert, saveAlert, setAlertActive, removeAlert };
}

function removeAlert(alert: Alert): void {
  enqueueEdit(alertsResource, { type: 'delete', alert });
  playSelectionHaptic();
  showToast({
    message: `${alert.symbol} alert deleted`,
    action: { label: 'Undo', onPress: () => enqueuePut(alert) },
  });
}

function enqueuePut(alert: AlertInput): void {
  enqueueEdit(alertsResource, { type: 'put', alert });
}

function hasCondition(alert: Alert, { symbol, type, value }: AlertCondition): boolean {
  return alert.symbol === symbol && alert.type === type && alert.value === value;
}
