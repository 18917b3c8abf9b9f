import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchMessagePage, type Message, type MessagePage } from '@/services/api/threads';
import { restartQueries } from '@/services/offline/restartQueries';

import { threadKeys } from './threads';

/** The newest page is first. Within a page, the oldest message is first. */
type MessagePages = InfiniteData<MessagePage>;

const STREAMING_POLL_INTERVAL_MS = 5_000;

/** Returns the loaded messages, oldest first. `fetchNextPage` loads older ones. */
export function useMessages(threadId: string): UseInfiniteQueryResult<Message[]> {
  const queryClient = useQueryClient();
  useEffect(() => () => discardOlderPages(queryClient, threadId), [queryClient, threadId]);
  return useInfiniteQuery({
    queryKey: threadKeys.messages(threadId),
    queryFn: ({ pageParam, signal }) => fetchMessagePage(threadId, pageParam, signal),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    staleTime: 0,
    // Covers an answer whose stream this app is not reading, such as after a restart.
    refetchInterval: ({ state }) =>
      flattenPages(state.data).some(({ status }) => status === 'streaming') &&
      STREAMING_POLL_INTERVAL_MS,
  });
}

export function isMessageCached(queryClient: QueryClient, message: Message): boolean {
  const pages = queryClient.getQueryData<MessagePages>(threadKeys.messages(message.threadId));
  return flattenPages(pages).some(({ id }) => id === message.id);
}

/** Adds `message` to its thread's cache, or replaces its earlier version. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = threadKeys.messages(message.threadId);
  const data = queryClient.setQueryData<MessagePages>(
    queryKey,
    (cached) => cached && { ...cached, pages: upsertMessage(cached.pages, message) },
  );
  // A response that is already in flight may predate `message`, and would overwrite it.
  if (!data || queryClient.isFetching({ queryKey }) > 0) {
    void restartQueries(queryClient, queryKey);
  }
}

function flattenPages(data: MessagePages | undefined): Message[] {
  return [...(data?.pages ?? [])].reverse().flatMap((page) => page.items);
}

/**
 * Leaves out a `message` that is older than every loaded page. The stream and the socket both
 * deliver an answer, in either order, so a finished one is never replaced by an unfinished one.
 */
function upsertMessage(pages: MessagePage[], message: Message): MessagePage[] {
  const targetPage = pages.find(({ nextCursor }) => message.sequence >= (nextCursor ?? 0));
  return pages.map((page) => {
    if (page !== targetPage) return page;
    const cachedMessage = page.items.find(({ id }) => id === message.id);
    if (cachedMessage?.status === 'done' && message.status !== 'done') return page;
    const items = [...page.items.filter(({ id }) => id !== message.id), message];
    return { ...page, items: items.sort((first, second) => first.sequence - second.sequence) };
  });
}

/** A refetch requests every cached page in turn, so a closed thread keeps only its newest. */
function discardOlderPages(queryClient: QueryClient, threadId: string): void {
  const queryKey = threadKeys.messages(threadId);
  const { data, dataUpdatedAt } = queryClient.getQueryState<MessagePages>(queryKey) ?? {};
  if (!data || data.pages.length === 1) return;
  queryClient.setQueryData<MessagePages>(
    queryKey,
    { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: dataUpdatedAt },
  );
}
