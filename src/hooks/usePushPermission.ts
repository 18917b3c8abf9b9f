import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '@/services/push/PushService';
import { useServices } from '@/services/ServicesContext';

const PERMISSION_KEY = ['push', 'permission'];

/** Returns undefined until it is known. It is read again whenever the app enters the foreground. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.permission(),
    staleTime: 0,
    meta: { persistence: 'none' },
  }).data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      if ((await push.permission()) === 'undetermined') await push.register();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  }).mutate;
}
