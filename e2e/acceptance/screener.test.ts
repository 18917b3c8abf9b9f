import { fireEvent, screen, within } from '@testing-library/react-native';

import { createUser, launchApp, openTab, pressButton } from './support';

function parseResultLabel(label: string) {
  const [, rank, score, reason = ''] = /^(\d+)\. .+, score (-?\d+), (.+)$/.exec(label) ?? [];
  return { rank: Number(rank), score: Number(score), reason };
}

test('check 4: a plain-English screen gives a ranked list with scores and reasons', async () => {
  await launchApp({ session: await createUser() });
  await openTab('Screener');

  fireEvent.changeText(
    await screen.findByLabelText('Describe the stocks you want'),
    'oversold tech near support',
  );
  await pressButton('Run screen');

  const rows = await screen.findAllByRole('button', { name: /^\d+\. / });
  const results = rows.map((row) => ({ row, ...parseResultLabel(row.props.accessibilityLabel) }));
  const scores = results.map(({ score }) => score);
  expect(results.length).toBeGreaterThan(1);
  expect(results.map(({ rank }) => rank)).toEqual(rows.map((_, index) => index + 1));
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  for (const { row, score, reason } of results) {
    expect(score).toBeGreaterThanOrEqual(0);
    expect(score).toBeLessThanOrEqual(100);
    expect(row).toHaveTextContent(new RegExp(`${score}$`));
    expect(within(row).getByText(reason)).toHaveTextContent(/RSI (is )?\d/);
  }
});
