import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { queryPersister } from '@/services/offline/queryPersistence';

import { closeApp } from '../closeApp';
import { resetConnection } from '../network';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 10_000 });

// The query cache's garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    const message = format(...values);
    // An HTTP response can arrive between two awaits of a test, where no act() scope is open.
    if (!message.includes('not wrapped in act')) consoleErrors.push(message);
  });
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
  resetConnection();
  await queryPersister.removeClient();
  await AsyncStorage.clear();

  if (consoleErrors.length > 0) {
    throw new Error(`console.error was called:\n${consoleErrors.join('\n')}`);
  }
});
