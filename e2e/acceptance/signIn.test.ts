import { screen } from '@testing-library/react-native';

import { createUniqueEmail, launchApp, signInByEmail } from './support';

test('check 1: a first sign-in leads to an empty watchlist without a summary', async () => {
  await launchApp();
  expect(screen.getByText(/Not financial advice/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeVisible();

  await signInByEmail(createUniqueEmail());

  expect(await screen.findByText('Add your first stock')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Search ticker or company' })).toBeVisible();
  expect(screen.queryByText(/summary/i)).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(/summary/i)).not.toBeOnTheScreen();
});
