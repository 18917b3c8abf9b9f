import { memo, useState, type ReactElement } from 'react';

import { NewsRow } from '@/components/NewsRow';
import { QueryContent } from '@/components/QueryContent';
import { Button, ListCard, ListSkeleton, showToast, Stack } from '@/components/ui';
import { useNews } from '@/hooks/queries/news';
import { getErrorMessage } from '@/services/api/ApiError';

import type { ExplainTerm } from '../ExplainTerm';
import { SectionNotice } from '../SectionNotice';
import { NewsHeader } from './NewsHeader';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 10;

type NewsSectionProps = { symbol: string; onExplain: ExplainTerm };

export const NewsSection = memo(function NewsSection({
  symbol,
  onExplain,
}: NewsSectionProps): ReactElement {
  const news = useNews(symbol);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const loadedCount = news.data?.items.length ?? 0;

  async function showMoreRows(): Promise<void> {
    const nextRowCount = rowCount + ROW_COUNT_INCREMENT;
    setRowCount(nextRowCount);
    if (nextRowCount <= loadedCount || !news.hasNextPage) return;
    const { error } = await news.fetchNextPage();
    if (error) showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  return (
    <Stack gap="md">
      <NewsHeader
        aggregate={news.data?.aggregate ?? null}
        onExplain={() => onExplain('newsSentiment')}
      />
      <QueryContent
        query={news}
        skeleton={<ListSkeleton label="Loading news" rowCount={3} />}
        errorTitle="Couldn’t load the news"
        compact
      >
        {({ items }) =>
          items.length === 0 ? (
            <SectionNotice
              icon="newspaper-outline"
              title="No recent news"
              message={`Headlines about ${symbol} will appear here.`}
            />
          ) : (
            <ListCard>
              {items.slice(0, rowCount).map((item) => (
                <NewsRow key={item.id} item={item} />
              ))}
              {(rowCount < loadedCount || news.hasNextPage) && (
                <Button
                  variant="plain"
                  label="More headlines"
                  loading={news.isFetchingNextPage}
                  onPress={() => void showMoreRows()}
                />
              )}
            </ListCard>
          )
        }
      </QueryContent>
    </Stack>
  );
});
