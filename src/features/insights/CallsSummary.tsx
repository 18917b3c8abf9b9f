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
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { formatPercent } from '@/lib/formatNumber';
import type { InsightStatistics } from '@/services/api/insights';
import { breakpoints, spacing, type ColorName } from '@/theme';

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

type StatisticsProps = { statistics: InsightStatistics };
/** At a large text size, the counts and the rates each become a line of text. */
type LayoutProps = { isInline: boolean };

function SummaryCard({ statistics }: StatisticsProps): ReactElement {
  const isInline = useScaledWindowWidth() < breakpoints.narrow;
  const { rightCount, wrongCount, openCount } = statistics;

  return (
    <Card direction="row" align="center" gap="xs" padding="md">
      <Stack flex direction={isInline ? 'column' : 'row'} gap={isInline ? 'none' : 'sm'}>
        <Counts justify={isInline ? 'start' : 'around'} wrap={isInline}>
          <CallCount label="Right" count={rightCount} color="gain" isInline={isInline} />
          <CallCount label="Wrong" count={wrongCount} color="loss" isInline={isInline} />
          <CallCount label="Open" count={openCount} color="text" isInline={isInline} />
        </Counts>
        {!isInline && <Divider vertical />}
        <HitRate statistics={statistics} isInline={isInline} />
      </Stack>
      <Icon name="chevron-forward" size={16} color="mutedText" />
    </Card>
  );
}

type CallCountProps = LayoutProps & { label: string; count: number; color: ColorName };

function CallCount({ label, count, color, isInline }: CallCountProps): ReactElement {
  return (
    <Figure $isInline={isInline} accessible accessibilityLabel={`${count} ${label}`}>
      <AppText
        variant={isInline ? 'footnote' : 'rowTitle'}
        weight="bold"
        color={count > 0 ? color : 'mutedText'}
      >
        {count}
      </AppText>
      <AppText variant={isInline ? 'footnote' : 'caption'} color="secondaryText">
        {label}
      </AppText>
    </Figure>
  );
}

function HitRate({ statistics, isInline }: StatisticsProps & LayoutProps): ReactElement {
  const { hitRate, chanceRate } = statistics;
  return (
    <Figure $isInline={isInline} accessible style={{ flexGrow: 1, flexShrink: 1 }}>
      {hitRate !== null && (
        <AppText variant={isInline ? 'footnote' : 'rowTitle'} weight="bold" align="center">
          {formatPercent(hitRate, 0)} hit rate
        </AppText>
      )}
      <AppText variant={isInline ? 'footnote' : 'caption'} color="secondaryText" align="center">
        {hitRate === null ? 'No resolved calls yet' : `${formatPercent(chanceRate, 0)} by chance`}
      </AppText>
    </Figure>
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
  column-gap: ${spacing.sm}px;
`;

const Figure = styled.View<{ $isInline: boolean }>`
  flex-flow: ${({ $isInline }) => ($isInline ? 'row wrap' : 'column nowrap')};
  align-items: center;
  justify-content: ${({ $isInline }) => ($isInline ? 'flex-start' : 'center')};
  column-gap: ${spacing.xs}px;
`;
