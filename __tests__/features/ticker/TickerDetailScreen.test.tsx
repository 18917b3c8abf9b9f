import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TickerDetailScreen } from '@/features/ticker/TickerDetailScreen';
import type { Quote } from '@/services/api/market';
import { getCurrentRoute, mockApi, pressButton, renderScreen } from '@tests/support';
import {
  buildDailyCandles,
  buildFundamentals,
  buildQuote,
  mockQuotes,
  mockWatchlist,
} from '@tests/support/market';

beforeEach(() => {
  mockWatchlist([]);
  mockApi.get('/candles', { interval: '1d', warmupCount: 0, items: buildDailyCandles([100, 102]) });
  mockApi.get('/fundamentals', buildFundamentals({ pe: 37.3, low52Week: 80, high52Week: 120 }));
  mockApi.get('/news', { items: [], aggregate: null, nextCursor: null });
});

function renderTickerDetail(quote: Partial<Quote> = {}) {
  mockQuotes([buildQuote(quote)]);
  renderScreen(TickerDetailScreen, { name: 'TickerDetail', params: { symbol: 'AAPL' } });
}

test('the header shows the price, the change and their time', async () => {
  renderTickerDetail();

  expect(await screen.findByText('$102.00')).toBeOnTheScreen();
  expect(screen.getByText('+$2.00 (+2.00%)')).toBeOnTheScreen();
  expect(screen.getByText('As of 10:12 AM ET')).toBeOnTheScreen();
});

test('a price under $1 keeps four decimals', async () => {
  renderTickerDetail({ price: 0.0449, change: 0.0049, changePct: 12.25 });

  expect(await screen.findByText('$0.0449')).toBeOnTheScreen();
  expect(screen.getByText('+$0.0049 (+12.25%)')).toBeOnTheScreen();
});

test('an after-hours price is a second line under the close', async () => {
  const asOf = '2027-01-11T22:30:00Z';

  renderTickerDetail({
    price: 104,
    extendedHours: { price: 106, change: 2, changePct: 1.92, asOf, session: 'post' },
  });

  expect(await screen.findByText('$104.00')).toBeOnTheScreen();
  expect(screen.getByText('After hours $106.00 +1.92% · 5:30 PM ET')).toBeOnTheScreen();
});

test.each([
  [{ stale: true }, 'Stale'],
  [{ tradingStatus: 'halted' }, 'Halted'],
  [{ tradingStatus: 'delisted', stale: true }, 'Delisted'],
] as const)('a quote with %p is labelled %p', async (quote, expectedLabel) => {
  renderTickerDetail(quote);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('the 52-week range places the current price', async () => {
  renderTickerDetail({ price: 90 });

  expect(await screen.findByText('Now 25.0% below its high')).toBeOnTheScreen();
});

test.each([
  [[], 'Add AAPL to watchlist', ['AAPL']],
  [['AAPL'], 'Remove AAPL from watchlist', []],
])('with the watchlist %p, the star is %p', async (symbols, name, expectedSymbols) => {
  const storedSymbols = mockWatchlist(symbols);
  renderTickerDetail();

  fireEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(storedSymbols).toEqual(expectedSymbols));
});

test('Ask about this opens the thread of the stock', async () => {
  renderTickerDetail();

  fireEvent.press(await screen.findByRole('button', { name: 'Ask about this' }));

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { symbol: 'AAPL' } });
});

test('a failed section leaves the others on screen', async () => {
  mockApi.fail('get', '/news');

  renderTickerDetail();

  expect(await screen.findByText('Couldn’t load the news')).toBeOnTheScreen();
  expect(await screen.findByText('37.3')).toBeOnTheScreen();
});

test('a symbol without a quote is not found', async () => {
  renderTickerDetail({ symbol: 'NVDA' });

  expect(await screen.findByText('No U.S. stock found')).toBeOnTheScreen();
});

describe('opened from a list', () => {
  const SYMBOLS = ['AAPL', 'NVDA', 'MSFT'];

  function renderListedStock(symbol: string, symbols = SYMBOLS) {
    mockQuotes(
      SYMBOLS.map((listedSymbol) => buildQuote({ symbol: listedSymbol, name: 'Company' })),
    );
    renderScreen(TickerDetailScreen, { name: 'TickerDetail', params: { symbol, symbols } });
  }

  test.each([
    ['Next stock, MSFT', '3 of 3 · Company'],
    ['Previous stock, AAPL', '1 of 3 · Company'],
  ])('%p steps to %p', async (name, expectedSubtitle) => {
    renderListedStock('NVDA');

    await pressButton(name);

    expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
  });

  test('a step keeps the chart range', async () => {
    renderListedStock('AAPL');
    fireEvent.press(await screen.findByRole('radio', { name: '3 months' }));

    await pressButton('Next stock, NVDA');

    expect(await screen.findByRole('image', { name: /^NVDA price chart/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '3 months' })).toBeChecked();
  });

  test('the chart of the next stock is prefetched', async () => {
    const requests = mockApi.stall('get', '/candles');

    renderListedStock('AAPL');

    await waitFor(() => expect(requests.map(({ query }) => query.symbol)).toContain('NVDA'));
  });

  test('the last stock has no next step', async () => {
    renderListedStock('MSFT');

    expect(await screen.findByRole('button', { name: 'Next stock' })).toBeDisabled();
  });

  test('a list of one stock offers no steps', async () => {
    renderListedStock('AAPL', ['AAPL']);

    await screen.findByText('Company · Nasdaq');

    expect(screen.queryByRole('button', { name: /^Next stock/ })).not.toBeOnTheScreen();
  });
});
