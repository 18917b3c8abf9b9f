import type { ReactElement } from 'react';

import { AppText, Button, EmptyState, ErrorState, Stack } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/ApiError';
import type { ScreenDefinition } from '@/services/api/screener';

import { RelaxationCard } from './results/RelaxationCard';
import { ResultsHeader } from './results/ResultsHeader';
import { ResultsSkeleton } from './results/ResultsSkeleton';
import { RecentScreens } from './saved/RecentScreens';
import { SavedScreenShortcuts } from './saved/SavedScreenShortcuts';
import { StarterScreens } from './StarterScreens';
import type { ScreenDraft } from './useScreenDraft';
import type { ScreenRunner } from './useScreenRunner';

const SCREENS_PER_SECTION = 3;

type ScreenerStatusProps = {
  draft: ScreenDraft;
  runner: ScreenRunner;
  onRun: (definition: ScreenDefinition) => void;
};

/** The section between the form and the result rows, in each state of a run. */
export function ScreenerStatus(props: ScreenerStatusProps): ReactElement {
  const { draft, runner, onRun } = props;
  const { run } = runner;

  if (runner.isRunning) return <ResultsSkeleton />;
  if (runner.error) {
    return (
      <Stack paddingY="md">
        <ErrorState
          compact
          title="Couldn’t run this screen"
          message={getErrorMessage(runner.error)}
          onRetry={() => onRun(draft.definition)}
        />
      </Stack>
    );
  }
  if (!run?.asOf) return <NoResultsStatus {...props} />;
  return (
    <Stack paddingY="xs">
      {draft.interpretation?.summary !== run.summary && (
        <RunButton label="Update results" {...props} />
      )}
      <ResultsHeader run={run} asOf={run.asOf} />
      {run.relaxation && <RelaxationCard run={run} relaxation={run.relaxation} onRun={onRun} />}
    </Stack>
  );
}

function NoResultsStatus(props: ScreenerStatusProps): ReactElement {
  const { draft, runner, onRun } = props;
  const run = runner.run?.definition === draft.definition ? runner.run : undefined;

  if (run?.isUnderstood && run.contradictions.length === 0) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="No prices yet"
        message="Market data is still loading. This didn’t use one of your screens."
        action={{ label: 'Try again', onPress: () => onRun(draft.definition) }}
      />
    );
  }
  if (draft.interpretation?.isUnderstood) return <RunButton label="Show matches" {...props} />;
  if (draft.interpretation) {
    return (
      <Stack gap="xl" paddingY="xs">
        <AppText variant="caption" color="secondaryText">
          Try a sector, a price, a move or a signal.{run && ' This didn’t use one of your screens.'}
        </AppText>
        <StarterScreens title="For example" onRun={onRun} />
      </Stack>
    );
  }
  return (
    <Stack gap="xl" paddingY="lg">
      <SavedScreenShortcuts limit={SCREENS_PER_SECTION} onRun={onRun} />
      <RecentScreens limit={SCREENS_PER_SECTION} onRun={onRun} />
      <StarterScreens title="Starter screens" onRun={onRun} />
    </Stack>
  );
}

function RunButton({
  label,
  draft,
  onRun,
}: ScreenerStatusProps & { label: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const { interpretation, definition } = draft;
  if (!interpretation?.isUnderstood || interpretation.contradictions.length > 0) return null;
  return (
    <Stack gap="md" paddingY="sm">
      <Button label={label} disabled={!isOnline} onPress={() => onRun(definition)} />
      {interpretation.filters.some((filter) => filter.unit) && (
        <AppText variant="footnote" color="secondaryText" align="center">
          Tap a criterion to change its number.
        </AppText>
      )}
    </Stack>
  );
}
