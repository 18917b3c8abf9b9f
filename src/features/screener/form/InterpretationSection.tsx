import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Chip, SectionHeader, Stack, TextLink } from '@/components/ui';
import type { ScreenDefinition, ScreenFilter, ScreenInterpretation } from '@/services/api/screener';

import { getDropdownValue } from './dropdownOptions';
import { EditableChip } from './EditableChip';
import { InterpretationNotices } from './InterpretationNotices';
import { ThresholdSheet } from './ThresholdSheet';
import { editFilter, removeFilter } from '../screenDefinition';

type InterpretationSectionProps = {
  definition: ScreenDefinition;
  interpretation: ScreenInterpretation;
  onChange: (definition: ScreenDefinition) => void;
  onClear: () => void;
};

export function InterpretationSection({
  definition,
  interpretation,
  onChange,
  onClear,
}: InterpretationSectionProps): ReactElement {
  const [editedFilter, setEditedFilter] = useState<ScreenFilter | null>(null);
  const { sortLabel, limit } = interpretation;
  const otherFilters = interpretation.filters.filter((filter) => !getDropdownValue(filter));
  // The dropdowns already show their own filters, which are repeated only if there are no others.
  const filters = otherFilters.length > 0 || sortLabel ? otherFilters : interpretation.filters;

  function renderFilter(filter: ScreenFilter): ReactElement {
    const { label, unit } = filter;
    const handleRemove = () => onChange(removeFilter(definition, filter, interpretation));
    return unit ? (
      <EditableChip
        key={label}
        label={label}
        onEdit={() => setEditedFilter(filter)}
        onRemove={handleRemove}
      />
    ) : (
      <Chip key={label} kind="removable" label={label} onPress={handleRemove} />
    );
  }

  return (
    <Stack>
      <SectionHeader
        title="How we read it"
        trailing={
          <TextLink
            variant="caption"
            alignsEnd
            label="Clear"
            accessibilityLabel="Clear screen"
            onPress={onClear}
          />
        }
      />
      <CriteriaList>
        {filters.map(renderFilter)}
        {sortLabel !== null && (
          <Chip
            kind="removable"
            icon="swap-vertical"
            label={sortLabel}
            onPress={() => onChange({ ...definition, ignoresSort: true })}
          />
        )}
        {limit !== null && (
          <Chip
            kind="removable"
            label={`Top ${limit}`}
            onPress={() => onChange({ ...definition, ignoresLimit: true })}
          />
        )}
      </CriteriaList>
      <InterpretationNotices interpretation={interpretation} />
      <ThresholdSheet
        filter={editedFilter}
        onApply={(filter, value) => onChange(editFilter(definition, filter, value))}
        onClose={() => setEditedFilter(null)}
      />
    </Stack>
  );
}

// Touch targets already space the rows, and the margin offsets that of the Clear link.
const CriteriaList = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  margin-top: ${({ theme }) => -theme.spacing.sm}px;
  pointer-events: box-none;
`;
