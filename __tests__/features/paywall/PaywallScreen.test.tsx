import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import type { QuotaName } from '@/services/api/ApiError';
import {
  buildQuotas,
  getCurrentRoute,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '@tests/support';

import { FakeBillingService } from '../../../dev/fakes/FakeBillingService';

const PREMIUM = { entitlement: 'premium', subscription: null };

function renderPaywall(billing = new FakeBillingService(), quota?: QuotaName) {
  renderScreen(PaywallScreen, { name: 'Paywall', params: { quota }, services: { billing } });
}

function createBilling(overrides: Partial<FakeBillingService>) {
  return Object.assign(new FakeBillingService(), overrides);
}

describe('PaywallScreen', () => {
  test.each([
    ['questions', 'You’ve asked today’s 10 free questions'],
    ['screens', 'You’ve run today’s 3 free screens'],
    ['alerts', 'You’re using all 5 free alerts'],
  ] as const)('names the %s limit', async (quota, expectedTitle) => {
    renderPaywall(undefined, quota);

    expect(await screen.findByRole('header', { name: expectedTitle })).toBeVisible();
  });

  test('the alerts limit links to the list of alerts', async () => {
    renderPaywall(undefined, 'alerts');

    await pressButton('Manage alerts');

    expect(getCurrentRoute().name).toBe('Alerts');
  });

  test('says when a daily limit resets', async () => {
    const resetsAt = new Date(Date.now() + 6 * 3_600_000).toISOString();
    mockApi.get('/quotas', { ...buildQuotas(), resetsAt });

    renderPaywall(undefined, 'questions');

    expect(await screen.findByText('They reset at midnight ET, in 6 hours.')).toBeVisible();
  });

  test('derives the saving and the monthly cost from the store’s prices', async () => {
    renderPaywall();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Yearly.*Save 37%.*\$5\.00 a month.*\$59\.99/,
    );
  });

  test('buys the selected plan', async () => {
    const requests = mockApi.post('/entitlements/verify', PREMIUM);
    renderPaywall();

    fireEvent.press(await screen.findByRole('radio', { name: 'Monthly' }));
    await pressButton(/^Subscribe for \$7\.99 a month/);

    expect(await screen.findByText('You have Premium')).toBeVisible();
    expect(requests[0]?.body).toMatchObject({ receipt: expect.stringContaining('monthly') });
  });

  test('shows no message after a cancelled purchase', async () => {
    const billing = createBilling({ purchaseOutcome: 'cancelled' });
    const purchase = jest.spyOn(billing, 'purchase');
    renderPaywall(billing);

    await pressButton(/^Subscribe/);
    await waitFor(() => expect(purchase).toHaveBeenCalled());
    await screen.findByRole('button', { name: /^Subscribe/, busy: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    ['pending', /waiting for approval/],
    ['failed', /The store couldn’t complete this/],
  ] as const)('explains a %s purchase', async (purchaseOutcome, expectedMessage) => {
    renderPaywall(createBilling({ purchaseOutcome }));

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('shows the server’s refusal of a receipt', async () => {
    mockApi.fail('post', '/entitlements/verify', 422, {
      code: 'invalidReceipt',
      message: 'Refused.',
    });
    renderPaywall();

    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Refused.')).toBeVisible();
  });

  test('moves a restored subscription to this account', async () => {
    const requests = mockApi.post('/entitlements/verify', PREMIUM);
    const billing = new FakeBillingService();
    const { receipt } = billing.addTransaction();
    renderPaywall(billing);

    await pressButton(/^Restore/);

    await screen.findByText('You have Premium');
    expect(requests[0]?.body).toEqual({ store: 'appStore', receipt, transfer: true });
  });

  test('says so when there is nothing to restore', async () => {
    renderPaywall();

    await pressButton(/^Restore/);

    expect(await screen.findByText(/didn’t find an active subscription/)).toBeVisible();
  });

  test('says that purchases are unavailable without plans', async () => {
    renderPaywall(createBilling({ plans: [] }));

    expect(await screen.findByText('Purchases are unavailable')).toBeVisible();
  });

  test('disables the purchase while offline', async () => {
    renderPaywall();
    await screen.findByText('Yearly');

    await goOffline();

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });
});
