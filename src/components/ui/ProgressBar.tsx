import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { clamp } from '@/lib/clamp';
import type { ColorName } from '@/theme';

type ProgressBarProps = {
  /** The filled fraction, clamped to 0..1. */
  value: number;
  /** The name that screen readers announce. */
  label: string;
  color?: ColorName;
  height?: number;
};

export function ProgressBar({
  value,
  label,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <Track
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill $color={color} style={{ width: `${percent}%`, height }} />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Fill = styled.View<{ $color: ColorName }>`
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
