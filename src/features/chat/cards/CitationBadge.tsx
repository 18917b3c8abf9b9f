import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';

export const CITATION_BADGE_SIZE = 18;

type CitationBadgeProps = { cardNumber: number; isSelected: boolean };

/** The number that links a figure in the text to its card. */
export function CitationBadge({ cardNumber, isSelected }: CitationBadgeProps): ReactElement {
  const size = CITATION_BADGE_SIZE * useFontScale();
  return (
    <Container $isSelected={isSelected} style={{ width: size, height: size }}>
      <AppText variant="footnote" weight="bold" color={isSelected ? 'onAccent' : 'accent'}>
        {cardNumber}
      </AppText>
    </Container>
  );
}

const Container = styled.View<{ $isSelected: boolean }>`
  align-items: center;
  justify-content: center;
  border-radius: 6px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accentFill : theme.tones.accent.fill};
`;
