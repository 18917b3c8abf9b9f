import type { ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import { EmptyState, ListSkeleton } from '@/components/ui';
import { useSymbolSearch } from '@/hooks/queries/market';

import { recordRecentSearch } from './recentSearchesStore';
import { SymbolMatchList } from './SymbolMatchList';

type SearchResultsProps = { query: string; onOpen: (symbol: string) => void };

export function SearchResults({ query, onOpen }: SearchResultsProps): ReactElement {
  const search = useSymbolSearch(query);
  return (
    <QueryContent
      query={search}
      skeleton={<ListSkeleton label="Searching" rowCount={3} />}
      errorTitle="Couldn’t search"
    >
      {(matches) =>
        matches.length > 0 ? (
          <SymbolMatchList matches={matches} onOpen={onOpen} onToggle={recordRecentSearch} />
        ) : (
          <EmptyState
            icon="search"
            title="No U.S. stock found"
            message="Try a ticker like AAPL, or the name of a company listed in the U.S."
          />
        )
      }
    </QueryContent>
  );
}
