import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CitedContent } from '@/features/chat/messages/CitedContent';
import type { DataCard } from '@/services/api/threads';
import { getCurrentRoute, mockApi, renderScreen } from '@tests/support';
import { buildFigure, buildFiguresCard, CARD_FIELDS } from '@tests/support/threads';

const SCREEN_CARD: DataCard = {
  ...CARD_FIELDS,
  type: 'screen',
  query: 'oversold tech',
  requestId: 'request-1',
  filterLabels: ['RSI below 30'],
  matchCount: 12,
  results: [{ rank: 1, symbol: 'AMD', name: 'AMD', score: 91, reason: 'RSI 24' }],
};

function renderCard(card: DataCard) {
  renderScreen(<CitedContent text="" dataCards={[card]} />);
}

test('pressing a citation reveals the card with its number', () => {
  const onRevealCard = jest.fn();
  const dataCards = [buildFiguresCard(), buildFiguresCard({ title: 'Second card' })];
  renderScreen(<CitedContent text="3.1% [1] and 0.7 [2]" {...{ dataCards, onRevealCard }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Show source 2' }));

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Show source 2');
  expect(onRevealCard).toHaveBeenCalledTimes(1);
});

test('a card names its source and time', () => {
  renderCard(buildFiguresCard());

  expect(screen.getByText('Daily prices · as of Feb 3, 2022')).toBeOnTheScreen();
});

test('a card with stale data says so', () => {
  renderCard(buildFiguresCard({ stale: true }));

  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

test.each([
  { values: [-0.5, 2], expectedPercents: [25, 100] },
  { values: [0, null], expectedPercents: [0, 0] },
])('bars of $values are $expectedPercents percent long', ({ values, expectedPercents }) => {
  const figures = values.map((value) => buildFigure('Part', `${value}`, value));

  renderCard({ ...CARD_FIELDS, type: 'bars', figures });

  const bars = screen.getAllByRole('progressbar', { hidden: true });
  expect(bars.map((bar) => bar.props['aria-valuenow'])).toEqual(expectedPercents);
});

test('a comparison row pairs each value with its symbol for screen readers', () => {
  const rows = [{ label: 'P/E', cells: [buildFigure('', '38.2'), buildFigure('', '—')] }];

  renderCard({ ...CARD_FIELDS, type: 'comparison', symbols: ['AAPL', 'INTC'], rows });

  expect(screen.getByLabelText('P/E: AAPL 38.2, INTC —')).toBeOnTheScreen();
});

test('an earnings row has the actual EPS beside its estimate', () => {
  const row = {
    reportDate: '2026-10-29',
    estimate: buildFigure('Estimate', '$1.99'),
    actual: buildFigure('Actual', '$2.10'),
    outcome: buildFigure('Outcome', 'Beat by $0.11'),
  };

  renderCard({ ...CARD_FIELDS, type: 'earnings', rows: [row] });

  expect(screen.getByText('Actual $2.10 · Estimate $1.99')).toBeOnTheScreen();
});

test.each([
  {
    name: /^AMD/,
    expectedRoute: { name: 'TickerDetail', params: { symbol: 'AMD', symbols: ['AMD'] } },
  },
  {
    name: 'See all 12 matches',
    expectedRoute: {
      name: 'Tabs',
      params: {
        screen: 'Screener',
        params: { definition: { query: 'oversold tech' }, requestId: 'request-1' },
      },
    },
  },
])('$name in a screen card opens $expectedRoute.name', ({ name, expectedRoute }) => {
  renderCard(SCREEN_CARD);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test.each([
  { action: 'add', method: 'put', name: 'Add TSLA to watchlist', items: [] },
  {
    action: 'remove',
    method: 'delete',
    name: 'Remove TSLA from watchlist',
    items: [{ symbol: 'TSLA', name: 'Tesla', sparkline: [] }],
  },
] as const)(
  'a watchlist card can $action a stock in one tap',
  async ({ action, method, name, items }) => {
    mockApi.get('/watchlist', { items });
    const requests = mockApi[method]('/watchlist/TSLA');
    renderCard({
      ...CARD_FIELDS,
      type: 'watchlistProposal',
      symbol: 'TSLA',
      name: 'Tesla',
      action,
    });

    fireEvent.press(await screen.findByRole('button', { name }));

    await waitFor(() => expect(requests).toHaveLength(1));
  },
);
