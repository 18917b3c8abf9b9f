import { fireEvent, screen } from '@testing-library/react-native';

import type { TabParamList } from '@/navigation/types';

import { listEmails } from './server';

/** Waits for the button to appear and be enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name: keyof TabParamList) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

/** Goes from Welcome to Home with the code that the server e-mails to `email`. */
export async function signInByEmail(email: string) {
  await pressButton('Continue with e-mail');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');

  const codeField = await screen.findByLabelText('6-digit code');
  const emails = await listEmails(email);
  fireEvent.changeText(codeField, emails.at(-1)?.body.match(/\d{6}/)?.[0]);
  await screen.findByRole('tab', { name: 'Home', selected: true });
}
