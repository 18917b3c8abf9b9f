import { fireEvent, screen } from '@testing-library/react-native';

import { FundamentalsSection } from '@/features/ticker/fundamentals/FundamentalsSection';
import type { Fundamentals } from '@/services/api/market';
import { mockApi, renderScreen } from '@tests/support';
import { buildFundamentals } from '@tests/support/market';

function renderFundamentals(overrides: Partial<Fundamentals>) {
  const onExplain = jest.fn();
  mockApi.get('/fundamentals', buildFundamentals(overrides));
  renderScreen(<FundamentalsSection symbol="AAPL" onExplain={onExplain} />);
  return { onExplain };
}

function findTile(label: RegExp) {
  return screen.findByRole('button', { name: label });
}

test('P/E stands beside its sector median', async () => {
  renderFundamentals({ pe: 37.31, sectorMedianPe: 31.4 });

  expect(await findTile(/P\/E ratio/)).toHaveTextContent(/37\.3Sector median 31\.4/);
});

test('a company with a loss has a dash for its P/E, with the reason', async () => {
  renderFundamentals({ trailingEps: -2, marketCap: 1e9 });

  expect(await findTile(/P\/E ratio/)).toHaveTextContent(/—No profit in the last year/);
});

test.each([
  [2.1, 1.99, /Beat \$1\.99 estimate/],
  [-0.1, -0.2, /Beat −\$0\.20 estimate/],
  [1.5, 1.6, /Missed \$1\.60 estimate/],
  [2, 1.998, /Met \$2\.00 estimate/],
  [2, null, /No estimate/],
])('EPS of %p against %p reads %p', async (lastEps, epsEstimate, expected) => {
  renderFundamentals({ lastEps, epsEstimate, lastEarningsDate: '2026-10-29' });

  expect(await findTile(/Last earnings/)).toHaveTextContent(expected);
});

test('a past report without a result is named before the last known one', async () => {
  renderFundamentals({
    missingResultDate: '2026-11-18',
    lastEarningsDate: '2026-08-26',
    lastEps: 1,
  });

  expect(
    await screen.findByText(
      'Earnings report of Nov 18: result not available. The last known result is from Aug 26.',
    ),
  ).toBeOnTheScreen();
});

test('the next report shows its date and timing', async () => {
  renderFundamentals({ nextEarningsDate: '2027-01-28', nextEarningsTiming: 'afterClose' });

  expect(await findTile(/Next report/)).toHaveTextContent(/Jan 28After the close/);
});

test('a stock without figures gets one notice instead of empty tiles', async () => {
  renderFundamentals({});

  expect(await screen.findByText('No company figures')).toBeOnTheScreen();
  expect(screen.queryByText('P/E ratio')).toBeNull();
});

test('pressing a tile explains its term', async () => {
  const { onExplain } = renderFundamentals({ revenueGrowthYoY: 11.7 });

  fireEvent.press(await findTile(/Revenue growth/));

  expect(onExplain).toHaveBeenCalledWith('revenueGrowth');
});
