import { act, screen, waitFor } from '@testing-library/react-native';

import { threadKeys } from '@/hooks/queries/threads';
import { useWatchlist, watchlistResource } from '@/hooks/queries/watchlist';
import { enqueueEdit, MAX_QUEUED_EDIT_COUNT } from '@/services/offline/editQueue';
import { MAX_SERVER_ERROR_COUNT, RETRY_DELAY_MS } from '@/services/offline/EditReplayer';
import { useEditQueueStore } from '@/store/editQueueStore';
import {
  goOffline,
  goOnline,
  mockApi,
  renderHookWithProviders,
  renderScreen,
} from '@tests/support';

function editWatchlist(type: 'put' | 'delete', symbol: string) {
  const stock = { symbol, name: symbol, sparkline: [] };
  act(() => enqueueEdit(watchlistResource, { type, stock }));
}

/** Loads a watchlist of MSFT and stalls its refetches. Returns a getter of the shown symbols. */
async function renderWatchlist() {
  mockApi.get('/watchlist', { items: [{ symbol: 'MSFT' }] });
  const { result, queryClient } = renderHookWithProviders(useWatchlist);
  const getSymbols = () => result.current.data?.map(({ symbol }) => symbol);
  await waitFor(() => expect(getSymbols()).toEqual(['MSFT']));
  mockApi.stall('get', '/watchlist');
  return { getSymbols, queryClient };
}

async function waitForEmptyQueue(timeout?: number) {
  await waitFor(() => expect(useEditQueueStore.getState().edits).toEqual([]), { timeout });
}

describe('the edit queue', () => {
  test('shows an offline edit at once', async () => {
    const { getSymbols } = await renderWatchlist();
    await goOffline();

    editWatchlist('put', 'AAPL');

    expect(getSymbols()).toEqual(['MSFT', 'AAPL']);
  });

  test('replays offline edits once each, in order, on reconnect', async () => {
    const receivedEdits: string[] = [];
    mockApi.put('/watchlist/:symbol', ({ params }) => receivedEdits.push(`put ${params.symbol}`));
    mockApi.delete('/watchlist/AAPL', () => receivedEdits.push('delete AAPL'));
    await renderWatchlist();
    await goOffline();
    editWatchlist('put', 'AAPL');
    editWatchlist('delete', 'AAPL');
    editWatchlist('put', 'NVDA');

    await goOnline();

    await waitForEmptyQueue();
    expect(receivedEdits).toEqual(['put AAPL', 'delete AAPL', 'put NVDA']);
  });

  test('holds an edit until the previous one is confirmed', async () => {
    const requests = mockApi.stall('put', '/watchlist/:symbol');
    await renderWatchlist();

    editWatchlist('put', 'AAPL');
    editWatchlist('put', 'NVDA');

    await waitFor(() => expect(requests).not.toEqual([]));
    expect(requests.map(({ path }) => path)).toEqual(['/watchlist/AAPL']);
  });

  test('keeps showing a pending edit over a refetched response', async () => {
    mockApi.stall('put', '/watchlist/AAPL');
    const { getSymbols, queryClient } = await renderWatchlist();
    editWatchlist('put', 'AAPL');
    mockApi.get('/watchlist', { items: [{ symbol: 'KO' }] });

    await act(() => queryClient.refetchQueries());

    await waitFor(() => expect(getSymbols()).toEqual(['KO', 'AAPL']));
  });

  test('keeps showing a confirmed edit until the refetch arrives', async () => {
    mockApi.put('/watchlist/AAPL');
    const { getSymbols } = await renderWatchlist();

    editWatchlist('put', 'AAPL');

    await waitForEmptyQueue();
    expect(getSymbols()).toEqual(['MSFT', 'AAPL']);
  });

  test('invalidates the dependent queries of a confirmed edit', async () => {
    mockApi.put('/watchlist/AAPL');
    const { queryClient } = await renderWatchlist();
    queryClient.setQueryData(threadKeys.list, []);

    editWatchlist('put', 'AAPL');

    await waitForEmptyQueue();
    expect(queryClient.getQueryState(threadKeys.list)?.isInvalidated).toBe(true);
  });

  test('rolls back only the refused edit, with a message', async () => {
    mockApi.fail('put', '/watchlist/GONE', 404, { message: 'No U.S. stock found' });
    mockApi.put('/watchlist/AAPL');
    const { getSymbols } = await renderWatchlist();

    editWatchlist('put', 'GONE');
    editWatchlist('put', 'AAPL');

    await waitForEmptyQueue();
    expect(getSymbols()).toEqual(['MSFT', 'AAPL']);
    expect(screen.getByText('Couldn’t save GONE. No U.S. stock found')).toBeVisible();
  });

  test.each([429, 500, 503])('sends an edit again after a %i response', async (status) => {
    jest.useFakeTimers();
    const failedRequests = mockApi.fail('put', '/watchlist/AAPL', status);
    await renderWatchlist();
    editWatchlist('put', 'AAPL');
    await waitFor(() => expect(failedRequests).toHaveLength(1));
    const acceptedRequests = mockApi.put('/watchlist/AAPL');

    await waitForEmptyQueue(2 * RETRY_DELAY_MS);

    expect(acceptedRequests).toHaveLength(1);
  });

  test('rolls back an edit that keeps causing a server error', async () => {
    jest.useFakeTimers();
    const requests = mockApi.fail('put', '/watchlist/AAPL', 500);
    const { getSymbols } = await renderWatchlist();

    editWatchlist('put', 'AAPL');

    await waitForEmptyQueue(2 * MAX_SERVER_ERROR_COUNT * RETRY_DELAY_MS);
    expect(requests).toHaveLength(MAX_SERVER_ERROR_COUNT);
    expect(getSymbols()).toEqual(['MSFT']);
  });

  test('refuses an edit when it is full', async () => {
    await goOffline();
    renderScreen(<></>);
    for (let index = 0; index < MAX_QUEUED_EDIT_COUNT; index++) editWatchlist('put', 'MSFT');

    editWatchlist('put', 'AAPL');

    expect(screen.getByText(/Couldn’t save AAPL. Too many changes/)).toBeVisible();
    expect(useEditQueueStore.getState().edits).toHaveLength(MAX_QUEUED_EDIT_COUNT);
  });
});
