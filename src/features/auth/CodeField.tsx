import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText, BareTextInput, Row, Stack } from '@/components/ui';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import type { ColorName } from '@/theme';

import { CODE_LENGTH, parseCodeInput } from './parseCodeInput';

// iOS sends no touches to a view whose opacity is 0.01 or less, which would disable the paste menu.
const HIDDEN_INPUT_STYLE: TextStyle = { color: 'transparent', opacity: 0.02 };

type CodeFieldProps = { code: string; error: string | null; onChange: (code: string) => void };

/** One cell per digit, under a single invisible input that provides typing, paste and autofill. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useErrorAnnouncement(error);

  function getBorderColor(index: number): ColorName {
    if (error !== null) return 'loss';
    return isFocused && index === code.length ? 'accent' : 'border';
  }

  return (
    <Stack gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Cell key={index} $borderColor={getBorderColor(index)}>
              <AppText variant="title" weight="semibold" tabular>
                {code[index]}
              </AppText>
            </Cell>
          ))}
        </Row>
        <BareTextInput
          accessibilityLabel="6-digit code"
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, HIDDEN_INPUT_STYLE]}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error !== null && (
        <AppText variant="caption" color="loss" accessibilityRole="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </Stack>
  );
}

const Cell = styled.View<{ $borderColor: ColorName }>`
  flex: 1;
  height: 60px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radii.button}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
