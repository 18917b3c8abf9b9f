import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { isApiReachable } from '@/services/api/health';
import { subscribeToRequestFailures } from '@/services/api/requestFailures';

export const PROBE_INTERVAL_MS = 5_000;

/**
 * Keeps `onlineManager` true only while the device has a connection and the API answers.
 *
 * The API is probed when the connection changes, after a request finds it unavailable, and then
 * every `PROBE_INTERVAL_MS` until it answers. Returns the function that stops the monitoring.
 */
export function monitorConnectivity(): () => void {
  let isConnected = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeApi(): Promise<void> {
    if (isProbing || !isConnected) return;
    clearTimeout(probeTimer);
    isProbing = true;
    const isReachable = await isApiReachable();
    isProbing = false;
    if (!isConnected) return;
    onlineManager.setOnline(isReachable);
    if (!isReachable) probeTimer = setTimeout(() => void probeApi(), PROBE_INTERVAL_MS);
  }

  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
    // isConnected is null while the connection is unknown.
    isConnected = state.isConnected !== false;
    if (isConnected) void probeApi();
    else onlineManager.setOnline(false);
  });
  const unsubscribeFromFailures = subscribeToRequestFailures(({ error }) => {
    if (error.isUnavailable) void probeApi();
  });

  return () => {
    isConnected = false;
    clearTimeout(probeTimer);
    unsubscribeFromNetInfo();
    unsubscribeFromFailures();
  };
}

// NetInfo's own probe calls a Google host, and on Android the system's verdict overwrites its
// result. This runs on import because configure() drops existing listeners, Bugsnag's included.
NetInfo.configure({ reachabilityShouldRun: () => false });
