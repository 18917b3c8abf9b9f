import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Card, EmptyState, Icon, PressableScale, Stack } from '@/components/ui';
import { PopularStocks } from '@/features/search/PopularStocks';

export function EmptyWatchlist(): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack>
      <EmptyState
        icon="trending-up"
        title="Add your first stock"
        message="Follow a stock to see what moves it, and why, in plain English."
      >
        <PressableScale onPress={() => navigation.navigate('Search')}>
          <SearchField direction="row" align="center" gap="sm" paddingY="sm">
            <Icon name="search" size={18} color="accent" />
            <AppText variant="input" color="mutedText">
              Search ticker or company
            </AppText>
          </SearchField>
        </PressableScale>
      </EmptyState>
      <PopularStocks onOpen={(symbol) => navigation.navigate('TickerDetail', { symbol })} />
    </Stack>
  );
}

const SearchField = styled(Card)`
  min-height: ${({ theme }) => theme.sizes.input}px;
  border-color: ${({ theme }) => theme.colors.accent};
`;
