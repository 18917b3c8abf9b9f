import { LONG_COMPANY_NAME } from '../marketOverrides';
import type { SceneDriver, Scenes } from '../SceneDriver';

async function openSearch(app: SceneDriver) {
  await app.signIn();
  await app.open('Search');
  await app.waitUntilSettled();
}

async function typeQuery(app: SceneDriver, query: string) {
  await app.page.getByRole('textbox', { name: 'Ticker or company' }).fill(query);
}

export const scenes: Scenes = {
  popular: openSearch,
  results: async (app) => {
    await openSearch(app);
    await typeQuery(app, 'micro');
  },
  recent: async (app) => {
    await openSearch(app);
    await typeQuery(app, 'apple');
    await app.waitUntilSettled();
    await app.press('Add AAPL to watchlist');
    await app.press('Clear search');
  },
  empty: async (app) => {
    await openSearch(app);
    await typeQuery(app, 'qzxwv');
  },
  'extreme-values': async (app) => {
    await app.mock('get', '/symbols', {
      items: [
        { symbol: 'BRK.A', name: 'Berkshire Hathaway', price: 700_000, changePct: -0.74 },
        { symbol: 'WWWWW', name: LONG_COMPANY_NAME, price: 0.0449, changePct: 12.25 },
      ],
    });
    await openSearch(app);
    await typeQuery(app, LONG_COMPANY_NAME);
  },
  loading: async (app) => {
    await openSearch(app);
    await app.stall('get', '/symbols');
    await typeQuery(app, 'apple');
  },
  error: async (app) => {
    await openSearch(app);
    await app.fail('get', '/symbols');
    await typeQuery(app, 'apple');
  },
  offline: async (app) => {
    await openSearch(app);
    await app.goOffline();
    await typeQuery(app, 'apple');
  },
};
