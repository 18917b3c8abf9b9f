import { addMinutes } from 'date-fns';

import type { Schemas } from '@/services/api/types';

import { LONG_COMPANY_NAME, overrideQuotes } from '../marketOverrides';
import type { SceneDriver, Scenes } from '../SceneDriver';

const DATA_PATHS = ['/quotes', '/candles', '/fundamentals', '/news'];
const MINUTES_PER_SESSION = 390;
const SHORT_HISTORY_LENGTH = 29;

async function openTicker(app: SceneDriver, symbol = 'AAPL') {
  await app.signIn();
  await app.open('TickerDetail', { symbol });
  await app.waitUntilSettled();
}

async function openFreshTicker(app: SceneDriver, symbol?: string) {
  await overrideQuotes(app);
  await openTicker(app, symbol);
}

async function scrollToText(app: SceneDriver, text: string) {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMarginTop = '22px';
      element.scrollIntoView();
    });
}

async function dragCrosshair(app: SceneDriver) {
  const chart = app.page.getByRole('img', { name: /price chart/ });
  await chart.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const box = await chart.boundingBox();
  if (!box) throw new Error('The price chart is not visible');
  await app.page.mouse.move(box.x + box.width * 0.3, box.y + box.height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width * 0.55, box.y + box.height / 2, { steps: 8 });
}

/** Opens a stock with a long name whose prices are rescaled to end at `price`. */
async function openRescaledTicker(app: SceneDriver, price: number) {
  await overrideQuotes(app, () => ({
    name: LONG_COMPANY_NAME,
    price,
    change: price - price / 1.1225,
    changePct: 12.25,
  }));
  await app.override<Schemas['CandleSeries']>('get', '/candles', (series) => {
    const factor = price / (series.items.at(-1)?.c ?? price);
    const items = series.items.map(({ t, o, h, l, c, v }) => ({
      t,
      o: o * factor,
      h: h * factor,
      l: l * factor,
      c: c * factor,
      v,
    }));
    return { ...series, items };
  });
  await openTicker(app);
}

/** Imported daily files have no intraday prices, so this compresses a year's path into a day. */
async function mockIntradayCandles(app: SceneDriver) {
  const { data } = await app.api.get<Schemas['CandleSeries']>('/candles?symbol=AAPL&range=1Y');
  const lastCandle = data.items.at(-1)!;
  const items = data.items.slice(-MINUTES_PER_SESSION).map(({ c, v }, index) => {
    const price = lastCandle.c + (lastCandle.c - c) / 30;
    const t = addMinutes(`${lastCandle.t}T14:30:00Z`, index).toISOString();
    return { t, o: price, h: price, l: price, c: price, v };
  });
  await app.mock('get', '/candles', { interval: '1m', warmupCount: 0, items });
}

export const scenes: Scenes = {
  populated: (app) => openFreshTicker(app),
  crosshair: async (app) => {
    await openFreshTicker(app);
    await app.press('6 months', 'radio');
    await app.press('MA50');
    await app.waitUntilSettled();
    await dragCrosshair(app);
  },
  candlesticks: async (app) => {
    await openFreshTicker(app, 'NVDA');
    await app.press('3 months', 'radio');
    await app.press('Candles');
    await app.waitUntilSettled();
    await dragCrosshair(app);
  },
  'five-years': async (app) => {
    await openFreshTicker(app, 'BRK.B');
    await app.press('5 years', 'radio');
    for (const name of ['MA20', 'MA50', 'MA200']) await app.press(name);
  },
  intraday: async (app) => {
    await openFreshTicker(app);
    await mockIntradayCandles(app);
    await app.press('1 day', 'radio');
  },
  'no-intraday': async (app) => {
    await openFreshTicker(app);
    await app.mock('get', '/candles', { interval: '1m', warmupCount: 0, items: [] });
    await app.press('1 day', 'radio');
  },
  indicators: async (app) => {
    await openFreshTicker(app);
    await scrollToText(app, 'RSI (14)');
  },
  levels: async (app) => {
    await openFreshTicker(app);
    await scrollToText(app, 'Moving averages');
  },
  fundamentals: async (app) => {
    await openFreshTicker(app);
    await scrollToText(app, 'Fundamentals');
  },
  'missing-earnings-result': async (app) => {
    await app.override<Schemas['FundamentalsResponse']>('get', '/fundamentals', (body) => ({
      ...body,
      missingResultDate: '2026-11-18',
    }));
    await openFreshTicker(app, 'NVDA');
    await scrollToText(app, 'Fundamentals');
  },
  news: async (app) => {
    await openFreshTicker(app);
    await scrollToText(app, 'News');
  },
  'high-price': (app) => openRescaledTicker(app, 700_000),
  'low-price': (app) => openRescaledTicker(app, 0.0449),
  'short-history': async (app) => {
    await app.override<Schemas['CandleSeries']>('get', '/candles', ({ interval, items }) => ({
      interval,
      warmupCount: 0,
      items: items.slice(-SHORT_HISTORY_LENGTH),
    }));
    await openFreshTicker(app);
    await app.page.getByText('Not enough history').scrollIntoViewIfNeeded();
  },
  'no-news-or-fundamentals': async (app) => {
    await app.mock('get', '/news', { items: [], aggregate: null, nextCursor: null });
    await openFreshTicker(app, 'SPY');
    await scrollToText(app, 'Fundamentals');
  },
  'after-hours': async (app) => {
    await overrideQuotes(app, ({ price, tradingDate }) => ({
      extendedHours: {
        price: price * 1.02,
        change: price * 0.02,
        changePct: 2,
        asOf: `${tradingDate}T22:30:00Z`,
        session: 'post',
      },
    }));
    await openTicker(app);
  },
  stale: async (app) => {
    await overrideQuotes(app, () => ({ stale: true }));
    await openTicker(app);
  },
  loading: async (app) => {
    for (const path of DATA_PATHS) await app.stall('get', path);
    await openTicker(app);
  },
  error: async (app) => {
    for (const path of DATA_PATHS) await app.fail('get', path);
    await openTicker(app);
  },
  offline: async (app) => {
    await openFreshTicker(app);
    await app.goOffline();
  },
  'unknown-symbol': (app) => openTicker(app, 'QZXWV'),
};
