import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';

import { createUser, fetchQuote, launchApp, openTab, pressButton } from './support';

test('check 2: adding AAPL from Search lists its quote on Home and its thread in Chat', async () => {
  const user = await createUser();
  const { price, changePct } = await fetchQuote(user, 'AAPL');
  await launchApp({ session: user });
  await openTab('Chat');
  await screen.findByRole('button', { name: /^General/ });
  expect(screen.queryByRole('button', { name: /^AAPL/ })).not.toBeOnTheScreen();
  await openTab('Home');

  await pressButton('Search ticker or company');
  fireEvent.changeText(await screen.findByLabelText('Ticker or company'), 'AAPL');
  await waitFor(() => expect(screen.queryByText('Popular stocks')).not.toBeOnTheScreen());
  await pressButton('Add AAPL to watchlist');
  await pressButton('Done');

  expect(changePct).not.toBeNull();
  await waitFor(() =>
    expect(screen.getByTestId('watchlist-row')).toHaveTextContent(
      `AAPLApple${formatPrice(price)}${formatSignedPercent(changePct)}`,
    ),
  );
  await openTab('Chat');
  expect(await screen.findByRole('button', { name: /^AAPL/ })).toBeVisible();
});
