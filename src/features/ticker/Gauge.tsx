import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { clamp } from '@/lib/clamp';
import type { ColorName } from '@/theme';

const MARKER_SIZE = 16;

type GaugeProps = {
  /** The sentence that screen readers announce. */
  label: string;
  /** The marker's position, from 0 to 100. */
  percent: number;
  /** Consecutive coloured parts of the track, from its left end. */
  zones: { color: ColorName; percent: number }[];
};

/** Marks one value on a horizontal scale. */
export function Gauge({ label, percent, zones }: GaugeProps): ReactElement {
  return (
    <Container accessible accessibilityRole="image" accessibilityLabel={label}>
      <Track>
        {zones.map((zone) => (
          <Zone key={zone.color} $color={zone.color} style={{ width: `${zone.percent}%` }} />
        ))}
      </Track>
      <Marker style={{ left: `${clamp(percent, 0, 100)}%` }} />
    </Container>
  );
}

const Container = styled.View`
  height: ${MARKER_SIZE}px;
  justify-content: center;
`;

const Track = styled.View`
  height: 6px;
  flex-direction: row;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Zone = styled.View<{ $color: ColorName }>`
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Marker = styled.View`
  position: absolute;
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
  margin-left: ${-MARKER_SIZE / 2}px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  border: 3px solid ${({ theme }) => theme.colors.card};
  background-color: ${({ theme }) => theme.colors.text};
`;
