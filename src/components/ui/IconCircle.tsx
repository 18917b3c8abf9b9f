import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints, sizes, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const GLYPH_SIZE_RATIO = 0.46;

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'accent', ...props }: IconCircleProps): ReactElement {
  const isCompact = useScaledWindowWidth() < breakpoints.compact;
  const size = props.size ?? (isCompact ? sizes.chip : sizes.touchTarget);

  return (
    <Circle $tone={tone} $size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * GLYPH_SIZE_RATIO)} />
    </Circle>
  );
}

const Circle = styled.View<{ $tone: Tone; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;
