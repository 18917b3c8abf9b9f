import type { Quote } from '@/services/api/market';
import type { Schemas } from '@/services/api/types';

import { LONG_COMPANY_NAME, overrideQuotes } from '../marketOverrides';
import type { SceneDriver, Scenes } from '../SceneDriver';

const SYMBOLS = ['AAPL', 'NVDA', 'TSLA', 'XOM', 'MSFT', 'JPM'];

const EXTREME_QUOTES: Record<string, Partial<Quote>> = {
  AAPL: { price: 700_000, changePct: 0 },
  NVDA: { price: 0.0449, changePct: 1212.25 },
  TSLA: { stale: true, asOf: '2026-12-11T21:00:00Z' },
  XOM: { tradingStatus: 'halted', changePct: null },
};

async function signInWithWatchlist(app: SceneDriver) {
  await app.signIn();
  for (const symbol of SYMBOLS) await app.api.put(`/watchlist/${symbol}`);
  await overrideQuotes(app);
}

async function fillWatchlist(app: SceneDriver) {
  const symbols = new Set<string>();
  for (const query of 'abcdefghijklmnopqrstuvwxyz') {
    const { data } = await app.api.get<Schemas['SymbolMatchList']>('/symbols', {
      params: { query },
    });
    data.items.forEach(({ symbol }) => symbols.add(symbol));
  }
  for (const symbol of [...symbols].slice(0, 100)) await app.api.put(`/watchlist/${symbol}`);
}

export const scenes: Scenes = {
  loading: async (app) => {
    await app.signIn();
    await app.stall('get', '/watchlist');
    await app.open();
  },
  empty: async (app) => {
    await app.signIn();
    await app.open();
  },
  populated: async (app) => {
    await signInWithWatchlist(app);
    await app.open();
  },
  editing: async (app) => {
    await signInWithWatchlist(app);
    await app.open();
    await app.press('Edit watchlist');
    await app.press('Remove TSLA');
  },
  'extreme-values': async (app) => {
    await signInWithWatchlist(app);
    await app.mock('get', '/summary', { summary: null });
    await overrideQuotes(app, ({ symbol }) => EXTREME_QUOTES[symbol]);
    await app.override<Schemas['WatchlistResponse']>('get', '/watchlist', ({ items }) => ({
      items: items.map((item) => ({ ...item, name: LONG_COMPANY_NAME })),
    }));
    await app.open();
  },
  full: async (app) => {
    await app.signIn();
    await fillWatchlist(app);
    await overrideQuotes(app);
    await app.open();
    await app.waitUntilSettled();
    await app.page.getByText('Your stocks', { exact: true }).hover();
    await app.page.mouse.wheel(0, 20_000);
  },
  stale: async (app) => {
    await signInWithWatchlist(app);
    await overrideQuotes(app, () => ({ stale: true }));
    await app.open();
  },
  offline: async (app) => {
    await signInWithWatchlist(app);
    await app.open();
    await app.goOffline();
  },
  'quotes-error': async (app) => {
    await signInWithWatchlist(app);
    await app.fail('get', '/quotes');
    await app.open();
  },
  error: async (app) => {
    await app.signIn();
    await app.fail('get', '/watchlist');
    await app.open();
  },
};
