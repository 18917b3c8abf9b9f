import { apiClient } from './client';
import type { Schemas } from './types';

export type EntitlementStatus = Schemas['EntitlementResponse'];

export async function fetchEntitlement(): Promise<EntitlementStatus> {
  const { data } = await apiClient.get<EntitlementStatus>('/entitlements');
  return data;
}

export async function verifyReceipt(body: Schemas['ReceiptRequest']): Promise<EntitlementStatus> {
  const { data } = await apiClient.post<EntitlementStatus>('/entitlements/verify', body);
  return data;
}
