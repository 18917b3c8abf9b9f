import type { Schemas } from '@/services/api/types';

import type {
  PurchaseResult,
  StoreProduct,
  StoreTransaction,
} from '../../../modules/store-billing';

export type { PurchaseResult, StoreTransaction };

export type BillingPeriod = 'year' | 'month';

export type Plan = StoreProduct & { period: BillingPeriod };

/** The subscriptions' product ids, which are the same in both stores. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  year: 'tickerlight_premium_yearly',
  month: 'tickerlight_premium_monthly',
};

export type BillingService = {
  store: Schemas['Store'];
  /** Resolves to no plans where purchases are unavailable. */
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Like `entitlement`, after a refresh from the store that may ask the user to sign in. */
  restore: () => Promise<StoreTransaction[]>;
  /** Resolves to the store account's active and unfinished transactions. */
  entitlement: () => Promise<StoreTransaction[]>;
  /** Until this is called, `entitlement` returns `transaction`, also after a restart. */
  finishTransaction: (transaction: StoreTransaction) => Promise<void>;
  /** Reports a renewal, refund or approval. Returns a function that unsubscribes. */
  onTransactionsChanged: (handler: () => void) => () => void;
};
