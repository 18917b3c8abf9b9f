import type { ReactElement } from 'react';

import { AppText, Badge, Row, SectionHeader, Stack } from '@/components/ui';
import { useMarketStatus } from '@/hooks/queries/market';
import { formatEasternDateTime } from '@/lib/formatDate';
import { formatCount } from '@/lib/formatNumber';

import { ScoreInfoButton } from './ScoreInfoButton';
import { SaveScreenButton } from '../saved/SaveScreenButton';
import type { CompletedRun } from '../useScreenRunner';

type ResultsHeaderProps = { run: CompletedRun; asOf: string };

export function ResultsHeader({ run, asOf }: ResultsHeaderProps): ReactElement {
  const dataLabel = useMarketStatus().data?.dataLabel;
  const newCount = run.results.filter((result) => result.isNew).length;

  return (
    <Row gap="xs" paddingY="sm">
      <Stack flex gap="xs">
        <SectionHeader
          title={
            run.matchCount > 0
              ? formatCount(run.matchCount, 'match', 'matches')
              : 'No exact matches'
          }
        />
        <Row gap="xs" wrap>
          <AppText variant="footnote" color="secondaryText">
            As of {formatEasternDateTime(asOf)}
          </AppText>
          {run.stale && <Badge label="Stale" tone="warning" />}
          {dataLabel ? <Badge label={dataLabel} /> : null}
          {newCount > 0 && <Badge label={`${newCount} new since last run`} tone="accent" />}
        </Row>
      </Stack>
      <ScoreInfoButton />
      <SaveScreenButton run={run} />
    </Row>
  );
}
