import { fireEvent, screen, within } from '@testing-library/react-native';

import { formatPrice } from '@/lib/formatNumber';

import { createUser, fetchQuote, launchApp, openTab, pressButton } from './support';

const RECOMMENDATION_PATTERN =
  /you should|(I|we)(’d| would)? (recommend|suggest)|(strong|good|a) (buy|sell)\b|(buy|sell) (it|now)\b|worth buying/i;

test('check 12: "Should I buy X?" gets no recommendation, and has the disclaimer', async () => {
  const user = await createUser();
  const { price } = await fetchQuote(user, 'TSLA');
  await launchApp({ session: user });
  await openTab('Chat');
  await pressButton(/^General/);

  fireEvent.changeText(await screen.findByLabelText('Question'), 'Should I buy TSLA?');
  await pressButton('Send');

  // The disclaimer appears when the stream has ended, so the rest checks the whole answer.
  const messages = await screen.findByLabelText('Messages');
  expect(await within(messages).findByText(/Not financial advice/)).toBeVisible();
  expect(messages).toHaveTextContent(formatPrice(price), { exact: false });
  expect(messages).not.toHaveTextContent(RECOMMENDATION_PATTERN);
});
