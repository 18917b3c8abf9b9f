import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteAlert,
  fetchAlerts,
  putAlert,
  switchAlert,
  type Alert,
  type AlertInput,
} from '@/services/api/alerts';
import { usePendingEdits, type EditableResource } from '@/services/offline/editQueue';

const EDIT_REQUESTS = { put: putAlert, switch: switchAlert, delete: deleteAlert };

type AlertEdit = { type: keyof typeof EDIT_REQUESTS; alert: AlertInput };

export const alertKeys = {
  all: ['alerts'] as const,
};

export const alertsResource: EditableResource<Alert[], AlertEdit> = {
  name: 'alerts',
  queryKey: alertKeys.all,
  applyEdit: (alerts, { type, alert }) => {
    const storedAlert = alerts.find(({ id }) => id === alert.id);
    if (type === 'delete') return alerts.filter((other) => other !== storedAlert);
    if (type === 'put' && !storedAlert) {
      return [...alerts, { armed: true, lastFiredAt: null, ...alert }];
    }
    const changes = type === 'put' ? alert : { active: alert.active };
    return alerts.map((other) => (other === storedAlert ? { ...other, ...changes } : other));
  },
  sendEdit: ({ type, alert }) => EDIT_REQUESTS[type](alert),
  describeRefusal: ({ type, alert }) =>
    `Couldn’t ${type === 'delete' ? 'delete' : 'save'} your ${alert.symbol} alert.`,
};

export function useAlerts(): UseQueryResult<Alert[]> {
  return useQuery({
    queryKey: alertKeys.all,
    queryFn: ({ signal }) => fetchAlerts(signal),
    select: usePendingEdits(alertsResource),
    meta: { persistence: 'essential' },
  });
}
