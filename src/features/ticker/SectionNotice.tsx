import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, type IconName } from '@/components/ui';

type SectionNoticeProps = { icon: IconName; title: string; message: string };

/** The empty state of one section of Ticker Detail. */
export function SectionNotice({ icon, title, message }: SectionNoticeProps): ReactElement {
  return (
    <ListCard>
      <ListRow leading={<IconCircle icon={icon} />} title={title} subtitle={message} />
    </ListCard>
  );
}
