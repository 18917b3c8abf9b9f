import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchThread,
  fetchThreads,
  getOrCreateThread,
  markThreadRead,
  setThreadMuted,
  type Thread,
} from '@/services/api/threads';

type ThreadTarget = { threadId: string } | { symbol: string | null };

export const threadKeys = {
  all: ['threads'],
  list: ['threads', 'list'],
  lookup: (target: ThreadTarget) => ['threads', 'lookup', target] as const,
  messages: (threadId: string) => ['threads', 'messages', threadId] as const,
} as const;

export function useThreads(): UseQueryResult<Thread[]> {
  return useQuery({
    queryKey: threadKeys.list,
    queryFn: ({ signal }) => fetchThreads(signal),
    meta: { persistence: 'essential' },
  });
}

export function useUnreadCount(): number {
  const { data: threads = [] } = useThreads();
  return threads.reduce((total, thread) => total + thread.unreadCount, 0);
}

type ThreadLookup = { thread: Thread | undefined; error: Error | null; retry: () => void };

/** Finds `target` in the thread list, and asks the server only if it is not there. */
export function useThread(target: ThreadTarget): ThreadLookup {
  const queryClient = useQueryClient();
  const listedThread = useThreads().data?.find((thread) =>
    'threadId' in target ? thread.id === target.threadId : thread.symbol === target.symbol,
  );
  const { data, error, refetch } = useQuery({
    queryKey: threadKeys.lookup(target),
    queryFn: async () => {
      const thread = await requestThread(target);
      cacheThread(queryClient, thread);
      return thread;
    },
    enabled: !listedThread,
    meta: { persistence: 'none' },
  });
  return { thread: listedThread ?? data, error, retry: () => void refetch() };
}

export function useSetThreadMuted(threadId: string): UseMutationResult<Thread, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (muted) => setThreadMuted(threadId, muted),
    onSuccess: (thread) => cacheThread(queryClient, thread),
  });
}

/** The variable is the `sequence` of the newest message that the user has seen. */
export function useMarkThreadRead(threadId: string): UseMutationResult<Thread, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence) => markThreadRead(threadId, sequence),
    onSuccess: (thread) => cacheThread(queryClient, thread),
  });
}

/** Replaces `thread` in the cached list, or refetches a list that lacks it. */
export function cacheThread(queryClient: QueryClient, thread: Thread): void {
  const threads = queryClient.setQueryData<Thread[]>(threadKeys.list, (cachedThreads) =>
    cachedThreads?.map((cached) => (cached.id === thread.id ? thread : cached)),
  );
  if (!threads?.some(({ id }) => id === thread.id)) {
    void queryClient.invalidateQueries({ queryKey: threadKeys.list });
  }
}

function requestThread(target: ThreadTarget): Promise<Thread> {
  return 'threadId' in target ? fetchThread(target.threadId) : getOrCreateThread(target.symbol);
}
