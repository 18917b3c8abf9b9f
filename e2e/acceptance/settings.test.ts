import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPriceAboveAlert,
  createStock,
  createUniqueEmail,
  createUser,
  launchApp,
  listPushes,
  navigateTo,
  openTab,
  pressButton,
  setPrice,
  signInByEmail,
  waitForPendingPushes,
} from './support';
import { FakePushService } from '../../dev/fakes/FakePushService';

test('check 10: with notifications denied, an alert reaches only its thread', async () => {
  const symbol = await createStock(198);
  const user = await createUser();
  await createPriceAboveAlert(user, symbol, 200);
  const push = new FakePushService({ permission: 'denied' });
  await launchApp({ session: user, services: { push } });

  await setPrice(symbol, 201);
  await waitForPendingPushes();

  navigateTo('Thread', { symbol });
  expect(await screen.findByText(`${symbol} rose above $200.00`)).toBeVisible();
  expect(await listPushes(push.pushToken)).toEqual([]);
  await pressButton('Back');
  await pressButton('Settings');
  expect(await screen.findByText('Notifications are blocked')).toBeVisible();
});

test('check 11: after deleting the account, signing in again shows an empty app', async () => {
  const email = createUniqueEmail();
  const user = await createUser({ email });
  await user.api.put('/watchlist/AAPL');
  await createPriceAboveAlert(user, 'AAPL', 5000);
  await launchApp({ session: user });
  await screen.findByText('Your stocks');

  await pressButton('Settings');
  await pressButton(/Delete my account and data/);
  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  await expect(user.api.get('/account')).rejects.toThrow(/401/);

  await signInByEmail(email);

  expect(await screen.findByText('Add your first stock')).toBeVisible();
  await openTab('Chat');
  await screen.findByRole('button', { name: /^General/ });
  expect(screen.queryByRole('button', { name: /^AAPL/ })).not.toBeOnTheScreen();
  await pressButton('Manage alerts');
  expect(await screen.findByText('No alerts yet')).toBeVisible();
});
