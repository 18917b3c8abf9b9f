import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { DataTime } from '@/components/DataTime';
import { Badge, Row, SectionHeader, Stack } from '@/components/ui';
import { formatEasternDateTime } from '@/lib/formatDate';
import { formatCount } from '@/lib/formatNumber';

import { ScoreInfoButton } from './ScoreInfoButton';
import { SaveScreenButton } from '../saved/SaveScreenButton';
import type { CompletedRun } from '../useScreenRunner';

type ResultsHeaderProps = { run: CompletedRun; asOf: string };

export function ResultsHeader({ run, asOf }: ResultsHeaderProps): ReactElement {
  const newCount = run.results.filter((result) => result.isNew).length;
  const title =
    run.matchCount > 0 ? formatCount(run.matchCount, 'match', 'matches') : 'No exact matches';

  return (
    <Stack>
      <SectionHeader
        title={title}
        trailing={
          <Row>
            <ScoreInfoButton />
            <SaveScreenButton run={run} />
          </Row>
        }
      />
      <Details>
        <DataTime
          text={`As of ${formatEasternDateTime(asOf)}`}
          warning={run.stale ? 'Stale' : null}
        >
          {newCount > 0 && <Badge label={`${newCount} new since last run`} tone="accent" />}
        </DataTime>
      </Details>
    </Stack>
  );
}

// The top margin offsets the height that the buttons' touch targets add to the header.
const Details = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  margin: ${({ theme }) => `${-theme.spacing.sm}px 0 ${theme.spacing.sm}px`};
`;
