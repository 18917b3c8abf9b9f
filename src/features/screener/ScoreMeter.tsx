import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, ProgressBar, Stack } from '@/components/ui';

import { getScoreColor } from './scoreBands';

export function ScoreMeter({ score }: { score: number }): ReactElement {
  return (
    <Container gap="xs" align="center">
      <AppText variant="rowTitle" tabular>
        {score}
      </AppText>
      <ProgressBar label="Score" value={score / 100} color={getScoreColor(score)} height={4} />
    </Container>
  );
}

const Container = styled(Stack)`
  min-width: 40px;
`;
