import { Fragment, type ReactElement } from 'react';

import { AppText, BottomSheet, Button, Card, Disclaimer, Divider, Stack } from '@/components/ui';
import { formatEasternDate, formatTradingDate } from '@/lib/formatDate';
import { formatPrice } from '@/lib/formatNumber';
import type { Insight } from '@/services/api/insights';

import { FigureRow, type Figure } from './FigureRow';
import { INSIGHT_STATES } from './insightStates';
import { formatBaseRate, formatPriceWithMove } from './insightText';

type InsightSheetProps = { insight: Insight; visible: boolean; onClose: () => void };

export function InsightSheet({ insight, visible, onClose }: InsightSheetProps): ReactElement {
  const title =
    insight.state === 'open'
      ? 'How this call is graded'
      : `Why this call was ${INSIGHT_STATES[insight.state].label}`;

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <Stack gap="md">
        <AppText>{insight.explanation}</AppText>
        <Card variant="inset" gap="md" paddingY="md">
          {listFigures(insight).map((figure, index) => (
            <Fragment key={figure.label}>
              {index > 0 && <Divider />}
              <FigureRow {...figure} />
            </Fragment>
          ))}
        </Card>
        <Note title="What prompted it" text={insight.setupDescription} />
        <Note
          title="By chance"
          text={`${formatBaseRate(insight)} in earlier windows of this length.`}
        />
        <AppText variant="caption" color="secondaryText">
          Every call is graded on the closing price when its window ends. Calls are never edited or
          removed.
          {insight.splitAdjusted && ' These prices are adjusted for a stock split.'}
        </AppText>
        <Disclaimer />
      </Stack>
    </BottomSheet>
  );
}

function Note({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText">
      <AppText weight="semibold" color="text">
        {title}:
      </AppText>{' '}
      {text}
    </AppText>
  );
}

function listFigures(insight: Insight): Figure[] {
  return [
    {
      label: `Price at call · ${formatEasternDate(insight.createdAt)}`,
      value: formatPrice(insight.priceAtCall),
    },
    { label: 'Needed', value: formatPriceWithMove(insight.threshold, insight.thresholdPct) },
    getLatestPriceFigure(insight),
  ];
}

function getLatestPriceFigure(insight: Insight): Figure {
  if (insight.finalDate !== null) {
    return {
      label: `Close · ${formatTradingDate(insight.finalDate)}`,
      value: formatPriceWithMove(insight.finalPrice, insight.movePct),
    };
  }
  if (insight.state === 'void') {
    return { label: `Close · ${formatEasternDate(insight.windowEnd)}`, value: 'No trading' };
  }
  return {
    label: 'Latest price',
    value: formatPriceWithMove(insight.currentPrice, insight.trackingPct),
  };
}
