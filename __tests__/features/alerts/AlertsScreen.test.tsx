import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AlertsScreen } from '@/features/alerts/AlertsScreen';
import type { Alert } from '@/services/api/alerts';
import { buildAccount, getCurrentRoute, mockApi, pressButton, renderScreen } from '@tests/support';
import { buildAlert, buildFullQuota, mockAlerts } from '@tests/support/alerts';
import { buildQuote, mockQuotes } from '@tests/support/market';

function renderAlerts(alerts: Alert[]) {
  mockQuotes([buildQuote({ price: 100 })]);
  const listAlerts = mockAlerts(alerts);
  renderScreen(AlertsScreen, { name: 'Alerts' });
  return listAlerts;
}

function findSwitch() {
  return screen.findByRole('switch', { name: 'AAPL: Above $110.00' });
}

test.each([
  [{}, '10.0% away'],
  [{ active: false }, 'Off'],
  [{ armed: false, lastFiredAt: '2027-01-12T01:00:00Z' }, /^Sent Jan 11 · Waiting/],
])('an alert with %j has the status %s', async (overrides, expectedStatus) => {
  renderAlerts([buildAlert(overrides)]);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('the switch turns an alert off', async () => {
  const listAlerts = renderAlerts([buildAlert()]);

  fireEvent.press(await findSwitch());

  await waitFor(() => expect(listAlerts()).toMatchObject([{ active: false }]));
});

test('the switch keeps a level that a split has rescaled on the server', async () => {
  renderAlerts([buildAlert({ value: 110 })]);
  const alertSwitch = await findSwitch();
  const listAlerts = mockAlerts([buildAlert({ value: 11 })]);

  fireEvent.press(alertSwitch);

  await waitFor(() => expect(listAlerts()).toMatchObject([{ active: false, value: 11 }]));
});

test('switching on a sixth alert opens the Paywall', async () => {
  renderAlerts([buildAlert({ active: false }), ...buildFullQuota()]);
  await screen.findByText('5 of 5 free alerts in use');

  fireEvent.press(await findSwitch());

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Paywall' }));
});

test('a refused edit is rolled back with the reason', async () => {
  renderAlerts([buildAlert()]);
  mockApi.fail('patch', '/alerts/:id', 404, {
    code: 'notFound',
    message: 'This alert could not be found.',
  });

  fireEvent.press(await findSwitch());

  expect(
    await screen.findByText('Couldn’t save your AAPL alert. This alert could not be found.'),
  ).toBeOnTheScreen();
  expect(await findSwitch()).toBeChecked();
});

test('Undo restores a deleted alert', async () => {
  const listAlerts = renderAlerts([buildAlert()]);
  await pressButton(/^AAPL: Above/);
  await pressButton('Delete alert');
  await waitFor(() => expect(listAlerts()).toEqual([]));

  await pressButton('Undo');

  await waitFor(() => expect(listAlerts()).toEqual([buildAlert()]));
});

test('says where alerts appear while notifications are off', async () => {
  mockApi.get('/account', buildAccount({ pushEnabled: false }));

  renderAlerts([buildAlert()]);

  expect(await screen.findByText(/alerts appear only in Chat/)).toBeOnTheScreen();
});

test('the empty state leads to Search', async () => {
  renderAlerts([]);

  await pressButton('Find a stock');

  expect(getCurrentRoute()).toMatchObject({ name: 'Search' });
});

test('Retry loads the alerts after a failure', async () => {
  mockApi.fail('get', '/alerts', 500);
  renderScreen(AlertsScreen, { name: 'Alerts' });
  await screen.findByText('Couldn’t load your alerts');
  mockAlerts([buildAlert()]);

  await pressButton('Retry');

  expect(await findSwitch()).toBeOnTheScreen();
});
