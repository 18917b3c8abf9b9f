import { useEffect, type ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader, Stack } from '@/components/ui';
import { playSuccessHaptic } from '@/lib/haptics';
import { resumeBlockedAction } from '@/store/blockedActionStore';

export function PremiumConfirmation({ onClose }: { onClose: () => void }): ReactElement {
  useEffect(playSuccessHaptic, []);
  useEffect(resumeBlockedAction, []);

  return (
    <Screen>
      <ScreenHeader onClose={onClose} />
      <Stack flex justify="center">
        <EmptyState
          icon="checkmark-done"
          title="You have Premium"
          message="Your questions, screens and alerts are now unlimited."
          action={{ label: 'Continue', onPress: onClose }}
        />
      </Stack>
    </Screen>
  );
}
