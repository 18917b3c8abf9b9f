import type { ReactElement } from 'react';

import { ListSkeleton, Skeleton, Stack } from '@/components/ui';

export function ResultsSkeleton(): ReactElement {
  return (
    <Stack>
      <Stack gap="lg" paddingY="lg">
        <Skeleton width={88} height={12} />
        <Skeleton width={152} height={12} />
      </Stack>
      <ListSkeleton label="Running your screen" />
    </Stack>
  );
}
