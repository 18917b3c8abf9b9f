import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { breakpoints, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { ModalToast } from '../toast/ToastHost';
import { useBottomPadding } from '../useBottomPadding';
import { SheetBody } from './SheetBody';
import { useSheetMotion } from './useSheetMotion';

export type SheetContent = PropsWithChildren<{
  title: string;
  /** Stays in view under the scrolling children and above the keyboard. */
  footer?: ReactNode;
}>;

type SheetPanelProps = SheetContent & {
  visible: boolean;
  onClose: () => void;
  onExited: () => void;
};

/** Keeps its last children while `isFrozen`, so that a closing sheet does not go blank. */
const Freezable = memo(
  function Freezable({ children }: PropsWithChildren<{ isFrozen: boolean }>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export function SheetPanel({
  visible,
  title,
  footer,
  onClose,
  onExited,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const gutter = useScaledWindowWidth() < breakpoints.compact ? 'lg' : 'xl';
  const { dragGesture, backdropStyle, panelStyle, measurePanel } = useSheetMotion({
    visible,
    onDragClose: onClose,
    onExited,
  });

  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomPadding}
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + spacing.xl }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop onPress={() => onClose()} accessible={false} tabIndex={-1} />
        </Animated.View>
        <Animated.View style={[{ flexShrink: 1 }, panelStyle]} onLayout={measurePanel}>
          <Panel
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={{ pointerEvents: visible ? 'auto' : 'none' }}
          >
            <Freezable isFrozen={!visible}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <DragHandle />
                  <TitleRow $gutter={spacing[gutter]}>
                    <AppText variant="heading" accessibilityRole="header" flex>
                      {title}
                    </AppText>
                    <IconButton
                      variant="plain"
                      icon="close"
                      size={24}
                      label="Close"
                      onPress={onClose}
                    />
                  </TitleRow>
                </View>
              </GestureDetector>
              <SheetBody gutter={gutter} footer={footer}>
                {children}
              </SheetBody>
            </Freezable>
          </Panel>
        </Animated.View>
      </KeyboardAvoidingView>
      {visible && <ModalToast />}
    </GestureHandlerRootView>
  );
}

const Backdrop = styled.Pressable`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const DragHandle = styled.View`
  width: 36px;
  height: 4px;
  align-self: center;
  margin-top: ${spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.mutedText};
  opacity: 0.5;
`;

const TitleRow = styled(Row)<{ $gutter: number }>`
  padding: ${spacing.sm}px ${({ $gutter }) => $gutter}px;
  margin-right: ${-spacing.md}px;
`;
