import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { styled, ThemeProvider, useTheme } from 'styled-components/native';

import { darkTheme, lightTheme, motion, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { TextLink } from '../TextLink';
import { hideToast, useToastStore, type Toast } from './toastStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and the tallest BottomBar, the composer with its hint. */
const BOTTOM_OFFSET = 108;

/** Draws the toast of `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const needsMoreTime = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(hideToast, needsMoreTime ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  if (Platform.OS !== 'ios') return <ToastView {...toast} />;
  // On iOS, a modal screen covers every sibling of the navigator.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastView {...toast} />
    </FullWindowOverlay>
  );
}

/** Draws the toast again in a Modal, which on Android is a window that covers the ToastHost. */
export function ModalToast(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  return toast && Platform.OS === 'android' ? <ToastView {...toast} /> : null;
}

function ToastView({ message, tone, action }: Toast): ReactElement {
  const { colors, isDark } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const isError = tone === 'error';

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - spacing.md }}
      style={{ position: 'absolute', left: sizes.gutter, right: sizes.gutter, bottom }}
    >
      <Animated.View entering={FadeInDown.duration(motion.transitionDuration)}>
        {/* The inverse theme sets the toast apart from the cards under it. */}
        <ThemeProvider theme={isDark ? lightTheme : darkTheme}>
          <Container gap="md" paddingX="lg" style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}>
            <Icon
              name={isError ? 'alert-circle' : 'checkmark-circle'}
              color={isError ? 'loss' : 'gain'}
            />
            <Stack flex paddingY="md">
              <AppText>{message}</AppText>
            </Stack>
            {action && <TextLink label={action.label} onPress={runAction} />}
          </Container>
        </ThemeProvider>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const Container = styled(Row)`
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.elevated};
`;
