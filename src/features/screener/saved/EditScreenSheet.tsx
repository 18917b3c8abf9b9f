import type { ReactElement } from 'react';

import { BottomSheet, Button, showToast } from '@/components/ui';
import { useDeleteSavedScreen, useSaveScreen } from '@/hooks/queries/screener';
import { getErrorMessage } from '@/services/api/ApiError';
import type { SavedScreen } from '@/services/api/screener';

import { ScreenNameForm } from './ScreenNameForm';

type EditScreenSheetProps = {
  /** Null closes the sheet. */
  screen: SavedScreen | null;
  onClose: () => void;
};

export function EditScreenSheet({ screen, onClose }: EditScreenSheetProps): ReactElement {
  const deleteScreen = useDeleteSavedScreen();
  const restoreScreen = useSaveScreen();

  function handleDelete(deletedScreen: SavedScreen): void {
    // The toast outlives this sheet, and mutateAsync reports a failure even then.
    const undoDeletion = () => void restoreScreen.mutateAsync(deletedScreen).catch(showError);
    deleteScreen.mutate(deletedScreen.id, {
      onSuccess: () =>
        showToast({ message: 'Screen deleted', action: { label: 'Undo', onPress: undoDeletion } }),
      onError: showError,
      onSettled: () => onClose(),
    });
  }

  return (
    <BottomSheet visible={screen !== null} title="Edit saved screen" onClose={onClose}>
      {screen && (
        <>
          <ScreenNameForm screen={screen} submitLabel="Rename" onSaved={onClose} />
          <Button
            variant="destructive"
            label="Delete screen"
            loading={deleteScreen.isPending}
            onPress={() => handleDelete(screen)}
          />
        </>
      )}
    </BottomSheet>
  );
}

function showError(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
