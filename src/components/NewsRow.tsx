import type { ReactElement } from 'react';

import { AppText, Badge, PressableRow, Row, Stack } from '@/components/ui';
import { formatAge } from '@/lib/formatDate';
import type { NewsItem } from '@/services/api/news';
import { openWebPage } from '@/services/openWebPage';

import { SENTIMENTS } from './sentiments';

type NewsRowProps = {
  item: Pick<NewsItem, 'headline' | 'source' | 'publishedAt' | 'url' | 'sentiment'> &
    Partial<Pick<NewsItem, 'namesCompany'>>;
};

export function NewsRow({ item }: NewsRowProps): ReactElement {
  const { label, tone } = SENTIMENTS[item.sentiment];
  return (
    <PressableRow accessibilityRole="link" onPress={() => openWebPage(item.url)}>
      <Stack flex gap="sm">
        <AppText weight="semibold" numberOfLines={3}>
          {item.headline}
        </AppText>
        <Row gap="sm">
          <AppText variant="caption" color="secondaryText" flex>
            {item.namesCompany === false && 'Related · '}
            {item.source} · {formatAge(item.publishedAt)}
          </AppText>
          <Badge label={label} tone={tone} />
        </Row>
      </Stack>
    </PressableRow>
  );
}
