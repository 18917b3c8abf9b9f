import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui';
import { getErrorMessage } from '@/services/api/ApiError';

type QueryContentProps<TData> = {
  query: { data: TData | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  errorTitle: string;
  /** Fits the error to one section of a screen. */
  compact?: boolean;
  children: (data: TData) => ReactNode;
};

/** Renders a query's data, even after a failed refetch; otherwise its error or its skeleton. */
export function QueryContent<TData>({
  query,
  skeleton,
  errorTitle,
  compact,
  children,
}: QueryContentProps<TData>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      compact={compact}
    />
  );
}
