import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser, launchApp, openTab, pressButton, setPrice } from './support';

test('check 2: adding AAPL from Search lists its quote on Home and its thread in Chat', async () => {
  const user = await createUser();
  const { data } = await user.api.get('/quotes', { params: { symbols: 'AAPL' } });
  const expectedPrice = (data.items[0].previousClose * 1.01).toFixed(2);
  await setPrice('AAPL', Number(expectedPrice), data.items[0].asOf);
  await launchApp({ session: user });

  await pressButton('Search ticker or company');
  fireEvent.changeText(await screen.findByLabelText('Ticker or company'), 'AAPL');
  await waitFor(() => expect(screen.queryByText('Popular stocks')).not.toBeOnTheScreen());
  await pressButton('Add AAPL to watchlist');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: '+1.00%' })).toHaveTextContent(
    `AAPLApple$${expectedPrice}+1.00%`,
  );

  await openTab('Chat');

  expect(await screen.findByRole('button', { name: /^General/ })).toBeVisible();
  expect(await screen.findByRole('button', { name: /^AAPL/ })).toBeVisible();
});
