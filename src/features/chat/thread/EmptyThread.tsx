import type { ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { EmptyState } from '@/components/ui';
import { sizes } from '@/theme';

import { ExampleQuestions } from '../ExampleQuestions';
import type { QuestionSender } from './useQuestionSender';

const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: sizes.gutter,
};

type EmptyThreadProps = { symbol: string | null; sender: QuestionSender };

export function EmptyThread({ symbol, sender }: EmptyThreadProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="sparkles"
        title={symbol === null ? 'Ask in plain English' : `Ask about ${symbol}`}
        message="Every answer shows the data behind it."
      >
        <ExampleQuestions symbol={symbol} disabled={!sender.canAsk} onSelect={sender.askQuestion} />
      </EmptyState>
    </ScrollView>
  );
}
