import type { Message, Thread } from '@/services/api/threads';
import type { Schemas } from '@/services/api/types';

export const THREAD_ID = 'thread-1';

export const CARD_FIELDS = {
  title: 'Key figures',
  source: 'Daily prices',
  asOf: '2022-02-03T21:00:00Z',
  stale: false,
};

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    symbol: null,
    name: null,
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    muted: false,
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<Message> = {}): Message {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    role: 'user',
    status: 'done',
    text: 'Why is Nvidia down today?',
    dataCards: [],
    createdAt: '2027-01-12T15:12:00Z',
    kind: null,
    title: null,
    requestId: 'request-1',
    intent: null,
    symbols: [],
    followUps: [],
    disclaimer: null,
    ...overrides,
  };
}

export function buildAnswer(overrides: Partial<Message> = {}): Message {
  return buildQuestion({
    sequence: 2,
    role: 'assistant',
    text: 'Nvidia fell along with other chip stocks.',
    disclaimer: 'For information and education only. Not financial advice.',
    ...overrides,
  });
}

export function buildAlertMessage(overrides: Partial<Message> = {}): Message {
  return buildQuestion({
    sequence: 3,
    role: 'alert',
    kind: 'userAlert',
    title: 'NVDA rose above $130.00',
    text: 'Nvidia is at $130.42, up 1.8% today.',
    requestId: null,
    ...overrides,
  });
}

export function buildFigure(
  label: string,
  text: string,
  value: number | null = null,
): Schemas['Figure'] {
  return { label, text, value, tone: 'neutral' };
}

export function buildFiguresCard(
  overrides: Partial<Schemas['FiguresCard']> = {},
): Schemas['FiguresCard'] {
  return { ...CARD_FIELDS, type: 'figures', figures: [buildFigure('RSI', '44.1')], ...overrides };
}
