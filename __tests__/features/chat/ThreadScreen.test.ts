import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ThreadScreen } from '@/features/chat/ThreadScreen';
import { navigationRef } from '@/navigation/navigationRef';
import { goOffline, mockApi, renderScreen } from '@tests/support';
import { buildAlertMessage, buildQuestion, buildThread, THREAD_ID } from '@tests/support/threads';

import { MESSAGES_PATH, mockMessages, renderThread, typeQuestion } from './renderThread';

beforeEach(() => {
  mockMessages([buildAlertMessage()]);
});

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('a stock without a thread gets one', async () => {
  mockApi.get('/threads', { items: [] });
  const requests = mockApi.put('/threads', buildThread({ symbol: 'NVDA' }));

  renderScreen(ThreadScreen, { name: 'Thread', params: { symbol: 'NVDA' } });

  expect(await screen.findByPlaceholderText('Ask about NVDA')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ symbol: 'NVDA' });
});

test('a thread that ends with an alert suggests questions about its stock', async () => {
  await renderThread({ symbol: 'NVDA' });

  expect(screen.getByRole('button', { name: 'Why did NVDA move today?' })).toBeOnTheScreen();
});

test('an unknown symbol shows the reason', async () => {
  mockApi.fail('put', '/threads', 404, { message: 'No U.S. stock found' });

  renderScreen(ThreadScreen, { name: 'Thread', params: { symbol: 'ZZZZ' } });

  expect(await screen.findByText('No U.S. stock found')).toBeOnTheScreen();
});

test('Retry loads the messages after an error', async () => {
  mockApi.fail('get', MESSAGES_PATH);
  await renderThread();
  mockMessages([buildAlertMessage()]);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('NVDA rose above $130.00')).toBeOnTheScreen();
});

test('reaching the top loads the page before the cursor', async () => {
  mockApi.get(MESSAGES_PATH, ({ query }) =>
    query.before === '7'
      ? { items: [buildQuestion({ sequence: 4, text: 'Older' })], nextCursor: null }
      : { items: [buildQuestion({ sequence: 7, text: 'Newer' })], nextCursor: 7 },
  );

  await renderThread();

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

test('offline, the messages stay under the offline bar', async () => {
  await renderThread();

  await goOffline();

  expect(screen.getByText(/^Offline — as of/)).toBeOnTheScreen();
  expect(screen.getByText('NVDA rose above $130.00')).toBeOnTheScreen();
});

test('typed text is still there after leaving and returning', async () => {
  await renderThread();
  typeQuestion('What about');

  act(() => navigationRef.goBack());
  act(() => navigationRef.navigate('Thread', { threadId: THREAD_ID }));

  expect(await screen.findByDisplayValue('What about')).toBeOnTheScreen();
});

test('unread messages are marked read up to the newest one shown', async () => {
  const requests = mockApi.put('/threads/:id/read', buildThread());

  await renderThread({ unreadCount: 1 });

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ sequence: 3 }]));
});

test('messages stay unread while the app is in the background', async () => {
  focusManager.setFocused(false);

  const { queryClient } = await renderThread({ unreadCount: 1 });

  expect(queryClient.getMutationCache().getAll()).toEqual([]);
});

test('muting is saved, and the button then offers to unmute', async () => {
  const requests = mockApi.patch('/threads/:id', buildThread({ muted: true }));
  await renderThread();

  fireEvent.press(screen.getByRole('button', { name: 'Mute notifications' }));

  expect(await screen.findByRole('button', { name: 'Unmute notifications' })).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ muted: true });
});

test('a failed mute is reported', async () => {
  mockApi.fail('patch', '/threads/:id');
  await renderThread();

  fireEvent.press(screen.getByRole('button', { name: 'Mute notifications' }));

  expect(await screen.findByText('The request failed.')).toBeOnTheScreen();
});
