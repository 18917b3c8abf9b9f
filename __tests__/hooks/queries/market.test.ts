import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useQuote } from '@/hooks/queries/market';
import { navigationRef } from '@/navigation/navigationRef';
import type { MarketStatus } from '@/services/api/market';
import { renderHookWithProviders } from '@tests/support';
import { buildMarketStatus, buildQuote, mockQuotes } from '@tests/support/market';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

/** Loads the first quote under `market`, and returns the later requests, which find it open. */
async function startPolling(market: Partial<MarketStatus>) {
  mockQuotes([buildQuote()], buildMarketStatus(market));
  const { result } = renderHookWithProviders(() => useQuote('AAPL'));
  await waitFor(() => expect(result.current.data).toBeDefined());
  return mockQuotes([buildQuote()], buildMarketStatus({ state: 'open' }));
}

async function advanceSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

test('quotes refresh every 15 seconds while the market is open', async () => {
  const requests = await startPolling({ state: 'open' });

  await advanceSeconds(50);

  expect(requests).toHaveLength(3);
});

test('quotes do not refresh before the open', async () => {
  const requests = await startPolling({ state: 'pre', secondsUntilChange: 600 });

  await advanceSeconds(590);

  expect(requests).toHaveLength(0);
});

test('refreshing starts by itself at the open', async () => {
  const requests = await startPolling({ state: 'pre', secondsUntilChange: 600 });

  await advanceSeconds(620);

  expect(requests).toHaveLength(2);
});

test('quotes do not refresh in the background', async () => {
  const requests = await startPolling({ state: 'open' });

  focusManager.setFocused(false);
  await advanceSeconds(50);

  expect(requests).toHaveLength(0);
});

test('quotes do not refresh under another screen', async () => {
  const requests = await startPolling({ state: 'open' });

  act(() => navigationRef.navigate('Settings'));
  await advanceSeconds(50);

  expect(requests).toHaveLength(0);
});

test('quotes refresh at once when the screen is shown again', async () => {
  const requests = await startPolling({ state: 'closed' });
  act(() => navigationRef.navigate('Settings'));

  act(() => navigationRef.goBack());
  await advanceSeconds(1);

  expect(requests).toHaveLength(1);
});

test('a symbol that the server stops returning loses its cached quote', async () => {
  mockQuotes([buildQuote()]);
  const { result } = renderHookWithProviders(() => useQuote('AAPL'));
  await waitFor(() => expect(result.current.data).toBeDefined());
  mockQuotes([]);

  await advanceSeconds(16);

  expect(result.current).toMatchObject({ data: undefined, isUnknownSymbol: true });
});
