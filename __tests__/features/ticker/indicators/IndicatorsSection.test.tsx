import { fireEvent, screen } from '@testing-library/react-native';

import { IndicatorsSection } from '@/features/ticker/indicators/IndicatorsSection';
import type { ChartRange } from '@/services/api/market';
import { mockApi, renderScreen } from '@tests/support';
import { buildDailyCandles, REFERENCE_CLOSES } from '@tests/support/market';

/** Only the 1Y range has `closes`; every other range has three unrelated candles. */
function renderIndicators(closes: number[], { range = '1Y' as ChartRange, warmupCount = 0 } = {}) {
  const onExplain = jest.fn();
  mockApi.get('/candles', ({ query }) => ({
    interval: '1d',
    warmupCount,
    items: buildDailyCandles(query.range === '1Y' ? closes : [1, 2, 3]),
  }));
  renderScreen(<IndicatorsSection symbol="AAPL" range={range} onExplain={onExplain} />);
  return { onExplain };
}

test.each(['1D', '1M', '1Y', '5Y'] as const)(
  'RSI and MACD are daily at the %s range',
  async (range) => {
    renderIndicators(REFERENCE_CLOSES, { range });

    expect(await screen.findByText('46.63')).toBeOnTheScreen();
    expect(screen.getByText('MACD 0.0354')).toBeOnTheScreen();
    expect(screen.getByText('Signal 0.8505')).toBeOnTheScreen();
  },
);

test('34 candles are not enough history', async () => {
  renderIndicators(REFERENCE_CLOSES.slice(0, 34));

  expect(await screen.findByText('Not enough history')).toBeOnTheScreen();
  expect(screen.queryByText('RSI (14)')).toBeNull();
});

test('warm-up candles count towards the 35 that the indicators need', async () => {
  renderIndicators(REFERENCE_CLOSES.slice(0, 35), { warmupCount: 30 });

  expect(await screen.findByText('RSI (14)')).toBeOnTheScreen();
});

test('a moving average longer than the history says so', async () => {
  renderIndicators(REFERENCE_CLOSES.slice(0, 60));

  expect(await screen.findByText('Needs a longer history')).toBeOnTheScreen();
});

test('a price below every pivot low says that it has no support', async () => {
  renderIndicators([20, 19, 15, 19, 20, 12, 9]);

  expect(await screen.findByText('No support below the price in this range.')).toBeOnTheScreen();
});

test('a level shows its distance from the price', async () => {
  renderIndicators([20, 19, 15, 19, 20]);

  expect(await screen.findByText('25.0% below the price')).toBeOnTheScreen();
});

test('support offers an alert below the price, and resistance one above', async () => {
  renderIndicators([20, 19, 15, 19, 20, 25, 21, 20]);

  expect(await screen.findByRole('button', { name: 'Set alert: Below $15.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set alert: Above $25.00' })).toBeOnTheScreen();
});

test.each([
  [/RSI/, 'rsi'],
  [/MACD/, 'macd'],
  [/Moving averages/, 'movingAverage'],
  [/Price levels/, 'supportResistance'],
])('"What does this mean?" under %p explains %p', async (name, expectedTerm) => {
  const { onExplain } = renderIndicators(REFERENCE_CLOSES);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(onExplain).toHaveBeenCalledWith(expectedTerm);
});
