import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cacheMessage } from '@/hooks/queries/messages';
import { buildQuotas, getCurrentRoute, goOffline, mockApi } from '@tests/support';
import { buildAnswer, buildFiguresCard, buildQuestion, THREAD_ID } from '@tests/support/threads';

import {
  mockCompleteAnswer,
  mockMessages,
  mockStartedAnswer,
  renderThread,
  sendQuestion,
  typeQuestion,
} from './renderThread';

const QUESTION = buildQuestion().text;
const ANSWER = buildAnswer().text;
const FAILURE_TITLE = 'Couldn’t finish this answer';

function mockRemainingQuestions(remaining: number) {
  mockApi.get('/quotas', buildQuotas({ questions: { limit: 10, freeLimit: 10, remaining } }));
}

beforeEach(() => {
  mockMessages([]);
});

describe('sending', () => {
  test('posts the trimmed question to its thread', async () => {
    const requests = mockCompleteAnswer();
    await renderThread();

    sendQuestion(`  ${QUESTION}\n`);

    await screen.findByText(ANSWER);
    expect(requests.map(({ body }) => body)).toEqual([
      { requestId: expect.any(String), threadId: THREAD_ID, text: QUESTION },
    ]);
  });

  test('moves an accepted question from the composer to the list', async () => {
    mockCompleteAnswer();
    await renderThread();

    sendQuestion();

    await screen.findByText(ANSWER);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  });

  test('a follow-up is sent as it is, and keeps the typed text', async () => {
    mockMessages([buildAnswer({ text: 'Earlier answer', followUps: ['Is it oversold?'] })]);
    const requests = mockCompleteAnswer();
    await renderThread();
    typeQuestion('And what about');

    fireEvent.press(screen.getByRole('button', { name: 'Is it oversold?' }));

    await screen.findByText(ANSWER);
    expect(requests[0]?.body.text).toBe('Is it oversold?');
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('And what about');
  });

  test('an example in an empty thread is sent in one tap', async () => {
    const requests = mockCompleteAnswer();
    await renderThread();

    fireEvent.press(screen.getByRole('button', { name: 'What is a P/E ratio?' }));

    await screen.findByText(ANSWER);
    expect(requests[0]?.body.text).toBe('What is a P/E ratio?');
  });

  test('is disabled offline, with the reason', async () => {
    await renderThread();
    typeQuestion(QUESTION);

    await goOffline();

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Reconnect to ask a question.')).toBeOnTheScreen();
  });

  test.each([
    { name: 'blank text', text: '  ', disabled: true },
    { name: '500 emoji', text: '📈'.repeat(500), disabled: false },
    { name: '501 letters', text: 'a'.repeat(501), disabled: true },
  ])('with $name has disabled=$disabled', async ({ text, disabled }) => {
    await renderThread();

    typeQuestion(text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  test('the counter appears near the limit', async () => {
    await renderThread();

    typeQuestion('a'.repeat(450));

    expect(screen.getByText('450/500')).toBeOnTheScreen();
  });
});

describe('streaming', () => {
  test('appends each delta', async () => {
    const stream = mockStartedAnswer();
    await renderThread();
    sendQuestion();

    stream.emit({ type: 'delta', text: 'Nvidia ' });
    stream.emit({ type: 'delta', text: 'fell' });

    expect(await screen.findByText('Nvidia fell')).toBeOnTheScreen();
  });

  test('a delta renders only the text of its own message', async () => {
    mockMessages([buildAnswer({ sequence: 0, dataCards: [buildFiguresCard()] })]);
    const stream = mockStartedAnswer();
    const { queryClient } = await renderThread();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    sendQuestion();
    stream.emit({ type: 'cards', dataCards: [buildFiguresCard()] });
    stream.emit({ type: 'delta', text: 'Apple' });
    await screen.findByText('Apple');
    // An element keeps its props object until it renders again.
    const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));

    stream.emit({ type: 'delta', text: ' rose' });

    await screen.findByText('Apple rose');
    const otherTexts = screen.getAllByText(/^(?!Apple rose)./);
    expect(otherTexts.filter(({ props }) => !previousProps.has(props)).length).toBe(0);
  });

  test('the final message replaces the streamed text and adds the disclaimer', async () => {
    const stream = mockStartedAnswer();
    await renderThread();
    sendQuestion();
    stream.emit({ type: 'delta', text: 'A withdrawn sentence.' });
    await screen.findByText('A withdrawn sentence.');

    stream.emit({ type: 'done', message: buildAnswer() });

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByText(/Not financial advice/)).toBeOnTheScreen();
  });
});

describe('failure', () => {
  afterEach(() => jest.useRealTimers());

  test.each(['close', 'abort'] as const)(
    'a stream that ends early by %s fails the answer',
    async (end) => {
      const stream = mockStartedAnswer();
      await renderThread();
      sendQuestion();
      await screen.findByLabelText('Checking the data');

      stream[end]();

      expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
    },
  );

  test('a broken stream keeps an answer that the socket has already delivered', async () => {
    const stream = mockStartedAnswer();
    const { queryClient } = await renderThread();
    sendQuestion();
    await screen.findByLabelText('Checking the data');
    act(() => cacheMessage(queryClient, buildAnswer()));

    stream.abort();

    await screen.findByRole('button', { name: 'Send', busy: false });
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  test('a request without a response ends after 30 seconds', async () => {
    mockApi.stall('post', '/chat');
    await renderThread();
    jest.useFakeTimers({ advanceTimers: true });
    sendQuestion();
    await screen.findByRole('button', { name: 'Send', busy: true });

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByText(/Can’t reach Tickerlight/)).toBeOnTheScreen();
  });

  test('an answer that was streaming before a restart is polled until it ends', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    mockMessages([buildQuestion(), buildAnswer({ status: 'streaming', text: '' })]);
    await renderThread();
    mockMessages([buildQuestion(), buildAnswer({ status: 'failed' })]);

    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('Retry repeats the request without duplicating the question', async () => {
    mockMessages([buildQuestion(), buildAnswer({ status: 'failed' })]);
    const requests = mockCompleteAnswer();
    await renderThread();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await screen.findByText(ANSWER);
    expect(requests[0]?.body).toEqual({
      requestId: 'request-1',
      threadId: THREAD_ID,
      text: QUESTION,
    });
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  test('sending the same text after an error keeps its request id', async () => {
    const failedRequests = mockApi.fail('post', '/chat');
    await renderThread();
    sendQuestion();
    await screen.findByText('The request failed.');
    const requests = mockCompleteAnswer();

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    await screen.findByText(ANSWER);
    expect(requests[0]?.body).toEqual(failedRequests[0]?.body);
  });
});

describe('quota', () => {
  test('the remaining count follows each question', async () => {
    mockCompleteAnswer();
    await renderThread();
    await screen.findByText('10 of 10 free questions left today');
    mockRemainingQuestions(9);

    sendQuestion();

    expect(await screen.findByText('9 of 10 free questions left today')).toBeOnTheScreen();
  });

  test('a 402 opens the Paywall, adds no message and keeps the typed text', async () => {
    mockApi.fail('post', '/chat', 402, { code: 'quotaExceeded', quota: 'questions' });
    await renderThread();

    sendQuestion();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
    expect(screen.getByLabelText('Question', { hidden: true })).toHaveDisplayValue(QUESTION);
    expect(screen.queryByText(QUESTION, { hidden: true })).not.toBeOnTheScreen();
  });
});
