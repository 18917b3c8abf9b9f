import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootStackScreenProps } from '@/navigation/types';
import { setDraft, useChatStore } from '@/store/chatStore';

import type { QuestionSender } from './useQuestionSender';

type ThreadProps = RootStackScreenProps<'Thread'>;

/** Asks the route's `question` once. An empty composer holds it until the server has accepted it. */
export function useRouteQuestion(threadId: string, sender: QuestionSender): void {
  const navigation = useNavigation<ThreadProps['navigation']>();
  const { params } = useRoute<ThreadProps['route']>();
  const routeQuestion = 'question' in params ? params.question : undefined;

  const askQuestion = useEffectEvent((question: string) => {
    navigation.setParams({ question: undefined });
    if (!useChatStore.getState().draftsByThreadId[threadId]) setDraft(threadId, question);
    if (sender.canAsk) sender.askQuestion(question);
  });
  useEffect(() => {
    if (routeQuestion) askQuestion(routeQuestion);
  }, [routeQuestion]);
}
