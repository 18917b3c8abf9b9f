import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  closeApp,
  createStock,
  createUser,
  goOffline,
  goOnline,
  launchApp,
  navigateTo,
  openTab,
  pressButton,
  waitUntilCached,
} from './support';

const QUESTION = 'What is the price?';

/** Views a chart and asks `QUESTION` in the thread of `symbol`, then closes the app. */
async function fillCache(symbol: string) {
  const user = await createUser();
  await user.api.put(`/watchlist/${symbol}`);
  const services = await launchApp({ session: user });
  await screen.findByText('$198.00');

  navigateTo('TickerDetail', { symbol: 'MSFT' });
  await screen.findByRole('image', { name: /price chart/ });
  navigateTo('Thread', { symbol, question: QUESTION });

  await waitUntilCached('Not financial advice');
  await closeApp();
  return services;
}

test('check 9: in airplane mode, cached data shows with the offline bar and Send is disabled', async () => {
  const symbol = await createStock(198);
  const services = await fillCache(symbol);
  await goOffline();

  await launchApp({ services });

  expect(await screen.findByText(/^Offline — as of \d{1,2}:\d\d [AP]M$/)).toBeVisible();
  expect(screen.getByText('$198.00')).toBeVisible();

  await openTab('Chat');
  await pressButton(new RegExp(`^${symbol}`));
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Why did it move?');

  expect(await screen.findByText(QUESTION)).toBeVisible();
  expect(screen.getByText(/^Offline — as of/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  navigateTo('TickerDetail', { symbol: 'MSFT' });

  expect(await screen.findByRole('image', { name: /price chart/ })).toBeVisible();
  expect(screen.getByText(/^Offline — as of/)).toBeVisible();

  navigateTo('Tabs', { screen: 'Screener' });
  fireEvent.changeText(await screen.findByLabelText('Describe the stocks you want'), 'cheap banks');

  expect(screen.getByRole('button', { name: 'Run screen' })).toBeDisabled();
});

test('a stock that is watched offline reaches the server after a restart and a reconnect', async () => {
  const user = await createUser();
  const services = await launchApp({ session: user });
  navigateTo('TickerDetail', { symbol: 'MSFT' });
  const watchButton = await screen.findByRole('button', {
    name: /^Add .*watchlist/,
    disabled: false,
  });
  await goOffline();
  fireEvent.press(watchButton);
  await closeApp();
  await launchApp({ services });

  await goOnline();

  await waitFor(async () => {
    const { data } = await user.api.get('/watchlist');
    expect(data.items).toMatchObject([{ symbol: 'MSFT' }]);
  });
});
