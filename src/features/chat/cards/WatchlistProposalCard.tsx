import type { ReactElement } from 'react';

import { StockName } from '@/components/StockName';
import { Badge, Button, IconCircle, Row, Stack } from '@/components/ui';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import type { Schemas } from '@/services/api/types';

type WatchlistProposalCardProps = { card: Schemas['WatchlistProposalCard'] };

/** Makes the requested watchlist edit in one tap, and shows the result once it holds. */
export function WatchlistProposalCard({ card }: WatchlistProposalCardProps): ReactElement {
  const { symbol, name, action } = card;
  const watchlist = useWatchlistActions();
  const isWatched = watchlist.isWatched(symbol);
  const isDone = isWatched === (action === 'add');

  return (
    <Stack gap="md">
      <Row gap="md">
        <IconCircle icon={isWatched ? 'star' : 'star-outline'} />
        <StockName symbol={symbol} name={name} />
        {isDone && (
          <Badge icon="checkmark" tone="gain" label={isWatched ? 'Watching' : 'Not watching'} />
        )}
      </Row>
      {!isDone && (
        <Button
          variant={isWatched ? 'secondary' : 'primary'}
          label={isWatched ? 'Remove from watchlist' : 'Add to watchlist'}
          accessibilityLabel={watchlist.getToggleLabel(symbol)}
          onPress={() => watchlist.toggleStock(card)}
        />
      )}
    </Stack>
  );
}
