import { useNavigation } from '@react-navigation/native';
import { uuid } from 'expo-modules-core';
import { useState, type ReactElement } from 'react';

import { BottomSheet, showToast, TextLink } from '@/components/ui';
import { useSavedScreens } from '@/hooks/queries/screener';

import { ScreenNameForm } from './ScreenNameForm';
import { getScreenTitle } from '../screenDefinition';
import type { CompletedRun } from '../useScreenRunner';

export function SaveScreenButton({ run }: { run: CompletedRun }): ReactElement {
  const navigation = useNavigation();
  const { definition, summary } = run;
  const isSaved = useSavedScreens().data?.some((screen) => screen.summary === summary);
  // Generated when the sheet opens, so that a retry cannot save a second copy.
  const [screenId, setScreenId] = useState<string | null>(null);

  function handleSaved(): void {
    setScreenId(null);
    showToast({ message: 'Screen saved' });
  }

  return (
    <>
      {isSaved ? (
        <TextLink
          icon="bookmark"
          label="Saved"
          onPress={() => navigation.navigate('SavedScreens')}
        />
      ) : (
        <TextLink icon="bookmark-outline" label="Save" onPress={() => setScreenId(uuid.v4())} />
      )}
      <BottomSheet
        visible={screenId !== null}
        title="Save this screen"
        onClose={() => setScreenId(null)}
      >
        {screenId !== null && (
          <ScreenNameForm
            screen={{
              id: screenId,
              name: getScreenTitle(definition, summary),
              definition,
              summary,
            }}
            submitLabel="Save screen"
            onSaved={handleSaved}
          />
        )}
      </BottomSheet>
    </>
  );
}
