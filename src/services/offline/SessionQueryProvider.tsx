import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { createQueryClient } from './queryClient';
import { createPersistOptions, queryPersister } from './queryPersistence';

/** `userId` is undefined while signed out. */
type SessionQueryProviderProps = PropsWithChildren<{ userId: string | undefined }>;

/**
 * Provides the query cache of one session. Give it a new `key` for each session, so that a late
 * response to one account has no way into the cache of the next.
 */
export function SessionQueryProvider({
  userId,
  children,
}: SessionQueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    if (userId === undefined) void queryPersister.removeClient();
  }, [userId]);

  if (userId === undefined) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={createPersistOptions(userId)}>
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}

/** Renders `children` once the stored cache is loaded, so that no skeleton precedes cached data. */
function RestoredContent({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}
