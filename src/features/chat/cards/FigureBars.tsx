import type { ReactElement } from 'react';

import { AppText, ProgressBar, Row, Stack } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import type { Schemas } from '@/services/api/types';

import { FigureText } from './FigureText';

const VALUE_COLUMN_WIDTH = 54;

export function FigureBars({ card }: { card: Schemas['BarsCard'] }): ReactElement {
  const minWidth = VALUE_COLUMN_WIDTH * useFontScale();
  const maxMagnitude = Math.max(...card.figures.map(getMagnitude));
  return (
    <Stack gap="md">
      {card.figures.map((figure, index) => (
        <Row key={index} gap="sm" accessible accessibilityLabel={`${figure.label}, ${figure.text}`}>
          <AppText variant="caption" color="secondaryText" flex>
            {figure.label}
          </AppText>
          <Stack flex aria-hidden>
            <ProgressBar
              label={figure.label}
              value={maxMagnitude === 0 ? 0 : getMagnitude(figure) / maxMagnitude}
              color={figure.tone === 'neutral' ? 'accent' : figure.tone}
              height={8}
            />
          </Stack>
          <FigureText figure={figure} variant="caption" align="right" style={{ minWidth }} />
        </Row>
      ))}
    </Stack>
  );
}

function getMagnitude({ value }: Schemas['Figure']): number {
  return Math.abs(value ?? 0);
}
