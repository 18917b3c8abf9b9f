import type { ReactElement } from 'react';

import { AppText, Button, Card } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/lib/formatNumber';
import type { ScreenDefinition, ScreenRelaxation } from '@/services/api/screener';

import { editFilter, removeFilter } from '../screenDefinition';
import type { CompletedRun } from '../useScreenRunner';

type RelaxationCardProps = {
  run: CompletedRun;
  relaxation: ScreenRelaxation;
  onRun: (definition: ScreenDefinition) => void;
};

export function RelaxationCard({ run, relaxation, onRun }: RelaxationCardProps): ReactElement {
  const isOnline = useIsOnline();
  const { filter, removedCount, replacement } = relaxation;

  function runRelaxedScreen(): void {
    onRun(
      replacement
        ? editFilter(run.definition, filter, Number(replacement.value))
        : removeFilter(run.definition, filter, run),
    );
  }

  return (
    <Card variant="accent" gap="md">
      <AppText>
        <AppText weight="bold">“{filter.label}”</AppText> is your tightest criterion. It rules out{' '}
        {formatCount(removedCount, 'stock')}.
      </AppText>
      <Button
        label={replacement ? `Try “${replacement.label}”` : 'Run without it'}
        disabled={!isOnline}
        onPress={runRelaxedScreen}
      />
    </Card>
  );
}
