import { randomUUID } from 'node:crypto';

import type { SceneDriver, Scenes } from '../SceneDriver';

const SERVER_ERROR = { code: 'internalServerError', message: 'Something went wrong on our side.' };

async function openSettings(app: SceneDriver) {
  await app.signIn();
  await app.open('Settings');
}

async function openDeletion(app: SceneDriver) {
  await app.signIn();
  await app.open('DeleteAccount');
}

export const scenes: Scenes = {
  free: openSettings,

  'premium-push-denied': async (app) => {
    await app.signIn();
    await app.api.post('/entitlements/verify', {
      store: 'appStore',
      receipt: `fake-receipt:tickerlight_premium_yearly:${randomUUID()}`,
    });
    await app.configureServices(({ push }) => {
      push.permissionStatus = 'denied';
    });
    await app.open('Settings');
  },

  'summary-time': async (app) => {
    await openSettings(app);
    await app.press(/Daily summary/);
  },

  loading: async (app) => {
    await app.stall('get', '/account');
    await openSettings(app);
  },

  error: async (app) => {
    await app.fail('get', '/account', 500, SERVER_ERROR);
    await openSettings(app);
  },

  offline: async (app) => {
    await openSettings(app);
    await app.goOffline();
  },

  'offline-sign-out': async (app) => {
    await app.signIn();
    await app.open('TickerDetail', { symbol: 'AAPL' });
    await app.goOffline();
    await app.press(/watchlist/);
    await app.navigate('Settings');
    await app.press(/Sign out/);
  },

  delete: openDeletion,

  'delete-offline': async (app) => {
    await openDeletion(app);
    await app.goOffline();
  },

  'delete-failed': async (app) => {
    await app.fail('delete', '/account', 500, SERVER_ERROR);
    await openDeletion(app);
    await app.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await app.press('Delete everything');
  },
};
