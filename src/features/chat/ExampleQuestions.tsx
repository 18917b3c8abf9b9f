import type { ReactElement } from 'react';

import { AppText, Icon, ListCard, PressableRow, type IconName } from '@/components/ui';
import { sizes } from '@/theme';

type Example = { icon: IconName; question: string };

const GENERAL_EXAMPLES: Example[] = [
  { icon: 'pulse', question: 'How is the market doing today?' },
  { icon: 'git-compare-outline', question: 'Compare Apple and Microsoft' },
  { icon: 'funnel-outline', question: 'Find oversold tech stocks' },
  { icon: 'school-outline', question: 'What is a P/E ratio?' },
];

export function listExamples(symbol: string | null): Example[] {
  if (symbol === null) return GENERAL_EXAMPLES;
  return [
    { icon: 'pulse', question: `Why did ${symbol} move today?` },
    { icon: 'podium-outline', question: 'How were its last earnings?' },
    { icon: 'speedometer-outline', question: 'Is it overbought or oversold?' },
    { icon: 'newspaper-outline', question: 'What’s the latest news?' },
  ];
}

type ExampleQuestionsProps = {
  symbol: string | null;
  disabled?: boolean;
  onSelect: (question: string) => void;
};

export function ExampleQuestions({
  symbol,
  disabled,
  onSelect,
}: ExampleQuestionsProps): ReactElement {
  return (
    <ListCard>
      {listExamples(symbol).map(({ icon, question }) => (
        <PressableRow
          key={question}
          accessibilityLabel={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
          style={{ minHeight: sizes.input }}
        >
          <Icon name={icon} size={18} color="accent" />
          <AppText flex>{question}</AppText>
        </PressableRow>
      ))}
    </ListCard>
  );
}
