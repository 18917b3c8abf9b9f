import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteAlert,
  fetchAlerts,
  putAlert,
  type Alert,
  type AlertInput,
} from '@/services/api/alerts';
import { usePendingEdits, type EditableResource } from '@/services/offline/editQueue';

type AlertEdit = { type: 'put' | 'delete'; alert: AlertInput };

export const alertKeys = {
  all: ['alerts'] as const,
};

export const alertsResource: EditableResource<Alert[], AlertEdit> = {
  name: 'alerts',
  queryKey: alertKeys.all,
  applyEdit: (alerts, { type, alert }) => {
    const storedAlert = alerts.find(({ id }) => id === alert.id);
    if (type === 'delete') return alerts.filter((other) => other !== storedAlert);
    if (!storedAlert) return [...alerts, { armed: true, lastFiredAt: null, ...alert }];
    return alerts.map((other) => (other === storedAlert ? { ...other, ...alert } : other));
  },
  sendEdit: ({ type, alert }) => (type === 'put' ? putAlert(alert) : deleteAlert(alert.id)),
  describeRefusal: ({ type, alert }) =>
    `Couldn’t ${type === 'put' ? 'save' : 'delete'} your ${alert.symbol} alert.`,
};

export function useAlerts(): UseQueryResult<Alert[]> {
  return useQuery({
    queryKey: alertKeys.all,
    queryFn: ({ signal }) => fetchAlerts(signal),
    select: usePendingEdits(alertsResource),
    meta: { persistence: 'essential' },
  });
}
