import type { ReactElement } from 'react';

import { AppText, Stack } from '@/components/ui';

/** A ticker over its company's name, filling the free width of a row. */
export function StockName({ symbol, name }: { symbol: string; name: string }): ReactElement {
  return (
    <Stack flex>
      <AppText variant="rowTitle" numberOfLines={1}>
        {symbol}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {name}
      </AppText>
    </Stack>
  );
}
