import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Badge, Icon, IconButton, Row } from '@/components/ui';
import type { Insight } from '@/services/api/insights';

import { INSIGHT_STATES } from './insightStates';
import { formatStatus } from './insightText';

const INFO_ICON_SIZE = 20;

const DIRECTIONS = {
  up: { label: 'Up call', icon: 'trending-up' },
  down: { label: 'Down call', icon: 'trending-down' },
} as const;

type InsightHeaderProps = { insight: Insight; onInfoPress: () => void };

export function InsightHeader({ insight, onInfoPress }: InsightHeaderProps): ReactElement {
  const direction = DIRECTIONS[insight.direction];
  const status = formatStatus(insight);
  return (
    <Row gap="sm">
      <Row
        flex
        wrap
        justify="between"
        gap="xs"
        accessible
        accessibilityRole="header"
        accessibilityLabel={`${direction.label}: ${status}`}
      >
        <Row gap="xs">
          <Icon name={direction.icon} size={14} color="accent" />
          <AppText variant="label" color="accent">
            {direction.label}
          </AppText>
        </Row>
        <Badge label={status} tone={INSIGHT_STATES[insight.state].tone} />
      </Row>
      <InfoButtonSlot>
        <IconButton
          icon="information-circle-outline"
          label="How this call is graded"
          variant="plain"
          size={INFO_ICON_SIZE}
          onPress={onInfoPress}
        />
      </InfoButtonSlot>
    </Row>
  );
}

// The button keeps its touch target, but takes only its glyph's space in the layout.
const InfoButtonSlot = styled.View`
  margin: ${({ theme }) => (INFO_ICON_SIZE - theme.sizes.touchTarget) / 2}px;
`;
