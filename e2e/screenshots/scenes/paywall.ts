import type { QuotaName } from '@/services/api/ApiError';

import type { SceneDriver, Scenes } from '../SceneDriver';

async function openPaywall(app: SceneDriver, quota?: QuotaName) {
  await app.signIn();
  await app.open('Paywall', { quota });
}

async function purchasePlan(app: SceneDriver) {
  await openPaywall(app, 'screens');
  await app.press(/^Subscribe/);
}

export const scenes: Scenes = {
  questions: (app) => openPaywall(app, 'questions'),

  success: purchasePlan,

  purchasing: async (app) => {
    await app.stall('post', '/entitlements/verify');
    await purchasePlan(app);
  },

  pending: async (app) => {
    await app.configureServices(({ billing }) => {
      billing.purchaseOutcome = 'pending';
    });
    await purchasePlan(app);
  },

  failed: async (app) => {
    await app.configureServices(({ billing }) => {
      billing.purchaseOutcome = 'failed';
    });
    await purchasePlan(app);
  },

  'nothing-to-restore': async (app) => {
    await openPaywall(app);
    await app.press('Restore');
  },

  unavailable: async (app) => {
    await app.configureServices(({ billing }) => {
      billing.plans = [];
    });
    await openPaywall(app, 'alerts');
  },

  loading: async (app) => {
    await app.stall('get', '/quotas');
    await openPaywall(app);
  },

  error: async (app) => {
    await app.fail('get', '/quotas');
    await openPaywall(app);
  },

  offline: async (app) => {
    await openPaywall(app, 'alerts');
    await app.goOffline();
  },
};
