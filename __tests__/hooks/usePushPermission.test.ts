import { act, waitFor } from '@testing-library/react-native';

import { usePushPermission, useRequestPushPermission } from '@/hooks/usePushPermission';
import { renderHookWithProviders } from '@tests/support';

import { FakePushService } from '../../dev/fakes/FakePushService';

test.each(['granted', 'denied'] as const)(
  'the permission is %s once the prompt says so',
  async (promptResult) => {
    const { result } = renderHookWithProviders(
      () => ({ permission: usePushPermission(), requestPermission: useRequestPushPermission() }),
      { services: { push: new FakePushService({ promptResult }) } },
    );
    await waitFor(() => expect(result.current.permission).toBe('undetermined'));

    act(() => result.current.requestPermission());

    await waitFor(() => expect(result.current.permission).toBe(promptResult));
  },
);
