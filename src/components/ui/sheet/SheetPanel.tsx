import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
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
  const { dragGesture, backdropStyle, panelStyle, measurePanel } = useSheetMotion({
    visible,
    onDragClose: onClose,
    onExited,
  });

  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + spacing.xl }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop onPress={() => onClose()} accessible={false} tabIndex={-1} />
        </Animated.View>
        <Animated.View style={[{ flexShrink: 1 }, panelStyle]} onLayout={measurePanel}>
          <Panel
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: insets.bottom, pointerEvents: visible ? 'auto' : 'none' }}
          >
            <Freezable isFrozen={!visible}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <DragHandle />
                  <TitleRow>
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
              <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                <Section gap="lg">{children}</Section>
              </ScrollView>
              {Boolean(footer) && <Section gap="sm">{footer}</Section>}
            </Freezable>
          </Panel>
        </Animated.View>
      </KeyboardAvoidingView>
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

const TitleRow = styled(Row)`
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px ${spacing.xl}px;
`;

const Section = styled(Stack)`
  padding: 0 ${spacing.xl}px ${spacing.lg}px;
`;
