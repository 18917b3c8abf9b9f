import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, ScreenHeader } from '@/components/ui';
import { AlertButton } from '@/features/alerts/AlertButton';
import { useWatchlistActions } from '@/hooks/useWatchlistActions';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Quote } from '@/services/api/market';

type TickerHeaderProps = {
  symbol: string;
  quote: Quote | undefined;
  /** Replaces the company's name with the price, once the large price has scrolled away. */
  showsPrice: boolean;
};

export function TickerHeader({ symbol, quote, showsPrice }: TickerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isWatched, getToggleLabel, toggleStock } = useWatchlistActions();

  return (
    <ScreenHeader
      title={symbol}
      subtitle={quote && getSubtitle(quote, showsPrice)}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <AlertButton symbol={symbol} />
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

function getSubtitle({ name, exchange, price, changePct }: Quote, showsPrice: boolean): string {
  if (showsPrice) return `${formatPrice(price)} · ${formatSignedPercent(changePct)}`;
  return exchange ? `${name} · ${exchange}` : name;
}
