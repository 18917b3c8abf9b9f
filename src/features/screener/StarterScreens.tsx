import type { ReactElement } from 'react';

import {
  IconCircle,
  ListCard,
  ListRow,
  SectionHeader,
  Stack,
  type IconName,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenDefinition } from '@/services/api/screener';

import { createDefinition } from './screenDefinition';

const STARTERS: { icon: IconName; title: string; query: string }[] = [
  { icon: 'arrow-down-circle-outline', title: 'Pullbacks', query: 'Oversold tech near support' },
  { icon: 'cash-outline', title: 'Steady income', query: 'Low volatility, yield over 3%' },
  { icon: 'trending-up-outline', title: 'Momentum', query: 'Uptrend near 52-week highs' },
  { icon: 'pricetag-outline', title: 'Growth for less', query: 'Sales up 10%+, P/E under 25' },
  { icon: 'flash-outline', title: 'Today’s movers', query: 'Top 10 gainers today' },
];

type StarterScreensProps = { title: string; onRun: (definition: ScreenDefinition) => void };

export function StarterScreens({ title, onRun }: StarterScreensProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Stack gap="md">
      <SectionHeader title={title} />
      <ListCard>
        {STARTERS.map((starter) => (
          <ListRow
            key={starter.title}
            title={starter.title}
            subtitle={starter.query}
            leading={<IconCircle icon={starter.icon} size={40} />}
            disabled={!isOnline}
            onPress={() => onRun(createDefinition(starter.query))}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
