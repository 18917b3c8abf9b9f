import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, opacities } from '@/theme';

import { Stack, type StackProps } from './Stack';

const INFINITE_REPEATS = -1;

type SkeletonGroupProps = StackProps & {
  /** What screen readers announce, such as "Loading news". */
  label: string;
};

/** Pulses its Skeleton children together and presents them to screen readers as one element. */
export function SkeletonGroup({ label, ...stackProps }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(opacities.pending, { duration: motion.pulseDuration });
    opacity.set(withRepeat(fade, INFINITE_REPEATS, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-busy
      style={[stackProps.flex && { flex: 1 }, pulseStyle]}
    >
      <Stack {...stackProps} />
    </Animated.View>
  );
}
