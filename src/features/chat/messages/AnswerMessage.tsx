import type { ReactElement } from 'react';
import type { View } from 'react-native';

import {
  AppText,
  Banner,
  Disclaimer,
  Icon,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import type { Message } from '@/services/api/threads';
import { useChatStore } from '@/store/chatStore';

import { CitedContent } from './CitedContent';

export type AnswerMessageProps = {
  message: Message;
  onRetry: (answer: Message) => void;
  onRevealCard: (cardView: View) => void;
};

export function AnswerMessage({
  message,
  onRetry,
  onRevealCard,
}: AnswerMessageProps): ReactElement {
  const isStreaming = message.status === 'streaming';
  const { text, dataCards } = useChatStore(({ partialAnswersByThreadId }) => {
    const partialAnswer = partialAnswersByThreadId[message.threadId];
    return isStreaming && partialAnswer?.id === message.id ? partialAnswer : message;
  });

  if (message.status === 'failed') {
    return (
      <Banner
        tone="loss"
        icon="alert-circle"
        title="Couldn’t finish this answer"
        message="Retrying is free."
        action={{ label: 'Retry', onPress: () => onRetry(message) }}
      />
    );
  }
  if (isStreaming && text === '') return <AnswerPlaceholder />;

  return (
    <Stack gap="md">
      <CitedContent
        key={message.id}
        text={text}
        dataCards={dataCards}
        onRevealCard={onRevealCard}
      />
      {isStreaming ? (
        <SkeletonGroup label="Writing the answer">
          <Skeleton height={14} width="40%" />
        </SkeletonGroup>
      ) : (
        <Disclaimer text={message.disclaimer ?? undefined} />
      )}
    </Stack>
  );
}

function AnswerPlaceholder(): ReactElement {
  return (
    <SkeletonGroup label="Checking the data" gap="sm">
      <Row gap="sm">
        <Icon name="sparkles" size={14} color="accent" />
        <AppText variant="caption" weight="semibold" color="accent">
          Checking the data…
        </AppText>
      </Row>
      <Skeleton height={14} />
      <Skeleton height={14} width="60%" />
    </SkeletonGroup>
  );
}
