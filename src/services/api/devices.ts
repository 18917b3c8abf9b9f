import { apiClient } from './client';
import type { Schemas } from './types';

export async function saveDevice(device: Schemas['DeviceRequest']): Promise<void> {
  await apiClient.put('/devices', device);
}
