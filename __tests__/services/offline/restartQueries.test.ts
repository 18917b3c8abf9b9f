import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { restartQueries } from '@/services/offline/restartQueries';
import { renderHookWithProviders } from '@tests/support';

test('a first request that is still in flight is replaced by a new one', async () => {
  const queryKey = ['messages'];
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('current');
  const { result, queryClient } = renderHookWithProviders(
    () => useQuery({ queryKey, queryFn }).data,
  );

  await act(() => restartQueries(queryClient, queryKey));

  await waitFor(() => expect(result.current).toBe('current'));
});
