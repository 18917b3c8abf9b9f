import { useState, type ReactElement } from 'react';

import { AppText, BottomSheet, Card, IconButton, ProgressBar, Row, Stack } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';

import { SCORE_BANDS } from '../scoreBands';

const RANGE_WIDTH = 60;

export function ScoreInfoButton(): ReactElement {
  const minWidth = RANGE_WIDTH * useFontScale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="information-circle-outline"
        label="What the score means"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title="What the score means" onClose={() => setIsOpen(false)}>
        <AppText>
          The score shows how well a stock fits what you asked for. It isn’t a rating of the
          company, a forecast or advice to buy.
        </AppText>
        <Card variant="inset" gap="lg">
          {SCORE_BANDS.map(({ min, max, color, title, description }) => (
            <Row key={title} gap="lg">
              <Stack gap="xs" align="center" style={{ minWidth }}>
                <AppText weight="bold" tabular>
                  {min}–{max}
                </AppText>
                <ProgressBar label={title} value={max / 100} color={color} height={4} />
              </Stack>
              <Stack flex>
                <AppText weight="semibold">{title}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {description}
                </AppText>
              </Stack>
            </Row>
          ))}
        </Card>
        <AppText variant="caption" color="secondaryText">
          If you ask for the highest or lowest of something, the score follows that figure. A stock
          that lacks a figure you screen for is left out.
        </AppText>
      </BottomSheet>
    </>
  );
}
