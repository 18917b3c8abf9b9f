import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createStock,
  createUser,
  launchApp,
  listPushes,
  navigateTo,
  pressButton,
  recordCompletedRequests,
  setPrice,
  waitForPendingPushes,
} from './support';

/** Saves the alert in the editor, and waits until the server has it and the push token. */
async function saveFirstAlert(symbol: string, priceText: string) {
  const requests = recordCompletedRequests();
  navigateTo('TickerDetail', { symbol });
  await pressButton(`Set an alert for ${symbol}`);
  fireEvent.press(await screen.findByRole('radio', { name: 'Above' }));
  fireEvent.changeText(screen.getByLabelText('Alert price'), priceText);
  await pressButton('Save alert');
  await waitFor(() => expect(requests).toContainEqual(expect.stringContaining('PUT /alerts/')));
  await waitFor(() => expect(requests).toContain('PUT /devices'));
}

test('check 6: a price alert sends one push and one message a day', async () => {
  const symbol = await createStock(198);
  const { push } = await launchApp({ session: await createUser() });
  await saveFirstAlert(symbol, '200');

  await setPrice(symbol, 201);
  await waitForPendingPushes();

  const title = `${symbol} rose above $200.00`;
  expect(await listPushes(push.pushToken)).toMatchObject([{ title }]);

  // The fall to 199 re-arms the alert, so only the daily limit stops it from firing at 206.
  for (const price of [205, 199, 206]) await setPrice(symbol, price);
  await waitForPendingPushes();

  expect(await listPushes(push.pushToken)).toMatchObject([{ title }]);
  navigateTo('Thread', { symbol });
  expect(await screen.findAllByText(title)).toHaveLength(1);
});
