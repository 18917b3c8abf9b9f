import { act, waitFor } from '@testing-library/react-native';

import { useTransactionSync } from '@/hooks/queries/billing';
import { mockApi, renderHookWithProviders } from '@tests/support';

import { FakeBillingService } from '../../../dev/fakes/FakeBillingService';

const PREMIUM = { entitlement: 'premium', subscription: null };

describe('useTransactionSync', () => {
  test('records an interrupted purchase at launch without taking it from another account', async () => {
    const requests = mockApi.post('/entitlements/verify', PREMIUM);
    const billing = new FakeBillingService();
    const { receipt } = billing.addTransaction();

    renderHookWithProviders(useTransactionSync, { services: { billing } });

    await waitFor(() => expect(billing.finishedTransactions).toHaveLength(1));
    expect(requests[0]?.body).toEqual({ store: 'appStore', receipt, transfer: false });
  });

  test('records a transaction that the store reports later', async () => {
    mockApi.post('/entitlements/verify', PREMIUM);
    const billing = new FakeBillingService();
    const { queryClient } = renderHookWithProviders(useTransactionSync, { services: { billing } });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    const transaction = billing.addTransaction();
    act(() => billing.emitTransactionsChanged());

    await waitFor(() => expect(billing.finishedTransactions).toEqual([transaction]));
  });
});
