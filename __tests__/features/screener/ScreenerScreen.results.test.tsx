import { screen, waitFor } from '@testing-library/react-native';

import { buildQuotas, getCurrentRoute, mockApi, pressButton } from '@tests/support';

import {
  buildInterpretation,
  buildResult,
  buildRun,
  mockScreenerApi,
  QUERY,
  renderScreener,
  RSI_FILTER,
  runQuery,
  SAVED_SCREEN,
} from './screenerFixtures';

test('a result shows its rank, price, score and reason', async () => {
  mockScreenerApi();

  await runQuery();

  const name = '1. CRM, Salesforce, $152.53, score 90, RSI 24.5';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test.each([
  ['the match count', {}, '1 match'],
  ['the time of the data', {}, 'As of Jan 11, 4:00 PM ET'],
  ['what is left out', {}, /ETFs, stocks that trade under \$1M a day/],
  ['stale data', { stale: true }, 'Stale'],
  ['a shortened list', { matchCount: 240 }, 'Showing the top 1 of 240.'],
  ['close matches', { results: [buildResult({ exactMatch: false })] }, 'Close matches'],
  ['a new stock', { results: [buildResult({ isNew: true })] }, 'New'],
  ['missing market data', { asOf: null, results: [] }, 'No prices yet'],
])('a run labels %s', async (_description, overrides, expectedText) => {
  mockScreenerApi(overrides);

  await runQuery();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a result opens Ticker Detail, with the results to step through', async () => {
  mockScreenerApi({ results: [buildResult(), buildResult({ rank: 2, symbol: 'ADBE' })] });
  await runQuery();

  await pressButton(/CRM/);

  const params = { symbol: 'CRM', symbols: ['CRM', 'ADBE'] };
  expect(getCurrentRoute()).toEqual({ name: 'TickerDetail', params });
});

test('the info sheet explains the score as a fit and not a rating', async () => {
  mockScreenerApi();
  await runQuery();

  await pressButton('What the score means');

  expect(await screen.findByText(/fits what you asked for. It isn’t a rating/)).toBeOnTheScreen();
});

test('a starter screen runs with one press', async () => {
  const { runRequests } = mockScreenerApi();
  renderScreener();

  await pressButton(/Pullbacks/);

  await screen.findByText('CRM');
  expect(runRequests[0]?.body).toMatchObject({ query: 'Oversold tech near support' });
});

test('a definition in the route runs once', async () => {
  const { runRequests } = mockScreenerApi();

  renderScreener({ definition: SAVED_SCREEN.definition });

  await screen.findByText('CRM');
  expect(runRequests).toHaveLength(1);
});

test('a requestId in the route replays that run', async () => {
  const { runRequests } = mockScreenerApi();

  renderScreener({ definition: SAVED_SCREEN.definition, requestId: 'request-1' });

  await screen.findByText('CRM');
  expect(runRequests[0]?.body).toMatchObject({ requestId: 'request-1' });
});

test('a changed criterion offers an update instead of spending a run', async () => {
  const { runRequests } = mockScreenerApi();
  await runQuery();
  await screen.findByText('CRM');
  mockApi.post('/screens/parse', buildInterpretation({ summary: 'Technology' }));

  await pressButton('Remove RSI under 30');

  expect(await screen.findByRole('button', { name: 'Update results' })).toBeEnabled();
  expect(runRequests).toHaveLength(1);
});

test('examples are offered when nothing was understood', async () => {
  mockScreenerApi({ isUnderstood: false, filters: [], results: [], asOf: null });

  await runQuery();

  expect(await screen.findByText(/This didn’t use one of your screens/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Pullbacks/ })).toBeVisible();
});

test('the tightest criterion can be relaxed when nothing matches exactly', async () => {
  const replacement = { ...RSI_FILTER, value: 36, label: 'RSI under 36' };
  const relaxation = { filter: RSI_FILTER, removedCount: 71, replacement };
  const { runRequests } = mockScreenerApi({ matchCount: 0, results: [], relaxation });
  await runQuery();
  await screen.findByText(/“RSI under 30”.*rules out 71 stocks/);

  await pressButton('Try “RSI under 36”');

  await waitFor(() => expect(runRequests[1]?.body).toMatchObject({ edits: [{ value: 36 }] }));
});

test('a pending run shows a skeleton', async () => {
  mockScreenerApi();
  mockApi.stall('post', '/screens/run');

  await runQuery();

  expect(await screen.findByLabelText('Running your screen')).toBeVisible();
});

test('Retry repeats the requestId of the failed run', async () => {
  mockScreenerApi();
  const failedRequests = mockApi.fail('post', '/screens/run', 500);
  await runQuery();
  await screen.findByText('Couldn’t run this screen');
  const retriedRequests = mockApi.post('/screens/run', buildRun());

  await pressButton('Retry');

  await screen.findByText('CRM');
  expect(retriedRequests[0]?.body).toEqual(failedRequests[0]?.body);
});

test('the remaining count follows a run', async () => {
  mockScreenerApi();
  renderScreener();
  await screen.findByText('3 of 3 free screens left today');
  mockApi.get('/quotas', buildQuotas({ screens: { limit: 3, freeLimit: 3, remaining: 2 } }));

  await pressButton(/Pullbacks/);

  expect(await screen.findByText('2 of 3 free screens left today')).toBeVisible();
});

test('a run over the quota opens the Paywall and keeps the text', async () => {
  mockScreenerApi();
  mockApi.fail('post', '/screens/run', 402, { code: 'quotaExceeded', quota: 'screens' });

  await runQuery();

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Paywall' }));
  expect(screen.getByDisplayValue(QUERY, { includeHiddenElements: true })).toBeOnTheScreen();
});
