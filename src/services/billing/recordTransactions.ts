import { verifyReceipt } from '@/services/api/billing';

import type { BillingService, StoreTransaction } from './BillingService';

/**
 * Sends each transaction to the server, and finishes it only once the server has recorded it, so
 * that a crash in between loses no purchase. `transfer` moves a subscription that another account
 * owns. Resolves to whether a response reported Premium; if none did, rejects with any failure.
 */
export async function recordTransactions(
  billing: BillingService,
  transactions: StoreTransaction[],
  { transfer }: { transfer: boolean },
): Promise<boolean> {
  const results = await Promise.allSettled(
    transactions.map(async (transaction) => {
      const { receipt } = transaction;
      const { entitlement } = await verifyReceipt({ store: billing.store, receipt, transfer });
      await billing.finishTransaction(transaction);
      return entitlement === 'premium';
    }),
  );
  if (results.some((result) => result.status === 'fulfilled' && result.value)) return true;

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}
