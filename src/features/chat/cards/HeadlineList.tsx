import type { ReactElement } from 'react';

import { NewsRow } from '@/components/NewsRow';
import type { Schemas } from '@/services/api/types';

import { FullWidthRows } from './FullWidthRows';

export function HeadlineList({ card }: { card: Schemas['HeadlinesCard'] }): ReactElement {
  return (
    <FullWidthRows>
      {card.headlines.map((headline) => (
        <NewsRow key={headline.url} item={headline} />
      ))}
    </FullWidthRows>
  );
}
