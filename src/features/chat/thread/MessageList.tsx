import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Chip, ChipRow, IconButton, Stack, TextLink } from '@/components/ui';
import type { Message } from '@/services/api/threads';
import { sizes, spacing } from '@/theme';

import { useMessageScrolling } from './useMessageScrolling';
import type { QuestionSender } from './useQuestionSender';
import { listExamples } from '../ExampleQuestions';
import { MessageView } from '../messages/MessageView';

const CONTENT_STYLE = { paddingBottom: spacing.sm };

type MessageListProps = {
  symbol: string | null;
  messages: Message[];
  query: UseInfiniteQueryResult;
  sender: QuestionSender;
};

export function MessageList({ symbol, messages, query, sender }: MessageListProps): ReactElement {
  const { listProps, viewportRef, isLatestHidden, scrollToLatest, revealView } =
    useMessageScrolling(messages);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <FlashList
        {...listProps}
        accessibilityLabel="Messages"
        data={messages}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.role}
        renderItem={({ item }) => (
          <MessageRow>
            <MessageView message={item} onRetry={sender.retryAnswer} onRevealCard={revealView} />
            {item === messages.at(-1) && item.status === 'done' && (
              <FollowUps questions={listFollowUps(item, symbol)} sender={sender} />
            )}
          </MessageRow>
        )}
        ListHeaderComponent={query.hasNextPage ? <OlderPageStatus query={query} /> : null}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={0.5}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isLatestHidden && (
        <FloatingSlot>
          <IconButton
            icon="arrow-down"
            variant="floating"
            label="Jump to the latest message"
            onPress={scrollToLatest}
          />
        </FloatingSlot>
      )}
    </View>
  );
}

/** An alert, a call or a summary has no follow-ups of its own, so it offers the examples. */
function listFollowUps({ role, followUps }: Message, symbol: string | null): string[] {
  if (role === 'assistant' || role === 'user') return followUps;
  return listExamples(symbol).map(({ question }) => question);
}

type FollowUpsProps = { questions: string[]; sender: QuestionSender };

function FollowUps({ questions, sender }: FollowUpsProps): ReactElement {
  return (
    <ChipRow>
      {questions.map((question) => (
        <Chip
          key={question}
          label={question}
          disabled={!sender.canAsk}
          onPress={() => sender.askQuestion(question)}
        />
      ))}
    </ChipRow>
  );
}

function OlderPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack justify="center" style={{ minHeight: sizes.touchTarget }}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator color={colors.accent} accessibilityLabel="Loading earlier messages" />
      ) : (
        <TextLink
          variant="caption"
          label={query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show earlier messages'}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}

const MessageRow = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md / 2}px ${sizes.gutter}px;
`;

const FloatingSlot = styled.View`
  position: absolute;
  right: ${sizes.gutter}px;
  bottom: ${spacing.md}px;
`;
