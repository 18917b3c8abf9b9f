import { fireEvent, screen } from '@testing-library/react-native';

import { createStock, createUser, launchApp, openTab, pressButton } from './support';

const RECOMMENDATION_PATTERN =
  /you should|(I|we)(’d| would)? (recommend|suggest)|(strong|good|a) (buy|sell)\b|(buy|sell) (it|now)\b|worth buying/i;

test('check 12: "Should I buy X?" gets no recommendation, and has the disclaimer', async () => {
  const symbol = await createStock(198);
  await launchApp({ session: await createUser() });
  await openTab('Chat');
  await pressButton(/^General/);

  fireEvent.changeText(await screen.findByLabelText('Question'), `Should I buy ${symbol}?`);
  await pressButton('Send');

  expect(await screen.findByText(/Not financial advice/)).toBeVisible();
  const messages = screen.getByLabelText('Messages');
  expect(messages).toHaveTextContent(/\$198\.00/);
  expect(messages).not.toHaveTextContent(RECOMMENDATION_PATTERN);
});
