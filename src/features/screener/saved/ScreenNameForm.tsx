import { useState, type ReactElement } from 'react';

import { Button, TextField } from '@/components/ui';
import { useSaveScreen } from '@/hooks/queries/screener';
import { playSuccessHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/services/api/ApiError';
import type { SavedScreenInput } from '@/services/api/screener';

const MAX_NAME_LENGTH = 60;

type ScreenNameFormProps = {
  screen: SavedScreenInput & { summary: string };
  submitLabel: string;
  onSaved: () => void;
};

export function ScreenNameForm({
  screen,
  submitLabel,
  onSaved,
}: ScreenNameFormProps): ReactElement {
  // Slicing code points keeps a surrogate pair whole.
  const [name, setName] = useState(() => [...screen.name].slice(0, MAX_NAME_LENGTH).join(''));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const saveScreen = useSaveScreen();

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
  }

  function submitName(): void {
    if (name.trim() === '') return setErrorMessage('Give this screen a name.');
    saveScreen.mutate(
      { ...screen, name: name.trim() },
      {
        onSuccess: () => {
          playSuccessHaptic();
          onSaved();
        },
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      },
    );
  }

  return (
    <>
      <TextField
        label="Name"
        hint={screen.summary}
        error={errorMessage}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        value={name}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} loading={saveScreen.isPending} onPress={submitName} />
    </>
  );
}
