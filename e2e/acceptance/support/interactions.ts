import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TabParamList } from '@/navigation/types';
import { pressButton } from '@tests/support/pressButton';

import { listEmails } from './server';

export async function openTab(name: keyof TabParamList) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

/** Goes from Welcome to Home with the code that the server e-mails to `email`. */
export async function signInByEmail(email: string) {
  await pressButton('Continue with e-mail');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');

  const codeField = await screen.findByLabelText('6-digit code');
  await waitFor(async () => expect(await listEmails(email)).not.toHaveLength(0));
  const emails = await listEmails(email);
  fireEvent.changeText(codeField, emails.at(-1)?.body.match(/\d{6}/)?.[0]);
  await screen.findByRole('tab', { name: 'Home', selected: true });
}
