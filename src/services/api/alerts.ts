import { apiClient } from './client';
import type { Schemas } from './types';

export type Alert = Schemas['AlertResponse'];
export type AlertType = Alert['type'];
export type AlertCondition = Pick<Alert, 'symbol' | 'type' | 'value'>;

/** The fields that the app decides; the server derives the rest. */
export type AlertInput = AlertCondition & Pick<Alert, 'id' | 'active'>;

export async function fetchAlerts(signal: AbortSignal): Promise<Alert[]> {
  const { data } = await apiClient.get<Schemas['AlertList']>('/alerts', { signal });
  return data.items;
}

export async function putAlert({ id, symbol, type, value, active }: AlertInput): Promise<void> {
  const body: Schemas['AlertRequest'] = { symbol, type, value, active };
  await apiClient.put(`/alerts/${id}`, body);
}

/** Sends only the switch, because a split may have rescaled the value that the app holds. */
export async function switchAlert({ id, active }: AlertInput): Promise<void> {
  const body: Schemas['AlertUpdateRequest'] = { active };
  await apiClient.patch(`/alerts/${id}`, body);
}

export async function deleteAlert({ id }: AlertInput): Promise<void> {
  await apiClient.delete(`/alerts/${id}`);
}
