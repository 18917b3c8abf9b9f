import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createStock,
  createUser,
  launchApp,
  listPushes,
  navigateTo,
  pressButton,
  setPrice,
} from './support';

async function waitForPushTitles(pushToken: string, expectedTitles: string[]) {
  await waitFor(async () => {
    const pushes = await listPushes(pushToken);
    expect(pushes.map(({ title }) => title)).toEqual(expectedTitles);
  });
}

test('check 6: a price alert sends one push and one message a day', async () => {
  const [symbol, controlSymbol] = [await createStock(198), await createStock(198)];
  const user = await createUser();
  await user.api.put(`/alerts/${randomUUID()}`, {
    symbol: controlSymbol,
    type: 'priceAbove',
    value: 200,
  });
  const { push } = await launchApp({ session: user });

  navigateTo('TickerDetail', { symbol });
  await pressButton(`Set an alert for ${symbol}`);
  fireEvent.changeText(await screen.findByLabelText('Alert price'), '200');
  await pressButton('Save alert');
  await waitFor(async () => expect((await user.api.get('/alerts')).data.items).toHaveLength(2));
  await waitFor(() => expect(push.registrations).not.toHaveLength(0));

  const title = `${symbol} rose above $200.00`;
  await setPrice(symbol, 201);
  await waitForPushTitles(push.pushToken, [title]);

  // Quotes are evaluated in order, so the control's push proves that the rise to 205 sent none.
  await setPrice(symbol, 205);
  await setPrice(controlSymbol, 201);
  await waitForPushTitles(push.pushToken, [title, `${controlSymbol} rose above $200.00`]);

  navigateTo('Thread', { symbol });
  expect(await screen.findAllByText(title)).toHaveLength(1);
});
