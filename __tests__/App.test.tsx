import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { watchlistResource } from '@/hooks/queries/watchlist';
import { enqueueEdit } from '@/services/offline/editQueue';
import { queryPersister } from '@/services/offline/queryPersistence';
import { endSession, startSession } from '@/services/session';
import type { Session } from '@/store/authStore';
import { goOffline, goOnline, mockApi, pressButton, TEST_SESSION } from '@tests/support';
import { closeApp } from '@tests/support/closeApp';
import { launchApp, waitUntilCached } from '@tests/support/launchApp';
import { mockQuotes, mockWatchlist } from '@tests/support/market';
import { buildThread } from '@tests/support/threads';

import { FakeTokenStorage } from '../dev/fakes/FakeTokenStorage';

const OTHER_SESSION = { token: 'other-token', userId: 'other-user' };

let serverSymbols: string[];

beforeEach(() => {
  serverSymbols = mockWatchlist(['MSFT']);
  mockQuotes([]);
});

async function launchToWatchlist() {
  const services = await launchApp({ session: TEST_SESSION });
  await screen.findByText('MSFT');
  return services;
}

function addStock(symbol: string) {
  const stock = { symbol, name: `${symbol} Company`, sparkline: [] };
  act(() => enqueueEdit(watchlistResource, { type: 'put', stock }));
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Continue with Google' });
}

async function signIn(session: Session) {
  mockApi.post('/auth/google', session);
  fireEvent.press(await findSignInButton());
  await screen.findByRole('tab', { name: 'Home' });
}

describe('launching', () => {
  test('stays signed in after a restart', async () => {
    const services = await launchApp();
    await signIn(TEST_SESSION);
    await closeApp();

    await launchApp({ services });

    expect(await screen.findByText('MSFT')).toBeVisible();
  });

  test('starts signed out although an earlier install left a token in the keychain', async () => {
    const tokenStorage = new FakeTokenStorage();
    await tokenStorage.setToken('old-token');

    await launchApp({ services: { tokenStorage } });

    expect(await findSignInButton()).toBeVisible();
  });

  test('does not restore an earlier token after a sign-in whose token was not stored', async () => {
    const tokenStorage = new FakeTokenStorage();
    await tokenStorage.setToken('old-token');
    jest.spyOn(tokenStorage, 'setToken').mockRejectedValue(new Error('Could not encrypt'));
    await expect(startSession(tokenStorage, OTHER_SESSION)).rejects.toThrow();

    await launchApp({ services: { tokenStorage } });

    expect(await findSignInButton()).toBeVisible();
  });

  test('starts signed out and reports the error when the token is unreadable', async () => {
    const error = new Error('Could not decrypt the value');
    const tokenStorage = new FakeTokenStorage();
    jest.spyOn(tokenStorage, 'getToken').mockRejectedValue(error);

    const { crashReporter } = await launchApp({ services: { tokenStorage } });

    expect(await findSignInButton()).toBeVisible();
    expect(crashReporter.errors).toContain(error);
  });

  test('shows the cached data under the offline bar while the server is down', async () => {
    const services = await launchToWatchlist();
    await waitUntilCached('MSFT Company');
    await closeApp();
    mockApi.fail('get', '/*', 502);

    await launchApp({ services });

    expect(await screen.findByText(/^Offline/)).toBeVisible();
    expect(screen.getByText('MSFT')).toBeVisible();
  });

  test('sends an offline edit after a restart, even if the cache was discarded', async () => {
    const services = await launchToWatchlist();
    await goOffline();
    addStock('AAPL');
    await closeApp();
    await queryPersister.removeClient();
    await goOnline();

    await launchApp({ services });

    await waitFor(() => expect(serverSymbols).toEqual(['MSFT', 'AAPL']));
  });
});

describe('signing out', () => {
  test('removes the cached data and the queued edits from the device', async () => {
    await launchToWatchlist();
    await waitUntilCached('MSFT Company');
    await goOffline();
    addStock('AAPL');

    await act(endSession);

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toMatch(/MSFT|AAPL|test-user/);
  });

  test('removes an offer to undo an edit', async () => {
    await launchToWatchlist();
    await pressButton('Edit watchlist');
    await pressButton('Remove MSFT');

    await act(endSession);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('revokes the token on reconnect after an offline sign-out and a restart', async () => {
    const requests = mockApi.post('/auth/sign-out');
    const services = await launchToWatchlist();
    await goOffline();
    await act(endSession);
    await closeApp();
    await launchApp({ services });

    await goOnline();

    await waitFor(() => expect(services.tokenStorage.token).toBeNull());
    expect(requests[0]?.headers.authorization).toBe('Bearer test-token');
  });
});

describe('when the session expires during an edit', () => {
  beforeEach(async () => {
    await launchToWatchlist();
    await waitUntilCached('MSFT Company');
    mockApi.fail('put', '/watchlist/AAPL', 401);
    addStock('AAPL');
    await findSignInButton();
  });

  test('explains the return to Welcome', () => {
    expect(screen.getByText(/You’ve been signed out/)).toBeVisible();
  });

  test('sends the edit once the same user signs in again', async () => {
    serverSymbols = mockWatchlist(['MSFT']);

    await signIn({ ...TEST_SESSION, token: 'new-token' });

    await waitFor(() => expect(serverSymbols).toEqual(['MSFT', 'AAPL']));
  });

  test('does not pass the edit to another user', async () => {
    serverSymbols = mockWatchlist(['KO']);

    await signIn(OTHER_SESSION);

    await screen.findByText('KO');
    expect(screen.queryByText('AAPL')).not.toBeOnTheScreen();
    expect(serverSymbols).toEqual(['KO']);
  });

  test('does not show the cached data to another user', async () => {
    mockApi.stall('get', '/watchlist');

    await signIn(OTHER_SESSION);

    expect(screen.queryByText('MSFT')).not.toBeOnTheScreen();
  });
});

describe('when a screen fails to render', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    mockApi.get('/watchlist', { items: [null] });
  });

  test('reports the error', async () => {
    const { crashReporter } = await launchApp({ session: TEST_SESSION });

    await screen.findByText(/ran into a problem/);
    expect(crashReporter.errors[0]).toBeInstanceOf(TypeError);
  });

  test('recovers on Retry', async () => {
    await launchApp({ session: TEST_SESSION });
    await screen.findByText(/ran into a problem/);
    mockWatchlist(['MSFT']);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('MSFT')).toBeVisible();
  });
});

describe('the tab bar', () => {
  test('selects the pressed tab', async () => {
    await launchToWatchlist();

    fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Chat');
  });

  test.each([
    [3, '3'],
    [120, '99+'],
  ])('shows %i unread messages as "%s"', async (unreadCount, expectedText) => {
    mockApi.get('/threads', { items: [buildThread({ unreadCount })] });

    await launchToWatchlist();

    const chatTab = await screen.findByRole('tab', { name: `Chat, ${unreadCount} unread` });
    expect(chatTab).toContainElement(screen.getByText(expectedText));
  });
});
