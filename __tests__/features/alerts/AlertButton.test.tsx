import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { AlertButton } from '@/features/alerts/AlertButton';
import { useQuote } from '@/hooks/queries/market';
import type { Alert } from '@/services/api/alerts';
import {
  getCurrentRoute,
  goOffline,
  goOnline,
  mockApi,
  pressButton,
  renderScreen,
} from '@tests/support';
import { buildAlert, buildFullQuota, mockAlerts } from '@tests/support/alerts';
import {
  buildDailyCandles,
  buildFundamentals,
  buildQuote,
  mockQuotes,
} from '@tests/support/market';

function QuotedAlertButton() {
  useQuote('AAPL');
  return <AlertButton symbol="AAPL" chartRange="3M" />;
}

function typePrice(text: string) {
  fireEvent.changeText(screen.getByLabelText('Alert price'), text);
}

async function openEditor(alerts: Alert[] = []) {
  const items = buildDailyCandles([95, 96, 104, 97, 98, 100]);
  mockQuotes([buildQuote({ price: 100 })]);
  mockApi.get('/candles', ({ query }) => ({
    interval: '1d',
    warmupCount: 0,
    items: query.range === '3M' ? items : [],
  }));
  mockApi.get(
    '/fundamentals',
    buildFundamentals({ high52Week: 120, nextEarningsDate: '2027-01-28' }),
  );
  const listAlerts = mockAlerts(alerts);
  const { services } = renderScreen(<QuotedAlertButton />);

  await pressButton('Set an alert for AAPL');
  for (const text of [/free alerts in use/, 'Resistance', '52-week high'])
    await screen.findByText(text);
  return { listAlerts, services };
}

test('suggests the nearest resistance of the chart range, with its distance from the price', async () => {
  await openEditor();

  expect(screen.getByText('$104.00 is 4.0% above the current price of $100.00')).toBeOnTheScreen();
});

test.each([
  ['+5%', '$105.00'],
  ['52-week high', '$120.00'],
])('the quick pick %s fills in %s', async (label, expectedText) => {
  await openEditor();

  fireEvent.press(screen.getByText(label));

  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue(expectedText);
});

test.each([
  ['0,50', /\$0\.50/],
  ['$1,250.50', /\$1,250\.50/],
  ['1,250', /\$1,250\.00/],
])('echoes "%s" as it was read', async (text, expectedEcho) => {
  await openEditor();

  typePrice(text);

  expect(screen.getByText(expectedEcho)).toBeOnTheScreen();
});

test('says that an alert already beyond its value waits for a cross back', async () => {
  await openEditor();

  typePrice('90');

  expect(screen.getByText(/already above \$90\.00.*goes back below it/)).toBeOnTheScreen();
});

test('shows a field error instead of saving an invalid price', async () => {
  await openEditor();
  typePrice('0');

  await pressButton('Save alert');

  expect(screen.getByRole('alert', { name: /at least/ })).toBeOnTheScreen();
  expect(screen.getByText('0 of 5 free alerts in use')).toBeOnTheScreen();
});

test.each([
  ['Above', { type: 'priceAbove', value: 104 }],
  ['Below', { type: 'priceBelow', value: 95 }],
  ['% move', { type: 'dayMovePct', value: 3 }],
  ['Earnings', { type: 'earnings', value: null }],
])('saves an alert of the type "%s"', async (name, expectedCondition) => {
  const { listAlerts } = await openEditor();
  fireEvent.press(screen.getByRole('radio', { name }));

  await pressButton('Save alert');

  await waitFor(() =>
    expect(listAlerts()).toMatchObject([{ symbol: 'AAPL', ...expectedCondition }]),
  );
});

test('saving plays a haptic', async () => {
  const notificationAsync = jest.spyOn(Haptics, 'notificationAsync');
  await openEditor();

  await pressButton('Save alert');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('the first alert asks for push permission', async () => {
  mockApi.put('/devices');
  const { services } = await openEditor();

  await pressButton('Save alert');

  await waitFor(async () => expect(await services.push.permission()).toBe('granted'));
});

test('saving the condition of an inactive alert switches that alert on', async () => {
  const { listAlerts } = await openEditor([buildAlert({ value: 104, active: false })]);

  await pressButton('Save alert');

  await waitFor(() => expect(listAlerts()).toMatchObject([{ id: 'alert-1', active: true }]));
});

test('edits an existing alert of the stock', async () => {
  const { listAlerts } = await openEditor([buildAlert()]);
  await pressButton(/^AAPL: Above \$110\.00/);
  typePrice('115');

  await pressButton('Save alert');

  await waitFor(() => expect(listAlerts()).toMatchObject([{ id: 'alert-1', value: 115 }]));
});

test('a sixth alert opens the Paywall and is not stored', async () => {
  const { listAlerts } = await openEditor(buildFullQuota());

  await pressButton('Save alert');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { quota: 'alerts' } }),
  );
  expect(listAlerts()).toHaveLength(5);
});

test('keeps an unsaved price after the sheet closes', async () => {
  await openEditor();
  typePrice('123');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByLabelText('Alert price')).not.toBeOnTheScreen());

  await pressButton('Set an alert for AAPL');

  expect(await screen.findByLabelText('Alert price')).toHaveDisplayValue('123');
});

test('an alert saved offline is sent on reconnect', async () => {
  const { listAlerts } = await openEditor();
  await goOffline();
  await pressButton('Save alert');
  await screen.findByText(/starts once you’re back online/);

  await goOnline();

  await waitFor(() => expect(listAlerts()).toHaveLength(1));
});
