import { screen } from '@testing-library/react-native';

import { ThreadScreen } from '@/features/chat/ThreadScreen';
import { setDraft } from '@/store/chatStore';
import { mockApi, renderScreen } from '@tests/support';
import { buildAnswer, buildQuestion, buildThread, THREAD_ID } from '@tests/support/threads';

import { MESSAGES_PATH, mockCompleteAnswer, mockMessages } from './renderThread';

const QUESTION = buildQuestion().text;

function openThreadWithQuestion() {
  mockApi.get('/threads', { items: [] });
  mockApi.put('/threads', buildThread({ symbol: 'NVDA' }));
  renderScreen(ThreadScreen, { name: 'Thread', params: { symbol: 'NVDA', question: QUESTION } });
}

function mockStoredAnswer() {
  const requests = mockCompleteAnswer();
  mockApi.get(MESSAGES_PATH, () => ({
    items: requests.length > 0 ? [buildQuestion(), buildAnswer()] : [],
    nextCursor: null,
  }));
  return requests;
}

test('a question in the route is sent once, without another tap', async () => {
  const requests = mockStoredAnswer();

  openThreadWithQuestion();

  await screen.findByText(buildAnswer().text);
  expect(requests.map(({ body }) => body.text)).toEqual([QUESTION]);
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
});

test('a question in the route does not replace typed text', async () => {
  mockStoredAnswer();
  setDraft(THREAD_ID, 'What about');

  openThreadWithQuestion();

  await screen.findByText(buildAnswer().text);
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What about');
});

test('a question in the route stays in the composer if its request fails', async () => {
  mockMessages([]);
  mockApi.fail('post', '/chat', 500, { message: 'Try again later.' });

  openThreadWithQuestion();

  await screen.findByText('Try again later.');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(QUESTION);
});
