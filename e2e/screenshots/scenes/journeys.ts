import { buildGradedInsight, buildInsight, buildThreadInsights } from '@tests/support/insights';

import type { SceneDriver, Scenes } from '../SceneDriver';

async function runScreen(app: SceneDriver) {
  await app.signIn();
  await app.open('Tabs', { screen: 'Screener' });
  await app.press(/^Momentum/);
}

async function openCallsSheet(app: SceneDriver) {
  await app.open('Thread', { symbol: 'NVDA' });
  await app.press(/Right.*Wrong.*Open/);
}

/** States along the first steps of a beginner and the daily routine of a trader. */
export const scenes: Scenes = {
  'first-stock': async (app) => {
    await app.signIn();
    await app.open();
    await app.press('Add NVDA to watchlist');
  },
  'screen-result': async (app) => {
    await runScreen(app);
    await app.press(/^1\. /);
    await app.press(/^Next stock/);
  },
  'saved-screen': async (app) => {
    await runScreen(app);
    await app.press('Save');
    await app.press('Save screen');
    await app.press('Clear screen');
  },
  'level-alert': async (app) => {
    await app.signIn();
    await app.open('TickerDetail', { symbol: 'AAPL' });
    await app.press(/^Set alert: /);
  },
  'calls-unwatched': async (app) => {
    await app.signIn();
    await openCallsSheet(app);
  },
  'calls-listed': async (app) => {
    const insights = [buildInsight({ id: 'insight-2' }), buildGradedInsight()];
    await app.mock(
      'get',
      '/threads/:id/insights',
      buildThreadInsights(insights, { hitRate: 0, chanceRate: 44 }),
    );
    await app.signIn();
    await app.api.put('/watchlist/NVDA');
    await openCallsSheet(app);
  },
};
