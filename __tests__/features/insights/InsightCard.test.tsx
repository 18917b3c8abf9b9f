import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import { InsightCard } from '@/features/insights/InsightCard';
import { insightKeys } from '@/hooks/queries/insights';
import type { Insight } from '@/services/api/insights';
import { mockApi, renderScreen } from '@tests/support';
import {
  buildGradedInsight,
  buildInsight,
  buildThreadInsights,
  buildVoidInsight,
} from '@tests/support/insights';

jest.mock('expo-haptics');

const INSIGHTS_PATH = '/threads/thread-1/insights';
const MESSAGE = { id: 'message-1', threadId: 'thread-1', text: buildInsight().reason };

async function renderCard(insight: Insight) {
  const otherInsight = buildVoidInsight({ id: 'insight-2', messageId: 'message-2' });
  mockApi.get(INSIGHTS_PATH, buildThreadInsights([otherInsight, insight]));
  const view = renderScreen(<InsightCard message={MESSAGE} />);
  await screen.findByText('At call');
  return view;
}

function openSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'How this call is graded' }));
}

describe('an open call', () => {
  test('shows its direction, prices, window end and base rate', async () => {
    await renderCard(buildInsight());

    expect(screen.getByText('Up call')).toBeOnTheScreen();
    expect(screen.getByLabelText('At call: $100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Close needed: $105.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Window ends: Dec 11')).toBeOnTheScreen();
    expect(screen.getByText('NVDA made a move like this 44% of the time')).toBeOnTheScreen();
  });

  test('shows how it is tracking', async () => {
    await renderCard(buildInsight());

    expect(screen.getByText('Open · tracking +2.0%')).toBeOnTheScreen();
  });

  test.each([
    ['up', 105, 102, 40],
    ['up', 105, 97, 0],
    ['down', 95, 97, 60],
    ['down', 95, 90, 100],
  ] as const)(
    '%s to %d with the price at %d shows %d percent progress',
    async (direction, threshold, currentPrice, expectedPercent) => {
      await renderCard(buildInsight({ direction, threshold, currentPrice }));

      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
    },
  );

  test.each([
    [{ stale: true }, 'Tracking the last known price'],
    [{ stale: true, awaitingClose: true }, 'Waiting for the Dec 11 closing price'],
  ])('with %j says "%s"', async (overrides, expectedNote) => {
    await renderCard(buildInsight(overrides));

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('a resolved call', () => {
  test('shows its grade, final price and move', async () => {
    await renderCard(buildGradedInsight());

    expect(screen.getByText('Wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Final price: $104.00 (+4.0%)')).toBeOnTheScreen();
  });

  test.each([
    ['halted', 'Trading was halted · not counted'],
    ['delisted', 'The stock was delisted · not counted'],
  ] as const)('says that it is Void because the stock was %s', async (voidReason, expectedNote) => {
    await renderCard(buildVoidInsight({ voidReason }));

    expect(screen.getByText('Void')).toBeOnTheScreen();
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('the info sheet', () => {
  test('explains the grade with the figures of the call', async () => {
    await renderCard(buildGradedInsight());

    openSheet();

    expect(await screen.findByText('Why this call was Wrong')).toBeOnTheScreen();
    expect(
      screen.getByText(/rose 4\.0%, but the call needed a close of \$105\.00/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Needed: $105.00 (+5.0%)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Close · Dec 11: $104.00 (+4.0%)')).toBeOnTheScreen();
  });

  test('shows the latest price of an open call', async () => {
    await renderCard(buildInsight());

    openSheet();

    expect(await screen.findByLabelText('Latest price: $102.00 (+2.0%)')).toBeOnTheScreen();
  });

  test('says when the prices are adjusted for a split', async () => {
    await renderCard(buildInsight({ splitAdjusted: true }));

    openSheet();

    expect(await screen.findByText(/adjusted for a stock split/)).toBeOnTheScreen();
  });
});

describe('the haptic', () => {
  beforeEach(() => jest.clearAllMocks());

  test.each([
    ['right', notificationAsync],
    ['wrong', selectionAsync],
  ] as const)('plays once when a call resolves as %s on screen', async (state, expectedHaptic) => {
    const { queryClient } = await renderCard(buildInsight());
    mockApi.get(INSIGHTS_PATH, buildThreadInsights([buildGradedInsight({ state })]));

    await act(() => queryClient.invalidateQueries({ queryKey: insightKeys.all }));
    await screen.findByText('Final price');

    expect(expectedHaptic).toHaveBeenCalledTimes(1);
  });

  test('does not play for a call that had already resolved', async () => {
    await renderCard(buildGradedInsight({ state: 'right' }));

    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describe('without its figures', () => {
  test('the card shows the claim while they load', async () => {
    mockApi.stall('get', INSIGHTS_PATH);

    renderScreen(<InsightCard message={MESSAGE} />);

    expect(await screen.findByRole('progressbar', { name: 'Loading this call' })).toBeOnTheScreen();
    expect(screen.getByText(MESSAGE.text)).toBeOnTheScreen();
  });

  test('the card loads them on Retry after a failure', async () => {
    mockApi.fail('get', INSIGHTS_PATH, 500, {
      code: 'internalError',
      message: 'Please try again.',
    });
    renderScreen(<InsightCard message={MESSAGE} />);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockApi.get(INSIGHTS_PATH, buildThreadInsights([buildInsight()]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Open · tracking +2.0%')).toBeOnTheScreen();
  });
});
