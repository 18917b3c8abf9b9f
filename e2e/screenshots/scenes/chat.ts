import { randomUUID } from 'node:crypto';

import type { Message } from '@/services/api/threads';
import type { Schemas } from '@/services/api/types';
import { buildAlertMessage, buildAnswer, buildQuestion, buildThread } from '@tests/support/threads';

import { overrideQuotes } from '../marketOverrides';
import type { SceneDriver, Scenes } from '../SceneDriver';

const MESSAGES_PATH = '/threads/:id/messages';
const LONG_QUESTION = 'How does this compare with the last few years, and what changed? '.repeat(8);

async function storeAnswers(app: SceneDriver, symbol: string | null, ...questions: string[]) {
  const { data: thread } = await app.api.put('/threads', { symbol });
  for (const text of questions) {
    await app.api.post('/chat', { requestId: randomUUID(), threadId: thread.id, text });
  }
}

async function openThread(app: SceneDriver, symbol: string | null = 'NVDA') {
  await app.signIn();
  await app.open('Thread', { symbol });
}

async function openThreadList(app: SceneDriver) {
  await app.signIn();
  await app.open('Tabs', { screen: 'Chat' });
}

async function typeQuestion(app: SceneDriver, text: string) {
  await app.page.getByLabel('Question', { exact: true }).fill(text);
}

async function sendQuestion(app: SceneDriver, text: string) {
  await typeQuestion(app, text);
  await app.press('Send');
  await app.waitUntilSettled();
}

async function askQuestion(app: SceneDriver, symbol: string | null, text: string) {
  await openThread(app, symbol);
  await sendQuestion(app, text);
}

async function showMessages(app: SceneDriver, items: Message[]) {
  await app.mock('get', MESSAGES_PATH, { items, nextCursor: null });
  await openThread(app);
}

async function showThreads(app: SceneDriver) {
  const rows = [
    [null, null, 'Chips slid while energy rose', 1],
    ['NVDA', 'Nvidia', 'NVDA rose above $130.00', 2],
    [
      'AAPL',
      'Apple',
      'Apple fell 0.8% to $337.33, mostly along with the whole market. No company news was found.',
      0,
    ],
    [
      'BRK.B',
      'Berkshire Hathaway Incorporated Class B Common Shares Holding',
      'BRK.B beat earnings estimates',
      0,
    ],
    ['XOM', 'ExxonMobil', null, 0],
  ] as const;
  const items = rows.map(([symbol, name, preview, unreadCount], index) =>
    buildThread({
      id: randomUUID(),
      symbol,
      name,
      unreadCount,
      muted: symbol === 'BRK.B',
      lastMessage: preview && { status: 'done', preview },
      lastMessageAt: preview && new Date(Date.now() - 8 ** index * 240_000).toISOString(),
    }),
  );
  await app.mock('get', '/threads', { items });
  await openThreadList(app);
}

async function openExplanation(app: SceneDriver) {
  await app.signIn();
  await app.open('TickerDetail', { symbol: 'AAPL' });
  await app.page.getByText('What does this mean?').first().click();
}

