import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ChartSection } from '@/features/ticker/chart/ChartSection';
import type { ChartRange } from '@/services/api/market';
import { mockApi, renderScreen } from '@tests/support';
import { buildDailyCandles, measurePriceChart } from '@tests/support/market';

function ChartOwner() {
  const [range, setRange] = useState<ChartRange>('1Y');
  return <ChartSection symbol="AAPL" range={range} onRangeChange={setRange} />;
}

async function renderChart(closes = [100, 104, 110]) {
  const series = { interval: '1d', warmupCount: 1, items: buildDailyCandles(closes) };
  const requests = mockApi.get('/candles', series);
  renderScreen(<ChartOwner />);
  await measurePriceChart();
  return { requests };
}

test('the chart describes its range in one sentence', async () => {
  await renderChart();

  expect(screen.getByRole('image')).toHaveAccessibleName(
    'AAPL price chart: +10.00% in 1 year, from $100.00 to $110.00.',
  );
});

test('the previous range stays on screen while the next loads', async () => {
  await renderChart();
  const requests = mockApi.stall('get', '/candles');

  fireEvent.press(screen.getByRole('radio', { name: '3 months' }));

  await waitFor(() => expect(requests[0]?.query).toEqual({ symbol: 'AAPL', range: '3M' }));
  expect(screen.getByRole('image', { name: /in 1 year/ })).toBeOnTheScreen();
});

test('a range without intraday data says so', async () => {
  await renderChart();
  mockApi.get('/candles', { interval: '1m', warmupCount: 0, items: [] });

  fireEvent.press(screen.getByRole('radio', { name: '1 day' }));

  expect(await screen.findByText('No intraday prices')).toBeOnTheScreen();
});

test('Candles replaces the line with candlesticks', async () => {
  await renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Candles' }));

  expect(screen.getByTestId('gain-candlesticks').props.d.match(/M/g)).toHaveLength(2);
  expect(screen.getByTestId('price-line')).toHaveProp('d', '');
});

test('a moving average at 5Y loads five years of daily candles', async () => {
  const { requests } = await renderChart();

  fireEvent.press(screen.getByRole('radio', { name: '5 years' }));
  fireEvent.press(screen.getByRole('button', { name: 'MA200' }));

  await waitFor(() =>
    expect(requests.at(-1)?.query).toEqual({ symbol: 'AAPL', range: '5Y', interval: '1d' }),
  );
});

test('the legend names only the levels that are drawn', async () => {
  await renderChart([20, 20, 19, 15, 19, 20]);

  // At Jest's large font scale, the legend needs a wider chart.
  await measurePriceChart(430);

  expect(screen.getByText('Support')).toBeOnTheScreen();
  expect(screen.queryByText('Resistance')).not.toBeOnTheScreen();
});
