import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme';

import { ListCard } from './ListCard';
import { LIST_ROW_STYLE } from './PressableRow';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

type ListSkeletonProps = {
  label: string;
  rowCount?: number;
  /** The rows start with an icon instead of ending with a price. */
  hasAvatars?: boolean;
};

/** The loading state of a ListCard. */
export function ListSkeleton({
  label,
  rowCount = 5,
  hasAvatars = false,
}: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={LIST_ROW_STYLE}>
            {hasAvatars && (
              <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="round" />
            )}
            <Stack flex gap="sm">
              <Skeleton width="32%" height={14} />
              <Skeleton width="64%" height={12} />
            </Stack>
            {!hasAvatars && (
              <Stack align="end" gap="sm">
                <Skeleton width={64} height={14} />
                <Skeleton width={44} height={12} />
              </Stack>
            )}
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
