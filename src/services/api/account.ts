import { apiClient } from './client';
import type { Schemas } from './types';

export async function fetchAccount(): Promise<Schemas['AccountResponse']> {
  const { data } = await apiClient.get<Schemas['AccountResponse']>('/account');
  return data;
}

export async function fetchQuotas(): Promise<Schemas['QuotasResponse']> {
  const { data } = await apiClient.get<Schemas['QuotasResponse']>('/quotas');
  return data;
}
