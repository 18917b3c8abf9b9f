import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '@/components/ui';
import { renderScreen } from '@tests/support';

beforeEach(() => {
  renderScreen(<></>);
});

test('a new toast replaces the current one', () => {
  act(() => showToast({ message: 'AAPL added' }));

  act(() => showToast({ message: 'NVDA added' }));

  expect(screen.getByText(/added/)).toHaveTextContent('NVDA added');
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'AAPL removed', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('AAPL removed')).toBeNull();
});

test('a toast hides after three seconds', () => {
  jest.useFakeTimers();
  act(() => showToast({ message: 'AAPL added' }));

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('AAPL added')).toBeNull();
});
