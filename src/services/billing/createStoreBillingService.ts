import { Platform } from 'react-native';

import { PRODUCT_IDS, type BillingPeriod, type BillingService } from './BillingService';
import type { StoreBillingModule } from '../../../modules/store-billing';

const PERIODS_IN_DISPLAY_ORDER: BillingPeriod[] = ['year', 'month'];

/** Without `nativeModule`, the service has no plans and no transactions. */
export function createStoreBillingService(nativeModule: StoreBillingModule | null): BillingService {
  const getTransactions = async () => (await nativeModule?.getTransactions()) ?? [];

  return {
    store: Platform.OS === 'android' ? 'playStore' : 'appStore',

    async getPlans() {
      const products = (await nativeModule?.getProducts(Object.values(PRODUCT_IDS))) ?? [];
      return PERIODS_IN_DISPLAY_ORDER.flatMap((period) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[period]);
        return product ? [{ ...product, period }] : [];
      });
    },

    async purchase(planId) {
      if (!nativeModule) throw new Error(`StoreBilling module is absent: planId=${planId}`);
      return nativeModule.purchaseProduct(planId);
    },

    async restore() {
      await nativeModule?.syncTransactions();
      return getTransactions();
    },

    entitlement: getTransactions,

    async finishTransaction({ id }) {
      await nativeModule?.finishTransaction(id);
    },

    onTransactionsChanged(handler) {
      const subscription = nativeModule?.addListener('onTransactionsChanged', handler);
      return () => subscription?.remove();
    },
  };
}
