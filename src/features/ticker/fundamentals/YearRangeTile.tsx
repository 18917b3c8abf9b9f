import type { ReactElement } from 'react';

import { MetricTile, Row } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';
import { formatPercent, formatPrice } from '@/lib/formatNumber';
import type { Fundamentals } from '@/services/api/market';

import { Gauge } from '../Gauge';

type YearRangeTileProps = { fundamentals: Fundamentals; onExplain: () => void };

export function YearRangeTile({
  fundamentals,
  onExplain,
}: YearRangeTileProps): ReactElement | null {
  const { symbol, low52Week, high52Week } = fundamentals;
  const price = useCachedQuote(symbol)?.price;
  if (price === undefined || low52Week === null || high52Week === null) return null;

  // The polled price can set a new high or low before the fundamentals are fetched again.
  const low = Math.min(low52Week, price);
  const high = Math.max(high52Week, price);
  const percent = high === low ? 100 : ((price - low) / (high - low)) * 100;

  return (
    <Row>
      <MetricTile
        label="52-week range"
        value={`${formatPrice(low)} – ${formatPrice(high)}`}
        caption={
          price === high
            ? 'At its high'
            : `Now ${formatPercent((1 - price / high) * 100)} below its high`
        }
        onInfoPress={onExplain}
      >
        <Gauge
          label={`The price is ${formatPercent(percent, 0)} of the way from low to high.`}
          percent={percent}
          zones={[{ color: 'chartLine', percent }]}
        />
      </MetricTile>
    </Row>
  );
}
