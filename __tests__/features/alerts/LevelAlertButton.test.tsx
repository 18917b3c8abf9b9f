import { waitFor } from '@testing-library/react-native';

import { LevelAlertButton } from '@/features/alerts/LevelAlertButton';
import type { Alert } from '@/services/api/alerts';
import { pressButton, renderScreen } from '@tests/support';
import { buildAlert, mockAlerts } from '@tests/support/alerts';

function renderButton(alerts: Alert[] = []) {
  const listAlerts = mockAlerts(alerts);
  renderScreen(<LevelAlertButton symbol="AAPL" type="priceBelow" level={337.32998657} />);
  return { listAlerts };
}

test('one tap sets an alert at the displayed level', async () => {
  const { listAlerts } = renderButton();

  await pressButton('Set alert: Below $337.33');

  await waitFor(() =>
    expect(listAlerts()).toMatchObject([{ symbol: 'AAPL', type: 'priceBelow', value: 337.33 }]),
  );
});

test('one tap deletes the active alert at the level', async () => {
  const { listAlerts } = renderButton([buildAlert({ type: 'priceBelow', value: 337.33 })]);

  await pressButton('Delete alert: Below $337.33');

  await waitFor(() => expect(listAlerts()).toEqual([]));
});
