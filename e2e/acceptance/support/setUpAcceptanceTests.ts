import { configure } from '@testing-library/react-native';

import { START_TIME } from './constants';
import { setClock } from './server';

if (!process.env.TEST_API_URL) {
  throw new Error('TEST_API_URL is not set: run the checks with `npm run test:acceptance`');
}

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Replaces only Date, so that the app shares the server's time while timers and I/O stay real.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  await setClock(START_TIME);
});
