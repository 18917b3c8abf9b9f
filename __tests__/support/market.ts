import { fireEvent, screen } from '@testing-library/react-native';
import { format, parseISO, subBusinessDays } from 'date-fns';

import type { Candle, Fundamentals, MarketStatus, Quote } from '@/services/api/market';
import type { NewsItem } from '@/services/api/news';

import { mockApi } from './mockApi';
import indicatorFixture from '../../server/tests/fixtures/indicators.json';

/** The expected values that the server's indicators are also tested against. */
export { indicatorFixture };

/** TA-Lib gives RSI 46.6277, MACD 0.0354 and signal 0.8505 for these closes. */
export const REFERENCE_CLOSES = indicatorFixture.reference.closes;

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    symbol: 'AAPL',
    name: 'Apple',
    exchange: 'Nasdaq',
    price: 102,
    change: 2,
    changePct: 2,
    previousClose: 100,
    volume: 1_000_000,
    asOf: '2027-01-11T15:12:00Z',
    tradingDate: '2027-01-11',
    marketState: 'open',
    isClose: false,
    stale: false,
    tradingStatus: 'active',
    extendedHours: null,
    ...overrides,
  };
}

export function buildMarketStatus(overrides: Partial<MarketStatus> = {}): MarketStatus {
  return {
    state: 'open',
    nextOpenAt: '2027-01-12T14:30:00Z',
    nextCloseAt: '2027-01-11T21:00:00Z',
    secondsUntilChange: 20_880,
    latestTradingDate: '2027-01-11',
    dataLabel: null,
    ...overrides,
  };
}

/** Every figure is null unless it is overridden. */
export function buildFundamentals(overrides: Partial<Fundamentals> = {}): Fundamentals {
  return {
    symbol: 'AAPL',
    sector: null,
    industry: null,
    isEtf: false,
    pe: null,
    sectorMedianPe: null,
    trailingEps: null,
    marketCap: null,
    dividendYield: null,
    revenueGrowthYoY: null,
    quarterEnd: null,
    lastEps: null,
    epsEstimate: null,
    lastEarningsDate: null,
    missingResultDate: null,
    nextEarningsDate: null,
    nextEarningsTiming: null,
    low52Week: null,
    high52Week: null,
    ...overrides,
  };
}

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: '1',
    symbols: ['AAPL'],
    headline: 'Apple services revenue reaches a record',
    source: 'Example Wire',
    publishedAt: '2027-01-11T13:00:00Z',
    url: 'https://news.example.com/1',
    sentiment: 'positive',
    sentimentScore: 0.8,
    namesCompany: true,
    ...overrides,
  };
}

export function buildCandle(t: string, close: number): Candle {
  return { t, o: close, h: close, l: close, c: close, v: 1000 };
}

/** One candle per weekday, ending on 2027-01-11. */
export function buildDailyCandles(closes: number[]): Candle[] {
  return closes.map((close, index) => {
    const date = subBusinessDays(parseISO('2027-01-11'), closes.length - 1 - index);
    return buildCandle(format(date, 'yyyy-MM-dd'), close);
  });
}

export function mockQuotes(quotes: Quote[], market = buildMarketStatus()) {
  mockApi.get('/market/status', market);
  return mockApi.get('/quotes', ({ query }) => ({
    items: quotes.filter(({ symbol }) => query.symbols?.split(',').includes(symbol)),
    market,
  }));
}

/** Serves an editable watchlist, and returns the live array of its symbols. */
export function mockWatchlist(initialSymbols: string[]) {
  const symbols = [...initialSymbols];
  const removeSymbol = (symbol: string) => {
    if (symbols.includes(symbol)) symbols.splice(symbols.indexOf(symbol), 1);
  };

  mockApi.get('/watchlist', () => ({
    items: symbols.map((symbol) => ({ symbol, name: `${symbol} Company`, sparkline: [1, 2] })),
  }));
  mockApi.put('/watchlist/:symbol', ({ params, query }) => {
    removeSymbol(String(params.symbol));
    symbols.splice(Number(query.position ?? symbols.length), 0, String(params.symbol));
  });
  mockApi.delete('/watchlist/:symbol', ({ params }) => removeSymbol(String(params.symbol)));
  return symbols;
}

/** Gives the price chart the width that a device would measure. */
export async function measurePriceChart(width = 358) {
  const chart = await screen.findByRole('image', { name: /price chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width, height: 308 } } });
}
