import type { ReactElement } from 'react';

import { AppText, Dot, Row } from '@/components/ui';
import { formatEasternTime, formatEasternWeekday } from '@/lib/formatDate';
import type { MarketStatus } from '@/services/api/market';

const STATES = {
  pre: { label: 'Pre-market', color: 'warning' },
  open: { label: 'Market open', color: 'gain' },
  post: { label: 'After hours', color: 'warning' },
  closed: { label: 'Closed', color: 'mutedText' },
} as const;

/** Without a current `status`, the line claims no state and keeps its height. */
export function MarketStatusLine({ status }: { status: MarketStatus | undefined }): ReactElement {
  return (
    <Row gap="xs">
      <Dot color={status ? STATES[status.state].color : 'mutedText'} />
      <AppText variant="caption" color="secondaryText">
        {status ? `${STATES[status.state].label} · ${describeNextChange(status)}` : 'U.S. market'}
      </AppText>
    </Row>
  );
}

function describeNextChange({ state, nextOpenAt, nextCloseAt }: MarketStatus): string {
  if (state === 'open') return `closes ${formatEasternTime(nextCloseAt)}`;
  if (state === 'pre') return `opens ${formatEasternTime(nextOpenAt)}`;
  return `opens ${formatEasternWeekday(nextOpenAt)} ${formatEasternTime(nextOpenAt)}`;
}
