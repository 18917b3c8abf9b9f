import { fireEvent, screen } from '@testing-library/react-native';

import {
  AppText,
  Button,
  Chip,
  ProgressBar,
  SegmentedControl,
  Switch,
  TextField,
} from '@/components/ui';
import { renderScreen } from '@tests/support';

test.each([{ disabled: true }, { loading: true }])('a button with %p ignores presses', (props) => {
  const onPress = jest.fn();
  renderScreen(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a loading button is not dimmed', () => {
  renderScreen(<Button label="Save" onPress={jest.fn()} loading />);

  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({ opacity: 1 });
});

test('a removable chip is named for its action', () => {
  renderScreen(<Chip kind="removable" label="RSI under 30" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Remove RSI under 30' })).toBeOnTheScreen();
});

test('a segmented control reports only a changed value', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'above', label: 'Above' },
    { value: 'below', label: 'Below' },
  ];
  renderScreen(
    <SegmentedControl label="Type" options={options} value="above" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Above', checked: true }));
  fireEvent.press(screen.getByRole('radio', { name: 'Below', checked: false }));

  expect(onChange.mock.calls).toEqual([['below']]);
});

test('a switch reports the opposite of its value', () => {
  const onValueChange = jest.fn();
  renderScreen(<Switch label="Notifications" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a text field announces its error in place of its hint', () => {
  renderScreen(<TextField label="Price" hint="In dollars" error="Enter a price" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a price');
  expect(screen.queryByText('In dollars')).toBeNull();
});

test.each([
  [-0.2, 0],
  [0.4, 40],
  [1.7, 100],
])('a progress bar at %p reports %p percent', (value, expected) => {
  renderScreen(<ProgressBar label="Score" value={value} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

test('nested text inherits the size of its parent', () => {
  renderScreen(
    <AppText variant="caption">
      Down <AppText color="loss">3.1%</AppText>
    </AppText>,
  );

  expect(screen.getByText('3.1%')).not.toHaveStyle({ fontSize: expect.any(Number) });
});
