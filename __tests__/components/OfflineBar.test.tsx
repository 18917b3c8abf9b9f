import { screen } from '@testing-library/react-native';

import { OfflineBar } from '@/components/OfflineBar';
import { goOffline, renderScreen } from '@tests/support';

const TODAY = Date.parse('2027-01-12T09:41');
const YESTERDAY = Date.parse('2027-01-11T16:05');

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T12:00') }));

describe('OfflineBar', () => {
  test('is hidden while online', () => {
    renderScreen(<OfflineBar updatedAt={TODAY} />);

    expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Offline — as of 9:41 AM', TODAY],
    ['Offline — as of 4:05 PM, Jan 11', YESTERDAY],
    ['Offline', 0],
  ])('reads "%s"', async (expectedText, updatedAt) => {
    renderScreen(<OfflineBar updatedAt={updatedAt} />);

    await goOffline();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('defaults to the time of the newest cached response', async () => {
    const { queryClient } = renderScreen(<OfflineBar />);
    queryClient.setQueryData(['quotes'], [], { updatedAt: TODAY });
    queryClient.setQueryData(['threads'], [], { updatedAt: YESTERDAY });

    await goOffline();

    expect(screen.getByText('Offline — as of 9:41 AM')).toBeVisible();
  });
});
