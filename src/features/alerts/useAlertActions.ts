import { useNavigation } from '@react-navigation/native';

import { showToast, waitForSheetsToClose } from '@/components/ui';
import { alertsResource, useAlerts } from '@/hooks/queries/alerts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestPushPermission } from '@/hooks/usePushPermission';
import { playSelectionHaptic, playSuccessHaptic } from '@/lib/haptics';
import type { Alert, AlertCondition, AlertInput } from '@/services/api/alerts';
import { enqueueEdit } from '@/services/offline/editQueue';
import { setBlockedAction } from '@/store/blockedActionStore';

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

  function runWithinQuota(action: () => void): void {
    if (!quota?.isFull) return action();
    setBlockedAction(action);
    void waitForSheetsToClose().then(() => navigation.navigate('Paywall', { quota: 'alerts' }));
  }

  function saveAlert(alertId: string, condition: AlertCondition): void {
    const storedAlert = findAlert(alertId, condition);
    const alert = { ...condition, id: storedAlert?.id ?? alertId, active: true };
    if (storedAlert?.active) storeAlert(alert);
    else runWithinQuota(() => storeAlert(alert));
  }

  function storeAlert(alert: AlertInput): void {
    if (!enqueuePut(alert)) return;
    playSuccessHaptic();
    showToast({
      message: isOnline
        ? `${alert.symbol} alert saved`
        : 'Alert saved. It starts once you’re back online.',
    });
    requestPushPermission();
  }

  function setAlertActive(alert: Alert, active: boolean): void {
    const switchAlert = () =>
      enqueueEdit(alertsResource, { type: 'switch', alert: { ...alert, active } });
    if (active) runWithinQuota(switchAlert);
    else switchAlert();
  }

  return { findAlert, saveAlert, setAlertActive, removeAlert };
}

function removeAlert(alert: Alert): void {
  if (!enqueueEdit(alertsResource, { type: 'delete', alert })) return;
  playSelectionHaptic();
  showToast({
    message: `${alert.symbol} alert deleted`,
    action: { label: 'Undo', onPress: () => enqueuePut(alert) },
  });
}

function enqueuePut(alert: AlertInput): boolean {
  return enqueueEdit(alertsResource, { type: 'put', alert });
}

export function hasCondition(alert: Alert, { symbol, type, value }: AlertCondition): boolean {
  return alert.symbol === symbol && alert.type === type && alert.value === value;
}
