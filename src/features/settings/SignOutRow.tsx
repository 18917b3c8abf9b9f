import { useState, type ReactElement } from 'react';

import {
  AppText,
  BottomSheet,
  Button,
  IconCircle,
  ListRow,
  waitForSheetsToClose,
} from '@/components/ui';
import { useSignOut } from '@/hooks/useSignOut';
import { formatCount } from '@/lib/formatNumber';
import { useEditQueueStore } from '@/store/editQueueStore';

/** Asks for confirmation only when signing out would discard edits that are not yet sent. */
export function SignOutRow(): ReactElement {
  const { mutate: signOut } = useSignOut();
  const unsentEditCount = useEditQueueStore((state) => state.edits.length);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSignOut(): Promise<void> {
    setIsConfirming(false);
    await waitForSheetsToClose();
    signOut();
  }

  return (
    <>
      <ListRow
        title="Sign out"
        leading={<IconCircle icon="log-out-outline" tone="neutral" />}
        onPress={() => (unsentEditCount > 0 ? setIsConfirming(true) : signOut())}
      />
      <BottomSheet visible={isConfirming} title="Sign out?" onClose={() => setIsConfirming(false)}>
        <AppText color="secondaryText">
          You would lose {formatCount(unsentEditCount, 'change')} to your watchlist or alerts that
          you made offline. Reconnect first to keep everything.
        </AppText>
        <Button
          label="Sign out anyway"
          variant="destructive"
          onPress={() => void confirmSignOut()}
        />
      </BottomSheet>
    </>
  );
}
