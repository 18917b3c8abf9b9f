import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { OfflineBar } from '@/components/OfflineBar';
import { QueryContent } from '@/components/QueryContent';
import { Stack, useBottomPadding } from '@/components/ui';
import { CallsSummary } from '@/features/insights/CallsSummary';
import { useMessages } from '@/hooks/queries/messages';
import { useMarkThreadRead } from '@/hooks/queries/threads';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Thread } from '@/services/api/threads';
import { spacing } from '@/theme';

import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { useQuestionSender } from './useQuestionSender';
import { useRouteQuestion } from './useRouteQuestion';

export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const query = useMessages(thread.id);
  const sender = useQuestionSender(thread.id, query.data);
  useRouteQuestion(thread.id, sender);
  useReadReceipt(thread, query.data?.at(-1)?.sequence);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The keyboard covers the home indicator, so the composer's padding for it may go underneath.
  const keyboardOverlap = useBottomPadding() - spacing.md;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={{ flex: 1 }}
    >
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      {thread.symbol !== null && !isKeyboardVisible && (
        <Stack paddingX="lg" paddingY="xs" style={{ marginTop: spacing.xs }}>
          <CallsSummary
            threadId={thread.id}
            symbol={thread.symbol}
            name={thread.name ?? thread.symbol}
          />
        </Stack>
      )}
      <Stack flex style={{ overflow: 'hidden' }}>
        <QueryContent
          query={query}
          skeleton={<MessagesSkeleton />}
          errorTitle="Couldn’t load messages"
        >
          {(messages) =>
            messages.length === 0 ? (
              <EmptyThread symbol={thread.symbol} sender={sender} />
            ) : (
              <MessageList
                symbol={thread.symbol}
                messages={messages}
                query={query}
                sender={sender}
              />
            )
          }
        </QueryContent>
      </Stack>
      <Composer thread={thread} sender={sender} />
    </KeyboardAvoidingView>
  );
}

/** Marks the messages up to `newestSequence` as read while the user can see `thread`. */
function useReadReceipt({ id, unreadCount }: Thread, newestSequence: number | undefined): void {
  const { mutate: markRead } = useMarkThreadRead(id);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const canMarkRead = isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (canMarkRead && unreadCount > 0 && newestSequence !== undefined) markRead(newestSequence);
  }, [canMarkRead, unreadCount, newestSequence, markRead]);
}
