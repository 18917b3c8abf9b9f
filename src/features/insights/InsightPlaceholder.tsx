import type { ReactElement } from 'react';

import {
  AppText,
  Card,
  Divider,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  TextLink,
} from '@/components/ui';

type InsightPlaceholderProps = { claim: string; isLoading: boolean; onRetry: () => void };

/** Shows a call's claim while its figures load, or after they failed to. */
export function InsightPlaceholder({
  claim,
  isLoading,
  onRetry,
}: InsightPlaceholderProps): ReactElement {
  return (
    <Card gap="md">
      <SectionHeader
        title="Call"
        icon="analytics"
        color="accent"
        trailing={isLoading && <Skeleton width={64} height={22} radius="round" />}
      />
      <AppText>{claim}</AppText>
      {isLoading ? (
        <SkeletonGroup label="Loading this call" gap="md">
          <Skeleton height={6} />
          <Row justify="between">
            <Skeleton width="24%" height={40} />
            <Skeleton width="24%" height={40} />
            <Skeleton width="24%" height={40} />
          </Row>
          <Divider />
          <Skeleton width="75%" height={18} />
        </SkeletonGroup>
      ) : (
        <Row gap="md">
          <AppText variant="caption" color="secondaryText" flex>
            Couldn’t load this call’s figures.
          </AppText>
          <TextLink label="Retry" variant="caption" onPress={onRetry} />
        </Row>
      )}
    </Card>
  );
}
