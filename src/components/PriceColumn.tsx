import type { ReactElement } from 'react';

import { LivePrice } from '@/components/LivePrice';
import { AppText, Stack } from '@/components/ui';
import { formatSignedPercent } from '@/lib/formatNumber';
import type { Quote } from '@/services/api/market';
import { getChangeColor } from '@/theme';

type PriceColumnProps = Pick<Quote, 'symbol' | 'price' | 'changePct'>;

/** A price over its day change, at the end of a row. */
export function PriceColumn({ symbol, price, changePct }: PriceColumnProps): ReactElement {
  return (
    <Stack align="end">
      <LivePrice key={symbol} price={price} variant="rowTitle" />
      <AppText variant="caption" weight="semibold" color={getChangeColor(changePct)} tabular>
        {formatSignedPercent(changePct)}
      </AppText>
    </Stack>
  );
}
