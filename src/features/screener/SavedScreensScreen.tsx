import { useState, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import {
  BottomInset,
  EmptyState,
  IconButton,
  IconCircle,
  ListCard,
  ListSkeleton,
  Row,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { screenerKeys, useSavedScreens } from '@/hooks/queries/screener';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RootStackScreenProps } from '@/navigation/types';
import type { SavedScreen, ScreenDefinition } from '@/services/api/screener';

import { EditScreenSheet } from './saved/EditScreenSheet';
import { RecentScreens } from './saved/RecentScreens';
import { ScreenSummaryRow } from './saved/ScreenSummaryRow';

export function SavedScreensScreen({
  navigation,
}: RootStackScreenProps<'SavedScreens'>): ReactElement {
  const isOnline = useIsOnline();
  const savedScreens = useSavedScreens();
  const refreshControl = usePullToRefresh([screenerKeys.saved, screenerKeys.recent]);
  const [editedScreen, setEditedScreen] = useState<SavedScreen | null>(null);

  function openScreener(definition?: ScreenDefinition): void {
    navigation.navigate('Tabs', { screen: 'Screener', params: { definition } }, { pop: true });
  }

  function renderScreens(screens: SavedScreen[]): ReactElement {
    if (screens.length === 0) {
      return (
        <EmptyState
          icon="bookmarks-outline"
          title="No saved screens yet"
          message="Save a screen to rerun it in one tap and see which stocks are new."
          action={{ label: 'Run a screen', onPress: () => openScreener() }}
        />
      );
    }
    return (
      <ListCard>
        {screens.map((screen) => (
          <Row key={screen.id}>
            <ScreenSummaryRow
              title={screen.name}
              subtitle={screen.summary}
              leading={<IconCircle icon="bookmark" size={40} />}
              onRun={() => openScreener(screen.definition)}
            />
            <IconButton
              variant="plain"
              icon="ellipsis-vertical"
              label={`Rename or delete ${screen.name}`}
              onPress={() => setEditedScreen(screen)}
            />
          </Row>
        ))}
      </ListCard>
    );
  }

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader
        title="Saved screens"
        subtitle={isOnline ? undefined : 'Reconnect to run a screen.'}
        onBack={() => navigation.goBack()}
      />
      <OfflineBar updatedAt={savedScreens.dataUpdatedAt} />
      <ScreenScrollView refreshControl={refreshControl}>
        <Stack gap="xl">
          <QueryContent
            query={savedScreens}
            skeleton={<ListSkeleton label="Loading saved screens" rowCount={3} hasAvatars />}
            errorTitle="Couldn’t load your screens"
          >
            {renderScreens}
          </QueryContent>
          <RecentScreens onRun={openScreener} />
        </Stack>
        <BottomInset />
      </ScreenScrollView>
      <EditScreenSheet screen={editedScreen} onClose={() => setEditedScreen(null)} />
    </Screen>
  );
}
