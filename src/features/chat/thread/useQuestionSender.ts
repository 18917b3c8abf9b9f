import { uuid } from 'expo-modules-core';
import { useCallback } from 'react';

import { useSendQuestion } from '@/hooks/queries/assistant';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, isQuotaError } from '@/services/api/ApiError';
import type { Message } from '@/services/api/threads';
import { setBlockedAction } from '@/store/blockedActionStore';

export type QuestionSender = {
  askQuestion: (text: string) => void;
  retryAnswer: (answer: Message) => void;
  canAsk: boolean;
  isSending: boolean;
  /** Why the last question was not sent. A 402 has no message, because it opens the Paywall. */
  errorMessage: string | null;
};

export function useQuestionSender(
  threadId: string,
  messages: Message[] | undefined,
): QuestionSender {
  const isOnline = useIsOnline();
  const { mutate, isPending, error, variables } = useSendQuestion();

  function askQuestion(text: string): void {
    // The server may have stored a request whose response was lost, so a repeat keeps its id.
    const isRepeat = error !== null && variables.text === text;
    const request = isRepeat ? variables : { requestId: uuid.v4(), threadId, text };
    mutate(request, {
      onError: (sendError) => {
        if (isQuotaError(sendError)) setBlockedAction(() => mutate(request));
      },
    });
  }

  const retryAnswer = useCallback(
    ({ requestId }: Message) => {
      const question = messages?.find(
        (message) => message.role === 'user' && message.requestId === requestId,
      );
      if (requestId && question && !isPending) mutate({ requestId, threadId, text: question.text });
    },
    [messages, isPending, mutate, threadId],
  );

  return {
    askQuestion,
    retryAnswer,
    canAsk: isOnline && !isPending,
    isSending: isPending,
    errorMessage: error && !isQuotaError(error) ? getErrorMessage(error) : null,
  };
}
