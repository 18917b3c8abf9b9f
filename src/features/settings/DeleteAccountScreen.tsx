import { useState, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import {
  AppText,
  Banner,
  BottomInset,
  Button,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Stack,
  TextField,
  TOP_EDGES,
} from '@/components/ui';
import { useDeleteAccount } from '@/hooks/queries/account';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/ApiError';
import { openStoreSubscriptions, STORE_NAMES } from '@/services/billing/stores';
import { useServices } from '@/services/ServicesContext';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: RootStackScreenProps<'DeleteAccount'>): ReactElement {
  const { store } = useServices().billing;
  const isOnline = useIsOnline();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <OfflineBar />
      <ScreenScrollView>
        <Stack gap="sm">
          <AppText variant="title" accessibilityRole="header">
            Delete your account?
          </AppText>
          <AppText color="secondaryText">
            This signs you out everywhere and erases your watchlist, chats, alerts, calls and saved
            screens. It can’t be undone.
          </AppText>
        </Stack>
        <Banner
          icon="card-outline"
          message={`If you pay for Premium, cancel it separately in ${STORE_NAMES[store]}. Deleting your account doesn’t stop the billing.`}
          action={{ label: 'Manage', onPress: () => openStoreSubscriptions(store) }}
        />
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          error={error ? getErrorMessage(error) : undefined}
          hint={isOnline ? undefined : 'Reconnect to delete your account.'}
        />
        <Button
          label="Delete everything"
          variant="destructive"
          disabled={confirmation.trim() !== CONFIRMATION_WORD || !isOnline}
          loading={isPending}
          onPress={() => deleteAccount()}
        />
        <BottomInset />
      </ScreenScrollView>
    </Screen>
  );
}
