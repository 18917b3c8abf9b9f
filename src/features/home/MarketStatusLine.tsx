import type { ReactElement } from 'react';

import { AppText, Dot, Row } from '@/components/ui';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { formatEasternTime, formatEasternWeekday } from '@/lib/formatDate';
import type { MarketStatus } from '@/services/api/market';
import { breakpoints } from '@/theme';

const STATES = {
  pre: { label: 'Pre-market', color: 'warning' },
  open: { label: 'Market open', color: 'gain' },
  post: { label: 'After hours', color: 'warning' },
  closed: { label: 'Closed', color: 'mutedText' },
} as const;

/** Without a current `status`, the line claims no state and keeps its height. */
export function MarketStatusLine({ status }: { status: MarketStatus | undefined }): ReactElement {
  const isCompact = useScaledWindowWidth() < breakpoints.compact;
  return (
    <Row gap="xs">
      <Dot color={status ? STATES[status.state].color : 'mutedText'} />
      <AppText variant="caption" color="secondaryText">
        {status ? describeStatus(status, isCompact) : 'U.S. market'}
      </AppText>
    </Row>
  );
}

function describeStatus(
  { state, nextOpenAt, nextCloseAt }: MarketStatus,
  isCompact: boolean,
): string {
  const { label } = STATES[state];
  if (state === 'open') {
    const closeTime = formatEasternTime(nextCloseAt);
    return isCompact ? `Open until ${closeTime}` : `${label} · closes ${closeTime}`;
  }
  const weekday = state === 'pre' ? '' : `${formatEasternWeekday(nextOpenAt)} `;
  const openTime = `${weekday}${formatEasternTime(nextOpenAt)}`;
  return isCompact ? `Opens ${openTime}` : `${label} · opens ${openTime}`;
}
