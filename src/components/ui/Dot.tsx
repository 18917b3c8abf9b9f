import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { ColorName } from '@/theme';

/** A decorative status or legend marker. Text beside it must carry its meaning. */
export function Dot({ color, size = 8 }: { color: ColorName; size?: number }): ReactElement {
  return <Circle $color={color} $size={size} />;
}

const Circle = styled.View<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
