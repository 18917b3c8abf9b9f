import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { alertsResource } from '@/hooks/queries/alerts';
import { watchlistResource } from '@/hooks/queries/watchlist';
import type { EditableResource } from '@/services/offline/editQueue';
import { EditReplayer } from '@/services/offline/EditReplayer';

const EDITABLE_RESOURCES: EditableResource<unknown, unknown>[] = [
  watchlistResource,
  alertsResource,
];

/** Sends the queued edits for as long as the calling component is mounted. */
export function useEditReplay(): void {
  const queryClient = useQueryClient();
  useEffect(() => new EditReplayer(queryClient, EDITABLE_RESOURCES).start(), [queryClient]);
}
