import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { apiClient } from '@/services/api/client';
import { PROBE_INTERVAL_MS } from '@/services/offline/monitorConnectivity';
import { goOffline, goOnline, mockApi, renderHookWithProviders } from '@tests/support';
import { resetConnection } from '@tests/support/network';

async function renderLoadedQuery(refetchInterval?: number) {
  const queryFn = jest.fn(async () => 198);
  const { result } = renderHookWithProviders(() =>
    useQuery({ queryKey: ['price'], queryFn, refetchInterval }),
  );
  await waitFor(() => expect(result.current.data).toBe(198));
  return queryFn;
}

function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('connectivity', () => {
  test('is offline while the device has no connection', async () => {
    const { result } = renderHookWithProviders(useIsOnline);

    await goOffline();

    expect(result.current).toBe(false);
  });

  test('is offline when the API is unreachable at launch', async () => {
    mockApi.disconnect('get', '/health');

    const { result } = renderHookWithProviders(useIsOnline);

    await waitFor(() => expect(result.current).toBe(false));
  });

  test('goes offline when a request finds the API out of service', async () => {
    await goOffline();
    const { result } = renderHookWithProviders(useIsOnline);
    await goOnline();
    await waitFor(() => expect(result.current).toBe(true));
    mockApi.fail('get', '/*', 503);

    await expect(apiClient.get('/quotes')).rejects.toThrow();

    await waitFor(() => expect(result.current).toBe(false));
  });

  test('finds a connection that returned while the app was in the background', async () => {
    const { result } = renderHookWithProviders(useIsOnline);
    await goOffline();
    resetConnection();

    setAppState('active');

    await waitFor(() => expect(result.current).toBe(true));
  });

  test('returns online by itself when the API recovers', async () => {
    jest.useFakeTimers();
    mockApi.fail('get', '/health', 503);
    const { result } = renderHookWithProviders(useIsOnline);
    await waitFor(() => expect(result.current).toBe(false));
    mockApi.get('/health', {});

    act(() => jest.advanceTimersByTime(PROBE_INTERVAL_MS));

    await waitFor(() => expect(result.current).toBe(true));
  });
});

describe('queries', () => {
  test('refetch on reconnect', async () => {
    const queryFn = await renderLoadedQuery();
    await goOffline();

    await goOnline();

    await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));
  });

  test.each([
    ['active', 2],
    ['background', 1],
  ] as const)(
    'poll only in the foreground: %s gives %i request(s)',
    async (status, expectedCount) => {
      jest.useFakeTimers();
      const queryFn = await renderLoadedQuery(15_000);

      setAppState(status);
      await act(() => jest.advanceTimersByTimeAsync(15_000));

      expect(queryFn).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
