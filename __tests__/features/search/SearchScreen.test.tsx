import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { recordRecentSearch } from '@/features/search/recentSearchesStore';
import { SearchScreen } from '@/features/search/SearchScreen';
import { MAX_QUEUED_EDIT_COUNT } from '@/services/offline/editQueue';
import { useEditQueueStore } from '@/store/editQueueStore';
import { getCurrentRoute, goOffline, mockApi, renderScreen } from '@tests/support';
import { buildQuote, mockWatchlist } from '@tests/support/market';

const MATCHES_BY_QUERY: Record<string, object[]> = {
  '': [buildQuote({ symbol: 'NVDA', name: 'Nvidia' })],
  apple: [buildQuote()],
};

function renderSearch(watchedSymbols: string[] = []) {
  const storedSymbols = mockWatchlist(watchedSymbols);
  const requests = mockApi.get('/symbols', ({ query }) => ({
    items: MATCHES_BY_QUERY[query.query ?? ''] ?? [],
  }));
  return { ...renderScreen(SearchScreen, { name: 'Search' }), storedSymbols, requests };
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ticker or company'), text);
}

async function addApple() {
  typeQuery('apple');
  fireEvent.press(await screen.findByRole('button', { name: 'Add AAPL to watchlist' }));
}

test('popular stocks show before anything is typed', async () => {
  renderSearch();

  expect(await screen.findByText('Nvidia')).toBeOnTheScreen();
});

test('fast typing searches only for the final text', async () => {
  const { requests } = renderSearch();
  await screen.findByText('Nvidia');

  ['a', 'app', ' apple '].forEach(typeQuery);

  await screen.findByText('Apple');
  expect(requests.map(({ query }) => query.query)).toEqual(['', 'apple']);
});

test('an unknown symbol gives "No U.S. stock found"', async () => {
  renderSearch();

  typeQuery('zzzz');

  expect(await screen.findByText('No U.S. stock found')).toBeOnTheScreen();
});

test('pressing a match opens its detail', async () => {
  renderSearch();
  typeQuery('apple');

  fireEvent.press(await screen.findByText('Apple'));

  expect(getCurrentRoute()).toEqual({ name: 'TickerDetail', params: { symbol: 'AAPL' } });
});

test('adding a match watches it and keeps the search open', async () => {
  const { storedSymbols } = renderSearch();

  await addApple();

  await waitFor(() => expect(storedSymbols).toEqual(['AAPL']));
  expect(screen.getByRole('button', { name: 'Remove AAPL from watchlist' })).toBeOnTheScreen();
});

test('adding a stock asks for permission to push', async () => {
  const { services } = renderSearch();

  await addApple();

  await waitFor(async () => expect(await services.push.permission()).toBe('granted'));
});

test('a watchlist of 100 stocks refuses another and says why', async () => {
  renderSearch(['NVDA', ...Array.from({ length: 99 }, (_, index) => `S${index}`)]);
  await screen.findByRole('button', { name: 'Remove NVDA from watchlist' });

  await addApple();

  expect(
    screen.getByText('Your watchlist is full at 100 stocks. Remove one to add AAPL.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add AAPL to watchlist' })).toBeOnTheScreen();
});

test('a stock that the full edit queue refuses is not announced as added', async () => {
  renderSearch();
  await screen.findByText('Nvidia');
  await goOffline();
  const edit = { resourceName: 'alerts', edit: {} };
  act(() => void useEditQueueStore.setState({ edits: Array(MAX_QUEUED_EDIT_COUNT).fill(edit) }));

  fireEvent.press(screen.getByRole('button', { name: 'Add NVDA to watchlist' }));

  expect(screen.getByText(/Too many changes/)).toBeOnTheScreen();
});

test('a chosen stock becomes a recent search', async () => {
  renderSearch();
  await addApple();

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  await screen.findByText('Recent');
  expect(screen.getByRole('button', { name: 'AAPL' })).toBeOnTheScreen();
});

test('Clear removes the recent searches', async () => {
  recordRecentSearch('AAPL');
  renderSearch();

  fireEvent.press(await screen.findByRole('button', { name: 'Clear recent searches' }));

  expect(screen.queryByText('Recent')).toBeNull();
});
