import { createStoreBillingService } from '@/services/billing/createStoreBillingService';

function createNativeModule() {
  return {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getTransactions: jest.fn(),
    syncTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  };
}

describe('createStoreBillingService', () => {
  test('has no plans without the native module', async () => {
    expect(await createStoreBillingService(null).getPlans()).toEqual([]);
  });

  test('lists the yearly plan first, whatever order the store returns', async () => {
    const nativeModule = createNativeModule();
    nativeModule.getProducts.mockResolvedValue([
      { id: 'tickerlight_premium_monthly' },
      { id: 'tickerlight_premium_yearly' },
    ]);

    const plans = await createStoreBillingService(nativeModule).getPlans();

    expect(plans.map(({ period }) => period)).toEqual(['year', 'month']);
  });

  test.each([
    ['restore', 1],
    ['entitlement', 0],
  ] as const)('%s asks the store to sync %i times', async (method, expectedCallCount) => {
    const nativeModule = createNativeModule();

    await createStoreBillingService(nativeModule)[method]();

    expect(nativeModule.syncTransactions).toHaveBeenCalledTimes(expectedCallCount);
  });
});
