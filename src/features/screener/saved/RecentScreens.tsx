import type { ReactElement } from 'react';

import { Icon, IconCircle, ListCard, SectionHeader, Stack } from '@/components/ui';
import { useRecentScreens, useSavedScreens } from '@/hooks/queries/screener';
import { formatAge } from '@/lib/formatDate';
import { formatCount } from '@/lib/formatNumber';
import type { ScreenDefinition } from '@/services/api/screener';

import { ScreenSummaryRow } from './ScreenSummaryRow';
import { getScreenTitle } from '../screenDefinition';

type RecentScreensProps = { limit?: number; onRun: (definition: ScreenDefinition) => void };

/** Leaves out saved screens, which are listed under their names. */
export function RecentScreens({ limit, onRun }: RecentScreensProps): ReactElement | null {
  const { data: recentScreens = [] } = useRecentScreens();
  const savedSummaries = useSavedScreens().data?.map(({ summary }) => summary);
  const screens = recentScreens.filter(({ summary }) => !savedSummaries?.includes(summary));
  if (screens.length === 0) return null;

  return (
    <Stack gap="md">
      <SectionHeader title="Recent" />
      <ListCard>
        {screens.slice(0, limit).map(({ definition, summary, matchCount, lastRunAt }) => (
          <ScreenSummaryRow
            key={`${lastRunAt} ${summary}`}
            title={getScreenTitle(definition, summary)}
            subtitle={`${formatCount(matchCount, 'match', 'matches')} · ${formatAge(lastRunAt)}`}
            leading={<IconCircle icon="time-outline" tone="neutral" size={40} />}
            trailing={<Icon name="chevron-forward" size={16} color="mutedText" />}
            onRun={() => onRun(definition)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
