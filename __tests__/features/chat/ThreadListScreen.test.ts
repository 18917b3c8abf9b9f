import { fireEvent, screen } from '@testing-library/react-native';

import { ThreadListScreen } from '@/features/chat/ThreadListScreen';
import type { Thread } from '@/services/api/threads';
import { getCurrentRoute, mockApi, pressButton, renderScreen } from '@tests/support';
import { buildThread } from '@tests/support/threads';

function renderStockThread(overrides: Partial<Thread> = {}) {
  const stockThread = buildThread({
    id: 'nvda-thread',
    symbol: 'NVDA',
    name: 'Nvidia',
    ...overrides,
  });
  mockApi.get('/threads', { items: [buildThread(), stockThread] });
  renderScreen(ThreadListScreen, { name: 'Chat' });
  return screen.findByRole('button', { name: /^NVDA/ });
}

test('a row states its unread count, mute, last message and age', async () => {
  const row = await renderStockThread({
    unreadCount: 2,
    muted: true,
    lastMessage: { status: 'done', preview: 'NVDA rose above $130.00' },
    lastMessageAt: '2020-03-16T15:00:00Z',
  });

  expect(row).toHaveAccessibleName(
    'NVDA, Nvidia, 2 unread, muted, NVDA rose above $130.00, Mar 2020',
  );
});

test.each([
  { lastMessage: null, expectedText: 'No messages yet' },
  { lastMessage: { status: 'streaming', preview: '' }, expectedText: 'Answering…' },
  {
    lastMessage: { status: 'failed', preview: '' },
    expectedText: 'Couldn’t finish the last answer',
  },
] as const)(
  'a row without text to preview says "$expectedText"',
  async ({ lastMessage, expectedText }) => {
    await renderStockThread({ lastMessage });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('pressing a row opens its thread', async () => {
  fireEvent.press(await renderStockThread());

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId: 'nvda-thread' } });
});

test('without a stock thread, an example opens the general thread', async () => {
  const question = 'What is a P/E ratio?';
  mockApi.get('/threads', { items: [buildThread()] });
  renderScreen(ThreadListScreen, { name: 'Chat' });

  fireEvent.press(await screen.findByRole('button', { name: question }));

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { symbol: null, question } });
});

test('the examples remain while no thread has a message', async () => {
  await renderStockThread({ lastMessage: null });

  expect(screen.getByText('Try asking')).toBeOnTheScreen();
});

test('the header opens the list of alerts', async () => {
  await renderStockThread();

  await pressButton('Manage alerts');

  expect(getCurrentRoute().name).toBe('Alerts');
});
