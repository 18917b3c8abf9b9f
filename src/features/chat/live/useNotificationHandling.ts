import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { waitForSheetsToClose } from '@/components/ui';
import { threadKeys } from '@/hooks/queries/threads';
import { navigationRef } from '@/navigation/navigationRef';
import type { PushNotification } from '@/services/push/PushService';
import { useServices } from '@/services/ServicesContext';

export function useNotificationHandling(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => push.onOpen((notification) => void openThread(notification)), [push]);
  // A push can arrive while the socket is down.
  useEffect(
    () => push.onReceive(() => void queryClient.invalidateQueries({ queryKey: threadKeys.all })),
    [push, queryClient],
  );
}

async function openThread({ threadId }: PushNotification): Promise<void> {
  await waitForSheetsToClose();
  // Returning to the tabs closes any modal, and makes Back lead to the thread list.
  navigationRef.navigate('Tabs', { screen: 'Chat' }, { pop: true });
  navigationRef.navigate('Thread', { threadId });
}
