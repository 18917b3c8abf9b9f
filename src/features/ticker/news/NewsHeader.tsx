import type { ReactElement } from 'react';

import { SENTIMENTS } from '@/components/sentiments';
import { AppText, Badge, Icon, PressableScale, SectionHeader, Stack } from '@/components/ui';
import type { NewsPage } from '@/services/api/news';

type NewsHeaderProps = { aggregate: NewsPage['aggregate']; onExplain: () => void };

export function NewsHeader({ aggregate, onExplain }: NewsHeaderProps): ReactElement {
  if (!aggregate) return <SectionHeader title="News" />;

  const { sentiment, positiveCount, neutralCount, negativeCount } = aggregate;
  const { aggregateLabel, tone } = SENTIMENTS[sentiment];
  return (
    <PressableScale onPress={onExplain} accessibilityHint="Explains what this means">
      <Stack gap="xs">
        <SectionHeader
          title="News"
          trailing={
            <>
              <Badge label={aggregateLabel} tone={tone} />
              <Icon name="information-circle-outline" size={18} color="secondaryText" />
            </>
          }
        />
        <AppText variant="caption" color="secondaryText">
          {positiveCount} positive, {neutralCount} neutral, {negativeCount} negative in 14 days
        </AppText>
      </Stack>
    </PressableScale>
  );
}
