import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { playSelectionHaptic } from '@/lib/haptics';
import { sizes } from '@/theme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const SEGMENT_INSET = 3;

type SegmentedControlProps<Value> = {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  // Segments that would be narrower than a touch target extend into the gutters, without a track.
  const minimumWidth = options.length * sizes.touchTarget + 2 * SEGMENT_INSET;
  const availableWidth = useWindowDimensions().width - 2 * sizes.gutter;
  const overhang = Math.max(0, minimumWidth - availableWidth) / 2;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Track $overhang={overhang} accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map((option) => (
        <TouchTarget
          key={option.value}
          accessibilityRole="radio"
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
        >
          <Segment collapsable={false} $isSelected={option.value === value}>
            <AppText
              variant="caption"
              weight="semibold"
              color={option.value === value ? 'onAccent' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Segment>
        </TouchTarget>
      ))}
    </Track>
  );
}

const Track = styled.View<{ $overhang: number }>`
  flex-direction: row;
  padding: 0 ${SEGMENT_INSET}px;
  border-radius: ${({ theme }) => theme.radii.button}px;
  margin: 0 ${({ $overhang }) => -$overhang}px;
  background-color: ${({ theme, $overhang }) => ($overhang > 0 ? 'transparent' : theme.tones.neutral.fill)};
`;

const TouchTarget = styled(PressableScale)`
  flex: 1;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${SEGMENT_INSET}px 0;
`;

const Segment = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.button - SEGMENT_INSET}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accentFill : 'transparent'};
`;
