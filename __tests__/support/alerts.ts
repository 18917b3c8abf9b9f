import type { Alert } from '@/services/api/alerts';

import { mockApi } from './mockApi';

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    symbol: 'AAPL',
    type: 'priceAbove',
    value: 110,
    active: true,
    armed: true,
    lastFiredAt: null,
    ...overrides,
  };
}

/** Five active alerts on another stock, which fill the free quota. */
export function buildFullQuota(): Alert[] {
  return [1, 2, 3, 4, 5].map((value) => buildAlert({ id: `msft-${value}`, symbol: 'MSFT', value }));
}

/** Serves editable alerts, and returns a function that lists those on the server. */
export function mockAlerts(initialAlerts: Alert[] = []) {
  const alertsById = new Map(initialAlerts.map((alert) => [alert.id, alert]));
  const listAlerts = () => [...alertsById.values()];

  mockApi.get('/alerts', () => ({ items: listAlerts() }));
  mockApi.put('/alerts/:id', ({ params, body }) => {
    const id = String(params.id);
    alertsById.set(id, buildAlert({ ...(body as Partial<Alert>), id }));
    return alertsById.get(id);
  });
  mockApi.patch('/alerts/:id', ({ params, body }) => {
    const id = String(params.id);
    alertsById.set(id, buildAlert({ ...alertsById.get(id), ...(body as Partial<Alert>) }));
    return alertsById.get(id);
  });
  mockApi.delete('/alerts/:id', ({ params }) => void alertsById.delete(String(params.id)));
  return listAlerts;
}
