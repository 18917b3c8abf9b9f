import type { WatchlistSummary } from '@/services/api/summary';

import { LONG_COMPANY_NAME, overrideQuotes } from '../marketOverrides';
import type { SceneDriver, Scenes } from '../SceneDriver';

const SYMBOLS = ['AAPL', 'NVDA', 'XOM', 'KO', 'TSLA', 'MU'];

const EXTREME_SUMMARY: WatchlistSummary = {
  tradingDate: '2026-12-30',
  isToday: false,
  stale: false,
  headline: `${LONG_COMPANY_NAME} rose 1,212.3% after earnings`,
  breadth: '64 of your 100 stocks were down',
  movers: [
    {
      symbol: 'WWWWW.A',
      name: LONG_COMPANY_NAME,
      changePct: 1212.25,
      reason: 'Came after an earnings beat: −$0.10 a share against −$0.20 expected.',
    },
    {
      symbol: 'GOOGL',
      name: 'Alphabet',
      changePct: -12.4,
      reason:
        'In the news: “Alphabet slides as regulators open a wide-ranging inquiry into its advertising business…”',
    },
    { symbol: 'F', name: 'Ford Motor', changePct: 0, reason: 'Little changed.' },
  ],
};

async function signInWithWatchlist(app: SceneDriver, symbols = SYMBOLS) {
  await app.signIn();
  for (const symbol of symbols) await app.api.put(`/watchlist/${symbol}`);
  await overrideQuotes(app);
}

async function overrideSummary(app: SceneDriver, changes: Partial<WatchlistSummary>) {
  await app.override<{ summary: WatchlistSummary }>('get', '/summary', ({ summary }) => ({
    summary: { ...summary, ...changes },
  }));
}

export const scenes: Scenes = {
  today: async (app) => {
    await signInWithWatchlist(app);
    await overrideSummary(app, { isToday: true, stale: false });
    await app.open();
  },
  'stale-single-stock': async (app) => {
    await signInWithWatchlist(app, ['AAPL']);
    await overrideSummary(app, { isToday: false, stale: true });
    await app.open();
  },
  'extreme-values': async (app) => {
    await signInWithWatchlist(app);
    await overrideSummary(app, EXTREME_SUMMARY);
    await app.open();
  },
  loading: async (app) => {
    await signInWithWatchlist(app);
    await app.stall('get', '/summary');
    await app.open();
  },
  error: async (app) => {
    await signInWithWatchlist(app);
    await app.fail('get', '/summary', 500, {
      code: 'internalServerError',
      message: 'Something went wrong on our side. Please try again.',
    });
    await app.open();
  },
};
