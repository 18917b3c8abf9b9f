import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';

import { clamp } from '@/lib/clamp';
import { moveItem } from '@/lib/moveItem';
import { motion } from '@/theme';

type RowDragOptions = {
  symbol: string;
  /** The row's index before the drag. */
  index: number;
  rowHeight: number;
  /** The symbols in their displayed order, which a drag changes on the UI thread. */
  order: SharedValue<string[]>;
  onDrop: (index: number) => void;
};

type RowDrag = { gesture: PanGesture; rowStyle: AnimatedStyle<ViewStyle> };

/** Positions a row by its index in `order`, or under the finger while it is dragged. */
export function useRowDrag({ symbol, index, rowHeight, order, onDrop }: RowDragOptions): RowDrag {
  const { card: restingColor, pressed: draggedColor } = useTheme().colors;
  const dragY = useSharedValue<number | null>(null);

  const gesture = Gesture.Pan()
    .withTestId(`reorder-${symbol}`)
    // Activating at once takes the touch before the enclosing ScrollView does.
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const symbols = order.get();
      const y = clamp(index * rowHeight + translationY, 0, (symbols.length - 1) * rowHeight);
      const targetIndex = Math.round(y / rowHeight);
      dragY.set(y);
      if (symbols[targetIndex] !== symbol) order.set(moveItem(symbols, symbol, targetIndex));
    })
    .onEnd(() => {
      const targetIndex = order.get().indexOf(symbol);
      dragY.set(null);
      if (targetIndex !== index) scheduleOnRN(onDrop, targetIndex);
    });

  const rowStyle = useAnimatedStyle(() => {
    const orderIndex = order.get().indexOf(symbol);
    const restingY = (orderIndex < 0 ? index : orderIndex) * rowHeight;
    const translateY = dragY.get() ?? withTiming(restingY, { duration: motion.transitionDuration });
    const isDragged = dragY.get() !== null;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? draggedColor : restingColor,
      transform: [{ translateY }],
    };
  });

  return { gesture, rowStyle };
}
