import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { spacing, type ColorName } from '@/theme';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';

/** Unlike padding, the margin keeps scrolled lines clear of the border. */
const INPUT_STYLE: TextStyle = {
  flex: 1,
  maxHeight: 116,
  marginVertical: spacing.sm,
  paddingVertical: 6,
};
const INPUT_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

type FramedTextInputProps = BareTextInputProps & {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

/** A text input whose border shows focus and errors. */
export function FramedTextInput({
  leading,
  trailing,
  isInvalid = false,
  style,
  ...inputProps
}: FramedTextInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'border';

  return (
    <Frame $borderColor={isInvalid ? 'loss' : validBorderColor}>
      {leading}
      <BareTextInput
        {...inputProps}
        hitSlop={INPUT_HIT_SLOP}
        style={[INPUT_STYLE, style]}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      <TrailingSlot>{trailing}</TrailingSlot>
    </Frame>
  );
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  min-height: ${({ theme }) => theme.sizes.input}px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding-left: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.card};
`;

const TrailingSlot = styled.View`
  align-self: flex-end;
  padding: 3px 3px 3px 0;
`;
