import type { ReactElement } from 'react';

import { IconButton, showToast } from '@/components/ui';
import { useSetThreadMuted } from '@/hooks/queries/threads';
import { playSelectionHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Thread } from '@/services/api/threads';

export function MuteButton({ thread }: { thread: Thread }): ReactElement {
  const { mutate: setMuted, isPending } = useSetThreadMuted(thread.id);

  function toggleMuted(): void {
    setMuted(!thread.muted, {
      onSuccess: (updatedThread) => {
        playSelectionHaptic();
        showToast({ message: describeMuteChange(updatedThread) });
      },
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  return (
    <IconButton
      icon={thread.muted ? 'volume-mute' : 'volume-medium-outline'}
      color={thread.muted ? 'accent' : 'text'}
      label={thread.muted ? 'Unmute notifications' : 'Mute notifications'}
      loading={isPending}
      onPress={toggleMuted}
    />
  );
}

function describeMuteChange({ symbol, muted }: Thread): string {
  if (symbol === null) return `Daily summary ${muted ? 'muted' : 'unmuted'}`;
  return muted ? 'Muted, except for your own alerts' : `${symbol} unmuted`;
}
