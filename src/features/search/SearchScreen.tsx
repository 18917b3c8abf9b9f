import { useState, type ReactElement } from 'react';

import { OfflineBar } from '@/components/OfflineBar';
import {
  BottomInset,
  FramedTextInput,
  Icon,
  IconButton,
  Row,
  Screen,
  ScreenScrollView,
  Stack,
  TextLink,
  TOP_EDGES,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RootStackScreenProps } from '@/navigation/types';

import { PopularStocks } from './PopularStocks';
import { RecentSearches } from './RecentSearches';
import { recordRecentSearch } from './recentSearchesStore';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_DELAY_MS = 120;

export function SearchScreen({ navigation }: RootStackScreenProps<'Search'>): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  function openStock(symbol: string): void {
    recordRecentSearch(symbol);
    navigation.replace('TickerDetail', { symbol });
  }

  return (
    <Screen edges={TOP_EDGES}>
      <Row gap="md" paddingX="lg" paddingY="md">
        <Stack flex>
          <FramedTextInput
            accessibilityLabel="Ticker or company"
            placeholder="Ticker or company"
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            leading={<Icon name="search" size={18} color="mutedText" />}
            trailing={
              text !== '' && (
                <IconButton
                  variant="plain"
                  icon="close-circle"
                  label="Clear search"
                  onPress={() => setText('')}
                />
              )
            }
          />
        </Stack>
        <TextLink label="Done" onPress={() => navigation.goBack()} />
      </Row>
      <OfflineBar />
      <ScreenScrollView keyboardDismissMode="on-drag">
        {query === '' ? (
          <>
            <RecentSearches onOpen={openStock} />
            <PopularStocks onOpen={openStock} />
          </>
        ) : (
          <SearchResults query={query} onOpen={openStock} />
        )}
        <BottomInset />
      </ScreenScrollView>
    </Screen>
  );
}
