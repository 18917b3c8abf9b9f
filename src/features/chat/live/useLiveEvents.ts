import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountKeys } from '@/hooks/queries/account';
import { alertKeys } from '@/hooks/queries/alerts';
import { insightKeys } from '@/hooks/queries/insights';
import { marketKeys } from '@/hooks/queries/market';
import { cacheMessage, isMessageCached } from '@/hooks/queries/messages';
import { cacheThread, threadKeys } from '@/hooks/queries/threads';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/hooks/useIsOnline';
import { subscribeToLiveEvents, type LiveEventHandlers } from '@/services/api/liveEvents';
import { restartQueries } from '@/services/offline/restartQueries';
import { useAuthStore } from '@/store/authStore';

/** Keeps the query cache current through a socket, while the app is online and in the foreground. */
export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!token || !isOnline || !isAppActive) return;
    return subscribeToLiveEvents(token, createHandlers(queryClient));
  }, [token, isOnline, isAppActive, queryClient]);
}

function createHandlers(queryClient: QueryClient): LiveEventHandlers {
  function refetchQueries(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) void restartQueries(queryClient, queryKey);
  }

  return {
    // The server does not replay the events that were sent while the socket was closed.
    onConnect: () => refetchQueries(threadKeys.all, insightKeys.all, alertKeys.all),
    // If the sign-in was revoked, this request's 401 signs the user out.
    onRejection: () => refetchQueries(accountKeys.details),
    onMessageSaved: (message) => {
      // An answer that is not cached was asked on another device, so its question is missing too.
      if (message.role === 'assistant' && !isMessageCached(queryClient, message)) {
        refetchQueries(threadKeys.messages(message.threadId));
      } else {
        cacheMessage(queryClient, message);
      }
      refetchQueries(threadKeys.list);
      if (message.kind === 'insight') refetchQueries(insightKeys.all);
      if (message.kind === 'userAlert') refetchQueries(alertKeys.all, marketKeys.quoteBatches);
    },
    onThreadChanged: (thread) => cacheThread(queryClient, thread),
    onInsightGraded: () => refetchQueries(insightKeys.all, marketKeys.quoteBatches),
  };
}
