import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches `queryKey` after a change on the server. `invalidateQueries` alone would keep a query's
 * first request, whose response may predate the change.
 */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
