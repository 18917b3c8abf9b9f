import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Row } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme';

import { FigureText } from './FigureText';

export function FigureGrid({ card }: { card: Schemas['FiguresCard'] }): ReactElement {
  return (
    <Row wrap align="end" style={{ rowGap: spacing.md }}>
      {card.figures.map((figure, index) => (
        <Cell key={index} accessible>
          <AppText variant="caption" color="secondaryText">
            {figure.label}
          </AppText>
          <FigureText figure={figure} variant="rowTitle" />
        </Cell>
      ))}
    </Row>
  );
}

const Cell = styled.View`
  width: 50%;
  padding-right: ${spacing.sm}px;
`;
