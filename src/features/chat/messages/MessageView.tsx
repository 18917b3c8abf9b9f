import { memo, type ReactElement } from 'react';

import { InsightCard } from '@/features/insights/InsightCard';

import { AlertMessage } from './AlertMessage';
import { AnswerMessage, type AnswerMessageProps } from './AnswerMessage';
import { QuestionBubble } from './QuestionBubble';

export const MessageView = memo(function MessageView(props: AnswerMessageProps): ReactElement {
  const { message } = props;
  switch (message.role) {
    case 'user':
      return <QuestionBubble text={message.text} />;
    case 'assistant':
      return <AnswerMessage {...props} />;
    case 'alert':
      return <AlertMessage message={message} />;
    case 'insight':
      // The key keeps a recycled row from carrying over the state of another insight.
      return <InsightCard key={message.id} message={message} />;
  }
});
