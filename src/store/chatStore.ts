import { create } from 'zustand';

import type { Message } from '@/services/api/threads';

import { onSessionEnd } from './authStore';

type ChatState = {
  /** The unsent text of each thread's composer. */
  draftsByThreadId: Partial<Record<string, string>>;
  /** The latest stream of each thread. It bypasses the query cache, so a delta renders one row. */
  partialAnswersByThreadId: Partial<Record<string, Message>>;
};

export const useChatStore = create<ChatState>(() => ({
  draftsByThreadId: {},
  partialAnswersByThreadId: {},
}));

onSessionEnd(() => useChatStore.setState(useChatStore.getInitialState()));

export function setDraft(threadId: string, text: string): void {
  useChatStore.setState(({ draftsByThreadId }) => ({
    draftsByThreadId: { ...draftsByThreadId, [threadId]: text },
  }));
}

/** Clears the draft only if it is `sentText`, so that a follow-up chip keeps what was typed. */
export function clearSentDraft(threadId: string, sentText: string): void {
  const draft = useChatStore.getState().draftsByThreadId[threadId];
  if (draft?.trim() === sentText) setDraft(threadId, '');
}

export function setPartialAnswer(answer: Message): void {
  useChatStore.setState(({ partialAnswersByThreadId }) => ({
    partialAnswersByThreadId: { ...partialAnswersByThreadId, [answer.threadId]: answer },
  }));
}
