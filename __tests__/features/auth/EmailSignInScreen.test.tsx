import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EmailSignInScreen } from '@/features/auth/EmailSignInScreen';
import { getCurrentRoute, goOffline, mockApi, renderScreen } from '@tests/support';

function submitEmail(email: string) {
  renderScreen(EmailSignInScreen, { name: 'EmailSignIn', session: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

describe('EmailSignInScreen', () => {
  test('requests a code for the trimmed, lower-case address and asks for it', async () => {
    const requests = mockApi.post('/auth/email/start');

    submitEmail('  Ada@Example.com ');

    await waitFor(() => expect(getCurrentRoute().name).toBe('VerifyCode'));
    expect(getCurrentRoute().params).toEqual({ email: 'ada@example.com' });
    expect(requests.map(({ body }) => body)).toEqual([{ email: 'ada@example.com' }]);
  });

  test.each(['', 'ada', 'ada@example', 'ada lovelace@example.com'])(
    'rejects "%s" without a request',
    async (email) => {
      const requests = mockApi.post('/auth/email/start');

      submitEmail(email);

      expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
      expect(requests).toEqual([]);
    },
  );

  test('shows the reason for a refusal and keeps the address', async () => {
    mockApi.fail('post', '/auth/email/start', 429, { message: 'Too many codes. Try later.' });

    submitEmail('ada@example.com');

    expect(await screen.findByText('Too many codes. Try later.')).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
  });

  test('says that the server is unreachable while offline', async () => {
    await goOffline();

    submitEmail('ada@example.com');

    expect(await screen.findByText(/Can’t reach Tickerlight/)).toBeVisible();
  });

  test('disables the button while the request is pending', async () => {
    mockApi.stall('post', '/auth/email/start');

    submitEmail('ada@example.com');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled());
  });
});
