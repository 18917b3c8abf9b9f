import { renderHook } from '@testing-library/react-native';

import { useCrosshairGesture } from '@/features/ticker/chart/useCrosshairGesture';

/** Ten candles on a plot of 300 points. */
function renderGesture() {
  const { gesture, activeIndex } = renderHook(() => useCrosshairGesture(10, 300)).result.current;
  return { activeIndex, handlers: gesture.toGestureArray()[0]!.handlers };
}

test.each([
  [-20, 0],
  [135, 4],
  [340, 9],
])('a drag to x = %p selects candle %p', (x, expectedIndex) => {
  const { activeIndex, handlers } = renderGesture();

  handlers.onUpdate?.({ x } as never);

  expect(activeIndex.get()).toBe(expectedIndex);
});

test('ending the drag clears the selection', () => {
  const { activeIndex, handlers } = renderGesture();
  handlers.onUpdate?.({ x: 135 } as never);

  handlers.onEnd?.({} as never, true);

  expect(activeIndex.get()).toBeNull();
});
