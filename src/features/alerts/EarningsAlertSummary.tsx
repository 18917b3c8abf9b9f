import type { ReactElement } from 'react';

import { AppText, IconCircle, Stack } from '@/components/ui';
import { useFundamentals } from '@/hooks/queries/market';
import { formatTradingDate } from '@/lib/formatDate';

import { AlertHint } from './AlertHint';
import { ALERT_ICONS, getConditionHint } from './alertText';

export function EarningsAlertSummary({ symbol }: { symbol: string }): ReactElement {
  const nextReportDate = useFundamentals(symbol).data?.nextEarningsDate;
  return (
    <Stack align="center" gap="sm" paddingY="sm">
      <IconCircle icon={ALERT_ICONS.earnings} size={48} />
      <AppText variant="heading" align="center">
        {nextReportDate ? `Next report ${formatTradingDate(nextReportDate)}` : 'No report date yet'}
      </AppText>
      <AlertHint
        hint={getConditionHint({ symbol, type: 'earnings', value: null })}
        align="center"
      />
    </Stack>
  );
}
