import type { ReactElement } from 'react';

import { ListCard, SectionHeader, Stack } from '@/components/ui';
import { useAlerts } from '@/hooks/queries/alerts';
import type { Alert } from '@/services/api/alerts';

import { AlertRow } from './AlertRow';

type StockAlertListProps = { symbol: string; onEdit: (alert: Alert) => void };

export function StockAlertList({ symbol, onEdit }: StockAlertListProps): ReactElement | null {
  const alerts = useAlerts().data?.filter((alert) => alert.symbol === symbol);
  if (!alerts?.length) return null;
  return (
    <Stack gap="sm">
      <SectionHeader title={`Your ${symbol} alerts`} />
      <ListCard>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onEdit={onEdit} />
        ))}
      </ListCard>
    </Stack>
  );
}
