import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { format, isToday } from 'date-fns';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

type OfflineBarProps = {
  /** The `dataUpdatedAt` of the screen's main query. Defaults to that of the newest cached query. */
  updatedAt?: number;
};

/** Renders "Offline — as of hh:mm" while offline, and nothing otherwise. */
export function OfflineBar({ updatedAt }: OfflineBarProps): ReactElement | null {
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  if (isOnline) return null;

  const message = formatOfflineMessage(updatedAt ?? getLatestUpdateTime(queryClient));
  return <Banner fullWidth tone="warning" icon="cloud-offline-outline" message={message} />;
}

function getLatestUpdateTime(queryClient: QueryClient): number {
  const queries = queryClient.getQueryCache().getAll();
  return Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt));
}

/** `updatedAt` is 0 for a query that has no data. */
function formatOfflineMessage(updatedAt: number): string {
  if (updatedAt === 0) return 'Offline';
  return `Offline — as of ${format(updatedAt, isToday(updatedAt) ? 'h:mm a' : 'h:mm a, MMM d')}`;
}
