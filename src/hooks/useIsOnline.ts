import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns false while the device has no connection or the API does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}
