import type { ReactElement } from 'react';

import { Icon, IconCircle, ListCard, SectionHeader, Stack } from '@/components/ui';
import { useSavedScreens } from '@/hooks/queries/screener';
import type { ScreenDefinition } from '@/services/api/screener';

import { ScreenSummaryRow } from './ScreenSummaryRow';

type SavedScreenShortcutsProps = { limit: number; onRun: (definition: ScreenDefinition) => void };

export function SavedScreenShortcuts({
  limit,
  onRun,
}: SavedScreenShortcutsProps): ReactElement | null {
  const { data: screens = [] } = useSavedScreens();
  if (screens.length === 0) return null;

  return (
    <Stack gap="md">
      <SectionHeader title="Saved" />
      <ListCard>
        {screens.slice(0, limit).map(({ id, name, summary, definition }) => (
          <ScreenSummaryRow
            key={id}
            title={name}
            subtitle={summary}
            leading={<IconCircle icon="bookmark" size={40} />}
            trailing={<Icon name="chevron-forward" size={16} color="mutedText" />}
            onRun={() => onRun(definition)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
