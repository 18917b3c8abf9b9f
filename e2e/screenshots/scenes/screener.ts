import { randomUUID } from 'node:crypto';

import type { ScreenResult, ScreenRun } from '@/services/api/screener';

import type { SceneDriver, Scenes } from '../SceneDriver';

const QUERY = 'oversold tech near support';

const AWKWARD_RESULTS: Partial<ScreenResult>[] = [
  { symbol: 'BRK.A', name: 'Berkshire Hathaway', price: 712_345.5, score: 100, isNew: true },
  { name: 'International Consolidated Semiconductor Equipment Holdings', price: 0.0449 },
  { isNew: true },
];

async function openScreener(app: SceneDriver, query = '') {
  await app.open('Tabs', { screen: 'Screener' });
  await app.page.getByLabel('Describe the stocks you want').fill(query);
}

async function typeQuery(app: SceneDriver, query = QUERY) {
  await app.signIn();
  await openScreener(app, query);
}

async function runQuery(app: SceneDriver, query = QUERY) {
  await typeQuery(app, query);
  await app.press('Run screen');
}

async function createRuns(app: SceneDriver, queries: string[]) {
  for (const query of queries) {
    await app.api.post('/screens/run', { requestId: randomUUID(), query });
  }
}

async function openSavedScreens(app: SceneDriver) {
  await app.signIn();
  await createRuns(app, ['banks under 12x earnings', QUERY]);
  const queriesByName = {
    'Income ideas for the retirement account that I check monthly':
      'stable utilities or staples yielding over 3.5% with a P/E under 20',
    'Tech pullbacks': QUERY,
  };
  for (const [name, query] of Object.entries(queriesByName)) {
    await app.api.put(`/screens/saved/${randomUUID()}`, { name, definition: { query } });
  }
  await app.open('SavedScreens');
}

export const scenes: Scenes = {
  empty: (app) => typeQuery(app, ''),

  'empty-with-recent': async (app) => {
    await app.signIn();
    await createRuns(app, ['banks under 12x earnings', QUERY]);
    await openScreener(app);
  },

  typing: (app) => typeQuery(app),

  'typing-unsupported': (app) =>
    typeQuery(app, 'top 5 cheapest large caps except energy, up this year, debt to equity under 1'),

  'typing-contradiction': (app) => typeQuery(app, 'oversold with RSI above 50'),

  'typing-overridden': async (app) => {
    await typeQuery(app);
    await app.press('Sector: Technology');
    await app.press('Consumer Discretionary', 'radio');
  },

  'run-loading': async (app) => {
    await app.stall('post', '/screens/run');
    await runQuery(app);
  },

  'run-results': (app) => runQuery(app, 'tech near support'),

  'run-stale': async (app) => {
    await app.override<ScreenRun>('post', '/screens/run', (run) => ({ ...run, stale: true }));
    await runQuery(app, 'top 10 gainers today');
  },

  'run-sorted': (app) => runQuery(app, 'top 10 gainers today'),

  'run-awkward-data': async (app) => {
    await app.override<ScreenRun>('post', '/screens/run', (run) => ({
      ...run,
      stale: false,
      results: run.results.map((result, index) => ({ ...result, ...AWKWARD_RESULTS[index] })),
    }));
    await runQuery(app, 'RSI under 40, P/E under 30');
  },

  'run-end-of-list': async (app) => {
    await runQuery(app, '3 highest yields');
    await app.page.getByText('Not financial advice').last().scrollIntoViewIfNeeded();
  },

  'run-no-exact-match': (app) => runQuery(app, 'RSI under 15 and P/E under 20'),

  'run-no-result': (app) => runQuery(app, 'golden cross on my watchlist'),

  'run-not-understood': (app) => runQuery(app, 'purple elephants'),

  'run-no-market-data': async (app) => {
    await app.override<ScreenRun>('post', '/screens/run', (run) => ({
      ...run,
      asOf: null,
      results: [],
    }));
    await runQuery(app);
  },

  'run-changed': async (app) => {
    await runQuery(app);
    await app.press('Remove Within 3% of support');
  },

  'run-error': async (app) => {
    await app.fail('post', '/screens/run');
    await runQuery(app);
  },

  'run-offline': async (app) => {
    await runQuery(app);
    await app.goOffline();
  },

  'run-over-quota': async (app) => {
    await app.signIn();
    await createRuns(app, ['banks', 'chips', 'energy']);
    await openScreener(app, QUERY);
    await app.press('Run screen');
  },

  'sheet-trend': async (app) => {
    await typeQuery(app, 'uptrend');
    await app.press('Trend: Uptrend');
  },

  'sheet-timeframe': async (app) => {
    await typeQuery(app);
    await app.press('Timeframe: 1M');
  },

  'sheet-sector': async (app) => {
    await typeQuery(app);
    await app.press('Sector: Technology');
  },

  'sheet-threshold': async (app) => {
    await typeQuery(app);
    await app.press('Edit RSI under 30');
    await app.page.getByLabel('Value').fill('35');
  },

  'sheet-score': async (app) => {
    await runQuery(app);
    await app.press('What the score means');
  },

  'sheet-save': async (app) => {
    await runQuery(app);
    await app.press('Save');
  },

  saved: openSavedScreens,

  'saved-empty': async (app) => {
    await app.signIn();
    await app.open('SavedScreens');
  },

  'saved-loading': async (app) => {
    await app.stall('get', '/screens/:list');
    await openSavedScreens(app);
  },

  'saved-error': async (app) => {
    await app.fail('get', '/screens/saved');
    await openSavedScreens(app);
  },

  'saved-offline': async (app) => {
    await openSavedScreens(app);
    await app.goOffline();
  },

  'saved-edit': async (app) => {
    await openSavedScreens(app);
    await app.press('Rename or delete Tech pullbacks');
  },

  'saved-deleted': async (app) => {
    await openSavedScreens(app);
    await app.press('Rename or delete Tech pullbacks');
    await app.press('Delete screen');
  },
};
