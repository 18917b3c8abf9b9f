import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import {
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
} from './support';
import { FakePushService } from '../../dev/fakes/FakePushService';

test('check 10: with notifications denied, an alert reaches only its thread', async () => {
  const symbol = await createStock(198);
  const user = await createUser();
  await user.api.put(`/alerts/${randomUUID()}`, { symbol, type: 'priceAbove', value: 200 });
  const push = new FakePushService({ permission: 'denied' });
  await launchApp({ session: user, services: { push } });

  await setPrice(symbol, 201);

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
  await launchApp({ session: user });
  await screen.findByText('Your stocks');

  await pressButton('Settings');
  await pressButton(/Delete my account and data/);
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');
  await signInByEmail(email);

  await expect(user.api.get('/account')).rejects.toThrow(/401/);
  expect(await screen.findByText('Add your first stock')).toBeVisible();
  await openTab('Chat');
  await screen.findByRole('button', { name: /^General/ });
  expect(screen.queryByRole('button', { name: /^AAPL/ })).not.toBeOnTheScreen();
});
