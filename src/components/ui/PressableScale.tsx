import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, opacities } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type PressableScaleProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A button that shrinks while pressed. Reanimated skips the transition under reduced motion. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // A busy control ignores presses but keeps its spinner legible.
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  function animateScale(target: number): void {
    scale.set(withTiming(target, { duration: motion.pressDuration }));
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      onPressIn={() => animateScale(motion.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[{ opacity: isDimmed ? opacities.disabled : 1 }, style, scaleStyle]}
    />
  );
}
