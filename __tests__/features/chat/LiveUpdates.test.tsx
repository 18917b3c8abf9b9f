import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { getCurrentRoute, getFakeSocket, mockApi, pressButton, TEST_SESSION } from '@tests/support';
import { launchApp } from '@tests/support/launchApp';
import { buildQuote, mockQuotes, mockWatchlist } from '@tests/support/market';
import {
  buildAlertMessage,
  buildAnswer,
  buildQuestion,
  buildThread,
  THREAD_ID,
} from '@tests/support/threads';

import { mockMessages } from './renderThread';
import { FakePushService } from '../../../dev/fakes/FakePushService';

const ALERT_TITLE = 'NVDA rose above $130.00';
const THREAD_ROUTE = { name: 'Thread', params: { threadId: THREAD_ID } };

function launchSignedInApp(push = new FakePushService()) {
  return launchApp({ session: TEST_SESSION, services: { push } });
}

async function openEmptyThread() {
  const services = await launchSignedInApp();
  act(() => navigationRef.navigate('Thread', THREAD_ROUTE.params));
  await screen.findByText('Ask in plain English');
  return services;
}

beforeEach(() => {
  mockApi.get('/threads', { items: [buildThread()] });
  mockMessages([]);
});

describe('socket', () => {
  test('authenticates with the session token', async () => {
    await openEmptyThread();

    expect(getFakeSocket().options.auth).toEqual({ token: TEST_SESSION.token });
  });

  test('a message that arrives twice appears once', async () => {
    await openEmptyThread();

    getFakeSocket().receive('messageSaved', buildAlertMessage());
    getFakeSocket().receive('messageSaved', buildAlertMessage());

    expect(await screen.findAllByText(ALERT_TITLE)).toHaveLength(1);
  });

  test('an answer from another device appears with its question', async () => {
    await openEmptyThread();
    mockMessages([buildQuestion(), buildAnswer()]);

    getFakeSocket().receive('messageSaved', buildAnswer());

    expect(await screen.findByText(buildQuestion().text)).toBeOnTheScreen();
  });

  test('a fired alert refreshes the displayed price', async () => {
    mockWatchlist(['AAPL']);
    mockQuotes([buildQuote({ price: 129 })]);
    await launchSignedInApp();
    await screen.findByText('$129.00');
    mockQuotes([buildQuote({ price: 131 })]);

    getFakeSocket().receive('messageSaved', buildAlertMessage());

    expect(await screen.findByText('$131.00')).toBeOnTheScreen();
  });

  test('a changed thread updates its row', async () => {
    await launchSignedInApp();
    act(() => navigationRef.navigate('Tabs', { screen: 'Chat' }));
    await screen.findByRole('button', { name: /^General/ });

    getFakeSocket().receive('threadChanged', buildThread({ unreadCount: 3 }));

    expect(await screen.findByRole('button', { name: /^General, 3 unread/ })).toBeOnTheScreen();
  });

  test('a reconnection fetches the messages that were missed', async () => {
    await openEmptyThread();
    mockMessages([buildAlertMessage()]);

    getFakeSocket().receive('connect');

    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  test('a revoked sign-in returns to Welcome', async () => {
    await openEmptyThread();
    mockApi.fail('get', '/account', 401);

    getFakeSocket().receive('disconnect', 'io server disconnect');

    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  });
});

describe('push', () => {
  test('a device with permission is registered at launch', async () => {
    const requests = mockApi.put('/devices');

    const { push } = await launchSignedInApp(new FakePushService({ permission: 'granted' }));

    const expectedDevice = { pushToken: push.pushToken, platform: Platform.OS };
    await waitFor(() => expect(requests[0]?.body).toEqual(expectedDevice));
  });

  test('launching does not prompt for permission', async () => {
    const { push } = await openEmptyThread();

    expect(push.registrations).toEqual([]);
  });

  test('a notification in the foreground fetches its message', async () => {
    const { push } = await openEmptyThread();
    mockMessages([buildAlertMessage()]);

    act(() => push.emitNotification({ threadId: THREAD_ID }));

    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  test('tapping a notification opens its thread', async () => {
    const { push } = await launchSignedInApp();

    act(() => push.tapNotification({ threadId: THREAD_ID }));

    await waitFor(() => expect(getCurrentRoute()).toEqual(THREAD_ROUTE));
  });

  test('tapping a notification closes a sheet that would cover its thread', async () => {
    const { push } = await launchSignedInApp();
    act(() => navigationRef.navigate('Tabs', { screen: 'Screener' }));
    await pressButton('Trend: Any trend');

    act(() => push.tapNotification({ threadId: THREAD_ID }));

    await waitFor(() => expect(getCurrentRoute()).toEqual(THREAD_ROUTE));
    expect(screen.queryByText('Sideways', { includeHiddenElements: true })).toBeNull();
  });

  test('the notification that launched the app opens its thread', async () => {
    const push = new FakePushService();
    push.tapNotification({ threadId: THREAD_ID });

    await launchSignedInApp(push);

    await waitFor(() => expect(getCurrentRoute()).toEqual(THREAD_ROUTE));
  });
});
