import { fetch } from 'expo/fetch';

import { appConfig } from '@/config';

const PROBE_TIMEOUT_MS = 8_000;

/** Probes `GET /health`. Bypasses `apiClient`, which would retry and report each failed probe. */
export async function isApiReachable(): Promise<boolean> {
  try {
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    const response = await fetch(`${appConfig.apiUrl}/health`, { signal });
    return response.ok;
  } catch {
    return false;
  }
}
