import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from './ListCard';
import { LIST_ROW_STYLE } from './PressableRow';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

type ListSkeletonProps = { label: string; rowCount?: number };

/** The loading state of a ListCard. */
export function ListSkeleton({ label, rowCount = 5 }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={LIST_ROW_STYLE}>
            <Stack flex gap="sm">
              <Skeleton width="32%" height={14} />
              <Skeleton width="64%" height={12} />
            </Stack>
            <Skeleton width={56} height={14} />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
