import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, ScreenHeader } from '@/components/ui';
import { AlertButton } from '@/features/alerts/AlertButton';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { ChartRange, Quote } from '@/services/api/market';

import type { ListPosition } from './listPosition';

type TickerHeaderProps = {
  symbol: string;
  quote: Quote | undefined;
  position: ListPosition | null;
  chartRange: ChartRange;
  /** Replaces the company's name with the price, once the large price has scrolled away. */
  showsPrice: boolean;
};

export function TickerHeader({
  symbol,
  quote,
  position,
  chartRange,
  showsPrice,
}: TickerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isWatched, getToggleLabel, toggleStock } = useWatchlistActions();

  return (
    <ScreenHeader
      title={symbol}
      subtitle={quote && getSubtitle(quote, position, showsPrice)}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <AlertButton symbol={symbol} chartRange={chartRange} />
          <IconButton
            icon={isWatched(symbol) ? 'star' : 'star-outline'}
            color={isWatched(symbol) ? 'accent' : 'text'}
            label={getToggleLabel(symbol)}
            onPress={() => toggleStock({ symbol, name: quote?.name ?? symbol })}
          />
        </>
      }
    />
  );
}

function getSubtitle(
  { name, exchange, price, changePct }: Quote,
  position: ListPosition | null,
  showsPrice: boolean,
): string {
  if (showsPrice) return `${formatPrice(price)} · ${formatSignedPercent(changePct)}`;
  if (position) return `${position.label} · ${name}`;
  return exchange ? `${name} · ${exchange}` : name;
}
