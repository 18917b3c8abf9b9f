import type { ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { ListSkeleton, SectionHeader, Stack } from '@/components/ui';
import { useSymbolSearch } from '@/hooks/queries/market';

import { SymbolMatchList } from './SymbolMatchList';

export function PopularStocks({
  onOpen,
}: {
  onOpen: (symbol: string) => void;
}): ReactElement | null {
  const popularStocks = useSymbolSearch('');
  if (popularStocks.data?.length === 0) return null;

  return (
    <Stack gap="md">
      <SectionHeader title="Popular stocks" />
      <QueryContent
        query={popularStocks}
        skeleton={<ListSkeleton label="Loading popular stocks" />}
        errorTitle="Couldn’t load popular stocks"
        compact
      >
        {(matches) => <SymbolMatchList matches={matches} onOpen={onOpen} />}
      </QueryContent>
    </Stack>
  );
}
