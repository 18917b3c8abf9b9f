import type { Schemas } from '@/services/api/types';

import type { Scenes } from '../SceneDriver';

type ThreadList = { items: Schemas['ThreadResponse'][] };

export const scenes: Scenes = {
  'unread-badge': async (app) => {
    await app.signIn();
    await app.override<ThreadList>('get', '/threads', ({ items }) => ({
      items: items.map((thread) => ({ ...thread, unreadCount: 120 })),
    }));
    await app.open();
  },

  'edit-refused': async (app) => {
    await app.signIn();
    await app.fail('put', '/watchlist/:symbol', 404, { message: 'No U.S. stock found' });
    await app.open('TickerDetail', { symbol: 'AAPL' });
    await app.press(/^Add .*watchlist/);
  },

  'rendering-error': async (app) => {
    await app.signIn();
    await app.mock('get', '/watchlist', { items: [null] });
    // React logs the error that this scene causes, and Expo would draw it over the screen.
    await app.configureServices(() => {
      console.error = console.debug;
    });
    await app.open();
    await app.page.getByText('ran into a problem').waitFor();
  },
};
