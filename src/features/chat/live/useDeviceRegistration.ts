import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { usePushPermission } from '@/hooks/usePushPermission';
import { saveDevice } from '@/services/api/devices';
import { useServices } from '@/services/ServicesContext';

/**
 * Sends the push token to the server once permission is granted. As a query, it runs again on
 * reconnect and in the foreground, which covers a failed request and a rotated token.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  useQuery({
    queryKey: ['push', 'registration'],
    queryFn: async () => {
      const pushToken = await push.register();
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      if (pushToken !== null) await saveDevice({ pushToken, platform });
      return pushToken;
    },
    enabled: usePushPermission() === 'granted',
    meta: { persistence: 'none' },
  });
}
