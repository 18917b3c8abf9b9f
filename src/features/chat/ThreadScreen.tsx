import type { ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { ErrorState, Screen, ScreenHeader, TOP_EDGES } from '@/components/ui';
import { useThread } from '@/hooks/queries/threads';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/ApiError';

import { Conversation } from './thread/Conversation';
import { MessagesSkeleton } from './thread/MessagesSkeleton';
import { ThreadHeader } from './thread/ThreadHeader';

export function ThreadScreen({ route, navigation }: RootStackScreenProps<'Thread'>): ReactElement {
  const { params } = route;
  const symbol = 'symbol' in params ? params.symbol : null;
  const { thread, error, retry } = useThread('threadId' in params ? params : { symbol });

  if (thread) {
    return (
      <Screen edges={TOP_EDGES}>
        <ThreadHeader thread={thread} />
        <Conversation key={thread.id} thread={thread} />
      </Screen>
    );
  }
  return (
    <Screen edges={TOP_EDGES}>
      <ScreenHeader title={symbol ?? 'Chat'} onBack={() => navigation.goBack()} />
      <OfflineBar />
      {error ? (
        <ErrorState
          title="Couldn’t open this chat"
          message={getErrorMessage(error)}
          onRetry={retry}
        />
      ) : (
        <MessagesSkeleton />
      )}
    </Screen>
  );
}
