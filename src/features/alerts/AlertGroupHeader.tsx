import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PriceColumn } from '@/components/PriceColumn';
import { StockName } from '@/components/StockName';
import { Badge, PressableRow } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';

export function AlertGroupHeader({ symbol }: { symbol: string }): ReactElement {
  const navigation = useNavigation();
  const quote = useCachedQuote(symbol);
  return (
    <PressableRow
      accessibilityHint={`Opens ${symbol}`}
      onPress={() => navigation.navigate('TickerDetail', { symbol })}
    >
      <StockName symbol={symbol} name={quote?.name ?? ''} />
      {quote?.stale && <Badge tone="warning" label="Stale" />}
      {quote && <PriceColumn {...quote} />}
    </PressableRow>
  );
}
