import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { ColorName } from '@/theme';

import { Stack, type StackProps } from './Stack';

type CardColors = { fill: ColorName; border: ColorName };

const COLORS_BY_VARIANT = {
  default: { fill: 'card', border: 'border' },
  accent: { fill: 'accentTint', border: 'accentBorder' },
  inset: { fill: 'background', border: 'border' },
} satisfies Record<string, CardColors>;

type CardProps = StackProps & { variant?: keyof typeof COLORS_BY_VARIANT };

export function Card({ variant = 'default', ...stackProps }: CardProps): ReactElement {
  return <Container $colors={COLORS_BY_VARIANT[variant]} padding="lg" {...stackProps} />;
}

const Container = styled(Stack)<{ $colors: CardColors }>`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme, $colors }) => theme.colors[$colors.border]};
  background-color: ${({ theme, $colors }) => theme.colors[$colors.fill]};
`;
