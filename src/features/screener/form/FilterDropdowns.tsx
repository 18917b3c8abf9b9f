import type { ReactElement } from 'react';

import { ChipRow } from '@/components/ui';

import { Dropdown } from './Dropdown';
import {
  DEFAULT_TIMEFRAME,
  getDropdownValue,
  SECTOR_OPTIONS,
  TIMEFRAME_OPTIONS,
  TREND_OPTIONS,
} from './dropdownOptions';
import { clearChip } from '../screenDefinition';
import type { ScreenDraft } from '../useScreenDraft';

type ChipMetric = 'trend' | 'sector';

/** The trend, timeframe and sector chips. Each follows the text until the user sets it. */
export function FilterDropdowns({ draft }: { draft: ScreenDraft }): ReactElement {
  const { definition, interpretation, setDefinition } = draft;
  const timeframe = definition.timeframe ?? interpretation?.timeframe ?? DEFAULT_TIMEFRAME;

  function getChipProps<TMetric extends ChipMetric>(metric: TMetric) {
    const filter = interpretation?.filters.find((item) => item.metric === metric);
    const value = definition[metric] ?? (filter ? getDropdownValue(filter) : null);
    const onSelect = (selected: (typeof definition)[TMetric]) =>
      setDefinition(
        selected
          ? { ...definition, [metric]: selected }
          : clearChip(definition, metric, interpretation),
      );
    return { value, isActive: value !== null, onSelect };
  }

  return (
    <ChipRow>
      <Dropdown title="Trend" options={TREND_OPTIONS} {...getChipProps('trend')} />
      <Dropdown
        title="Timeframe"
        description="The period over which trends and returns are measured."
        options={TIMEFRAME_OPTIONS}
        value={timeframe}
        label={timeframe}
        isActive={Boolean(definition.timeframe) || timeframe !== DEFAULT_TIMEFRAME}
        onSelect={(selected) => setDefinition({ ...definition, timeframe: selected })}
      />
      <Dropdown title="Sector" options={SECTOR_OPTIONS} {...getChipProps('sector')} />
    </ChipRow>
  );
}
