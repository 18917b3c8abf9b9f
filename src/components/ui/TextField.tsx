import type { ReactElement } from 'react';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { AppText } from './AppText';
import type { BareTextInputProps } from './BareTextInput';
import { FramedTextInput } from './FramedTextInput';
import { Stack } from './Stack';

type TextFieldProps = BareTextInputProps & {
  label: string;
  /** Replaces `hint` under the field. */
  error?: string | null;
  hint?: string;
};

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  useErrorAnnouncement(error);
  const message = error ?? hint;
  return (
    <Stack gap="sm">
      <AppText variant="caption" weight="semibold" color="secondaryText">
        {label}
      </AppText>
      <FramedTextInput accessibilityLabel={label} isInvalid={Boolean(error)} {...inputProps} />
      {message !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'loss' : 'secondaryText'}
          accessibilityRole={error ? 'alert' : 'text'}
          aria-live="polite"
        >
          {message}
        </AppText>
      )}
    </Stack>
  );
}
