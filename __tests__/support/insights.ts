import type { Insight, InsightStatistics, ThreadInsights } from '@/services/api/insights';

/** Builds an open up call from $100 to $105, with the price at $102. */
export function buildInsight(overrides: Partial<Insight> = {}): Insight {
  return {
    id: 'insight-1',
    threadId: 'thread-1',
    messageId: 'message-1',
    symbol: 'NVDA',
    direction: 'up',
    reason: 'Nvidia closed back above its 50-day average.',
    setupDescription:
      'The price crossed above its average of the last 50 trading days, a common gauge of the trend.',
    createdAt: '2026-11-27T18:01:00Z',
    priceAtCall: 100,
    threshold: 105,
    thresholdPct: 5,
    windowEnd: '2026-12-11T21:00:00Z',
    baseRate: 44.2,
    splitAdjusted: false,
    state: 'open',
    explanation:
      'This call will be Right if Nvidia closes at $105.00 or more on Dec 11, and Wrong if it doesn’t. Reaching that price earlier doesn’t count.',
    currentPrice: 102,
    trackingPct: 2,
    stale: false,
    awaitingClose: false,
    finalPrice: null,
    finalDate: null,
    movePct: null,
    voidReason: null,
    resolvedAt: null,
    ...overrides,
  };
}

/** Builds the same call, graded Wrong on a close of $104. */
export function buildGradedInsight(overrides: Partial<Insight> = {}): Insight {
  return buildInsight({
    state: 'wrong',
    explanation:
      'Nvidia rose 4.0%, but the call needed a close of $105.00 or more on Dec 11. It closed $1.00 short.',
    currentPrice: null,
    trackingPct: null,
    finalPrice: 104,
    finalDate: '2026-12-11',
    movePct: 4,
    resolvedAt: '2026-12-11T21:01:00Z',
    ...overrides,
  });
}

export function buildVoidInsight(overrides: Partial<Insight> = {}): Insight {
  return buildGradedInsight({
    state: 'void',
    voidReason: 'halted',
    explanation:
      'Trading in Nvidia was halted for this call’s whole window, so there was no closing price to grade. It doesn’t count toward the hit rate.',
    finalPrice: null,
    finalDate: null,
    movePct: null,
    ...overrides,
  });
}

export function buildThreadInsights(
  items: Insight[],
  statistics: Partial<InsightStatistics> = {},
): ThreadInsights {
  const countItems = (state: Insight['state']) =>
    items.filter((item) => item.state === state).length;
  return {
    items,
    statistics: {
      rightCount: countItems('right'),
      wrongCount: countItems('wrong'),
      openCount: countItems('open'),
      voidCount: countItems('void'),
      hitRate: null,
      chanceRate: null,
      ...statistics,
    },
  };
}
