import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { watchlistResource } from '@/hooks/queries/watchlist';
import { enqueueEdit } from '@/services/offline/editQueue';
import type { PushPermission } from '@/services/push/PushService';
import { useAuthStore } from '@/store/authStore';
import { buildAccount, getCurrentRoute, goOffline, mockApi, renderScreen } from '@tests/support';

import { FakePushService } from '../../../dev/fakes/FakePushService';

function renderSettings(permission: PushPermission = 'granted') {
  const push = new FakePushService({ permission });
  renderScreen(SettingsScreen, { name: 'Settings', services: { push } });
  return push;
}

async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

beforeEach(() => {
  mockApi.get('/alerts', { items: [] });
  mockApi.get('/entitlements', { entitlement: 'free', subscription: null });
});

describe('SettingsScreen', () => {
  it('saves the notifications switch', async () => {
    const requests = mockApi.patch('/account', { ...buildAccount(), pushEnabled: false });
    renderSettings();

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    await waitFor(() => expect(requests[0]?.body).toEqual({ pushEnabled: false }));
  });

  it('restores the switch when the change is not saved', async () => {
    mockApi.fail('patch', '/account', 500, { code: 'internalServerError', message: 'Try again.' });
    renderSettings();

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    expect(await screen.findByText('Not saved. Try again.')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });

  it('asks for permission when notifications are first switched on', async () => {
    mockApi.patch('/account', buildAccount());
    const push = renderSettings('undetermined');

    fireEvent.press(await screen.findByRole('switch', { checked: false }));

    await screen.findByRole('switch', { checked: true });
    expect(push.registrations).toEqual([push.pushToken]);
  });

  it('links to the system settings when permission is denied', async () => {
    renderSettings('denied');

    await pressText('Allow');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('saves the daily summary time', async () => {
    const requests = mockApi.patch('/account', { ...buildAccount(), summaryTime: '16:30' });
    renderSettings();

    await pressText('Daily summary');
    await pressText('After the close');
    await pressText('Save time');

    await waitFor(() => expect(requests[0]?.body).toEqual({ summaryTime: '16:30' }));
  });

  it('offers Premium to a free account', async () => {
    renderSettings();

    await pressText('Get Premium');

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  it('manages a subscription in the store that sold it', async () => {
    const subscription = { store: 'playStore', productId: '', expiresAt: '2027-02-10T17:00:00Z' };
    mockApi.get('/account', { ...buildAccount(), entitlement: 'premium' });
    mockApi.get('/entitlements', { entitlement: 'premium', subscription });
    renderSettings();

    await pressText('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });

  it('signs out', async () => {
    renderSettings();

    await pressText('Sign out');

    await waitFor(() => expect(useAuthStore.getState().session).toBeNull());
  });

  it('asks before a sign-out that would discard offline edits', async () => {
    renderSettings();
    await screen.findByText('Free plan');
    await goOffline();
    act(() =>
      enqueueEdit(watchlistResource, {
        type: 'delete',
        stock: { symbol: 'AAPL', name: 'Apple', sparkline: [] },
      }),
    );

    await pressText('Sign out');

    expect(await screen.findByText(/You would lose 1 change/)).toBeOnTheScreen();
  });
});
