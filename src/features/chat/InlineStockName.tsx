import type { ReactElement } from 'react';

import { AppText, Row } from '@/components/ui';

type InlineStockNameProps = { symbol: string; name: string | null };

/** A ticker and its company's name on one line. The name is truncated first. */
export function InlineStockName({ symbol, name }: InlineStockNameProps): ReactElement {
  return (
    <Row gap="sm" align="baseline" style={{ flexGrow: 1, flexShrink: 1 }}>
      <AppText variant="rowTitle" numberOfLines={1}>
        {symbol}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} flex>
        {name}
      </AppText>
    </Row>
  );
}
