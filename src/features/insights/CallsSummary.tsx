import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { QueryContent } from '@/components/QueryContent';
import {
  AppText,
  Card,
  Divider,
  Icon,
  PressableScale,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import { useThreadInsights } from '@/hooks/queries/insights';
import { formatPercent } from '@/lib/formatNumber';
import type { InsightStatistics } from '@/services/api/insights';
import type { ColorName } from '@/theme';

import { CallsSheet } from './CallsSheet';

type CallsSummaryProps = { threadId: string; symbol: string; name: string };

export function CallsSummary({ threadId, ...stock }: CallsSummaryProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <QueryContent
      query={useThreadInsights(threadId)}
      skeleton={<SummarySkeleton />}
      errorTitle="Couldn’t load the calls"
      compact
    >
      {({ items, statistics }) => (
        <>
          <PressableScale
            accessibilityHint="Explains calls and lists them"
            onPress={() => setIsSheetVisible(true)}
          >
            <SummaryCard statistics={statistics} />
          </PressableScale>
          <CallsSheet
            stock={stock}
            insights={items}
            visible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
    </QueryContent>
  );
}

function SummaryCard({ statistics }: { statistics: InsightStatistics }): ReactElement {
  return (
    <Card direction="row" gap="sm" padding="md">
      <Counts justify="around" gap="sm">
        <CallCount label="Right" count={statistics.rightCount} color="gain" />
        <CallCount label="Wrong" count={statistics.wrongCount} color="loss" />
        <CallCount label="Open" count={statistics.openCount} color="text" />
      </Counts>
      <Divider vertical />
      <HitRate statistics={statistics} />
      <Stack justify="center">
        <Icon name="chevron-forward" size={16} color="mutedText" />
      </Stack>
    </Card>
  );
}

type CallCountProps = { label: string; count: number; color: ColorName };

function CallCount({ label, count, color }: CallCountProps): ReactElement {
  return (
    <Stack align="center" accessibilityLabel={`${count} ${label}`}>
      <AppText variant="rowTitle" color={count > 0 ? color : 'mutedText'}>
        {count}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Stack>
  );
}

function HitRate({ statistics }: { statistics: InsightStatistics }): ReactElement {
  if (statistics.hitRate === null) {
    return (
      <Rates justify="center">
        <AppText variant="caption" color="secondaryText" align="center">
          No resolved calls yet
        </AppText>
      </Rates>
    );
  }
  return (
    <Rates justify="center">
      <AppText variant="rowTitle" align="center">
        {formatPercent(statistics.hitRate, 0)} hit rate
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {formatPercent(statistics.chanceRate, 0)} by chance
      </AppText>
    </Rates>
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <Card paddingY="md">
      <SkeletonGroup label="Loading calls" direction="row" justify="between">
        <Skeleton width="13%" height={40} />
        <Skeleton width="13%" height={40} />
        <Skeleton width="13%" height={40} />
        <Skeleton width="34%" height={40} />
      </SkeletonGroup>
    </Card>
  );
}

const Counts = styled(Row)`
  flex-grow: 3;
`;

const Rates = styled(Stack)`
  flex-grow: 1;
  flex-shrink: 1;
`;
