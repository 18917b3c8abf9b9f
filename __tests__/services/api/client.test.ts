import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getErrorMessage } from '@/services/api/ApiError';
import { apiClient } from '@/services/api/client';
import { useAuthStore } from '@/store/authStore';
import { mockApi, TEST_SESSION } from '@tests/support';

describe('apiClient', () => {
  test('sends the session token as a Bearer header', async () => {
    useAuthStore.setState({ session: TEST_SESSION });
    const requests = mockApi.get('/watchlist', { items: [] });

    await apiClient.get('/watchlist');

    expect(requests[0]?.headers.authorization).toBe('Bearer test-token');
  });

  test('sends no Authorization header while signed out', async () => {
    const requests = mockApi.post('/auth/email/start');

    await apiClient.post('/auth/email/start');

    expect(requests[0]?.headers).not.toHaveProperty('authorization');
  });

  test('rejects with the status, code and message of the response', async () => {
    const error = { code: 'watchlistFull', message: 'Your watchlist is full.' };
    mockApi.fail('put', '/watchlist/AAPL', 409, error);

    await expect(apiClient.put('/watchlist/AAPL')).rejects.toMatchObject({ status: 409, ...error });
  });

  test('replaces the error page of a proxy with a message for the user', async () => {
    mockApi.respond('get', '/watchlist', () => HttpResponse.html('<h1>Bad</h1>', { status: 502 }));

    await expect(apiClient.get('/watchlist')).rejects.toThrow('Something went wrong.');
  });

  test.each([
    ['get', 3],
    ['put', 3],
    ['delete', 3],
    ['post', 1],
    ['patch', 1],
  ] as const)(
    'attempts a %s request %i time(s) on network errors',
    async (method, expectedCount) => {
      const requests = mockApi.disconnect(method, '/alerts');

      await expect(apiClient.request({ method, url: '/alerts' })).rejects.toThrow('Can’t reach');

      expect(requests).toHaveLength(expectedCount);
    },
  );

  test('does not retry a request that got a response', async () => {
    const requests = mockApi.fail('get', '/alerts', 500);

    await expect(apiClient.get('/alerts')).rejects.toThrow();

    expect(requests).toHaveLength(1);
  });

  test('retries with the original token after another account has signed in', async () => {
    useAuthStore.setState({ session: TEST_SESSION });
    const requests = mockApi.respond('put', '/watchlist/AAPL', () => {
      useAuthStore.setState({ session: { token: 'other-token', userId: 'other-user' } });
      return HttpResponse.error();
    });

    await expect(apiClient.put('/watchlist/AAPL')).rejects.toThrow();

    expect(requests[2]?.headers.authorization).toBe('Bearer test-token');
  });

  test('does not turn a cancellation into a network error', async () => {
    const requests = mockApi.stall('get', '/symbols');
    const controller = new AbortController();
    const response = apiClient.get('/symbols', { signal: controller.signal });
    await waitFor(() => expect(requests).toHaveLength(1));

    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});

describe('getErrorMessage', () => {
  test('hides the message of an error that is not from the API', () => {
    const error = new TypeError('undefined is not a function');

    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  });
});
