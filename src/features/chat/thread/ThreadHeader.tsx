import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, IconButton, ScreenHeader } from '@/components/ui';
import { useQuote } from '@/hooks/queries/market';
import { getQuoteWarning } from '@/lib/describeQuote';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Thread } from '@/services/api/threads';
import { getChangeColor } from '@/theme';

import { MuteButton } from './MuteButton';

export function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { symbol, name } = thread;
  return (
    <ScreenHeader
      title={symbol ?? 'General'}
      subtitle={
        symbol === null ? 'Any stock or the market' : <QuoteLine symbol={symbol} name={name} />
      }
      onBack={() => navigation.goBack()}
      actions={
        <>
          <MuteButton thread={thread} />
          {symbol !== null && (
            <IconButton
              icon="stats-chart"
              label={`Open the ${symbol} chart`}
              onPress={() => navigation.navigate('TickerDetail', { symbol }, { pop: true })}
            />
          )}
        </>
      }
    />
  );
}

function QuoteLine({ symbol, name }: { symbol: string; name: string | null }): ReactElement {
  const { data: quote, error } = useQuote(symbol);
  const warning = quote && getQuoteWarning({ ...quote, stale: quote.stale || error !== null });
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={quote ? 2 : 1}>
      {quote ? (
        <>
          {formatPrice(quote.price)} ·{' '}
          <AppText color={getChangeColor(quote.changePct)}>
            {formatSignedPercent(quote.changePct)}
          </AppText>
          {warning && (
            <AppText color="warning" weight="semibold">
              {' '}
              {warning}
            </AppText>
          )}
        </>
      ) : (
        name
      )}
    </AppText>
  );
}
