import { useEffect, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import { ErrorState, Screen, ScreenHeader, TOP_EDGES } from '@/components/ui';
import { useThread } from '@/hooks/queries/threads';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/ApiError';
import { setDraft } from '@/store/chatStore';

import { Conversation } from './thread/Conversation';
import { MessagesSkeleton } from './thread/MessagesSkeleton';
import { ThreadHeader } from './thread/ThreadHeader';

export function ThreadScreen({ route, navigation }: RootStackScreenProps<'Thread'>): ReactElement {
  const { thread, error, retry } = useThread(route.params);
  const threadId = thread?.id;
  const symbolParams = 'symbol' in route.params ? route.params : undefined;
  const question = symbolParams?.question;

  useEffect(() => {
    if (threadId && question) setDraft(threadId, question);
  }, [threadId, question]);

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
      <ScreenHeader title={symbolParams?.symbol ?? 'Chat'} onBack={() => navigation.goBack()} />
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
