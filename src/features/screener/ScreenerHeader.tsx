import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, ScreenHeader } from '@/components/ui';
import { useQuotas } from '@/hooks/queries/account';

export function ScreenerHeader(): ReactElement {
  const navigation = useNavigation();
  const quota = useQuotas().data?.screens;

  return (
    <ScreenHeader
      title="Screener"
      subtitle={
        quota?.limit
          ? `${quota.remaining} of ${quota.limit} free screens left today`
          : 'Find stocks in plain English'
      }
      actions={
        <IconButton
          icon="bookmarks-outline"
          label="Saved screens"
          onPress={() => navigation.navigate('SavedScreens')}
        />
      }
    />
  );
}
