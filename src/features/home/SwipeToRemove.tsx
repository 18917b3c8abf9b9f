import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { styled, useTheme } from 'styled-components/native';

import { Icon } from '@/components/ui';
import { motion } from '@/theme';

const ACTIVATION_OFFSET = 12;
const REMOVAL_OFFSET = 110;

type SwipeToRemoveProps = PropsWithChildren<{ onRemove: () => void }>;

/** Calls `onRemove` when a row is swiped to the left. Edit mode offers the same as a button. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const underlayStyle = useAnimatedStyle(() => ({
    opacity: Math.min(-offset.get() / REMOVAL_OFFSET, 1),
  }));

  const gesture = Gesture.Pan()
    .withTestId('swipe-to-remove')
    .activeOffsetX(-ACTIVATION_OFFSET)
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -REMOVAL_OFFSET) scheduleOnRN(onRemove);
      offset.set(withTiming(0, { duration: motion.transitionDuration }));
    });

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, underlayStyle]}>
        <Underlay>
          <Icon name="trash-outline" size={22} tone="loss" />
        </Underlay>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, rowStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const Underlay = styled.View`
  flex: 1;
  align-items: flex-end;
  justify-content: center;
  padding-right: ${({ theme }) => theme.spacing.xl}px;
  background-color: ${({ theme }) => theme.tones.loss.fill};
`;
