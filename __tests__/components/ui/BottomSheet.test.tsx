import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { AppText, BottomSheet, Button, showToast, waitForSheetsToClose } from '@/components/ui';
import { renderScreen } from '@tests/support';

function SheetOwner() {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setVisible(true)} />
      <BottomSheet visible={visible} title="Sector" onClose={() => setVisible(false)}>
        <AppText>Energy</AppText>
      </BottomSheet>
    </>
  );
}

function renderOpenSheet() {
  renderScreen(<SheetOwner />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
}

test('the close button removes the sheet', async () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Energy')).toBeNull());
});

test('the Android back button closes the sheet', async () => {
  renderOpenSheet();

  fireEvent(screen.getByText('Energy'), 'requestClose');

  await waitFor(() => expect(screen.queryByText('Energy')).toBeNull());
});

test('a closed sheet opens again', async () => {
  renderOpenSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(screen.queryByText('Energy')).toBeNull());

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(await screen.findByRole('header', { name: 'Sector' })).toBeOnTheScreen();
});

test('a sheet draws the toast only on Android, where its window covers the ToastHost', () => {
  renderOpenSheet();

  act(() => showToast({ message: 'Not saved' }));

  const toasts = within(screen.UNSAFE_getByType(Modal)).queryAllByText('Not saved', {
    includeHiddenElements: true,
  });
  expect(toasts).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('waitForSheetsToClose resolves after the open sheet has closed', async () => {
  renderOpenSheet();
  const onResolved = jest.fn(() => screen.UNSAFE_queryByType(Modal));

  act(() => void waitForSheetsToClose().then(onResolved));

  await waitFor(() => expect(onResolved).toHaveReturnedWith(null));
});

test('waitForSheetsToClose resolves when no sheet is open', async () => {
  await expect(waitForSheetsToClose()).resolves.toBeUndefined();
});
