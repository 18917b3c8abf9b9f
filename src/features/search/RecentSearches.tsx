import type { ReactElement } from 'react';

import { Chip, ChipRow, SectionHeader, Stack, TextLink } from '@/components/ui';

import { clearRecentSearches, useRecentSearchesStore } from './recentSearchesStore';

export function RecentSearches({
  onOpen,
}: {
  onOpen: (symbol: string) => void;
}): ReactElement | null {
  const symbols = useRecentSearchesStore((state) => state.symbols);
  if (symbols.length === 0) return null;

  return (
    <Stack>
      <SectionHeader
        title="Recent"
        trailing={
          <TextLink
            alignsEnd
            label="Clear"
            accessibilityLabel="Clear recent searches"
            onPress={clearRecentSearches}
          />
        }
      />
      <ChipRow>
        {symbols.map((symbol) => (
          <Chip key={symbol} icon="time-outline" label={symbol} onPress={() => onOpen(symbol)} />
        ))}
      </ChipRow>
    </Stack>
  );
}
