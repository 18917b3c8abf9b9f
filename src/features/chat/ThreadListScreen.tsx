import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import {
  IconButton,
  IconCircle,
  ListCard,
  ListCardItem,
  ListRow,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
  TOP_EDGES,
} from '@/components/ui';
import { threadKeys, useThreads } from '@/hooks/queries/threads';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Thread } from '@/services/api/threads';
import { sizes, spacing } from '@/theme';

import { ExampleQuestions } from './ExampleQuestions';
import { ThreadRow } from './ThreadRow';

const CONTENT_STYLE: ViewStyle = { padding: sizes.gutter, paddingTop: spacing.sm };

export function ThreadListScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useThreads();
  const refreshControl = usePullToRefresh([threadKeys.list]);
  const listRef = useRef<FlashListRef<Thread>>(null);
  useScrollToTop(listRef);

  const skeleton = (
    <Stack style={CONTENT_STYLE}>
      <ListSkeleton label="Loading conversations" hasAvatars />
    </Stack>
  );
  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader
        title="Chat"
        subtitle="Answers, alerts and calls"
        actions={
          <IconButton
            icon="notifications-outline"
            label="Manage alerts"
            onPress={() => navigation.navigate('Alerts')}
          />
        }
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <QueryContent query={query} skeleton={skeleton} errorTitle="Couldn’t load your chats">
        {(threads) => (
          <FlashList
            ref={listRef}
            data={threads}
            keyExtractor={(thread) => thread.id}
            renderItem={({ item, index }) => (
              <ListCardItem isFirst={index === 0} isLast={index === threads.length - 1}>
                <ThreadRow thread={item} />
              </ListCardItem>
            )}
            ListFooterComponent={<FirstSteps threads={threads} />}
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

/** Shown until the user has a stock's thread and a message. */
function FirstSteps({ threads }: { threads: Thread[] }): ReactElement | null {
  const navigation = useNavigation();
  const hasStockThread = threads.some(({ symbol }) => symbol !== null);
  if (hasStockThread && threads.some(({ lastMessage }) => lastMessage !== null)) return null;

  return (
    <Stack gap="xl" paddingY="xl">
      <Stack gap="md">
        <SectionHeader title="Try asking" />
        <ExampleQuestions
          symbol={null}
          onSelect={(question) => navigation.navigate('Thread', { symbol: null, question })}
        />
      </Stack>
      {!hasStockThread && (
        <ListCard>
          <ListRow
            title="Watch a stock"
            subtitle="Each one gets its own chat"
            leading={<IconCircle icon="add" />}
            onPress={() => navigation.navigate('Search')}
          />
        </ListCard>
      )}
    </Stack>
  );
}
