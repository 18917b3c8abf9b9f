import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import {
  Banner,
  BottomSheet,
  IconCircle,
  ListCard,
  ListRow,
  showToast,
  Switch,
} from '@/components/ui';
import { useUpdateAccount } from '@/hooks/queries/account';
import { useAlerts } from '@/hooks/queries/alerts';
import { usePushPermission, useRequestPushPermission } from '@/hooks/usePushPermission';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';

import { SettingsSection } from './SettingsSection';
import { SummaryTimeForm } from './SummaryTimeForm';
import { formatSummaryTime } from './summaryTimes';

type NotificationsSectionProps = { account: Schemas['AccountResponse'] };

export function NotificationsSection({ account }: NotificationsSectionProps): ReactElement {
  const navigation = useNavigation();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();
  const activeAlertCount = useAlerts().data?.filter(({ active }) => active).length;
  const update = useUpdateAccount();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  const pendingChanges = update.isPending ? update.variables : undefined;
  const pushEnabled = pendingChanges?.pushEnabled ?? account.pushEnabled;
  const summaryTime = pendingChanges?.summaryTime ?? account.summaryTime;

  function saveChanges(changes: Schemas['AccountUpdateRequest']): void {
    update.mutate(changes, {
      onError: (error) =>
        showToast({ tone: 'error', message: `Not saved. ${getErrorMessage(error)}` }),
    });
  }

  function switchPush(isEnabled: boolean): void {
    if (isEnabled) requestPushPermission();
    saveChanges({ pushEnabled: isEnabled });
  }

  function saveSummaryTime(time: string): void {
    setIsTimeSheetOpen(false);
    saveChanges({ summaryTime: time });
  }

  return (
    <SettingsSection title="Notifications">
      {permission === 'denied' && (
        <Banner
          icon="notifications-off"
          title="Notifications are blocked"
          message="Alerts still appear in your chats. Allow notifications in your phone’s settings to get them as they happen."
          action={{ label: 'Allow', onPress: () => void Linking.openSettings() }}
        />
      )}
      <ListCard>
        <ListRow
          title="Push notifications"
          subtitle="Alerts, calls and summaries"
          leading={<IconCircle icon="notifications" />}
          trailing={
            <Switch
              label="Push notifications"
              // Off until the system's prompt is answered, so that switching it on shows the prompt.
              value={pushEnabled && permission !== 'undetermined'}
              onValueChange={switchPush}
            />
          }
        />
        <ListRow
          title="Daily summary"
          subtitle={`${formatSummaryTime(summaryTime)} on trading days`}
          leading={<IconCircle icon="sparkles" />}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <ListRow
          title="Your alerts"
          subtitle={activeAlertCount ? `${activeAlertCount} active` : 'Prices, moves and earnings'}
          leading={<IconCircle icon="pulse" />}
          onPress={() => navigation.navigate('Alerts')}
        />
      </ListCard>
      <BottomSheet
        visible={isTimeSheetOpen}
        title="Daily summary time"
        onClose={() => setIsTimeSheetOpen(false)}
      >
        <SummaryTimeForm initialTime={summaryTime} onSave={saveSummaryTime} />
      </BottomSheet>
    </SettingsSection>
  );
}
