import type { ReactElement } from 'react';

import { AppText, Disclaimer, Stack } from '@/components/ui';
import { formatNumber } from '@/lib/formatNumber';
import type { ScreenRun } from '@/services/api/screener';

export function ResultsFooter({ run }: { run: ScreenRun }): ReactElement {
  const { matchCount, results, excludesThinlyTraded } = run;
  return (
    <Stack gap="sm" paddingY="lg">
      {matchCount > results.length && (
        <AppText variant="caption" weight="semibold" color="secondaryText">
          Showing the top {results.length} of {formatNumber(matchCount)}.
        </AppText>
      )}
      <AppText variant="footnote" color="secondaryText">
        {excludesThinlyTraded
          ? 'Leaves out ETFs, stocks that trade under $1M a day and stocks that have stopped trading.'
          : 'Leaves out ETFs and stocks that have stopped trading.'}
      </AppText>
      <Disclaimer />
    </Stack>
  );
}
