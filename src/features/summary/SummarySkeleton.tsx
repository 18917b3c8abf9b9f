import type { ReactElement } from 'react';

import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';

import { BADGE_WIDTH } from './MoverRow';

const MOVER_COUNT = 3;

export function SummarySkeleton(): ReactElement {
  return (
    <Card variant="accent">
      <SkeletonGroup label="Loading your summary" gap="md">
        <Skeleton width="45%" height={14} />
        <Skeleton width="80%" height={22} />
        {Array.from({ length: MOVER_COUNT }, (_, index) => (
          <Row key={index} gap="md" style={{ minHeight: 38 }}>
            <Skeleton width={BADGE_WIDTH} height={22} />
            <Stack flex gap="sm">
              <Skeleton height={13} />
              <Skeleton width="60%" height={13} />
            </Stack>
          </Row>
        ))}
        <Skeleton width="55%" height={24} />
      </SkeletonGroup>
    </Card>
  );
}
