import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, BareTextInput, Chip, Row, Stack } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { AlertHint } from './AlertHint';
import { getConditionHint } from './alertText';
import { formatAlertValue, parseAlertValue, type ValueAlertType } from './alertValue';
import type { QuickPick } from './useQuickPicks';

const MAX_TEXT_LENGTH = 14;

type AlertValueFieldProps = {
  symbol: string;
  type: ValueAlertType;
  text: string;
  quickPicks: QuickPick[];
  /** Until then, an invalid text is taken as unfinished and its error reads as a hint. */
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
};

export function AlertValueField({
  symbol,
  type,
  text,
  quickPicks,
  isSubmitted,
  onChangeText,
}: AlertValueFieldProps): ReactElement {
  const quote = useCachedQuote(symbol);
  const { value, error } = parseAlertValue(type, text);
  useErrorAnnouncement(isSubmitted ? error : null);

  return (
    <Stack gap="md">
      <Stack gap="sm">
        <ValueInput
          variant="price"
          accessibilityLabel={type === 'dayMovePct' ? 'Percent move' : 'Alert price'}
          placeholder={type === 'dayMovePct' ? '0%' : '$0.00'}
          keyboardType="decimal-pad"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          onBlur={() => value && onChangeText(formatAlertValue(type, value))}
        />
        {error === undefined ? (
          <AlertHint hint={getConditionHint({ symbol, type, value }, quote)} align="center" />
        ) : (
          <AppText
            variant="caption"
            align="center"
            color={isSubmitted ? 'loss' : 'secondaryText'}
            accessibilityRole={isSubmitted ? 'alert' : 'text'}
            aria-live="polite"
          >
            {error}
          </AppText>
        )}
      </Stack>
      <QuickPickRow gap="sm" justify="center" wrap>
        {quickPicks.map((pick) => (
          <Chip
            key={pick.label}
            kind="toggle"
            label={pick.label}
            selected={pick.text === text}
            onPress={() => onChangeText(pick.text)}
          />
        ))}
      </QuickPickRow>
    </Stack>
  );
}

/** Extends into the sheet's padding, so that three chips fit on one line at 320 points. */
const QuickPickRow = styled(Row)`
  margin: 0 ${({ theme }) => -theme.spacing.md}px;
`;

const ValueInput = styled(BareTextInput)`
  min-height: ${({ theme }) => theme.sizes.listRow}px;
  border-radius: ${({ theme }) => theme.radii.button}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  text-align: center;
`;
