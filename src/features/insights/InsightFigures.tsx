import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Row, Stack } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { formatEasternDate } from '@/lib/formatDate';
import { formatPrice } from '@/lib/formatNumber';
import type { Insight } from '@/services/api/insights';

import { FigureRow, type Figure } from './FigureRow';
import { formatPriceWithMove } from './insightText';

// Estimates that decide whether three columns fit, without a second layout pass.
const LABEL_CHARACTER_WIDTH = 7.2;
const VALUE_CHARACTER_WIDTH = 8.4;
const HORIZONTAL_SPACING = 98;

export function InsightFigures({ insight }: { insight: Insight }): ReactElement {
  const availableWidth = useWindowDimensions().width - HORIZONTAL_SPACING;
  const fontScale = useFontScale();
  const figures = listFigures(insight);

  if (estimateWidth(figures) * fontScale > availableWidth) {
    return (
      <Stack gap="xs">
        {figures.map((figure) => (
          <FigureRow key={figure.label} {...figure} />
        ))}
      </Stack>
    );
  }
  return (
    <Row justify="between" gap="sm" wrap>
      {figures.map(({ label, value }, index) => (
        <Stack
          key={label}
          align={index === figures.length - 1 ? 'end' : 'start'}
          accessible
          accessibilityLabel={`${label}: ${value}`}
        >
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText weight="semibold">{value}</AppText>
        </Stack>
      ))}
    </Row>
  );
}

function listFigures(insight: Insight): Figure[] {
  return [
    { label: 'At call', value: formatPrice(insight.priceAtCall) },
    { label: 'Close needed', value: formatPrice(insight.threshold) },
    getOutcomeFigure(insight),
  ];
}

function getOutcomeFigure(insight: Insight): Figure {
  if (insight.finalPrice !== null) {
    return {
      label: 'Final price',
      value: formatPriceWithMove(insight.finalPrice, insight.movePct),
    };
  }
  const hasEnded = insight.state === 'void' || insight.awaitingClose;
  return {
    label: hasEnded ? 'Window ended' : 'Window ends',
    value: formatEasternDate(insight.windowEnd),
  };
}

function estimateWidth(figures: Figure[]): number {
  const widths = figures.map(({ label, value }) =>
    Math.max(label.length * LABEL_CHARACTER_WIDTH, value.length * VALUE_CHARACTER_WIDTH),
  );
  return widths.reduce((sum, width) => sum + width);
}
