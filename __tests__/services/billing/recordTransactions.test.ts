import { recordTransactions } from '@/services/billing/recordTransactions';
import { mockApi } from '@tests/support';

import { FakeBillingService } from '../../../dev/fakes/FakeBillingService';

describe('recordTransactions', () => {
  test('leaves a transaction unfinished when the server did not record it', async () => {
    mockApi.fail('post', '/entitlements/verify', 500, { code: 'internalServerError', message: '' });
    const billing = new FakeBillingService();

    const recording = recordTransactions(billing, [billing.addTransaction()], { transfer: true });

    await expect(recording).rejects.toMatchObject({ status: 500 });
    expect(billing.finishedTransactions).toEqual([]);
  });

  test('finishes a recorded transaction that has expired', async () => {
    mockApi.post('/entitlements/verify', { entitlement: 'free', subscription: null });
    const billing = new FakeBillingService();
    const transaction = billing.addTransaction();

    await recordTransactions(billing, [transaction], { transfer: false });

    expect(billing.finishedTransactions).toEqual([transaction]);
  });
});
