import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Message } from '@/services/api/threads';
import { spacing } from '@/theme';

const NEAR_END_DISTANCE = 80;

type MessageScrolling = {
  listProps: Partial<FlashListProps<Message>> & { ref: RefObject<FlashListRef<Message> | null> };
  /** The view that has the bounds of the list. */
  viewportRef: RefObject<View | null>;
  isLatestHidden: boolean;
  scrollToLatest: () => void;
  revealView: (view: View) => void;
};

/**
 * Follows the latest turn until the user scrolls up. An answer can be taller than the viewport, so
 * following stops with its question at the top, not at the end of the list.
 */
export function useMessageScrolling(messages: Message[]): MessageScrolling {
  const listRef = useRef<FlashListRef<Message>>(null);
  const viewportRef = useRef<View>(null);
  const positionRef = useRef({ offset: 0, isNearEnd: true, isFollowing: true });
  const [isLatestHidden, setIsLatestHidden] = useState(false);
  const animated = !useReducedMotion();
  const turnIndex = findLatestTurnIndex(messages);
  const turnStart = messages[turnIndex];

  function getTurnOffset(): number {
    return listRef.current?.getLayout(turnIndex)?.y ?? 0;
  }

  function scrollToLatest(): void {
    positionRef.current.isFollowing = true;
    listRef.current?.scrollToOffset({ offset: getTurnOffset(), animated });
  }

  function updateLatestVisibility(): void {
    const { offset, isFollowing } = positionRef.current;
    const visibleEnd = isFollowing
      ? Infinity
      : offset + (listRef.current?.getWindowSize().height ?? 0);
    setIsLatestHidden(getTurnOffset() > visibleEnd);
  }

  function followLatestTurn(): void {
    const { offset, isFollowing } = positionRef.current;
    if (isFollowing && getTurnOffset() > offset) scrollToLatest();
    updateLatestVisibility();
  }

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const previous = positionRef.current;
    const offset = contentOffset.y;
    const isNearEnd = contentSize.height - layoutMeasurement.height - offset < NEAR_END_DISTANCE;
    const isFollowing = isNearEnd || (previous.isFollowing && offset >= previous.offset);
    positionRef.current = { offset, isNearEnd, isFollowing };
    updateLatestVisibility();
  }

  // The user's own question always scrolls into view; a posted message does not interrupt reading.
  const handleNewTurn = useEffectEvent(() => {
    positionRef.current.isFollowing = turnStart?.role === 'user' || positionRef.current.isNearEnd;
  });
  useEffect(() => handleNewTurn(), [turnStart?.id]);

  const revealView = useCallback(
    (view: View) => {
      viewportRef.current?.measureInWindow((_viewportX, viewportY, _width, viewportHeight) => {
        view.measureInWindow((_x, y, _viewWidth, height) => {
          const distanceToTop = y - viewportY - spacing.md;
          const overflowBelow = y + height + spacing.md - (viewportY + viewportHeight);
          const distance = Math.min(distanceToTop, Math.max(overflowBelow, 0));
          listRef.current?.scrollToOffset({
            offset: positionRef.current.offset + distance,
            animated,
          });
        });
      });
    },
    [animated],
  );

  return {
    listProps: {
      ref: listRef,
      // FlashList repeats its initial scroll for a moment, during which a new turn can arrive.
      initialScrollIndex: turnIndex,
      onScroll: trackPosition,
      onContentSizeChange: followLatestTurn,
      onLayout: followLatestTurn,
    },
    viewportRef,
    isLatestHidden,
    scrollToLatest,
    revealView,
  };
}

/** A turn is a posted message, or a question with its answer. */
function findLatestTurnIndex(messages: Message[]): number {
  const index = messages.findLastIndex(({ role }) => role !== 'assistant');
  return Math.max(index, 0);
}
