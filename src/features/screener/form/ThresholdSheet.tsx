import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet, Button, TextField } from '@/components/ui';
import { useScreenInterpretation } from '@/hooks/queries/screener';
import type { ScreenFilter } from '@/services/api/screener';

import { formatThreshold, getInputUnit, parseThreshold } from './threshold';
import { createDefinition } from '../screenDefinition';

const MAX_TEXT_LENGTH = 12;
// The decimal pad has no minus key, which a loss needs.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type ThresholdSheetProps = {
  /** Null closes the sheet. */
  filter: ScreenFilter | null;
  onApply: (filter: ScreenFilter, value: number) => void;
  onClose: () => void;
};

export function ThresholdSheet({ filter, onApply, onClose }: ThresholdSheetProps): ReactElement {
  return (
    <BottomSheet visible={filter !== null} title="Change the number" onClose={onClose}>
      {filter && <ThresholdForm filter={filter} onApply={onApply} onClose={onClose} />}
    </BottomSheet>
  );
}

function ThresholdForm({
  filter,
  onApply,
  onClose,
}: ThresholdSheetProps & { filter: ScreenFilter }): ReactElement {
  const [text, setText] = useState(() => formatThreshold(filter));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = parseThreshold(filter, text);
  const { metric, operator } = filter;
  const preview = useScreenInterpretation({
    ...createDefinition(),
    filters: [{ metric, operator, value: value ?? filter.value }],
  });

  function submitValue(): void {
    setIsSubmitted(true);
    if (value === null) return;
    onApply(filter, value);
    onClose();
  }

  return (
    <>
      <TextField
        label={getInputUnit(filter).label}
        hint={preview.data?.summary ?? filter.label}
        error={isSubmitted && value === null ? 'Enter a number, like 12.5.' : null}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitValue}
      />
      <Button label="Apply" onPress={submitValue} />
    </>
  );
}
