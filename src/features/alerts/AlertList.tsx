import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { AppText, BottomInset, ListCard, Stack } from '@/components/ui';
import { alertKeys } from '@/hooks/queries/alerts';
import { marketKeys, useQuotePolling } from '@/hooks/queries/market';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Alert } from '@/services/api/alerts';
import { sizes } from '@/theme';

import { AlertGroupHeader } from './AlertGroupHeader';
import { AlertRow } from './AlertRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** The limit of GET /quotes. */
const MAX_POLLED_SYMBOL_COUNT = 200;

type AlertListProps = { alerts: Alert[]; onEdit: (alert: Alert) => void };

/** One card for each stock, in alphabetical order. */
export function AlertList({ alerts, onEdit }: AlertListProps): ReactElement {
  const symbols = [...new Set(alerts.map(({ symbol }) => symbol))].sort();
  useQuotePolling(symbols.slice(0, MAX_POLLED_SYMBOL_COUNT));

  return (
    <FlashList
      data={symbols}
      keyExtractor={(symbol) => symbol}
      renderItem={({ item: symbol }) => (
        <Stack paddingY="sm">
          <ListCard>
            <AlertGroupHeader symbol={symbol} />
            {alerts
              .filter((alert) => alert.symbol === symbol)
              .map((alert) => (
                <AlertRow key={alert.id} alert={alert} onEdit={onEdit} />
              ))}
          </ListCard>
        </Stack>
      )}
      ListHeaderComponent={NotificationsOffBanner}
      ListFooterComponent={AlertRules}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh([alertKeys.all, marketKeys.all])}
    />
  );
}

function AlertRules(): ReactElement {
  return (
    <Stack padding="lg">
      <AppText variant="caption" color="secondaryText" align="center">
        Each alert is sent at most once a trading day. Prices outside regular market hours don’t
        count.
      </AppText>
      <BottomInset />
    </Stack>
  );
}
