import type { Insight } from '@/services/api/insights';
import {
  buildGradedInsight,
  buildInsight,
  buildThreadInsights,
  buildVoidInsight,
} from '@tests/support/insights';
import { buildAlertMessage } from '@tests/support/threads';

import type { SceneDriver, Scenes } from '../SceneDriver';

const INSIGHTS_PATH = '/threads/:id/insights';
const STATISTICS = { rightCount: 4, wrongCount: 3, openCount: 1, hitRate: 57.1, chanceRate: 44.2 };

const RIGHT_DOWN_CALL = buildGradedInsight({
  state: 'right',
  direction: 'down',
  reason: 'Momentum in Nvidia turned down: MACD crossed below its signal line.',
  setupDescription:
    'MACD compares a fast and a slow average of the price. Traders read a cross below its signal line as the stock losing strength.',
  explanation:
    'Nvidia fell 3.8%, and the call needed a close of $98.50 or less on Dec 11. It closed $2.30 below that.',
  threshold: 98.5,
  thresholdPct: -1.5,
  finalPrice: 96.2,
  movePct: -3.8,
  baseRate: 36,
  splitAdjusted: true,
});

async function openThread(app: SceneDriver, insights: Insight[]) {
  const items = insights.map(({ reason }, sequence) =>
    buildAlertMessage({ sequence, role: 'insight', kind: 'insight', text: reason }),
  );
  await app.mock('get', '/threads/:id/messages', { items, nextCursor: null });
  await app.signIn();
  await app.open('Thread', { symbol: 'NVDA' });
}

async function showCalls(app: SceneDriver, ...insights: Insight[]) {
  const items = insights.map((insight, index) => ({
    ...insight,
    id: `insight-${index}`,
    messageId: `message-${index}`,
  }));
  await app.mock('get', INSIGHTS_PATH, buildThreadInsights(items, STATISTICS));
  await openThread(app, items);
}

async function showSheet(app: SceneDriver, insight: Insight) {
  await showCalls(app, insight);
  await app.press('How this call is graded');
}

export const scenes: Scenes = {
  'wrong-and-open': (app) => showCalls(app, buildGradedInsight(), buildInsight()),
  'right-and-void': (app) => showCalls(app, RIGHT_DOWN_CALL, buildVoidInsight()),
  stale: (app) =>
    showCalls(app, buildInsight({ stale: true }), buildInsight({ awaitingClose: true })),
  'extreme-prices': (app) =>
    showCalls(
      app,
      buildGradedInsight({ priceAtCall: 700_000, threshold: 735_000, finalPrice: 728_000 }),
      buildInsight({
        priceAtCall: 0.04,
        threshold: 0.042,
        currentPrice: 0.0449,
        trackingPct: 12.25,
      }),
    ),
  'first-call': async (app) => {
    const insight = buildInsight({ messageId: 'message-0' });
    await app.mock('get', INSIGHTS_PATH, buildThreadInsights([insight]));
    await openThread(app, [insight]);
  },
  loading: async (app) => {
    await app.stall('get', INSIGHTS_PATH);
    await openThread(app, [buildInsight()]);
  },
  error: async (app) => {
    await app.fail('get', INSIGHTS_PATH, 500, {
      code: 'internalError',
      message: 'Something went wrong on our side.',
    });
    await openThread(app, [buildInsight()]);
  },
  'sheet-wrong': (app) => showSheet(app, buildGradedInsight()),
  'sheet-right': (app) => showSheet(app, RIGHT_DOWN_CALL),
  'sheet-open': (app) => showSheet(app, buildInsight()),
  'sheet-void': (app) => showSheet(app, buildVoidInsight()),
};
