import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HomeScreen } from '@/features/home/HomeScreen';
import { goOffline, goOnline, mockApi, pressButton, renderScreen } from '@tests/support';
import { buildQuote, mockQuotes, mockWatchlist } from '@tests/support/market';

async function renderEditor() {
  mockApi.get('/summary', { summary: null });
  mockQuotes([buildQuote()]);
  const storedSymbols = mockWatchlist(['AAPL', 'NVDA', 'XOM']);
  renderScreen(HomeScreen, { name: 'Home' });
  await screen.findByText('$102.00');
  await pressButton('Edit watchlist');
  return { storedSymbols };
}

test('Undo restores a removed stock at its position', async () => {
  const { storedSymbols } = await renderEditor();
  await pressButton('Remove NVDA');
  await waitFor(() => expect(storedSymbols).toEqual(['AAPL', 'XOM']));

  await pressButton('Undo');

  await waitFor(() => expect(storedSymbols).toEqual(['AAPL', 'NVDA', 'XOM']));
});

test('dragging a row past the end makes it last', async () => {
  const { storedSymbols } = await renderEditor();

  act(() =>
    fireGestureHandler(getByGestureTestId('reorder-AAPL'), [
      { translationY: 0 },
      { translationY: 900 },
    ]),
  );

  await waitFor(() => expect(storedSymbols).toEqual(['NVDA', 'XOM', 'AAPL']));
});

test('the arrow moves a stock to the top', async () => {
  const { storedSymbols } = await renderEditor();

  await pressButton('Move XOM to the top');

  await waitFor(() => expect(storedSymbols).toEqual(['XOM', 'AAPL', 'NVDA']));
});

test('a screen reader moves a stock one row down', async () => {
  const { storedSymbols } = await renderEditor();

  fireEvent(screen.getByRole('adjustable', { name: 'Reorder AAPL' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await waitFor(() => expect(storedSymbols).toEqual(['NVDA', 'AAPL', 'XOM']));
});

test('an offline removal keeps the prices of the other rows', async () => {
  await renderEditor();
  await goOffline();

  await pressButton('Remove NVDA');
  await pressButton('Done');

  await screen.findByText('Stale');
  expect(screen.getByText('$102.00')).toBeOnTheScreen();
  expect(screen.queryByText('NVDA')).toBeNull();
});

test('an offline edit is sent on reconnect', async () => {
  const { storedSymbols } = await renderEditor();
  await goOffline();
  await pressButton('Remove NVDA');

  await goOnline();

  await waitFor(() => expect(storedSymbols).toEqual(['AAPL', 'XOM']));
});
