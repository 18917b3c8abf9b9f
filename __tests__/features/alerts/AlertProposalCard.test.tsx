import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AlertProposalCard } from '@/features/alerts/AlertProposalCard';
import type { Schemas } from '@/services/api/types';
import { renderScreen } from '@tests/support';
import { buildAlert, mockAlerts } from '@tests/support/alerts';

const CARD: Schemas['AlertProposalCard'] = {
  type: 'alertProposal',
  title: 'New alert',
  source: 'Quotes',
  asOf: '2027-01-11T15:12:00Z',
  stale: false,
  alertId: 'proposed',
  symbol: 'AAPL',
  alertType: 'priceAbove',
  value: 110,
  currentPrice: 100,
};

test('one tap saves the proposed alert under its id', async () => {
  const listAlerts = mockAlerts();
  renderScreen(<AlertProposalCard card={CARD} />);

  fireEvent.press(screen.getByRole('button', { name: 'Set alert' }));

  await waitFor(() => expect(listAlerts()).toEqual([buildAlert({ id: 'proposed' })]));
});

test('a saved proposal shows the alert as it is stored now', async () => {
  mockAlerts([buildAlert({ id: 'proposed', value: 115 })]);

  renderScreen(<AlertProposalCard card={CARD} />);

  expect(await screen.findByText('Alert set')).toBeOnTheScreen();
  expect(screen.getByText(/Above \$115\.00/)).toBeOnTheScreen();
});
