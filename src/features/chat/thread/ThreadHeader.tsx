import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Badge, IconButton, ScreenHeader } from '@/components/ui';
import { useQuote } from '@/hooks/queries/market';
import { getQuoteWarning } from '@/lib/describeQuote';
import { formatPrice, formatSignedPercent } from '@/lib/formatNumber';
import type { Quote } from '@/services/api/market';
import type { Thread } from '@/services/api/threads';
import { getChangeColor } from '@/theme';

import { MuteButton } from './MuteButton';

export function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  if (thread.symbol !== null) return <StockThreadHeader thread={thread} symbol={thread.symbol} />;

  return (
    <ScreenHeader
      title="General"
      subtitle="Any stock or the market"
      onBack={() => navigation.goBack()}
      actions={<MuteButton thread={thread} />}
    />
  );
}

function StockThreadHeader({ thread, symbol }: { thread: Thread; symbol: string }): ReactElement {
  const navigation = useNavigation();
  const { data: quote, error } = useQuote(symbol);
  const warning = quote && getQuoteWarning({ ...quote, stale: quote.stale || error !== null });

  return (
    <ScreenHeader
      title={symbol}
      badge={warning ? <Badge label={warning} tone="warning" /> : null}
      subtitle={quote ? <QuoteLine quote={quote} /> : thread.name}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <MuteButton thread={thread} />
          <IconButton
            icon="stats-chart"
            label={`Open the ${symbol} chart`}
            onPress={() =>
              navigation.navigate('TickerDetail', { symbol }, { pop: true, merge: true })
            }
          />
        </>
      }
    />
  );
}

function QuoteLine({ quote }: { quote: Quote }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
      {formatPrice(quote.price)} ·{' '}
      <AppText color={getChangeColor(quote.changePct)}>
        {formatSignedPercent(quote.changePct)}
      </AppText>
    </AppText>
  );
}
