import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/theme';

/** Leaves room between a focused field and the keyboard for the field's error and its button. */
const KEYBOARD_OFFSET = sizes.button + spacing.xxxl + spacing.lg;

const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: sizes.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
};

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[CONTENT_STYLE, contentContainerStyle]}
    />
  );
}
