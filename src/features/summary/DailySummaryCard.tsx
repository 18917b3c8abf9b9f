import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { QueryContent } from '@/components/QueryContent';
import {
  AppText,
  Badge,
  Card,
  Divider,
  Row,
  SectionHeader,
  Stack,
  TextLink,
} from '@/components/ui';
import { useSummary } from '@/hooks/queries/summary';
import { formatTradingDate } from '@/lib/formatDate';
import type { WatchlistSummary } from '@/services/api/summary';

import { MoverRow } from './MoverRow';
import { SummarySkeleton } from './SummarySkeleton';

const FOLLOW_UP_QUESTION = 'What moved in my watchlist and why?';
/** On a shorter window, a third mover would push the whole watchlist off the screen. */
const MIN_FULL_CARD_HEIGHT = 700;
const COMPACT_MOVER_COUNT = 2;

export function DailySummaryCard(): ReactElement {
  return (
    <QueryContent
      query={useSummary()}
      skeleton={<SummarySkeleton />}
      errorTitle="Couldn’t load your summary"
      compact
    >
      {(summary) => summary && <SummaryContent summary={summary} />}
    </QueryContent>
  );
}

function SummaryContent({ summary }: { summary: WatchlistSummary }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < MIN_FULL_CARD_HEIGHT;
  const movers = isCompact ? summary.movers.slice(0, COMPACT_MOVER_COUNT) : summary.movers;
  const tradingDay = formatTradingDate(summary.tradingDate, 'EEE, MMM d');

  return (
    <Container variant="accent" gap="sm">
      <SectionHeader
        icon="sparkles"
        color="accent"
        title={summary.isToday ? 'Today’s summary' : 'Daily summary'}
        trailing={
          summary.stale ? (
            <Badge tone="warning" label={`Stale · ${formatTradingDate(summary.tradingDate)}`} />
          ) : (
            <AppText variant="footnote" color="secondaryText">
              {tradingDay}
            </AppText>
          )
        }
      />
      <AppText variant="rowTitle">{summary.headline}</AppText>
      <Stack gap="xs">
        {movers.map((mover) => (
          <MoverRow key={mover.symbol} mover={mover} />
        ))}
      </Stack>
      <Stack>
        <Divider />
        <Row gap="md">
          <AppText variant="caption" color="secondaryText" flex>
            {summary.breadth}
          </AppText>
          <TextLink
            label="Ask about this"
            variant="caption"
            trailingIcon="chevron-forward"
            onPress={() =>
              navigation.navigate('Thread', { symbol: null, question: FOLLOW_UP_QUESTION })
            }
          />
        </Row>
      </Stack>
    </Container>
  );
}

// The link's touch target supplies the space at the bottom.
const Container = styled(Card)`
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
`;
