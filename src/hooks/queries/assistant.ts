import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '@/services/api/ApiError';
import {
  fetchExplanation,
  streamAnswer,
  type ChatRequest,
  type ExplanationTerm,
} from '@/services/api/assistant';
import type { Message } from '@/services/api/threads';
import type { Schemas } from '@/services/api/types';
import { clearSentDraft, setPartialAnswer } from '@/store/chatStore';

import { accountKeys } from './account';
import { cacheMessage } from './messages';
import { threadKeys } from './threads';

const ANSWER_TIMEOUT_MS = 30_000;

type ChatEvent = Schemas['ChatEvent'];

export function useExplanation(
  symbol: string,
  term: ExplanationTerm | null,
): UseQueryResult<Schemas['Explanation']> {
  return useQuery({
    queryKey: ['explanations', symbol, term],
    queryFn: term === null ? skipToken : () => fetchExplanation(symbol, term),
  });
}

/**
 * Sends a question and streams its answer into the thread, also after the screen has closed.
 *
 * The mutation fails only if the answer did not start. A later failure marks the answer as failed.
 */
export function useSendQuestion(): UseMutationResult<void, Error, ChatRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => sendQuestion(queryClient, request),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: accountKeys.quotas });
      void queryClient.invalidateQueries({ queryKey: threadKeys.list });
    },
  });
}

async function sendQuestion(queryClient: QueryClient, request: ChatRequest): Promise<void> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), ANSWER_TIMEOUT_MS);
  try {
    const events = streamAnswer(request, controller.signal);
    const first = await events.next();
    if (first.done || first.value.type !== 'started') throw ApiError.fromNetworkFailure();
    const { question, message } = first.value;
    cacheMessage(queryClient, question);
    cacheMessage(queryClient, message);
    clearSentDraft(request.threadId, request.text);
    cacheMessage(queryClient, await readAnswer(message, events));
  } catch (error) {
    throw controller.signal.aborted ? ApiError.fromNetworkFailure() : error;
  } finally {
    clearTimeout(timeout);
  }
}

/** Returns the final message, which is a failed one if `events` break off. */
async function readAnswer(
  emptyAnswer: Message,
  events: AsyncIterable<ChatEvent>,
): Promise<Message> {
  const failedAnswer: Message = { ...emptyAnswer, status: 'failed' };
  let answer = emptyAnswer;
  setPartialAnswer(answer);
  try {
    for await (const event of events) {
      answer = applyEvent(answer, event);
      if (answer.status !== 'streaming') return answer;
      setPartialAnswer(answer);
    }
    return failedAnswer;
  } catch {
    return failedAnswer;
  }
}

function applyEvent(answer: Message, event: ChatEvent): Message {
  switch (event.type) {
    case 'cards':
      return { ...answer, dataCards: event.dataCards };
    case 'delta':
      return { ...answer, text: answer.text + event.text };
    default:
      return event.message;
  }
}
