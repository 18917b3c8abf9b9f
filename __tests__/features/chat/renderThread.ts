import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ThreadScreen } from '@/features/chat/ThreadScreen';
import type { Message, Thread } from '@/services/api/threads';
import { mockApi, renderScreen } from '@tests/support';
import { buildAnswer, buildQuestion, buildThread } from '@tests/support/threads';

export const MESSAGES_PATH = '/threads/:id/messages';

export function mockMessages(items: Message[]) {
  return mockApi.get(MESSAGES_PATH, { items, nextCursor: null });
}

/** Renders the Thread screen and waits for its messages, which the caller has mocked. */
export async function renderThread(overrides: Partial<Thread> = {}) {
  const thread = buildThread(overrides);
  mockApi.get('/threads', { items: [thread] });
  mockApi.get('/threads/:id', thread);
  const result = renderScreen(ThreadScreen, { name: 'Thread', params: { threadId: thread.id } });
  await screen.findByLabelText('Question');
  await waitFor(() => expect(screen.queryByLabelText('Loading messages')).not.toBeOnTheScreen());
  return result;
}

export function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Question'), text);
}

export function sendQuestion(text = buildQuestion().text) {
  typeQuestion(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Mocks POST /chat with a stream that has sent its first event. */
export function mockStartedAnswer() {
  const stream = mockApi.stream('/chat');
  const message = buildAnswer({ status: 'streaming', text: '' });
  stream.emit({ type: 'started', question: buildQuestion(), message });
  return stream;
}

export function mockCompleteAnswer(message = buildAnswer()) {
  const stream = mockStartedAnswer();
  stream.emit({ type: message.status, message });
  stream.close();
  return stream.requests;
}
