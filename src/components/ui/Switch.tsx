import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { playSelectionHaptic } from '@/lib/haptics';
import { motion } from '@/theme';

import { Dot } from './Dot';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const OFF_THUMB_SCALE = 0.7;
const THUMB_TRAVEL = 20;
const TIMING = { duration: motion.pressDuration };

type SwitchProps = {
  /** The name that screen readers announce. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(value ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <TouchTarget
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
    >
      <Track $isOn={value}>
        <Animated.View style={thumbStyle}>
          <Dot color={value ? 'onAccent' : 'mutedText'} size={THUMB_SIZE} />
        </Animated.View>
      </Track>
    </TouchTarget>
  );
}

const TouchTarget = styled(PressableScale)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET}px;
  align-items: flex-start;
  padding: ${THUMB_INSET}px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accentFill : theme.colors.track)};
`;
