import { memo, type ReactElement } from 'react';

import { Row } from '@/components/ui';
import { AlertProposalCard } from '@/features/alerts/AlertProposalCard';
import type { DataCard } from '@/services/api/threads';

import { CardChart } from './CardChart';
import { CardFrame, type CardFrameProps } from './CardFrame';
import { ComparisonTable } from './ComparisonTable';
import { EarningsHistory } from './EarningsHistory';
import { FigureBars } from './FigureBars';
import { FigureGrid } from './FigureGrid';
import { FigureText } from './FigureText';
import { HeadlineList } from './HeadlineList';
import { ScreenResults } from './ScreenResults';
import { WatchlistProposalCard } from './WatchlistProposalCard';

export const DataCardView = memo(function DataCardView(props: CardFrameProps): ReactElement {
  const { card } = props;
  const priceAndChange = card.type === 'chart' && !card.rebased && (
    <Row gap="sm">
      {card.figures.map((figure) => (
        <FigureText key={figure.label} figure={figure} />
      ))}
    </Row>
  );
  return (
    <CardFrame {...props} trailing={priceAndChange}>
      <CardContent card={card} />
    </CardFrame>
  );
});

function CardContent({ card }: { card: DataCard }): ReactElement {
  switch (card.type) {
    case 'figures':
      return <FigureGrid card={card} />;
    case 'bars':
      return <FigureBars card={card} />;
    case 'chart':
      return <CardChart card={card} />;
    case 'comparison':
      return <ComparisonTable card={card} />;
    case 'earnings':
      return <EarningsHistory card={card} />;
    case 'headlines':
      return <HeadlineList card={card} />;
    case 'screen':
      return <ScreenResults card={card} />;
    case 'alertProposal':
      return <AlertProposalCard card={card} />;
    case 'watchlistProposal':
      return <WatchlistProposalCard card={card} />;
  }
}
