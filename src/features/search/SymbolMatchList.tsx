import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { PriceColumn } from '@/components/PriceColumn';
import { StockName } from '@/components/StockName';
import { AppText, IconButton, ListCard, PressableRow, Row, Stack } from '@/components/ui';
import { useMarketStatus } from '@/hooks/queries/market';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import { formatTradingDate } from '@/lib/formatDate';
import type { SymbolMatch } from '@/services/api/market';

type SymbolMatchListProps = {
  matches: SymbolMatch[];
  onOpen: (symbol: string) => void;
  onToggle?: (symbol: string) => void;
};

/** Stocks that open from their row and are added or removed with its button. */
export function SymbolMatchList({ matches, onOpen, onToggle }: SymbolMatchListProps): ReactElement {
  const { isWatched, getToggleLabel, toggleStock } = useWatchlistActions();

  function handleToggle(match: SymbolMatch): void {
    toggleStock(match);
    onToggle?.(match.symbol);
  }

  return (
    <Stack gap="md">
      <ListCard>
        {matches.map((match) => (
          <Row key={match.symbol}>
            <MatchButton onPress={() => onOpen(match.symbol)}>
              <StockName {...match} />
              <PriceColumn {...match} />
            </MatchButton>
            <Stack paddingX="xs">
              <IconButton
                variant="plain"
                size={28}
                color="accent"
                icon={isWatched(match.symbol) ? 'checkmark-circle' : 'add-circle-outline'}
                label={getToggleLabel(match.symbol)}
                onPress={() => handleToggle(match)}
              />
            </Stack>
          </Row>
        ))}
      </ListCard>
      <PriceDateNote />
    </Stack>
  );
}

function PriceDateNote(): ReactElement | null {
  const market = useMarketStatus().data;
  if (!market?.latestTradingDate) return null;
  return (
    <AppText variant="footnote" color="secondaryText" align="center">
      {market.dataLabel ?? 'Prices'} as of {formatTradingDate(market.latestTradingDate)}
    </AppText>
  );
}

const MatchButton = styled(PressableRow)`
  flex: 1;
  padding-right: ${({ theme }) => theme.spacing.xs}px;
`;
