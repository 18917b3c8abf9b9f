import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DailySummaryCard } from '@/features/summary/DailySummaryCard';
import type { WatchlistSummary } from '@/services/api/summary';
import { getCurrentRoute, mockApi, renderScreen } from '@tests/support';

const SUMMARY: WatchlistSummary = {
  tradingDate: '2027-01-12',
  isToday: true,
  stale: false,
  headline: 'Nvidia fell while ExxonMobil rose',
  breadth: '4 of your 6 stocks are down',
  movers: [
    { symbol: 'NVDA', name: 'Nvidia', changePct: -3.12, reason: 'Mostly its sector.' },
    { symbol: 'XOM', name: 'ExxonMobil', changePct: 2.41, reason: 'Rose with energy stocks.' },
  ],
};

function renderCard(overrides: Partial<WatchlistSummary> = {}) {
  mockApi.get('/summary', { summary: { ...SUMMARY, ...overrides } });
  renderScreen(<DailySummaryCard />);
}

test('shows the headline, each mover with its reason, and the breadth', async () => {
  renderCard();

  expect(await screen.findByText(SUMMARY.headline)).toBeOnTheScreen();
  expect(screen.getByText('NVDA −3.1%')).toBeOnTheScreen();
  expect(screen.getByText('Rose with energy stocks.')).toBeOnTheScreen();
  expect(screen.getByText(SUMMARY.breadth)).toBeOnTheScreen();
});

test.each([
  [{}, 'Today’s summary', 'Tue, Jan 12'],
  [{ isToday: false }, 'Daily summary', 'Tue, Jan 12'],
  [{ isToday: false, stale: true }, 'Daily summary', 'Stale · Jan 12'],
])('names the trading day of a summary with %j', async (overrides, title, tradingDay) => {
  renderCard(overrides);

  expect(await screen.findByRole('header', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(tradingDay)).toBeOnTheScreen();
});

test('a mover opens its stock', async () => {
  renderCard();

  await userEvent.press(await screen.findByRole('button', { name: /^ExxonMobil, \+2.4%/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'TickerDetail', params: { symbol: 'XOM' } });
});

test('"Ask about this" opens the general thread with a question', async () => {
  renderCard();

  await userEvent.press(await screen.findByRole('button', { name: 'Ask about this' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { symbol: null, question: 'What moved in my watchlist and why?' },
  });
});

test('renders nothing after the skeleton when there is no summary', async () => {
  mockApi.get('/summary', { summary: null });
  renderScreen(<DailySummaryCard />);
  const skeleton = screen.getByRole('progressbar');

  await waitFor(() => expect(skeleton).not.toBeOnTheScreen());

  expect(screen.queryByText(/summary/i)).not.toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  mockApi.fail('get', '/summary', 500, { code: 'internalServerError', message: 'Try again.' });
  renderScreen(<DailySummaryCard />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.get('/summary', { summary: SUMMARY });

  await userEvent.press(retryButton);

  expect(await screen.findByText(SUMMARY.headline)).toBeOnTheScreen();
});
