import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { ToneText } from './ToneText';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Container $tone={tone}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <ToneText $tone={tone} variant="footnote" weight="semibold" numberOfLines={1}>
        {label}
      </ToneText>
    </Container>
  );
}

const Container = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 3px ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;
