import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import {
  buildCandle,
  indicatorFixture,
  measurePriceChart,
  REFERENCE_CLOSES,
} from '@tests/support/market';

import {
  createStock,
  createUser,
  ingestRecords,
  launchApp,
  navigateTo,
  pressButton,
} from './support';
import type { TestUser } from '../support/createTestUser';

/** Lists a stock with `REFERENCE_CLOSES`, on the trading days of SPY. The last is today's price. */
async function createReferenceStock(user: TestUser) {
  const { data } = await user.api.get<Schemas['CandleSeries']>('/candles?symbol=SPY&range=1Y');
  const dates = data.items.slice(-REFERENCE_CLOSES.length).map(({ t }) => t);
  const symbol = await createStock(REFERENCE_CLOSES.at(-1)!);
  await ingestRecords(
    'candles',
    REFERENCE_CLOSES.slice(0, -1).map((close, index) => ({
      symbol,
      ...buildCandle(dates[index]!, close),
    })),
  );
  return { symbol, yearCandleCount: data.items.length - data.warmupCount };
}

test('check 3: toggling MA50 draws it over a year of candles, and RSI matches TA-Lib', async () => {
  const user = await createUser();
  const { symbol, yearCandleCount } = await createReferenceStock(user);
  await launchApp({ session: user });
  navigateTo('TickerDetail', { symbol });
  await measurePriceChart();
  expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
  expect(screen.queryByTestId('MA50-line')).not.toBeOnTheScreen();

  await pressButton('MA50');

  const points = screen.getByTestId('MA50-line').props.d.match(/[ML][\d.]+[, ][\d.]+/g);
  const expectedAverage = REFERENCE_CLOSES.slice(-50).reduce((sum, close) => sum + close) / 50;
  expect(points).toHaveLength(yearCandleCount);
  expect(screen.getByText(`$${expectedAverage.toFixed(2)}`)).toBeVisible();
  const displayedRsi = Number(screen.getByText(/^4\d\.\d\d$/).props.children);
  expect(Math.abs(displayedRsi - indicatorFixture.reference.rsi)).toBeLessThan(0.1);
});
