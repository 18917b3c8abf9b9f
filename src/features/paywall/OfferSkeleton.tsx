import type { ReactElement } from 'react';

import { Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { sizes } from '@/theme';

import { PLAN_OPTION_HEIGHT } from './PlanOption';

const BENEFIT_COUNT = 3;

/** In a short window the benefits are outside the viewport, so they get no placeholders. */
export function OfferSkeleton(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const titleHeight = isShortWindow ? 18 : 29;

  return (
    <SkeletonGroup label="Loading Premium" gap={isShortWindow ? 'lg' : 'xl'}>
      <Stack gap="md" paddingX="sm">
        <Skeleton width={160} height={12} />
        <Skeleton width="90%" height={titleHeight} />
        <Skeleton width="55%" height={titleHeight} />
        <Skeleton width="75%" height={14} />
      </Stack>
      {!isShortWindow && (
        <Stack gap="lg" paddingX="sm">
          {Array.from({ length: BENEFIT_COUNT }, (_, index) => (
            <Row key={index} gap="md">
              <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="round" />
              <Stack flex gap="sm">
                <Skeleton width="55%" height={14} />
                <Skeleton width="35%" height={12} />
              </Stack>
            </Row>
          ))}
        </Stack>
      )}
      <Stack gap="md">
        <Skeleton height={PLAN_OPTION_HEIGHT} radius="card" />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius="card" />
      </Stack>
    </SkeletonGroup>
  );
}
