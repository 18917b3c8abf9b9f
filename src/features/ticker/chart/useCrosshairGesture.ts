import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/lib/clamp';
import { playSelectionHaptic } from '@/lib/haptics';

const HORIZONTAL_ACTIVATION_OFFSET = 6;
const VERTICAL_FAILURE_OFFSET = 10;
const LONG_PRESS_DURATION_MS = 180;
/** The strip at the chart's left edge that is left to the iOS back swipe. */
const BACK_SWIPE_WIDTH = 12;

type CrosshairGesture = {
  gesture: ComposedGesture;
  /** The index of the candle under the finger, or null while the chart is not touched. */
  activeIndex: SharedValue<number | null>;
};

/** Tracks a horizontal drag or a long press on the UI thread. A vertical drag still scrolls. */
export function useCrosshairGesture(candleCount: number, plotWidth: number): CrosshairGesture {
  const activeIndex = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    const selectCandle = ({ x }: { x: number }): void => {
      'worklet';
      activeIndex.set(clamp(Math.floor((x / plotWidth) * candleCount), 0, candleCount - 1));
    };
    const createPan = (): PanGesture =>
      Gesture.Pan()
        .hitSlop({ left: -BACK_SWIPE_WIDTH })
        .onStart((event) => {
          selectCandle(event);
          scheduleOnRN(playSelectionHaptic);
        })
        .onUpdate(selectCandle)
        .onEnd(() => activeIndex.set(null));

    return Gesture.Race(
      createPan()
        .activeOffsetX([-HORIZONTAL_ACTIVATION_OFFSET, HORIZONTAL_ACTIVATION_OFFSET])
        .failOffsetY([-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET]),
      createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    );
  }, [activeIndex, candleCount, plotWidth]);

  return { gesture, activeIndex };
}
