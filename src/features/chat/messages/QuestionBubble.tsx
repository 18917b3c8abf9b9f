import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '@/components/ui';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <Bubble>
      <AppText color="onAccent" selectable accessibilityLabel={`You asked: ${text}`}>
        {text}
      </AppText>
    </Bubble>
  );
}

const Bubble = styled.View`
  max-width: 85%;
  align-self: flex-end;
  padding: 9px 14px;
  border-radius: 18px;
  border-bottom-right-radius: 4px;
  background-color: ${({ theme }) => theme.colors.accentFill};
`;
