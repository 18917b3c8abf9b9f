import type { ReactElement } from 'react';

import type { BareTextInputProps } from './BareTextInput';
import { FramedTextInput } from './FramedTextInput';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

type PromptInputProps = BareTextInputProps & {
  /** The names of the input and of its button for screen readers. */
  label: string;
  sendLabel: string;
  value: string;
  onSubmit: () => void;
  icon?: IconName;
  sendIcon?: IconName;
  sendDisabled?: boolean;
  allowsEmpty?: boolean;
  loading?: boolean;
};

/** A plain-English input that submits from its send button or the return key. */
export function PromptInput({
  label,
  sendLabel,
  onSubmit,
  icon,
  sendIcon = 'arrow-up',
  sendDisabled = false,
  allowsEmpty = false,
  loading = false,
  ...inputProps
}: PromptInputProps): ReactElement {
  const hasContent = allowsEmpty || inputProps.value.trim() !== '';
  const canSubmit = hasContent && !sendDisabled && !loading;

  return (
    <FramedTextInput
      accessibilityLabel={label}
      returnKeyType="send"
      submitBehavior="blurAndSubmit"
      // react-native-web knows only this older name of the same behavior.
      blurOnSubmit
      onSubmitEditing={canSubmit ? () => onSubmit() : undefined}
      {...inputProps}
      leading={icon && <Icon name={icon} color="accent" />}
      trailing={
        <IconButton
          variant="filled"
          icon={sendIcon}
          label={sendLabel}
          onPress={onSubmit}
          disabled={!canSubmit}
          loading={loading}
        />
      }
    />
  );
}
