import { uuid } from 'expo-modules-core';

import {
  PRODUCT_IDS,
  type BillingService,
  type Plan,
  type PurchaseResult,
  type StoreTransaction,
} from '@/services/billing/BillingService';

const PLANS: Plan[] = [
  {
    id: PRODUCT_IDS.year,
    period: 'year',
    displayPrice: '$59.99',
    price: 59.99,
    currencyCode: 'USD',
  },
  {
    id: PRODUCT_IDS.month,
    period: 'month',
    displayPrice: '$7.99',
    price: 7.99,
    currencyCode: 'USD',
  },
];

/** Issues receipts that only the development server accepts. */
export class FakeBillingService implements BillingService {
  readonly store = 'appStore';
  readonly finishedTransactions: StoreTransaction[] = [];
  plans = PLANS;
  purchaseOutcome: PurchaseResult['status'] | 'failed' = 'purchased';
  private readonly transactions: StoreTransaction[] = [];
  private readonly handlers = new Set<() => void>();

  getPlans(): Promise<Plan[]> {
    return Promise.resolve(this.plans);
  }

  purchase(planId: string): Promise<PurchaseResult> {
    const status = this.purchaseOutcome;
    if (status === 'failed') return Promise.reject(new Error(`Purchase failed: planId=${planId}`));
    if (status !== 'purchased') return Promise.resolve({ status });
    return Promise.resolve({ status, transaction: this.addTransaction(planId) });
  }

  restore(): Promise<StoreTransaction[]> {
    return this.entitlement();
  }

  entitlement(): Promise<StoreTransaction[]> {
    return Promise.resolve([...this.transactions]);
  }

  finishTransaction(transaction: StoreTransaction): Promise<void> {
    this.finishedTransactions.push(transaction);
    return Promise.resolve();
  }

  onTransactionsChanged(handler: () => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Gives the store account a subscription, without notifying the app. */
  addTransaction(planId = PRODUCT_IDS.month): StoreTransaction {
    const id = uuid.v4();
    const transaction = { id, receipt: `fake-receipt:${planId}:${id}` };
    this.transactions.push(transaction);
    return transaction;
  }

  emitTransactionsChanged(): void {
    this.handlers.forEach((handler) => handler());
  }
}
