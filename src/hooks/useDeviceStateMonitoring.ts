import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { monitorConnectivity } from '@/services/offline/monitorConnectivity';

/** Tells TanStack Query when the app is offline or in the background, where polling stops. */
export function useDeviceStateMonitoring(): void {
  useEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status !== 'background');
      // iOS reports no change of the connection to an app in the background.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);
}
