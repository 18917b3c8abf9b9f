import { memo, type ReactElement, type ReactNode } from 'react';

import { QueryContent } from '@/components/QueryContent';
import {
  Badge,
  Banner,
  Card,
  MetricTile,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import { useFundamentals } from '@/hooks/queries/market';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { formatTradingDate } from '@/lib/formatDate';
import { MISSING_VALUE } from '@/lib/formatNumber';
import type { Fundamentals } from '@/services/api/market';
import { breakpoints } from '@/theme';

import type { ExplainTerm } from '../ExplainTerm';
import { SectionNotice } from '../SectionNotice';
import { buildTileRows } from './fundamentalTiles';
import { YearRangeTile } from './YearRangeTile';

type FundamentalsSectionProps = { symbol: string; onExplain: ExplainTerm };

export const FundamentalsSection = memo(function FundamentalsSection({
  symbol,
  onExplain,
}: FundamentalsSectionProps): ReactElement {
  const query = useFundamentals(symbol);
  const sector = query.data?.sector;

  return (
    <Stack gap="md">
      <SectionHeader title="Fundamentals" trailing={sector && <Badge label={sector} />} />
      <QueryContent
        query={query}
        skeleton={<FundamentalsSkeleton />}
        errorTitle="Couldn’t load the fundamentals"
        compact
      >
        {(fundamentals) => (
          <>
            {fundamentals.missingResultDate !== null && (
              <Banner
                icon="information-circle-outline"
                message={describeMissingResult(
                  fundamentals.missingResultDate,
                  fundamentals.lastEarningsDate,
                )}
              />
            )}
            <TileGrid fundamentals={fundamentals} onExplain={onExplain} />
            <YearRangeTile fundamentals={fundamentals} onExplain={() => onExplain('range52Week')} />
          </>
        )}
      </QueryContent>
    </Stack>
  );
});

function describeMissingResult(reportDate: string, lastResultDate: string | null): string {
  const sentence = `Earnings report of ${formatTradingDate(reportDate)}: result not available.`;
  if (lastResultDate === null) return sentence;
  return `${sentence} The last known result is from ${formatTradingDate(lastResultDate)}.`;
}

function TileGrid({
  fundamentals,
  onExplain,
}: {
  fundamentals: Fundamentals;
  onExplain: ExplainTerm;
}): ReactNode {
  const isNarrow = useScaledWindowWidth() < breakpoints.narrow;
  const pairs = buildTileRows(fundamentals);
  const rows = isNarrow ? pairs.flat().map((tile) => [tile]) : pairs;
  if (rows.flat().every(({ value }) => value === MISSING_VALUE)) {
    const message = fundamentals.isEtf
      ? 'This is a fund, so it has no earnings or revenue of its own.'
      : 'Earnings and revenue will appear here once they are available.';
    return (
      <SectionNotice icon="document-text-outline" title="No company figures" message={message} />
    );
  }
  return rows.map((tiles, index) => (
    <Row key={index} gap="md" align="stretch">
      {tiles.map(({ term, ...tile }) => (
        <MetricTile key={term} {...tile} onInfoPress={() => onExplain(term)} />
      ))}
    </Row>
  ));
}

function FundamentalsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading fundamentals" gap="md">
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap="md">
          <TileSkeleton />
          <TileSkeleton />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

function TileSkeleton(): ReactElement {
  return (
    <Card flex gap="md">
      <Skeleton width="60%" height={12} />
      <Skeleton width="45%" height={22} />
      <Skeleton width="80%" height={12} />
    </Card>
  );
}
