import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { VerifyCodeScreen } from '@/features/auth/VerifyCodeScreen';
import { useAuthStore } from '@/store/authStore';
import { mockApi, renderScreen, TEST_SESSION } from '@tests/support';

const email = 'ada@example.com';

function renderVerifyCodeScreen() {
  return renderScreen(VerifyCodeScreen, { name: 'VerifyCode', params: { email }, session: null });
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

function advanceSeconds(seconds: number) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

describe('entering the code', () => {
  test('signs in as soon as the sixth digit is entered', async () => {
    const requests = mockApi.post('/auth/email/verify', TEST_SESSION);
    renderVerifyCodeScreen();

    enterCode('481516');

    await waitFor(() => expect(useAuthStore.getState().session).toEqual(TEST_SESSION));
    expect(requests.map(({ body }) => body)).toEqual([{ email, code: '481516' }]);
  });

  test('disables the button while the code is incomplete', () => {
    renderVerifyCodeScreen();

    enterCode('48151');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('shows the reason for a refused code', async () => {
    mockApi.fail('post', '/auth/email/verify', 400, { message: 'That code is wrong.' });
    renderVerifyCodeScreen();

    enterCode('481516');

    expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong.');
  });

  test('clears the error when the code is edited', async () => {
    mockApi.fail('post', '/auth/email/verify', 400);
    renderVerifyCodeScreen();
    enterCode('481516');
    await screen.findByRole('alert');

    enterCode('48151');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('submits the same code again after a network failure', async () => {
    mockApi.disconnect('post', '/auth/email/verify');
    renderVerifyCodeScreen();
    enterCode('481516');
    await screen.findByText(/Can’t reach Tickerlight/);
    mockApi.post('/auth/email/verify', TEST_SESSION);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    await waitFor(() => expect(useAuthStore.getState().session).toEqual(TEST_SESSION));
  });

  test('offers the field to one-time-code autofill', () => {
    renderVerifyCodeScreen();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });
});

describe('resending the code', () => {
  beforeEach(() => jest.useFakeTimers());

  test('counts down before it can be resent', () => {
    renderVerifyCodeScreen();

    advanceSeconds(29);

    expect(screen.getByText('Resend code in 1 s')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Resend code' })).not.toBeOnTheScreen();
  });

  test('counts the time during which the app was suspended', () => {
    renderVerifyCodeScreen();

    jest.setSystemTime(Date.now() + 60_000);
    advanceSeconds(1);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('requests a new code and restarts the countdown', async () => {
    const requests = mockApi.post('/auth/email/start');
    renderVerifyCodeScreen();
    advanceSeconds(30);

    fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

    expect(await screen.findByText('Resend code in 30 s')).toBeVisible();
    expect(requests.map(({ body }) => body)).toEqual([{ email }]);
  });

  test('shows the reason for a refused request', async () => {
    mockApi.fail('post', '/auth/email/start', 429, { message: 'Too many codes.' });
    renderVerifyCodeScreen();
    advanceSeconds(30);

    fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

    expect(await screen.findByText('Too many codes.')).toBeVisible();
  });
});
