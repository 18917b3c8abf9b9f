import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { useState } from 'react';

import { BottomSheet } from '@/components/ui';
import { apiClient } from '@/services/api/client';
import { streamEvents } from '@/services/api/streamEvents';
import { useAuthStore } from '@/store/authStore';
import { getCurrentRoute, mockApi, renderScreen, TEST_SESSION } from '@tests/support';

async function waitForRejection(request: Promise<unknown>) {
  await act(() => expect(request).rejects.toThrow());
}

function OpenSheet() {
  const [visible, setVisible] = useState(true);
  return <BottomSheet title="New alert" visible={visible} onClose={() => setVisible(false)} />;
}

describe.each([
  ['a request', () => apiClient.post('/chat', { text: 'Why did AAPL fall?' })],
  ['a stream', () => streamEvents('/chat', { text: 'Why did AAPL fall?' }).next()],
])('when %s fails', (_kind, sendRequest) => {
  test('ends the session on a 401', async () => {
    mockApi.fail('post', '/chat', 401);
    const { services } = renderScreen(<></>);

    await waitForRejection(sendRequest());

    expect(useAuthStore.getState().session).toBeNull();
    expect(services.tokenStorage.token).toBeNull();
  });

  test('keeps the session on a network error', async () => {
    mockApi.disconnect('post', '/chat');
    renderScreen(<></>);

    await waitForRejection(sendRequest());

    expect(useAuthStore.getState().session).toEqual(TEST_SESSION);
  });

  test('keeps a new session on a late 401 for the previous one', async () => {
    const newSession = { token: 'other-token', userId: 'other-user' };
    mockApi.respond('post', '/chat', () => {
      useAuthStore.setState({ session: newSession });
      return new HttpResponse(null, { status: 401 });
    });
    renderScreen(<></>);

    await waitForRejection(sendRequest());

    expect(useAuthStore.getState().session).toEqual(newSession);
  });

  test('closes the open sheet and opens the Paywall on a 402', async () => {
    mockApi.fail('post', '/chat', 402, { code: 'quotaExceeded', quota: 'questions' });
    renderScreen(<OpenSheet />);

    await waitForRejection(sendRequest());

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { quota: 'questions' } }),
    );
    expect(screen.queryByText('New alert', { includeHiddenElements: true })).toBeNull();
  });

  test('leaves a breadcrumb without the token, the body or the message', async () => {
    mockApi.fail('post', '/chat', 409, { code: 'conflict', message: 'ada@example.com' });
    const { services } = renderScreen(<></>);

    await waitForRejection(sendRequest());

    expect(services.crashReporter.breadcrumbs).toEqual([
      { method: 'POST', path: '/chat', status: 409, code: 'conflict' },
    ]);
  });
});

test('leaves one breadcrumb, without the query string, for a retried request', async () => {
  mockApi.disconnect('get', '/symbols');
  const { services } = renderScreen(<></>);

  await waitForRejection(apiClient.get('/symbols', { params: { query: 'apple' } }));

  expect(services.crashReporter.breadcrumbs).toEqual([
    { method: 'GET', path: '/symbols', status: null, code: 'networkError' },
  ]);
});
