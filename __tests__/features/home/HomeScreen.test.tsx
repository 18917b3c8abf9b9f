import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HomeScreen } from '@/features/home/HomeScreen';
import type { MarketStatus, Quote } from '@/services/api/market';
import { getCurrentRoute, mockApi, pressButton, renderScreen } from '@tests/support';
import { buildMarketStatus, buildQuote, mockQuotes, mockWatchlist } from '@tests/support/market';

function renderHome(quotes: Quote[], market: Partial<MarketStatus> = {}) {
  mockApi.get('/summary', { summary: null });
  mockApi.get('/symbols', { items: [buildQuote({ symbol: 'KO', name: 'Coca-Cola', price: 70 })] });
  mockWatchlist(quotes.map(({ symbol }) => symbol));
  const quoteRequests = mockQuotes(quotes, buildMarketStatus(market));
  renderScreen(HomeScreen, { name: 'Home' });
  return { quoteRequests };
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('an empty watchlist offers search and popular stocks', async () => {
  renderHome([]);

  expect(await screen.findByText('Add your first stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search ticker or company' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add KO to watchlist' })).toBeOnTheScreen();
});

test('popular stocks remain after the first one is added', async () => {
  renderHome([]);

  await pressButton('Add KO to watchlist');

  expect(await screen.findByText('Your stocks')).toBeOnTheScreen();
  expect(screen.getByText('Popular stocks')).toBeOnTheScreen();
});

test('one request fills every row with its price and day change', async () => {
  const { quoteRequests } = renderHome([
    buildQuote(),
    buildQuote({ symbol: 'NVDA', price: 134.85, changePct: -1.33 }),
  ]);

  expect(await screen.findByRole('button', { name: '$134.85' })).toHaveTextContent(
    'NVDANVDA Company$134.85−1.33%',
  );
  expect(quoteRequests.map(({ query }) => query.symbols)).toEqual(['AAPL,NVDA']);
});

test('pressing a row opens its detail, with the watchlist to step through', async () => {
  renderHome([buildQuote(), buildQuote({ symbol: 'NVDA' })]);

  fireEvent.press(await screen.findByText('AAPL'));

  expect(getCurrentRoute()).toEqual({
    name: 'TickerDetail',
    params: { symbol: 'AAPL', symbols: ['AAPL', 'NVDA'] },
  });
});

test('swiping a row to the left removes it and offers Undo', async () => {
  renderHome([buildQuote()]);
  await screen.findByText('$102.00');

  fireGestureHandler(getByGestureTestId('swipe-to-remove'), [{ translationX: -150 }]);

  expect(await screen.findByText('Add your first stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test.each([
  ['open', 'Market open · closes 4:00 PM ET'],
  ['pre', 'Pre-market · opens 9:30 AM ET'],
  ['closed', 'Closed · opens Tue 9:30 AM ET'],
] as const)('the market state %p reads %p', async (state, expected) => {
  renderHome([], { state });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a closing price is labelled with its time', async () => {
  renderHome([buildQuote({ isClose: true, asOf: '2027-01-11T21:00:00Z' })], { state: 'closed' });

  expect(await screen.findByText('At close · Jan 11, 4:00 PM ET')).toBeOnTheScreen();
});

test('simulated prices are labelled', async () => {
  renderHome([buildQuote()], { dataLabel: 'Simulated prices' });

  expect(await screen.findByText('Simulated prices')).toBeOnTheScreen();
});

test('one stale quote is labelled in its own row', async () => {
  const staleQuote = buildQuote({ symbol: 'OLD', stale: true, asOf: '2027-01-05T21:00:00Z' });

  renderHome([buildQuote(), staleQuote]);

  expect(await screen.findByRole('button', { name: 'Stale' })).toHaveTextContent(/^OLD.*Jan 5/);
});

test('a stopped feed is labelled once, above the list', async () => {
  renderHome([buildQuote({ stale: true }), buildQuote({ symbol: 'NVDA', price: 5, stale: true })]);

  await screen.findByText('$5.00');

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
});

test('pulling down refreshes the prices', async () => {
  renderHome([buildQuote()]);
  await screen.findByText('$102.00');
  mockQuotes([buildQuote({ price: 103 })]);

  await pullToRefresh();

  expect(await screen.findByText('$103.00')).toBeOnTheScreen();
});

test('a failed refresh keeps the last price and labels it stale', async () => {
  renderHome([buildQuote()]);
  await screen.findByText('$102.00');
  mockApi.fail('get', '/quotes');

  await pullToRefresh();

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(screen.getByText('$102.00')).toBeOnTheScreen();
});
