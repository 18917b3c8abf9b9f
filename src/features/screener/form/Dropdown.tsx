import { useState, type ReactElement } from 'react';
import { Keyboard, type ViewStyle } from 'react-native';

import { AppText, BottomSheet, Chip, Icon, PressableRow, Stack } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';
import { radii, sizes, spacing } from '@/theme';

import type { DropdownOption } from './dropdownOptions';

const OPTION_STYLE: ViewStyle = {
  minHeight: sizes.touchTarget,
  marginHorizontal: -spacing.lg,
  borderRadius: radii.button,
};

type DropdownProps<TValue> = {
  title: string;
  options: DropdownOption<TValue>[];
  /** Undefined if the text asks for something that is not one of `options`. */
  value: string | null | undefined;
  /** Replaces the selected option's label on the chip. */
  label?: string;
  description?: string;
  isActive: boolean;
  onSelect: (value: TValue) => void;
};

/** A chip that opens a sheet of options. */
export function Dropdown<TValue extends string | null>({
  title,
  options,
  value,
  label,
  description,
  isActive,
  onSelect,
}: DropdownProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const chipLabel = label ?? selectedOption?.label ?? `Custom ${title.toLowerCase()}`;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: DropdownOption<TValue>): void {
    playSelectionHaptic();
    onSelect(option.value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        kind="dropdown"
        label={chipLabel}
        accessibilityLabel={`${title}: ${chipLabel}`}
        selected={isActive}
        onPress={openSheet}
      />
      <BottomSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {description !== undefined && <AppText color="secondaryText">{description}</AppText>}
        <Stack accessibilityRole="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={option.label}
              option={option}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}

type OptionRowProps = { option: DropdownOption<unknown>; isSelected: boolean; onPress: () => void };

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <PressableRow
      accessibilityRole="radio"
      accessibilityLabel={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      style={OPTION_STYLE}
      onPress={onPress}
    >
      <Stack flex>
        <AppText variant="rowTitle" weight="semibold" color={isSelected ? 'accent' : 'text'}>
          {option.label}
        </AppText>
        {option.description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {option.description}
          </AppText>
        )}
      </Stack>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </PressableRow>
  );
}
