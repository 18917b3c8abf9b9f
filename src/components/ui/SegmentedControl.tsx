import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { playSelectionHaptic } from '@/lib/haptics';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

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
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Track accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map((option) => (
        <TouchTarget
          key={option.value}
          accessibilityRole="radio"
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
        >
          <Segment $isSelected={option.value === value}>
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

const SEGMENT_INSET = 3;

const Track = styled.View`
  flex-direction: row;
  padding: 0 ${SEGMENT_INSET}px;
  border-radius: ${({ theme }) => theme.radii.button}px;
  background-color: ${({ theme }) => theme.colors.pressed};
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
    $isSelected ? theme.colors.accentFill : theme.colors.pressed};
`;