export const scenes: Scenes = {
  'list-populated': showThreads,
  'list-empty': openThreadList,
  'list-loading': async (app) => {
    await app.stall('get', '/threads');
    await openThreadList(app);
  },
  'list-error': async (app) => {
    await app.fail('get', '/threads');
    await openThreadList(app);
  },
  'list-offline': async (app) => {
    await showThreads(app);
    await app.goOffline();
  },

  'answer-move': (app) => askQuestion(app, 'NVDA', 'Why did Nvidia move today?'),
  'answer-citation': async (app) => {
    await askQuestion(app, 'NVDA', 'Why did Nvidia move today?');
    await app.press(/^Show source/);
  },
  'answer-technicals': (app) => askQuestion(app, 'AAPL', 'Is it overbought or oversold?'),
  'answer-earnings': (app) => askQuestion(app, 'NVDA', 'How were its last earnings?'),
  'answer-news': (app) => askQuestion(app, 'AAPL', 'What’s the latest news?'),
  'answer-compare-two': (app) => askQuestion(app, null, 'Compare Apple and Microsoft'),
  'answer-compare-four': async (app) => {
    await askQuestion(app, null, 'Compare AAPL, MSFT, NVDA and GOOGL');
    await app.page.getByText('Not financial advice').last().scrollIntoViewIfNeeded();
  },
  'answer-market': (app) => askQuestion(app, null, 'How is the market doing today?'),
  'answer-screen': (app) => askQuestion(app, null, 'Find tech stocks in an uptrend'),
  'answer-definition': (app) => askQuestion(app, null, 'What is a P/E ratio?'),
  'answer-advice': (app) => askQuestion(app, null, 'Should I buy Tesla?'),
  'answer-alert': (app) => askQuestion(app, 'AAPL', 'Alert me if it moves 5% in a day'),
  'answer-watchlist': (app) => askQuestion(app, null, 'Add Tesla to my watchlist'),
  'answer-watchlist-added': async (app) => {
    await askQuestion(app, null, 'Add Tesla to my watchlist');
    await app.press('Add TSLA to watchlist');
  },
  'answer-after-history': async (app) => {
    await app.signIn();
    await storeAnswers(app, 'AAPL', 'Any news?', 'How were its earnings?');
    await app.open('Thread', { symbol: 'AAPL' });
    await sendQuestion(app, 'Why did it move this month?');
  },
  'answer-on-opening': async (app) => {
    await app.signIn();
    await storeAnswers(app, 'AAPL', 'Any news?', 'Should I buy it?');
    await app.open('Thread', { symbol: 'AAPL', question: 'Why did it move today?' });
  },

  'thread-empty': (app) => openThread(app),
  'thread-empty-general': (app) => openThread(app, null),
  'thread-loading': async (app) => {
    await app.stall('get', MESSAGES_PATH);
    await openThread(app);
  },
  'thread-error': async (app) => {
    await app.fail('get', MESSAGES_PATH);
    await openThread(app);
  },
  'thread-unknown-symbol': (app) => openThread(app, 'ZZZZZ'),
  'thread-offline': async (app) => {
    await app.signIn();
    await storeAnswers(app, 'NVDA', 'Any news?', 'Why did it move today?');
    await app.open('Thread', { symbol: 'NVDA' });
    await typeQuestion(app, 'Is it oversold?');
    await app.goOffline();
  },
  'thread-stale': async (app) => {
    await overrideQuotes(app, () => ({ stale: true }));
    await showMessages(app, [buildQuestion(), buildAnswer()]);
  },
  'thread-waiting': (app) =>
    showMessages(app, [buildQuestion(), buildAnswer({ status: 'streaming', text: '' })]),
  'thread-streaming': (app) =>
    showMessages(app, [buildQuestion(), buildAnswer({ status: 'streaming' })]),
  'thread-failed': (app) => showMessages(app, [buildQuestion(), buildAnswer({ status: 'failed' })]),
  'thread-alerts-muted': async (app) => {
    await showMessages(app, [
      buildAlertMessage({
        sequence: 1,
        kind: 'earnings',
        title: 'NVDA beat earnings estimates',
        text: 'EPS of $2.10 beat the $1.99 estimate by $0.11.',
      }),
      buildAlertMessage({
        sequence: 2,
        kind: 'unusualMove',
        title: 'NVDA is up 7.4% today',
        text: 'Mostly its own move, the day after its earnings report.',
      }),
      buildAlertMessage(),
    ]);
    await app.press('Mute notifications');
  },
  'thread-1000-messages': (app) =>
    showMessages(
      app,
      Array.from({ length: 500 }, (_, index) => [
        buildQuestion({ sequence: 2 * index, text: `Question ${index + 1}: why is it down?` }),
        buildAnswer({ sequence: 2 * index + 1, followUps: ['Is it oversold?', 'Last earnings'] }),
      ]).flat(),
    ),
  'thread-live-answer': async (app) => {
    await askQuestion(app, 'AAPL', 'What is a dividend?');
    await storeAnswers(app, 'AAPL', 'Is it expensive?');
    await app.page.getByLabel('You asked: Is it expensive?').waitFor();
  },
  'thread-older-page': async (app) => {
    await app.signIn({ entitlement: 'premium' });
    const laterQuestions = Array<string>(10).fill('What is its price?');
    await storeAnswers(app, 'AAPL', 'How were its earnings?', ...laterQuestions);
    await app.open('Thread', { symbol: 'AAPL' });
    await app.waitUntilSettled();
    await app.page.getByText('Show earlier messages').scrollIntoViewIfNeeded();
  },

  explanation: openExplanation,
  'explanation-loading': async (app) => {
    await app.stall('get', '/explanations');
    await openExplanation(app);
  },
  'explanation-error': async (app) => {
    await app.fail('get', '/explanations');
    await openExplanation(app);
  },

  'composer-too-long': async (app) => {
    await openThread(app);
    await typeQuestion(app, LONG_QUESTION);
  },
  'composer-send-error': async (app) => {
    await app.fail('post', '/chat');
    await askQuestion(app, 'NVDA', 'Is it oversold?');
  },
  'composer-over-quota': async (app) => {
    await app.override<Schemas['QuotasResponse']>('get', '/quotas', (quotas) => ({
      ...quotas,
      questions: { ...quotas.questions, remaining: 0 },
    }));
    await showMessages(app, [buildQuestion(), buildAnswer()]);
  },
};
