import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Icon, PressableScale } from '@/components/ui';

const DIRECTIONS = {
  previous: { label: 'Previous stock', icon: 'arrow-back' },
  next: { label: 'Next stock', icon: 'arrow-forward' },
} as const;

type StepButtonProps = {
  direction: keyof typeof DIRECTIONS;
  /** Undefined at that end of the list. */
  symbol: string | undefined;
  onPress: (symbol: string) => void;
};

export function StepButton({ direction, symbol, onPress }: StepButtonProps): ReactElement {
  const { label, icon } = DIRECTIONS[direction];
  return (
    <Container
      accessibilityLabel={symbol ? `${label}, ${symbol}` : label}
      disabled={!symbol}
      onPress={() => symbol && onPress(symbol)}
    >
      <Icon name={icon} color={symbol ? 'accent' : 'mutedText'} />
      {symbol !== undefined && (
        <AppText variant="footnote" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {symbol}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled(PressableScale)`
  width: ${({ theme }) => theme.sizes.button}px;
  min-height: ${({ theme }) => theme.sizes.button}px;
  align-items: center;
  justify-content: center;
`;
