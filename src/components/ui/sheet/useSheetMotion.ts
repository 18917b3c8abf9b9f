import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';

const DISMISS_HEIGHT_FRACTION = 0.3;
/** In points per second. */
const DISMISS_VELOCITY = 800;

type SheetMotionOptions = { visible: boolean; onDragClose: () => void; onExited: () => void };

type SheetMotion = {
  dragGesture: PanGesture;
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
};

/** Slides a sheet in and out with `visible`, and lets a downward drag request its closing. */
export function useSheetMotion({
  visible,
  onDragClose,
  onExited,
}: SheetMotionOptions): SheetMotion {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(1);
  // Separate from hiddenFraction, so that a drag cannot cancel the exit animation and its callback.
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (visible) {
      hiddenFraction.set(withSpring(0, motion.sheetSpring));
      return;
    }
    hiddenFraction.set(
      withTiming(1, { duration: motion.transitionDuration }, (isFinished) => {
        if (isFinished) scheduleOnRN(onExited);
      }),
    );
  }, [visible, hiddenFraction, onExited]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      const isPastThreshold = translationY > panelHeight.get() * DISMISS_HEIGHT_FRACTION;
      if (isPastThreshold || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDragClose);
      dragOffset.set(withSpring(0, motion.sheetSpring));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight.get() + dragOffset.get() }],
  }));

  return {
    dragGesture,
    backdropStyle,
    panelStyle,
    measurePanel: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
