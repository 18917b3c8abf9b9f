import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { MAX_FONT_SCALE, type TextVariant } from '@/theme';

export type BareTextInputProps = TextInputProps & { variant?: TextVariant; ref?: Ref<TextInput> };

/** A themed TextInput without a frame. */
export function BareTextInput({
  variant = 'input',
  style,
  ...inputProps
}: BareTextInputProps): ReactElement {
  const { colors, fonts, isDark, typography } = useTheme();
  const textStyle: TextStyle = {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts[typography[variant].weight],
    fontSize: typography[variant].size,
  };

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      // Android draws selectionColor opaque behind the selected text.
      selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[textStyle, style]}
    />
  );
}
