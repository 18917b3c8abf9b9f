import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import type { ColorName } from '@/theme';

import { MOVING_AVERAGES, type ChartPreferences } from './chartData';
import { toggleChartPreference, useChartPreferencesStore } from './chartPreferencesStore';

const TOGGLES: { name: keyof ChartPreferences; label: string; color?: ColorName }[] = [
  ...MOVING_AVERAGES,
  { name: 'levels', label: 'Levels' },
  { name: 'candlesticks', label: 'Candles' },
];

export function ChartToggles(): ReactElement {
  const preferences = useChartPreferencesStore();
  return (
    <ChipRow>
      {TOGGLES.map(({ name, label, color }) => (
        <Chip
          key={name}
          kind="toggle"
          label={label}
          selected={preferences[name]}
          dotColor={preferences[name] ? color : undefined}
          onPress={() => toggleChartPreference(name)}
        />
      ))}
    </ChipRow>
  );
}
