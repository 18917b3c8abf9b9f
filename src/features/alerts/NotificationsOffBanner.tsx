import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAccount } from '@/hooks/queries/account';
import { usePushPermission } from '@/hooks/usePushPermission';

export function NotificationsOffBanner(): ReactElement | null {
  const isDenied = usePushPermission() === 'denied';
  const isSwitchedOff = useAccount().data?.pushEnabled === false;
  if (!isDenied && !isSwitchedOff) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Your alerts appear only in Chat."
    />
  );
}
