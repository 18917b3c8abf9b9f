import type { ReactElement } from 'react';

import { useThreadInsights } from '@/hooks/queries/insights';
import type { Schemas } from '@/services/api/types';

import { InsightDetails } from './InsightDetails';
import { InsightPlaceholder } from './InsightPlaceholder';

type InsightCardProps = { message: Pick<Schemas['MessageResponse'], 'id' | 'threadId' | 'text'> };

export function InsightCard({ message }: InsightCardProps): ReactElement {
  const query = useThreadInsights(message.threadId);
  const insight = query.data?.items.find((item) => item.messageId === message.id);

  if (!insight) {
    return (
      <InsightPlaceholder
        claim={message.text}
        isLoading={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <InsightDetails insight={insight} />;
}
