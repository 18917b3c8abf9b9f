import type { PropsWithChildren, ReactElement } from 'react';

import { AppText, Badge, Row } from '@/components/ui';
import { useMarketStatus } from '@/hooks/queries/market';
import { spacing } from '@/theme';

type DataTimeProps = PropsWithChildren<{ text: string; warning: string | null }>;

/** The time of market data, with its warning and the server's notice, such as "Simulated prices". */
export function DataTime({ text, warning, children }: DataTimeProps): ReactElement {
  const dataLabel = useMarketStatus().data?.dataLabel;

  return (
    <Row wrap style={{ flexShrink: 1, columnGap: spacing.sm, rowGap: spacing.xs }}>
      {warning !== null && <Badge label={warning} tone="warning" />}
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
      {dataLabel ? <Badge label={dataLabel} /> : null}
      {children}
    </Row>
  );
}
