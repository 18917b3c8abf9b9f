import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CallsSummary } from '@/features/insights/CallsSummary';
import { mockApi, pressButton, renderScreen } from '@tests/support';
import { buildGradedInsight, buildInsight, buildThreadInsights } from '@tests/support/insights';
import { mockWatchlist } from '@tests/support/market';

const INSIGHTS_PATH = '/threads/thread-1/insights';

function renderSummary() {
  renderScreen(<CallsSummary threadId="thread-1" symbol="NVDA" name="Nvidia" />);
}

test('counts the Right, Wrong and Open calls', async () => {
  mockApi.get(
    INSIGHTS_PATH,
    buildThreadInsights([], { rightCount: 4, wrongCount: 3, openCount: 1 }),
  );

  renderSummary();

  expect(await screen.findByLabelText('4 Right')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 Wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Open')).toBeOnTheScreen();
});

test.each([
  [57.14, '57% hit rate'],
  [0, '0% hit rate'],
])('shows a hit rate of %d beside the rate expected by chance', async (hitRate, expectedText) => {
  mockApi.get(INSIGHTS_PATH, buildThreadInsights([], { hitRate, chanceRate: 44.3 }));

  renderSummary();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('44% by chance')).toBeOnTheScreen();
});

test('says so when no call has resolved', async () => {
  mockApi.get(INSIGHTS_PATH, buildThreadInsights([buildInsight()]));

  renderSummary();

  expect(await screen.findByText('No resolved calls yet')).toBeOnTheScreen();
});

test('loads the summary on Retry after a failure', async () => {
  mockApi.fail('get', INSIGHTS_PATH, 500, { code: 'internalError', message: 'Please try again.' });
  renderSummary();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.get(INSIGHTS_PATH, buildThreadInsights([buildInsight()]));

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('1 Open')).toBeOnTheScreen();
});

test('opens a sheet that explains calls and lists each one', async () => {
  const insights = [buildInsight({ id: 'insight-2' }), buildGradedInsight()];
  mockApi.get(INSIGHTS_PATH, buildThreadInsights(insights));
  renderSummary();

  await pressButton('No resolved calls yet');

  expect(screen.getByText(/That day’s close marks it Right or Wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Open · tracking +2.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Final price: $104.00 (+4.0%)')).toBeOnTheScreen();
});

test('the sheet of an unwatched stock offers to watch it', async () => {
  const storedSymbols = mockWatchlist([]);
  mockApi.get(INSIGHTS_PATH, buildThreadInsights([]));
  renderSummary();
  await pressButton('No resolved calls yet');

  await pressButton('Watch NVDA to get calls');

  await waitFor(() => expect(storedSymbols).toEqual(['NVDA']));
});
