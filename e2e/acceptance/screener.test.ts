import { fireEvent, screen } from '@testing-library/react-native';

import { createUser, launchApp, openTab, pressButton } from './support';

const RESULT_LABEL = /^(?<rank>\d+)\. .+, score (?<score>\d+), (?<reason>.+)$/;

test('check 4: a plain-English screen gives a ranked list with scores and reasons', async () => {
  await launchApp({ session: await createUser() });
  await openTab('Screener');

  fireEvent.changeText(
    await screen.findByLabelText('Describe the stocks you want'),
    'oversold tech near support',
  );
  await pressButton('Run screen');

  const rows = await screen.findAllByRole('button', { name: RESULT_LABEL });
  const results = rows.map((row) => RESULT_LABEL.exec(row.props.accessibilityLabel)?.groups);
  const scores = results.map((result) => Number(result?.score));
  expect(results.length).toBeGreaterThan(1);
  expect(results.map((result) => Number(result?.rank))).toEqual(rows.map((_, index) => index + 1));
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  expect(scores[0]).toBeLessThanOrEqual(100);
  for (const result of results) expect(result?.reason).toMatch(/RSI (is )?\d/);
});
