import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { AppText, BottomSheet, Button, waitForSheetsToClose } from '@/components/ui';
import { renderScreen } from '@tests/support';

function SheetOwner({ onClosed }: { onClosed: () => void }) {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setVisible(true)} />
      <BottomSheet
        visible={visible}
        title="Sector"
        onClose={() => setVisible(false)}
        onClosed={onClosed}
      >
        <AppText>Energy</AppText>
      </BottomSheet>
    </>
  );
}

function renderOpenSheet() {
  const onClosed = jest.fn();
  renderScreen(<SheetOwner onClosed={onClosed} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  return { onClosed };
}

test('the close button removes the sheet and then reports it once', async () => {
  const { onClosed } = renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Energy')).toBeNull());
  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1));
});

test('the Android back button closes the sheet', async () => {
  renderOpenSheet();

  fireEvent(screen.getByText('Energy'), 'requestClose');

  await waitFor(() => expect(screen.queryByText('Energy')).toBeNull());
});

test('a closed sheet opens again', async () => {
  const { onClosed } = renderOpenSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(onClosed).toHaveBeenCalled());

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(await screen.findByRole('header', { name: 'Sector' })).toBeOnTheScreen();
});

test('waitForSheetsToClose resolves after the open sheet has closed', async () => {
  const { onClosed } = renderOpenSheet();
  const onResolved = jest.fn(() => onClosed.mock.calls.length);

  act(() => void waitForSheetsToClose().then(onResolved));

  await waitFor(() => expect(onResolved).toHaveReturnedWith(1));
});

test('waitForSheetsToClose resolves when no sheet is open', async () => {
  await expect(waitForSheetsToClose()).resolves.toBeUndefined();
});
