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

export async function updateAccount(
  changes: Schemas['AccountUpdateRequest'],
): Promise<Schemas['AccountResponse']> {
  const { data } = await apiClient.patch<Schemas['AccountResponse']>('/account', changes);
  return data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}
