import { screen } from '@testing-library/react-native';

import type { Insight } from '@/services/api/insights';

import {
  createStock,
  createUser,
  enqueuePeriodicTask,
  launchApp,
  openTab,
  pressButton,
  setClock,
  setPrice,
} from './support';

/** Opens a thread with an up call from 100 to 105, on a stock that now trades at 102. */
async function openThreadWithCall() {
  const user = await createUser();
  const symbol = await createStock(100);
  const { data: insight } = await user.api.post<Insight>('/dev/insights', {
    userId: user.userId,
    symbol,
    requiredMovePct: 5,
    baseRate: 40,
  });
  await setPrice(symbol, 102);

  await launchApp({ session: user });
  await openTab('Chat');
  await pressButton(new RegExp(`^${symbol}`));
  return insight;
}

test('check 7: an open up call shows how it is tracking', async () => {
  await openThreadWithCall();

  expect(await screen.findByText('Open · tracking +2.0%')).toBeVisible();
  expect(screen.getByText('Up call')).toBeVisible();
  expect(screen.getByLabelText('At call: $100.00')).toBeVisible();
  expect(screen.getByLabelText('Close needed: $105.00')).toBeVisible();
  // Ten trading days after Jan 12, with Jan 18 a holiday.
  expect(screen.getByLabelText('Window ends: Jan 27')).toBeVisible();
  expect(screen.getByText(/closed back above its 50-day average/)).toBeVisible();
  expect(screen.getByLabelText('1 Open')).toBeVisible();
});

test('check 8: a close short of the threshold marks the call Wrong and explains why', async () => {
  const { symbol, windowEnd } = await openThreadWithCall();
  await screen.findByText('No resolved calls yet');

  await setClock(windowEnd);
  await setPrice(symbol, 104, windowEnd);
  await enqueuePeriodicTask('grade_insights');

  expect(await screen.findByLabelText('Final price: $104.00 (+4.0%)')).toBeVisible();
  expect(screen.getByRole('header', { name: 'Up call: Wrong' })).toBeVisible();
  for (const count of ['0 Right', '1 Wrong', '0 Open']) {
    expect(screen.getByLabelText(count)).toBeVisible();
  }
  expect(screen.getByText('0% hit rate')).toBeVisible();

  await pressButton('How this call is graded');

  expect(await screen.findByText('Why this call was Wrong')).toBeOnTheScreen();
  expect(
    screen.getByText(/rose 4\.0%, but the call needed a close of \$105\.00/),
  ).toBeOnTheScreen();
});
