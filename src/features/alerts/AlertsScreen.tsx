import { useState, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import {
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  TOP_EDGES,
} from '@/components/ui';
import { useAlerts } from '@/hooks/queries/alerts';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Alert } from '@/services/api/alerts';
import { spacing } from '@/theme';

import { createDraftFromAlert, type AlertDraft } from './alertDraft';
import { AlertEditorSheet } from './AlertEditorSheet';
import { AlertList } from './AlertList';
import { useAlertQuota } from './useAlertQuota';

export function AlertsScreen({ navigation }: RootStackScreenProps<'Alerts'>): ReactElement {
  const alertsQuery = useAlerts();
  const quota = useAlertQuota();
  const [draft, setDraft] = useState<AlertDraft>();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function openSearch(): void {
    navigation.navigate('Search');
  }

  function openEditor(alert: Alert): void {
    setDraft(createDraftFromAlert(alert));
    setIsEditorOpen(true);
  }

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader
        title="Alerts"
        subtitle={quota?.summary}
        onBack={navigation.goBack}
        actions={
          <IconButton icon="add" label="Find a stock for a new alert" onPress={openSearch} />
        }
      />
      <OfflineBar updatedAt={alertsQuery.dataUpdatedAt} />
      <QueryContent
        query={alertsQuery}
        errorTitle="Couldn’t load your alerts"
        skeleton={<AlertsSkeleton />}
      >
        {(alerts) =>
          alerts.length > 0 ? (
            <AlertList alerts={alerts} onEdit={openEditor} />
          ) : (
            <NoAlerts onSearch={openSearch} />
          )
        }
      </QueryContent>
      {draft && (
        <AlertEditorSheet
          key={draft.symbol}
          visible={isEditorOpen}
          draft={draft}
          onChange={setDraft}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </Screen>
  );
}

function AlertsSkeleton(): ReactElement {
  return (
    <ScreenScrollView>
      <ListSkeleton label="Loading alerts" hasAvatars rowCount={4} />
    </ScreenScrollView>
  );
}

function NoAlerts({ onSearch }: { onSearch: () => void }): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: spacing.xxxl }}>
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        message="Tap the bell on any stock to hear about a price, a big move or its earnings."
        action={{ label: 'Find a stock', onPress: onSearch }}
      />
    </ScreenScrollView>
  );
}
