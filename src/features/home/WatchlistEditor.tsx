import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Card, ScreenScrollView, SectionHeader, Stack, TextLink } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import { MAX_WATCHLIST_SIZE, type WatchedStock } from '@/services/api/watchlist';
import { sizes } from '@/theme';

import { EditableWatchlistRow } from './EditableWatchlistRow';

type WatchlistEditorProps = { stocks: WatchedStock[]; onDone: () => void };

export function WatchlistEditor({ stocks, onDone }: WatchlistEditorProps): ReactElement {
  const { moveStock, removeStock } = useWatchlistActions();
  const rowHeight = Math.round(sizes.listRow * useFontScale());
  const order = useSharedValue(stocks.map(({ symbol }) => symbol));
  useEffect(() => {
    order.set(stocks.map(({ symbol }) => symbol));
  }, [order, stocks]);

  return (
    <>
      <Stack paddingX="lg">
        <SectionHeader
          title={`${stocks.length} of ${MAX_WATCHLIST_SIZE} stocks`}
          trailing={<TextLink alignsEnd label="Done" onPress={onDone} />}
        />
      </Stack>
      <ScreenScrollView contentContainerStyle={{ paddingTop: 0 }}>
        <Card padding="none" style={{ height: stocks.length * rowHeight }}>
          {stocks.map((stock, index) => (
            <EditableWatchlistRow
              key={stock.symbol}
              stock={stock}
              index={index}
              rowCount={stocks.length}
              rowHeight={rowHeight}
              order={order}
              onMove={(position) => moveStock(stock, position)}
              onRemove={() => removeStock(stock.symbol)}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </>
  );
}
