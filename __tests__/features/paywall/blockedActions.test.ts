import { screen, waitFor } from '@testing-library/react-native';

import type { QuotaName } from '@/services/api/ApiError';
import { mockApi, pressButton, TEST_SESSION } from '@tests/support';
import { buildFullQuota, mockAlerts } from '@tests/support/alerts';
import { launchApp, navigateTo } from '@tests/support/launchApp';
import { buildQuote, mockQuotes } from '@tests/support/market';
import { buildAnswer, buildQuestion, buildThread } from '@tests/support/threads';

import { mockCompleteAnswer, mockMessages } from '../chat/renderThread';
import { mockScreenerApi, SAVED_SCREEN } from '../screener/screenerFixtures';

function mockQuotaError(path: string, quota: QuotaName) {
  mockApi.fail('post', path, 402, { code: 'quotaExceeded', message: 'Over the limit.', quota });
}

async function runScreenOverQuota() {
  mockQuotaError('/screens/run', 'screens');
  navigateTo('Tabs', { screen: 'Screener', params: { definition: SAVED_SCREEN.definition } });
  await screen.findByText('You’ve run today’s 3 free screens');
}

async function buyPremium() {
  mockApi.post('/entitlements/verify', { entitlement: 'premium', subscription: null });
  await pressButton(/^Subscribe/);
  await pressButton('Continue');
}

beforeEach(async () => {
  mockApi.get('/threads', { items: [buildThread()] });
  await launchApp({ session: TEST_SESSION });
});

test('buying Premium sends the question that the limit refused', async () => {
  mockMessages([]);
  mockQuotaError('/chat', 'questions');
  navigateTo('Thread', { symbol: null, question: buildQuestion().text });
  await screen.findByText('You’ve asked today’s 10 free questions');
  mockCompleteAnswer();

  await buyPremium();

  expect(await screen.findByText(buildAnswer().text)).toBeVisible();
});

test('buying Premium runs the screen that the limit refused', async () => {
  await runScreenOverQuota();
  mockScreenerApi();

  await buyPremium();

  expect(await screen.findByText('CRM')).toBeVisible();
});

test('buying Premium saves the alert that the limit refused', async () => {
  mockQuotes([buildQuote()]);
  const listAlerts = mockAlerts(buildFullQuota());
  navigateTo('TickerDetail', { symbol: 'AAPL' });
  await screen.findByText('$102.00');
  await pressButton('Set an alert for AAPL');
  await screen.findByText('5 of 5 free alerts in use');
  await pressButton('Save alert');

  await buyPremium();

  await waitFor(() => expect(listAlerts()).toHaveLength(6));
});

test('closing the Paywall discards the refused action', async () => {
  await runScreenOverQuota();
  const { runRequests } = mockScreenerApi();
  await pressButton('Close');
  navigateTo('Paywall');

  await buyPremium();

  await screen.findByRole('button', { name: 'Run screen', disabled: false });
  expect(runRequests).toEqual([]);
});
