import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/LegalLinks';
import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import {
  AppText,
  BottomInset,
  Card,
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { appConfig } from '@/config';
import { useAccount } from '@/hooks/queries/account';
import type { RootStackScreenProps } from '@/navigation/types';

import { AccountSection } from './AccountSection';
import { NotificationsSection } from './NotificationsSection';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>): ReactElement {
  const accountQuery = useAccount();

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader title="Settings" onBack={() => navigation.goBack()} />
      <OfflineBar updatedAt={accountQuery.dataUpdatedAt} />
      <ScreenScrollView>
        <QueryContent
          query={accountQuery}
          skeleton={<SettingsSkeleton />}
          errorTitle="Couldn’t load your account"
          compact
        >
          {(account) => (
            <>
              <AccountSection account={account} />
              <NotificationsSection account={account} />
            </>
          )}
        </QueryContent>
        <SettingsSection title="Sign-in and data">
          <ListCard>
            <SignOutRow />
            <ListRow
              title="Delete my account and data"
              titleColor="loss"
              leading={<IconCircle icon="trash-outline" tone="loss" />}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        </SettingsSection>
        <SettingsSection title="Disclaimer">
          <Card>
            <AppText variant="caption" color="secondaryText">
              Tickerlight is for information and education only. Nothing in it is financial advice
              or a recommendation to buy or sell. Market data can be delayed or wrong, past results
              don’t predict future ones, and investing can lose money.
            </AppText>
          </Card>
        </SettingsSection>
        <Stack>
          <AppText variant="footnote" color="secondaryText" align="center">
            Tickerlight {appConfig.version}
          </AppText>
          <LegalLinks />
        </Stack>
        <BottomInset />
      </ScreenScrollView>
    </Screen>
  );
}

function SettingsSkeleton(): ReactElement {
  return (
    <>
      <SettingsSection title="Account">
        <ListSkeleton label="Loading your account" rowCount={2} hasAvatars />
      </SettingsSection>
      <SettingsSection title="Notifications">
        <ListSkeleton label="Loading notification settings" rowCount={3} hasAvatars />
      </SettingsSection>
    </>
  );
}
