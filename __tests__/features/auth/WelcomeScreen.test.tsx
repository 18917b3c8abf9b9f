import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { useAuthStore } from '@/store/authStore';
import { getCurrentRoute, mockApi, renderScreen, TEST_SESSION } from '@tests/support';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

function renderWelcomeScreen() {
  return renderScreen(WelcomeScreen, { name: 'Welcome', session: null });
}

function pressGoogleButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

describe('WelcomeScreen', () => {
  test('shows the disclaimer', () => {
    renderWelcomeScreen();

    expect(screen.getByText(/Not financial advice/)).toBeVisible();
  });

  test.each([
    ['Terms', 'https://tickerlight.test/terms'],
    ['Privacy', 'https://tickerlight.test/privacy'],
  ])('opens the configured %s page', (name, expectedUrl) => {
    renderWelcomeScreen();

    fireEvent.press(screen.getByRole('link', { name }));

    expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('leads to e-mail sign-in', () => {
    renderWelcomeScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Continue with e-mail' }));

    expect(getCurrentRoute().name).toBe('EmailSignIn');
  });

  test('exchanges the Google ID token for a session', async () => {
    const requests = mockApi.post('/auth/google', TEST_SESSION);
    const { services } = renderWelcomeScreen();
    services.googleSignIn.selectEmail = async () => 'ada@example.com';

    pressGoogleButton();

    await waitFor(() => expect(useAuthStore.getState().session).toEqual(TEST_SESSION));
    expect(requests[0]?.body).toEqual({ idToken: 'fake-google:ada@example.com' });
  });

  test('shows no error when Google sign-in is cancelled', async () => {
    const { services, queryClient } = renderWelcomeScreen();
    services.googleSignIn.selectEmail = async () => null;

    pressGoogleButton();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(useAuthStore.getState().session).toBeNull();
  });

  test('suggests e-mail when Google fails', async () => {
    const { services } = renderWelcomeScreen();
    services.googleSignIn.selectEmail = () => Promise.reject(new Error('invalid_client'));

    pressGoogleButton();

    expect(await screen.findByRole('alert')).toHaveTextContent(/continue with e-mail/);
  });

  test('shows the reason for a refused ID token', async () => {
    mockApi.fail('post', '/auth/google', 401, { message: 'Verify your Google e-mail first.' });
    renderWelcomeScreen();

    pressGoogleButton();

    expect(await screen.findByRole('alert')).toHaveTextContent('Verify your Google e-mail first.');
  });
});
