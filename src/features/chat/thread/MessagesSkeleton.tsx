import type { ReactElement } from 'react';

import { Row, Skeleton, SkeletonGroup } from '@/components/ui';

export function MessagesSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading messages" gap="md" padding="lg">
      <Row justify="end">
        <Skeleton width="60%" height={40} radius="card" />
      </Row>
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="45%" height={14} />
      <Skeleton height={140} radius="card" />
    </SkeletonGroup>
  );
}
