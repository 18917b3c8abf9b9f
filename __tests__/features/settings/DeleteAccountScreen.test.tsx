import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from '@/features/settings/DeleteAccountScreen';
import { expireSession } from '@/services/session';
import { useAuthStore } from '@/store/authStore';
import { mockApi, renderScreen } from '@tests/support';

import { FakeTokenStorage } from '../../../dev/fakes/FakeTokenStorage';

function renderAndType(text: string) {
  renderScreen(DeleteAccountScreen, { name: 'DeleteAccount' });
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  return screen.getByRole('button', { name: 'Delete everything' });
}

describe('DeleteAccountScreen', () => {
  test.each(['', 'DELET', 'delete'])('does not accept "%s" as confirmation', (text) => {
    expect(renderAndType(text)).toBeDisabled();
  });

  test('says that store billing must be cancelled separately', () => {
    renderAndType('');

    expect(screen.getByText(/cancel it separately in the App Store/)).toBeVisible();
  });

  test('ends the session once the account is deleted', async () => {
    mockApi.delete('/account');

    fireEvent.press(renderAndType('DELETE'));

    await waitFor(() => expect(useAuthStore.getState().session).toBeNull());
  });

  test('confirms the deletion, and not an expiry, if a 401 arrives first', async () => {
    mockApi.delete('/account', () => expireSession(new FakeTokenStorage()));

    fireEvent.press(renderAndType('DELETE'));

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(useAuthStore.getState().isExpired).toBe(false);
  });

  test('keeps the session when the deletion fails', async () => {
    mockApi.fail('delete', '/account', 500, { code: 'internalServerError', message: 'Try again.' });

    fireEvent.press(renderAndType('DELETE'));

    await screen.findByText('Try again.');
    expect(useAuthStore.getState().session).not.toBeNull();
  });
});
