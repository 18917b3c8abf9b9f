import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { AppText, Badge, Card, Row } from '@/components/ui';
import type { DataCard } from '@/services/api/threads';

import { formatTimestamp } from '../formatTimestamp';
import { CitationBadge } from './CitationBadge';

export type CardFrameProps = { card: DataCard; cardNumber: number; isSelected: boolean };

/** A data card's number and title above its content, and its source and time below. */
export function CardFrame({
  card,
  cardNumber,
  isSelected,
  trailing,
  children,
}: PropsWithChildren<CardFrameProps & { trailing?: ReactNode }>): ReactElement {
  const { colors } = useTheme();
  return (
    <Card gap="md" style={isSelected && { borderColor: colors.accent }}>
      <Row gap="sm" justify="between" wrap>
        <Row gap="sm" style={{ flexShrink: 1 }}>
          <CitationBadge cardNumber={cardNumber} isSelected={isSelected} />
          <AppText variant="label" color="secondaryText" accessibilityRole="header">
            {card.title}
          </AppText>
        </Row>
        {trailing}
      </Row>
      {children}
      <Row gap="sm">
        <AppText variant="footnote" color="secondaryText" flex>
          {card.source} · as of {formatTimestamp(card.asOf)}
        </AppText>
        {card.stale && <Badge label="Stale" tone="warning" />}
      </Row>
    </Card>
  );
}
