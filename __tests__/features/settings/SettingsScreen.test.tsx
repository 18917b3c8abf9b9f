import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { watchlistResource } from '@/hooks/queries/watchlist';
import { enqueueEdit } from '@/services/offline/editQueue';
import type { PushPermission } from '@/services/push/PushService';
import { useAuthStore } from '@/store/authStore';
import {
  buildAccount,
  getCurrentRoute,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '@tests/support';

import { FakePushService } from '../../../dev/fakes/FakePushService';

function renderSettings(permission: PushPermission = 'granted') {
  const push = new FakePushService({ permission });
  renderScreen(SettingsScreen, { name: 'Settings', services: { push } });
  return push;
}

async function pickOtherTime(date: Date) {
  jest
    .requireActual('@react-native-community/datetimepicker/jest')
    .mockAndroidDialogDateChange(date);
  await pressButton('Other time');
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

beforeEach(() => {
  mockApi.get('/alerts', { items: [] });
  mockApi.get('/entitlements', { entitlement: 'free', subscription: null });
});

describe('SettingsScreen', () => {
  test('saves the notifications switch', async () => {
    const requests = mockApi.patch('/account', { ...buildAccount(), pushEnabled: false });
    renderSettings();

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    await waitFor(() => expect(requests[0]?.body).toEqual({ pushEnabled: false }));
  });

  test('restores the switch when the change is not saved', async () => {
    mockApi.fail('patch', '/account', 500, { code: 'internalServerError', message: 'Try again.' });
    renderSettings();

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    expect(await screen.findByText('Not saved. Try again.')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });

  test('asks for permission when notifications are first switched on', async () => {
    mockApi.patch('/account', buildAccount());
    const push = renderSettings('undetermined');

    fireEvent.press(await screen.findByRole('switch', { checked: false }));

    await screen.findByRole('switch', { checked: true });
    expect(push.registrations).toEqual([push.pushToken]);
  });

  test('links to the system settings when permission is denied', async () => {
    renderSettings('denied');

    await pressButton('Allow');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('saves the daily summary time', async () => {
    const requests = mockApi.patch('/account', { ...buildAccount(), summaryTime: '16:30' });
    renderSettings();

    await pressButton('Daily summary');
    await pressButton('After the close');
    await pressButton('Save time');

    await waitFor(() => expect(requests[0]?.body).toEqual({ summaryTime: '16:30' }));
  });

  test('shows the time that is chosen in the system’s picker', async () => {
    renderSettings();
    await pressButton('Daily summary');

    await pickOtherTime(new Date(2027, 0, 12, 7, 15));

    expect(await screen.findByText('7:15 AM ET')).toBeOnTheScreen();
  });

  test('offers Premium to a free account', async () => {
    renderSettings();

    await pressButton('Get Premium');

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test('manages a subscription in the store that sold it', async () => {
    const subscription = { store: 'playStore', productId: '', expiresAt: '2027-02-10T17:00:00Z' };
    mockApi.get('/account', { ...buildAccount(), entitlement: 'premium' });
    mockApi.get('/entitlements', { entitlement: 'premium', subscription });
    renderSettings();

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });

  test('signs out', async () => {
    renderSettings();

    await pressButton('Sign out');

    await waitFor(() => expect(useAuthStore.getState().session).toBeNull());
  });

  test('asks before a sign-out that would discard offline edits', async () => {
    renderSettings();
    await screen.findByText('Free plan');
    await goOffline();
    act(() =>
      enqueueEdit(watchlistResource, {
        type: 'delete',
        stock: { symbol: 'AAPL', name: 'Apple', sparkline: [] },
      }),
    );

    await pressButton('Sign out');

    expect(await screen.findByText(/You would lose 1 change/)).toBeOnTheScreen();
  });
});
